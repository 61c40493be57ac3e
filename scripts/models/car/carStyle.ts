/** How finely the car's surfaces are divided. */
export interface CarDetail {
  readonly hasSmallParts: boolean;
  /** Heights of the lower body's rows, from the sill (0) to the belt line (1). */
  readonly bodyRows: readonly number[];
  /** Rows of the bonnet and the roof, from the edge (0) to the ridge (1). */
  readonly crownRows: readonly number[];
  /** Scales the column counts, from 1 to 3. */
  readonly subdivisionCount: number;
}

export interface CarStyle extends CarDetail {
  readonly paint: string;
}

export const CAR_DETAILS = {
  high: {
    hasSmallParts: true,
    bodyRows: [0, 0.1, 0.28, 0.44, 0.56, 0.68, 0.78, 0.87, 0.95, 1],
    crownRows: [0, 0.07, 0.18, 0.35, 0.6, 0.995],
    subdivisionCount: 3,
  },
  medium: {
    hasSmallParts: true,
    bodyRows: [0, 0.3, 0.56, 0.76, 0.9, 1],
    crownRows: [0, 0.15, 0.45, 0.995],
    subdivisionCount: 2,
  },
  low: { hasSmallParts: false, bodyRows: [0, 0.6, 1], crownRows: [0, 0.995], subdivisionCount: 1 },
} as const satisfies Record<string, CarDetail>;
