import { EYE_POINT } from '../../../src/scene/car/carLayout';
import { PALETTE } from '../../../src/scene/palette';
import { scaleColor } from '../mesh/colors';
import { FINISH, type ModelBuilder } from '../mesh/ModelBuilder';
import { INTERIOR_COLORS as COLORS } from './colors';

export function addSeats(builder: ModelBuilder): void {
  builder.addBox([0, 0.66, -1.75], [1.56, 0.66, 0.46], COLORS.dashboard);
  builder.addMirrored((half) => {
    addSeat(half.withTransform({ position: [EYE_POINT.lateralM, 0.45, -0.45] }), 0.5);
    addSeat(half.withTransform({ position: [0.375, 0.42, -1.35] }), 0.74);
  });
  addCenterConsole(builder);
}

/** The origin is the hinge between the cushion and the backrest. */
function addSeat(builder: ModelBuilder, widthM: number): void {
  const backrest = builder.withTransform({ rotation: [-0.28, 0, 0] });
  builder.addRoundedBox([0, 0, 0.29], [widthM, 0.15, 0.54], COLORS.leather, { radiusM: 0.06 });
  builder.addBox([0, 0.074, 0.29], [widthM - 0.2, 0.01, 0.42], COLORS.fabric);
  backrest.addRoundedBox([0, 0.27, 0], [widthM, 0.56, 0.14], COLORS.leather, {
    radiusM: 0.07,
    cornerSegmentCount: 2,
    finish: FINISH.plastic,
  });
  backrest.addPanel([0, 0.27, 0.071], [widthM - 0.17, 0.42], PALETTE.playerPaint, {
    radiusM: 0.04,
  });
  for (const y of [0.137, 0.27, 0.403]) {
    backrest.addPanel(
      [0, y, 0.073],
      [widthM - 0.19, 0.128],
      (point) => scaleColor(COLORS.fabric, 1 + point.y * 3),
      { radiusM: 0.03 },
    );
  }
  for (const x of [-0.05, 0.05]) {
    backrest.addCylinder([x, 0.54, 0], [0.006, 0.006, 0.05], COLORS.chrome);
  }
  backrest.addSuperellipsoid([0, 0.635, 0.005], [0.21, 0.12, 0.085], COLORS.leather, {
    roundness: 0.65,
    segmentCount: 16,
    finish: FINISH.plastic,
  });
}

function addCenterConsole(builder: ModelBuilder): void {
  builder.addRoundedBox([0, 0.46, 0.05], [0.2, 0.26, 1], COLORS.dashboard, { radiusM: 0.04 });
  builder.addCylinder([0, 0.58, 0.25], [0.012, 0.01, 0.08], COLORS.chrome);
  builder.addSuperellipsoid([0, 0.67, 0.25], [0.05, 0.05, 0.07], COLORS.leather, {
    roundness: 0.7,
    finish: FINISH.satin,
  });
}
