export const POSITION_UNITS_PER_M = 10_000;

/**
 * An indexed triangle mesh as `npm run generate:models` writes it: +x is forward and +y is up.
 * Every value is an int32, which takes half the Hermes bytecode of a fraction.
 */
export interface BakedModel {
  /** Three values a vertex, in units of 1 / `POSITION_UNITS_PER_M` meters. */
  readonly positions: readonly number[];
  /** Three values a vertex; the shader normalizes them. */
  readonly normals: readonly number[];
  /** Reflectivity and emission of each vertex, in percent. */
  readonly finishes: readonly number[];
  /** For each color variant, one `packColor` value a vertex. */
  readonly colorVariants: readonly (readonly number[])[];
  readonly indices: readonly number[];
}

export interface BakedProp {
  readonly model: BakedModel;
  /** A few simple shapes that the shadow material flattens along the sun direction. */
  readonly shadow: BakedModel;
  /** Radius of the circle around the origin that contains `model`, seen from above. */
  readonly radiusM: number;
  readonly heightM: number;
}
