import { PALETTE } from '../../../src/scene/palette';
import { mixColors } from '../mesh/colors';
import { FINISH, type ModelBuilder } from '../mesh/ModelBuilder';
import { addCabinPatch, type Patch, type Station } from './patches';
import type { CarStyle } from './carStyle';

const WINDSCREEN: Station[] = [
  [0, 0.13, 0.95],
  [1, 0.13, 0.95],
  [1.85, 0.13, 0.94],
];
const SIDE_WINDOWS: Station[] = [
  [2.5, 0.1, 0.88],
  [3, 0.09, 0.9],
  [4, 0.08, 0.9],
  [4.9, 0.1, 0.88],
  [5.55, 0.36, 0.8, 5.35],
];
const REAR_WINDOW: Station[] = [
  [6.85, 0.2, 0.84],
  [7.2, 0.13, 0.88],
  [8, 0.12, 0.88],
  [9, 0.12, 0.88],
];
const B_PILLAR: Station[] = [
  [3.95, 0.09, 0.89],
  [4.07, 0.09, 0.89, 4.09],
];
const QUARTER_DIVIDER: Station[] = [
  [4.8, 0.09, 0.89],
  [4.85, 0.09, 0.89, 4.87],
];
const COWL: Patch = {
  stations: [
    [0, 0.02, 0.13],
    [1, 0.02, 0.13],
    [1.85, 0.04, 0.13],
  ],
  color: PALETTE.dark,
};
const CHROME_STRIP: Patch = {
  stations: [
    [2.5, 0.07, 0.1],
    [3, 0.06, 0.09],
    [4, 0.05, 0.08],
    [4.9, 0.065, 0.1],
    [5.58, 0.32, 0.37],
  ],
  color: '#C9D3E0',
  finish: FINISH.paint,
  offsetM: 0.013,
};

/** Adds the left half of the windows. */
export function addGlazing(
  builder: ModelBuilder,
  { hasSmallParts, subdivisionCount }: CarStyle,
): void {
  const rowCount = subdivisionCount;
  for (const stations of [WINDSCREEN, SIDE_WINDOWS, REAR_WINDOW]) {
    addCabinPatch(builder, {
      stations,
      color: (heightRatio) => mixColors('#0C1522', '#27405C', heightRatio),
      finish: FINISH.glass,
      columnCount: subdivisionCount,
      rowCount,
    });
  }
  for (const stations of [B_PILLAR, QUARTER_DIVIDER]) {
    addCabinPatch(builder, {
      stations,
      color: '#07090E',
      finish: FINISH.satin,
      offsetM: 0.015,
      columnCount: 1,
      rowCount,
    });
  }
  if (!hasSmallParts) return;
  addCabinPatch(builder, COWL);
  addCabinPatch(builder, CHROME_STRIP);
}
