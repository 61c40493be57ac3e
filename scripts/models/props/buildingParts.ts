import { PALETTE } from '../../../src/scene/palette';
import { mixColors, scaleColor } from '../mesh/colors';
import type { Triple } from '../mesh/math';
import type { ModelBuilder } from '../mesh/ModelBuilder';
import { HARD_SHADOW_ALPHA } from '../mesh/shadows';

/** Walls under a roof whose ridge runs along x, `riseM` above the eaves. */
export interface BlockSize {
  readonly widthM: number;
  readonly depthM: number;
  readonly heightM: number;
  readonly riseM: number;
}

export interface BlockColors {
  readonly wall: string;
  readonly roof: string;
}

const ROOF_TILE_ROW_COUNT = 6;

export function addGabledBlock(builder: ModelBuilder, size: BlockSize, colors: BlockColors): void {
  const { widthM, depthM, heightM } = size;
  builder.addBox([0, heightM / 2, 0], [widthM, heightM, depthM], ({ y }) =>
    scaleColor(colors.wall, y > 0 ? 1 : 0.86),
  );
  builder.addBox([0, 0.2, 0], [widthM + 0.1, 0.4, depthM + 0.1], '#BDB3A8');
  builder.addBackToBack((side) => {
    side.addPolygon(listGablePoints(size), colors.wall);
    side.addPanel([0, heightM - 0.35, depthM / 2 + 0.012], [widthM, 0.7], ({ y }) =>
      mixColors(colors.wall, '#4A5078', y > 0 ? 0.75 : 0.02),
    );
    addRoofSlope(side, size, colors.roof);
  });
}

export function addGabledShadow(builder: ModelBuilder, size: BlockSize): void {
  const { widthM, depthM, heightM, riseM } = size;
  const alpha = HARD_SHADOW_ALPHA;
  builder.addBackToBack((side) => {
    side.addPanel([0, heightM / 2, depthM / 2], [widthM, heightM], PALETTE.shadow, { alpha });
    side.addPanel([widthM / 2, heightM / 2, 0], [depthM, heightM], PALETTE.shadow, {
      alpha,
      rotation: [0, Math.PI / 2, 0],
    });
    side.addPolygon(listGablePoints(size), PALETTE.shadow, { alpha });
    side.addPanel(
      [0, heightM + riseM / 2, depthM / 4],
      [widthM, Math.hypot(riseM, depthM / 2)],
      PALETTE.shadow,
      { alpha, rotation: [-Math.atan2(depthM / 2, riseM), 0, 0] },
    );
  });
}

/** Adds a window that faces +z, on a wall through `position`. */
export function addWindow(
  builder: ModelBuilder,
  position: Triple,
  [widthM, heightM]: readonly [number, number],
  shutterColor?: string,
): void {
  const wall = builder.withTransform({ position });
  if (shutterColor) wall.addPanel([0, 0, 0.02], [widthM + 0.95, heightM + 0.08], shutterColor);
  wall.addPanel([0, 0, 0.04], [widthM + 0.2, heightM + 0.2], PALETTE.trim);
  wall.addPanel([0, 0, 0.06], [widthM, heightM], ({ y }) => (y > 0 ? '#3E5F86' : '#93BCD6'));
  wall.addPanel([0, 0, 0.08], [0.06, heightM], PALETTE.trim);
  wall.addPanel([0, heightM * 0.15, 0.08], [widthM, 0.05], PALETTE.trim);
}

function listGablePoints({ widthM, depthM, heightM, riseM }: BlockSize): Triple[] {
  return [
    [widthM / 2, heightM, depthM / 2],
    [widthM / 2, heightM, -depthM / 2],
    [widthM / 2, heightM + riseM, 0],
  ];
}

function addRoofSlope(
  builder: ModelBuilder,
  { widthM, depthM, heightM, riseM }: BlockSize,
  color: string,
): void {
  const lengthM = Math.hypot(riseM, depthM / 2) + 0.5;
  const rowLengthM = (lengthM + 0.12) / ROOF_TILE_ROW_COUNT;
  const slope = builder.withTransform({
    position: [0, heightM + riseM + 0.05, 0],
    rotation: [Math.atan2(riseM, depthM / 2), 0, 0],
  });
  slope.addBox([0, 0, lengthM / 2], [widthM + 0.7, 0.16, lengthM], PALETTE.trim);
  for (let rowIndex = 0; rowIndex < ROOF_TILE_ROW_COUNT; rowIndex++) {
    slope.addPanel(
      [0, 0.11, (rowIndex + 0.5) * rowLengthM - 0.08],
      [widthM + 0.78, rowLengthM],
      ({ y }) => scaleColor(color, y < 0 ? 1.04 : 0.84),
      { rotation: [-Math.PI / 2, 0, 0] },
    );
  }
}
