import { RingGeometry } from 'three';

import { PALETTE } from '../../../src/scene/palette';
import type { PropDefinition } from '../mesh/bakeModel';
import type { Triple } from '../mesh/math';
import { FINISH, type AddParts, type ModelBuilder } from '../mesh/ModelBuilder';
import { addBoxShadow, addPoleShadow } from '../mesh/shadows';

interface Plate {
  readonly color: string;
  readonly borderColor: string;
  readonly rollRad: number;
}

type Stroke = readonly [startX: number, startY: number, endX: number, endY: number];

const PLATE_CENTER: Triple = [0, 2.35, 0.05];
const POST_COLOR = '#A9B2BF';
const ENAMEL = { finish: FINISH.retroreflective };
const INFORMATION_PLATE: Plate = { color: '#1565D8', borderColor: PALETTE.white, rollRad: 0 };
const WARNING_PLATE: Plate = {
  color: PALETTE.guide,
  borderColor: PALETTE.dark,
  rollRad: Math.PI / 4,
};

export const PARKING_SIGN = defineSign(INFORMATION_PLATE, (face) => {
  addStrokes(face, PALETTE.white, [
    [-0.095, -0.21, -0.095, 0.21],
    [-0.07, 0.175, 0.02, 0.175],
    [-0.07, -0.015, 0.02, -0.015],
  ]);
  addHalfRing(face, [0.02, 0.08, 0], -Math.PI / 2);
});

export const U_TURN_LEFT_SIGN = defineSign(INFORMATION_PLATE, addLeftUTurnArrow);
export const U_TURN_RIGHT_SIGN = defineSign(INFORMATION_PLATE, (face) =>
  addLeftUTurnArrow(face.withTransform({ scale: [-1, 1, 1] })),
);

export const NARROW_ROAD_SIGN = defineSign(WARNING_PLATE, (face) =>
  face.addMirrored((half) =>
    addStrokes(half, PALETTE.dark, [
      [0.14, -0.2, 0.14, -0.04],
      [0.143, -0.06, 0.067, 0.07],
      [0.07, 0.05, 0.07, 0.22],
    ]),
  ),
);

export const CROSSING_SIGN = defineSign(INFORMATION_PLATE, (face) => {
  face.addDisc([0.02, 0.19, 0], 0.05, PALETTE.white, ENAMEL);
  addStrokes(face, PALETTE.white, [
    [0.01, 0.13, -0.01, -0.05],
    [-0.01, -0.02, -0.11, -0.23],
    [-0.01, -0.02, 0.1, -0.23],
    [0.01, 0.11, 0.14, 0],
    [0.01, 0.11, -0.13, 0.01],
  ]);
});

function defineSign({ color, borderColor, rollRad }: Plate, addSymbol: AddParts): PropDefinition {
  const addSign: AddParts = (builder) => {
    const center = builder.withTransform({ position: PLATE_CENTER, scale: [1.15, 1.15, 1] });
    const plate = center.withTransform({ rotation: [0, 0, rollRad] });
    builder.addCylinder([0, 0, 0], [0.035, 0.035, 2.5], POST_COLOR);
    plate.addPanel([0, 0, 0], [0.7, 0.7], POST_COLOR, { radiusM: 0.09, rotation: [0, Math.PI, 0] });
    plate.addPanel([0, 0, 0], [0.7, 0.7], borderColor, { radiusM: 0.09, ...ENAMEL });
    plate.addPanel([0, 0, 0.01], [0.64, 0.64], color, { radiusM: 0.06, ...ENAMEL });
    addSymbol(center.withTransform({ position: [0, 0, 0.02] }));
  };
  return {
    variants: [addSign],
    addShadow(builder) {
      addPoleShadow(builder, 0.04, 2);
      addBoxShadow(builder, PLATE_CENTER, [0.75, 0.75, 0.03]);
    },
  };
}

function addLeftUTurnArrow(face: ModelBuilder): void {
  addStrokes(face, PALETTE.white, [
    [0.115, -0.21, 0.115, 0.08],
    [-0.075, -0.07, -0.075, 0.08],
  ]);
  addHalfRing(face, [0.02, 0.08, 0], 0);
  face.addDisc([-0.075, -0.1, 0], 0.12, PALETTE.white, {
    segmentCount: 3,
    rotation: [0, 0, -Math.PI / 2],
    ...ENAMEL,
  });
}

function addHalfRing(face: ModelBuilder, position: Triple, startRad: number): void {
  const geometry = new RingGeometry(0.06, 0.13, 8, 1, startRad, Math.PI);
  face.addGeometry(geometry, PALETTE.white, { position, ...ENAMEL });
}

function addStrokes(face: ModelBuilder, color: string, strokes: readonly Stroke[]): void {
  for (const [startX, startY, endX, endY] of strokes) {
    face.addPanel(
      [(startX + endX) / 2, (startY + endY) / 2, 0],
      [Math.hypot(endX - startX, endY - startY), 0.068],
      color,
      { rotation: [0, 0, Math.atan2(endY - startY, endX - startX)], ...ENAMEL },
    );
  }
}
