import { PALETTE } from '../../../src/scene/palette';
import { mixColors } from '../mesh/colors';
import { FINISH, type ModelBuilder } from '../mesh/ModelBuilder';
import type { CarStyle } from './carStyle';

/** Adds the left door mirror. */
export function addDoorMirror(builder: ModelBuilder, { paint, subdivisionCount }: CarStyle): void {
  builder.addBox([0.785, 0.968, 0.65], [0.12, 0.026, 0.045], PALETTE.dark, {
    rotation: [0, 0, 0.3],
  });
  const housing = builder.withTransform({
    position: [0.885, 1.03, 0.63],
    rotation: [0, 0.25, 0.05],
  });
  housing.addSuperellipsoid([0, 0, 0], [0.19, 0.12, 0.09], paint, {
    roundness: 0.55,
    segmentCount: 2 * subdivisionCount ** 2,
    finish: FINISH.paint,
  });
  housing.addPanel(
    [0, 0, -0.046],
    [0.14, 0.08],
    ({ y }) => mixColors('#4E5F7C', '#B5D9F5', 0.45 + y * 10),
    { rotation: [0, Math.PI, 0], radiusM: 0.025, finish: FINISH.emissive },
  );
}
