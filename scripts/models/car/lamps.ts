import { PALETTE } from '../../../src/scene/palette';
import { FINISH, type ModelBuilder } from '../mesh/ModelBuilder';
import { addBodyPatch, addCabinPatch, addRearPatch, type Patch } from './patches';
import type { CarStyle } from './carStyle';

const HEADLAMP: Patch = {
  stations: [
    [0.44, 0.645, 0.685],
    [0.56, 0.595, 0.72],
    [0.92, 0.625, 0.765],
    [1.18, 0.745, 0.785],
  ],
  color: '#18222F',
  finish: FINISH.glass,
  rowCount: 2,
};
const RUNNING_LAMP: Patch = {
  stations: [
    [0.49, 0.662, 0.68],
    [0.58, 0.688, 0.71],
    [0.92, 0.73, 0.753],
    [1.12, 0.757, 0.77],
  ],
  color: PALETTE.white,
  finish: FINISH.emissive,
  offsetM: 0.017,
};
const PROJECTOR: Patch = {
  stations: [
    [0.6, 0.635, 0.655],
    [0.63, 0.62, 0.672],
    [0.85, 0.645, 0.7],
    [0.88, 0.665, 0.688],
  ],
  color: '#E6F3FF',
  finish: FINISH.emissive,
  offsetM: 0.018,
};
const TAIL_LAMP: Patch = {
  stations: [
    [0.38, 0.83, 0.895],
    [0.5, 0.775, 0.91],
    [0.86, 0.77, 0.925],
    [1.14, 0.87, 0.92],
  ],
  color: '#8E1620',
  finish: [0.4, 0.5],
  offsetM: 0.012,
  rowCount: 2,
};
const TAIL_LAMP_STRIP: Patch = {
  stations: [
    [0.42, 0.858, 0.885],
    [0.5, 0.86, 0.89],
    [0.86, 0.868, 0.905],
    [1.08, 0.888, 0.908],
  ],
  color: '#C9302C',
  finish: FINISH.emissive,
  offsetM: 0.016,
};
const REVERSE_LAMP: Patch = {
  stations: [
    [0.5, 0.79, 0.84],
    [0.72, 0.787, 0.84],
  ],
  color: '#9C8B92',
  finish: FINISH.glass,
  offsetM: 0.016,
};
const HIGH_BRAKE_LAMP: Patch = {
  stations: [
    [8.2, 0.7, 0.78],
    [9, 0.7, 0.78],
  ],
  color: '#6E141C',
  finish: FINISH.emissive,
  offsetM: 0.016,
};

/** Adds the left half of the lamps, with the brake and reverse lamps off. */
export function addLamps(
  builder: ModelBuilder,
  { hasSmallParts, subdivisionCount: columnCount }: CarStyle,
): void {
  addBodyPatch(builder, { ...HEADLAMP, columnCount });
  addBodyPatch(builder, { ...RUNNING_LAMP, columnCount });
  addRearPatch(builder, { ...TAIL_LAMP, columnCount });
  if (!hasSmallParts) return;
  addBodyPatch(builder, { ...PROJECTOR, columnCount });
  addRearPatch(builder, { ...TAIL_LAMP_STRIP, columnCount });
  addRearPatch(builder, REVERSE_LAMP);
  addCabinPatch(builder, HIGH_BRAKE_LAMP);
}

export function addLitBrakeLamps(builder: ModelBuilder): void {
  builder.addMirrored((half) => {
    addRearPatch(half, toLitPatch(TAIL_LAMP, '#FF2A26', 0.02));
    addRearPatch(half, toLitPatch(TAIL_LAMP_STRIP, '#FFB39E', 0.024));
    addCabinPatch(half, toLitPatch(HIGH_BRAKE_LAMP, '#FF4A3D', 0.02));
  });
}

export function addLitReverseLamps(builder: ModelBuilder): void {
  const glare: Patch = {
    ...REVERSE_LAMP,
    stations: [
      [0.48, 0.78, 0.852],
      [0.76, 0.775, 0.856],
    ],
  };
  builder.addMirrored((half) => addRearPatch(half, toLitPatch(glare, PALETTE.white, 0.028)));
}

function toLitPatch(lamp: Patch, color: string, offsetM: number): Patch {
  return { ...lamp, color, offsetM, finish: FINISH.emissive };
}
