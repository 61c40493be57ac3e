import { TorusGeometry } from 'three';

import { PALETTE } from '../../../src/scene/palette';
import { FINISH, type ModelBuilder } from '../mesh/ModelBuilder';
import { INTERIOR_COLORS as COLORS } from './colors';

const RIM_RADIUS_M = 0.168;
const CENTER_MARK_RAD = 0.09;

/** Adds the steering wheel, centered on the origin and facing +z. */
export function addSteeringWheel(builder: ModelBuilder): void {
  builder.addSuperellipsoid([0, 0, -0.11], [0.09, 0.09, 0.22], PALETTE.dark, { roundness: 0.8 });
  builder.addGeometry(new TorusGeometry(RIM_RADIUS_M, 0.0175, 8, 44), COLORS.leather, {
    finish: FINISH.satin,
  });
  builder.addGeometry(
    new TorusGeometry(RIM_RADIUS_M, 0.0186, 8, 2, CENTER_MARK_RAD),
    PALETTE.guide,
    { rotation: [0, 0, (Math.PI - CENTER_MARK_RAD) / 2], finish: FINISH.retroreflective },
  );
  builder.addMirrored(addSpokes);
  builder.addSuperellipsoid([0, 0, 0], [0.132, 0.088, 0.056], '#333A48', {
    roundness: 0.7,
    segmentCount: 20,
    finish: FINISH.plastic,
  });
  builder.addDisc([0, 0, 0.029], 0.02, COLORS.chrome, { finish: FINISH.paint });
  builder.addDisc([0, 0, 0.03], 0.015, PALETTE.playerPaint);
}

function addSpokes(builder: ModelBuilder): void {
  builder.addSuperellipsoid([0.105, -0.003, -0.004], [0.124, 0.05, 0.024], COLORS.leather);
  builder.addBox([0.108, -0.029, 0.002], [0.095, 0.005, 0.012], COLORS.chrome, {
    rotation: [0, 0, 0.1],
    finish: FINISH.paint,
  });
  // The lower spokes stand apart, so that they do not cover the instruments at full lock.
  builder
    .withTransform({ rotation: [0, 0, 0.62] })
    .addBox([0, -0.1, 0], [0.011, 0.12, 0.012], COLORS.chrome, { finish: FINISH.paint });
  for (const x of [0.09, 0.118]) {
    builder.addPanel([x, 0, 0.01], [0.021, 0.022], '#566074', { radiusM: 0.005 });
  }
}
