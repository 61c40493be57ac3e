import type { LightPhase } from '../../../src/core/simulation/trafficLights';
import { PALETTE } from '../../../src/scene/palette';
import type { PropDefinition } from '../mesh/bakeModel';
import { mixColors } from '../mesh/colors';
import { FINISH, type ModelBuilder } from '../mesh/ModelBuilder';
import { addBoxShadow, addPoleShadow } from '../mesh/shadows';

const HOUSING_COLOR = '#232A38';
const HEAD_Y = 2.9;
const LENSES: Record<LightPhase, { y: number; color: string }> = {
  red: { y: HEAD_Y + 0.43, color: '#FF3B30' },
  amber: { y: HEAD_Y, color: '#FFB400' },
  green: { y: HEAD_Y - 0.43, color: '#1FE88C' },
};

export const SIGNAL: PropDefinition = {
  variants: [addSignal],
  addShadow(builder) {
    addPoleShadow(builder, 0.08, 2.2);
    addBoxShadow(builder, [0, HEAD_Y, -0.1], [0.6, 1.4, 0.24]);
  },
};

/** Adds the lit lens of `phase`, in the coordinates of `SIGNAL`. */
export function addLitLens(builder: ModelBuilder, phase: LightPhase): void {
  const { y, color } = LENSES[phase];
  builder.addSuperellipsoid(
    [0, y, 0.09],
    [0.44, 0.44, 0.17],
    ({ z }) => mixColors(color, PALETTE.white, (z - 0.85) * 2.5),
    { roundness: 1, finish: FINISH.emissive },
  );
}

function addSignal(builder: ModelBuilder): void {
  builder.addCylinder([0, 0, -0.1], [0.09, 0.06, 2.4], PALETTE.metal);
  builder.addBox([0, HEAD_Y, -0.13], [0.44, 1.26, 0.24], HOUSING_COLOR);
  builder.addPanel([0, HEAD_Y, 0], [0.7, 1.54], PALETTE.metal, {
    radiusM: 0.2,
    rotation: [0, Math.PI, 0],
  });
  builder.addPanel([0, HEAD_Y, 0], [0.7, 1.54], PALETTE.white, {
    radiusM: 0.2,
    finish: FINISH.retroreflective,
  });
  builder.addPanel([0, HEAD_Y, 0.02], [0.59, 1.43], HOUSING_COLOR, { radiusM: 0.15 });
  for (const { y, color } of Object.values(LENSES)) {
    builder.addDisc([0, y, 0.04], 0.17, mixColors(HOUSING_COLOR, color, 0.07), {
      finish: FINISH.emissive,
    });
  }
}
