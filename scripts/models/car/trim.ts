import { PALETTE } from '../../../src/scene/palette';
import { scaleColor } from '../mesh/colors';
import { FINISH, type ModelBuilder } from '../mesh/ModelBuilder';
import type { CarStyle } from './carStyle';
import { addBodyPatch, addRearPatch, type Patch, type Station } from './patches';
import { findArcM } from './surfaces';

const BLACK_PLASTIC = { color: '#20252F', finish: FINISH.satin };
const CHROME = { color: '#CFD8E4', finish: FINISH.paint, offsetM: 0.015 };

const GRILLE: Patch = {
  stations: [
    [0, 0.575, 0.665],
    [0.38, 0.585, 0.672],
    [0.48, 0.64, 0.68],
  ],
  ...BLACK_PLASTIC,
  columnCount: 1,
};
const AIR_INTAKE: Patch = {
  stations: [
    [0, 0.25, 0.47],
    [0.42, 0.25, 0.46],
    [0.56, 0.25, 0.29],
  ],
  color: PALETTE.dark,
  columnCount: 1,
  rowCount: 2,
};
const FOG_LAMP_RECESS: Patch = {
  stations: [
    [0.64, 0.3, 0.34],
    [0.72, 0.3, 0.42],
    [0.9, 0.31, 0.46],
  ],
  ...BLACK_PLASTIC,
};
const REAR_VALANCE: Patch = {
  stations: [
    [0, 0.19, 0.39],
    [0.58, 0.19, 0.38],
    [0.85, 0.19, 0.3],
    [1.08, 0.19, 0.27],
  ],
  ...BLACK_PLASTIC,
  rowCount: 2,
};

const DOOR_HANDLES = [
  { z: -0.12, y: 0.8 },
  { z: -1.02, y: 0.85 },
];
const DOOR_SEAMS = [
  { lowerZ: 0.76, upperZ: 0.74, lowerY: 0.27, upperY: 0.93 },
  { lowerZ: -0.24, upperZ: -0.29, lowerY: 0.27, upperY: 0.955 },
  { lowerZ: -1.1, upperZ: -1.22, lowerY: 0.7, upperY: 1.01 },
];

/** Adds the left half of the grille, bumper inserts, number plates and door details. */
export function addTrim(builder: ModelBuilder, style: CarStyle): void {
  addBodyPatch(builder, GRILLE);
  addBodyPatch(builder, AIR_INTAKE);
  addRearPatch(builder, { ...REAR_VALANCE, columnCount: style.subdivisionCount });

  for (const patch of createNumberPlate(0.385)) addBodyPatch(builder, patch);
  for (const patch of createNumberPlate(0.655)) addRearPatch(builder, patch);
  if (!style.hasSmallParts) return;
  addDoorDetails(builder, style);
  addBodyPatch(builder, FOG_LAMP_RECESS);
  addBodyPatch(builder, { stations: createBand(0, 0.41, 0.62, 0.013), ...CHROME });
  addRearPatch(builder, {
    stations: createBand(0.54, 0.76, 0.43, 0.03),
    color: '#D0262B',
    finish: FINISH.retroreflective,
  });
  addRearPatch(builder, {
    stations: createBand(0, 0.6, 0.592, 0.01),
    color: scaleColor(style.paint, 0.25),
  });
}

function addDoorDetails(builder: ModelBuilder, { paint, subdivisionCount }: CarStyle): void {
  const sill = createBand(findArcM(0.86), findArcM(-0.96), 0.185, 0.08);
  addBodyPatch(builder, { stations: sill, ...BLACK_PLASTIC });
  for (const { z, y } of DOOR_HANDLES) {
    const stations = createBand(findArcM(z + 0.08), findArcM(z - 0.08), y, 0.028);
    addBodyPatch(builder, { stations, ...CHROME, columnCount: 1 });
  }
  for (const { lowerZ, upperZ, lowerY, upperY } of DOOR_SEAMS) {
    addBodyPatch(builder, {
      stations: [0, 0.009].map((offsetM) => [
        findArcM(lowerZ) + offsetM,
        lowerY,
        upperY,
        findArcM(upperZ) + offsetM,
      ]),
      color: scaleColor(paint, 0.25),
      offsetM: 0.006,
      columnCount: 1,
      rowCount: 3 * subdivisionCount,
    });
  }
}

/** The characters are plain blocks, so the plate belongs to no country. */
function createNumberPlate(y: number): Patch[] {
  const plate = {
    stations: createBand(0, 0.24, y, 0.11),
    color: '#F7F7F2',
    finish: FINISH.retroreflective,
    offsetM: 0.014,
    columnCount: 1,
  };
  const characters = [0.025, 0.09, 0.155].map((arcM) => ({
    stations: createBand(arcM, arcM + 0.04, y + 0.028, 0.054),
    color: '#566074',
    offsetM: 0.019,
    columnCount: 1,
  }));
  return [plate, ...characters];
}

function createBand(startArcM: number, endArcM: number, y: number, heightM: number): Station[] {
  return [startArcM, endArcM].map((arcM) => [arcM, y, y + heightM]);
}
