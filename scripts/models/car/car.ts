import { BODY_LENGTH_M, BODY_WIDTH_M, TRACK_WIDTH_M } from '../../../src/core/vehicle/dimensions';
import { WHEEL_RADIUS_M } from '../../../src/scene/car/carLayout';
import { PALETTE } from '../../../src/scene/palette';
import type { PropDefinition } from '../mesh/bakeModel';
import type { Triple } from '../mesh/math';
import { FINISH, ModelBuilder } from '../mesh/ModelBuilder';
import { addSoftShadow } from '../mesh/shadows';
import { CAR_DETAILS, type CarDetail, type CarStyle } from './carStyle';
import { addDoorMirror } from './doorMirror';
import { addGlazing } from './glazing';
import { addLamps } from './lamps';
import { addShell } from './shell';
import { AXLE_POSITIONS_Z } from './surfaces';
import { addTrim } from './trim';
import { addWheel } from './wheel';

const PLAYER_STYLE: CarStyle = { paint: PALETTE.playerPaint, ...CAR_DETAILS.high };
const PARKED_PAINTS = ['#EDEBE4', '#BCC3CD', '#B9504B', '#3F7F73', '#D9A441', '#4A5262'];
const ROOF_SIGN_FACE: Triple[] = [
  [-0.22, 0, 0.09],
  [0.22, 0, 0.09],
  [0.19, 0.19, 0.025],
  [-0.19, 0.19, 0.025],
];
const ROOF_SIGN_END: Triple[] = [
  [0.22, 0, 0.09],
  [0.22, 0, -0.09],
  [0.19, 0.19, -0.025],
  [0.19, 0.19, 0.025],
];

export const PARKED_CAR = defineParkedCar(CAR_DETAILS.medium);
export const SIMPLE_PARKED_CAR = defineParkedCar(CAR_DETAILS.low);

/** Adds the player's car without its wheels, which move separately. */
export function addPlayerCar(builder: ModelBuilder): void {
  addBody(builder, PLAYER_STYLE);
  addRoofSign(builder.withTransform({ position: [0, 1.47, -0.5] }));
}

export function addPlayerWheel(builder: ModelBuilder): void {
  addWheel(builder, PLAYER_STYLE);
}

/** Adds the triangles of the player's car that the left door mirror shows. */
export function addPlayerSide(builder: ModelBuilder): void {
  const car = new ModelBuilder();
  addStaticCar(car, PLAYER_STYLE);
  for (let index = 0; index < car.vertices.length; index += 3) {
    const corners = car.vertices.slice(index, index + 3);
    if (corners.some(({ position: { x, z } }) => x > 0.62 && z < 0.2 && z > -1.8)) {
      // At a grazing angle, full gloss would reflect so much sky that the outline is lost.
      builder.addTriangle(corners.map((corner) => ({ ...corner, finish: FINISH.plastic })));
    }
  }
}

export function addPlayerDoorMirrors(builder: ModelBuilder): void {
  builder.addMirrored((half) => addDoorMirror(half, PLAYER_STYLE));
}

/** Adds ambient occlusion under the car, and the shadows of its lower body and cabin. */
export function addCarShadow(builder: ModelBuilder): void {
  const shape = { roundness: 0.35, segmentCount: 16 };
  const size = [BODY_WIDTH_M - 0.25, BODY_LENGTH_M - 0.3] as const;
  addSoftShadow(builder, [0, 0, 0], size, { ...shape, penumbraM: 0.4, alpha: 0.75 });
  addSoftShadow(builder, [0, 0.62, 0], size, { ...shape, penumbraM: 0.26, alpha: 0.36 });
  addSoftShadow(builder, [0, 1.2, -0.55], [1.15, 2.1], { ...shape, penumbraM: 0.3, alpha: 0.22 });
}

function defineParkedCar(detail: CarDetail): PropDefinition {
  return {
    variants: PARKED_PAINTS.map(
      (paint) => (builder) => addStaticCar(builder, { paint, ...detail }),
    ),
    addShadow: addCarShadow,
  };
}

function addStaticCar(builder: ModelBuilder, style: CarStyle): void {
  addBody(builder, style);
  builder.addMirrored((half) => {
    for (const axleZ of AXLE_POSITIONS_Z) {
      addWheel(half.withTransform({ position: [TRACK_WIDTH_M / 2, WHEEL_RADIUS_M, axleZ] }), style);
    }
  });
}

function addBody(builder: ModelBuilder, style: CarStyle): void {
  for (const addPart of [addShell, addGlazing, addTrim, addLamps]) {
    builder.addMirrored((half) => addPart(half, style));
  }
  if (style.hasSmallParts) builder.addMirrored((half) => addDoorMirror(half, style));
}

function addRoofSign(builder: ModelBuilder): void {
  builder.addBox([0, -0.01, 0], [0.42, 0.025, 0.19], PALETTE.dark);
  builder.addBox([0, 0.185, 0], [0.38, 0.01, 0.05], PALETTE.white);
  builder.addBackToBack((side) => {
    side.addPolygon(ROOF_SIGN_END, PALETTE.white);
    side.addPolygon(ROOF_SIGN_FACE, PALETTE.white, { finish: FINISH.retroreflective });
    const letter = side.withTransform({ position: [0, 0.096, 0.062], rotation: [-0.33, 0, 0] });
    letter.addPanel([-0.035, 0, 0], [0.038, 0.145], '#E5322D', { finish: FINISH.emissive });
    letter.addPanel([0.022, -0.0545, 0], [0.08, 0.036], '#E5322D', { finish: FINISH.emissive });
  });
}
