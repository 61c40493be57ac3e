import { QuadraticBezierCurve3, TubeGeometry, Vector3 } from 'three';

import { PALETTE } from '../../../src/scene/palette';
import type { PropDefinition } from '../mesh/bakeModel';
import { scaleColor } from '../mesh/colors';
import { createRange, type Triple } from '../mesh/math';
import type { ModelBuilder } from '../mesh/ModelBuilder';
import { addBoxShadow, addPoleShadow } from '../mesh/shadows';

const CONE_COLOR = '#FF7433';
const CONE_BANDS = [
  { bottomY: 0.04, topY: 0.26, color: CONE_COLOR },
  { bottomY: 0.26, topY: 0.42, color: PALETTE.white },
  { bottomY: 0.42, topY: 0.7, color: CONE_COLOR },
];
const POLE_HEIGHT_M = 1.6;
const PICKET: Triple[] = [
  [-0.065, 0.05, 0.03],
  [0.065, 0.05, 0.03],
  [0.065, 0.78, 0.03],
  [0, 0.86, 0.03],
  [-0.065, 0.78, 0.03],
];

export const CONE: PropDefinition = {
  variants: [addCone],
  addShadow: (builder) => addPoleShadow(builder, 0.22, 0.7, 0),
};
export const SIMPLE_CONE: PropDefinition = { variants: [(builder) => addConeBands(builder, 4)] };
export const POLE: PropDefinition = {
  variants: [addPole],
  addShadow: (builder) => addPoleShadow(builder, 0.05, POLE_HEIGHT_M),
};
export const LAMP_POST: PropDefinition = {
  variants: [addLampPost],
  addShadow(builder) {
    addPoleShadow(builder, 0.07, 4.6);
    addBoxShadow(builder, [0, 4.7, 0.75], [0.2, 0.08, 1.4]);
  },
};
export const FENCE: PropDefinition = {
  variants: [addFence],
  addShadow: (builder) => addBoxShadow(builder, [0, 0.36, 0], [4.4, 0.6, 0.04]),
};

function addCone(builder: ModelBuilder): void {
  builder.addBox([0, 0.025, 0], [0.36, 0.05, 0.36], scaleColor(CONE_COLOR, 0.8));
  addConeBands(builder, 8);
}

function addConeBands(builder: ModelBuilder, segmentCount: number): void {
  const getRadiusM = (y: number): number => 0.16 - y * 0.2;
  for (const { bottomY, topY, color } of CONE_BANDS) {
    builder.addCylinder(
      [0, bottomY, 0],
      [getRadiusM(bottomY), getRadiusM(topY), topY - bottomY],
      color,
      { segmentCount, finish: [0, 0.4] },
    );
  }
}

function addPole(builder: ModelBuilder): void {
  const bandCount = 5;
  const bandHeightM = POLE_HEIGHT_M / bandCount;
  for (let index = 0; index < bandCount; index++) {
    builder.addCylinder(
      [0, index * bandHeightM, 0],
      [0.05, 0.05, bandHeightM],
      index % 2 ? PALETTE.dark : PALETTE.guide,
    );
  }
  builder.addCylinder([0, POLE_HEIGHT_M, 0], [0.05, 0, 0.03], PALETTE.guide);
}

function addLampPost(builder: ModelBuilder): void {
  const arm = new QuadraticBezierCurve3(
    new Vector3(0, 4, 0),
    new Vector3(0, 4.72, 0),
    new Vector3(0, 4.72, 0.9),
  );
  builder.addCylinder([0, 0, 0], [0.11, 0.055, 0.9], PALETTE.metal);
  builder.addCylinder([0, 0.9, 0], [0.055, 0.048, 3.12], PALETTE.metal);
  builder.addGeometry(new TubeGeometry(arm, 4, 0.048, 4), PALETTE.metal);
  builder.addSuperellipsoid(
    [0, 4.7, 1.1],
    [0.34, 0.18, 0.76],
    ({ y }) => (y < -0.1 ? '#FFF6D8' : PALETTE.metal),
    { roundness: 0.7, segmentCount: 8 },
  );
}

function addFence(builder: ModelBuilder): void {
  for (const y of [0.25, 0.62]) {
    builder.addBox([0, y, 0], [4.4, 0.07, 0.05], scaleColor(PALETTE.trim, 0.85));
  }
  builder.addBackToBack((side) => {
    for (const x of createRange(-1.92, 1.92, 14)) {
      side.addPolygon(PICKET, PALETTE.trim, { position: [x, 0, 0] });
    }
    side.addBox([2.2, 0.48, 0], [0.13, 0.96, 0.13], PALETTE.trim);
  });
}
