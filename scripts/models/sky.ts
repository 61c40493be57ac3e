import { MathUtils, Vector3, type Color } from 'three';

import { PALETTE } from '../../src/scene/palette';
import { createRandom } from '../../src/scene/random';
import { mixColors } from './mesh/colors';
import { createRange, FULL_TURN_RAD, type Triple } from './mesh/math';
import type { ModelBuilder } from './mesh/ModelBuilder';

const RADIUS = 100;
const DOME_ELEVATIONS_RAD = [-0.5, 0, 0.04, 0.09, 0.17, 0.35, 0.6, 0.9, Math.PI / 2];
const HILL_LAYERS = [
  { color: '#B3CFDC', height: 8 },
  { color: '#9EC4BE', height: 5.8 },
  { color: '#9AC39C', height: 3.8 },
];
const CLOUD_COUNT = 16;
const CLOUD_LOBES = [
  { x: -2, radius: 0.5 },
  { x: 1.9, radius: 0.55 },
  { x: 1, radius: 0.9 },
  { x: -1.2, radius: 0.8 },
  { x: -0.15, radius: 1.3 },
];

/** Adds the dome, clouds and hills, back to front. The sky material centers them on the camera. */
export function addSky(builder: ModelBuilder): void {
  builder.addGrid(
    DOME_ELEVATIONS_RAD,
    createRange(0, FULL_TURN_RAD, 16),
    (elevationRad, azimuthRad) => ({
      position: getRingPoint(
        azimuthRad,
        RADIUS * Math.sin(elevationRad),
        RADIUS * Math.cos(elevationRad),
      ),
      color: getSkyColor(elevationRad),
    }),
  );
  addClouds(builder);
  addHills(builder);
}

function getRingPoint(azimuthRad: number, y: number, radius = RADIUS): Vector3 {
  return new Vector3().setFromCylindricalCoords(radius, azimuthRad, y);
}

function getSkyColor(elevationRad: number): Color {
  const lowColor = mixColors(
    PALETTE.horizon,
    '#94CBF3',
    MathUtils.smoothstep(elevationRad, 0, 0.15),
  );
  return mixColors(lowColor, '#3F8FE0', MathUtils.smoothstep(elevationRad, 0.06, 0.9));
}

function addHills(builder: ModelBuilder): void {
  HILL_LAYERS.forEach(({ color, height }, layerIndex) => {
    builder.addGrid([0, 1], createRange(0, FULL_TURN_RAD, 90), (heightRatio, azimuthRad) => {
      const ridgeRatio =
        0.62 +
        0.24 * Math.sin(azimuthRad * (6 + layerIndex) + layerIndex * 2.4 + 1) +
        0.14 * Math.sin(azimuthRad * (15 - layerIndex * 2) + layerIndex * 4);
      return {
        position: getRingPoint(azimuthRad, heightRatio * ridgeRatio * height),
        color: mixColors(PALETTE.horizon, color, heightRatio * (0.15 + ridgeRatio * 1.1)),
      };
    });
  });
}

function addClouds(builder: ModelBuilder): void {
  const { getNumber, pickItem } = createRandom(5);
  for (const meanAzimuthRad of createRange(0, FULL_TURN_RAD, CLOUD_COUNT).slice(1)) {
    const azimuthRad = meanAzimuthRad + getNumber(-0.12, 0.12);
    const size = getNumber(2.1, 3.2);
    const cloud = builder.withTransform({
      position: getRingPoint(azimuthRad, getNumber(9, 19) * pickItem([1, 1, 1.8, 4])).toArray(),
      rotation: [0, azimuthRad + Math.PI, 0],
      scale: [size * pickItem([1.15, -1.15]), size, size],
    });
    for (const { x, radius } of CLOUD_LOBES) {
      const outline = createRange(0, Math.PI, 8).map((angleRad): Triple => [
        x + Math.cos(angleRad) * radius,
        Math.sin(angleRad) * radius,
        0,
      ]);
      cloud.addPolygon(outline, ({ y }) => mixColors('#DCEAF6', '#FFFEF9', 0.1 + y * 1.3));
    }
  }
}
