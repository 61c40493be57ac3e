import { LatheGeometry, Vector2 } from 'three';

import { WHEEL_RADIUS_M } from '../../../src/scene/car/carLayout';
import { createRange, FULL_TURN_RAD, type ControlPoints, type Triple } from '../mesh/math';
import { FINISH, type Finish, type ModelBuilder } from '../mesh/ModelBuilder';
import type { CarDetail } from './carStyle';

const ALLOY_COLOR = '#DDE3EB';
const SPOKE_PAIR_COUNT = 5;
/** Profiles are `[radius, distance along the axis]`. */
const TIRE_PROFILE: ControlPoints = [
  [WHEEL_RADIUS_M, -0.1],
  [WHEEL_RADIUS_M, 0.075],
  [WHEEL_RADIUS_M - 0.03, 0.106],
  [0.23, 0.1],
];
const SIMPLE_TIRE_PROFILE: ControlPoints = [
  [WHEEL_RADIUS_M, -0.1],
  [WHEEL_RADIUS_M, 0.09],
];
const RIM_PROFILE: ControlPoints = [
  [0.236, 0.104],
  [0.212, 0.096],
];
const SPOKE: Triple[] = [
  [0, 0.04, 0.106],
  [0.032, 0.04, 0.104],
  [0.058, 0.213, 0.095],
  [0.032, 0.218, 0.097],
];

/** Adds a left wheel, centered on the origin. */
export function addWheel(
  builder: ModelBuilder,
  { hasSmallParts, subdivisionCount }: CarDetail,
): void {
  const segmentCount = 2 + 6 * subdivisionCount;
  const addLathe = (profile: ControlPoints, color: string, finish?: Finish): void => {
    const points = profile.map((point) => new Vector2(...point));
    builder.addGeometry(new LatheGeometry(points, segmentCount), color, {
      rotation: [0, 0, -Math.PI / 2],
      finish,
    });
  };
  const face = builder.withTransform({ rotation: [0, Math.PI / 2, 0] });

  face.addDisc([0, 0, 0.088], 0.28, '#101319', { segmentCount: 8 });
  if (hasSmallParts) {
    face.addDisc([0, 0, -0.1], WHEEL_RADIUS_M, '#101319', { rotation: [0, Math.PI, 0] });
    face.addDisc([0, 0, 0.092], 0.15, '#4A515D');
  }
  addLathe(hasSmallParts ? TIRE_PROFILE : SIMPLE_TIRE_PROFILE, '#23262D');
  addLathe(RIM_PROFILE, ALLOY_COLOR, FINISH.satin);
  for (const angleRad of createRange(0, FULL_TURN_RAD, SPOKE_PAIR_COUNT).slice(1)) {
    face
      .withTransform({ rotation: [0, 0, angleRad] })
      .addMirrored((half) => half.addPolygon(SPOKE, ALLOY_COLOR, { finish: FINISH.satin }));
  }
  face.addDisc([0, 0, 0.108], 0.062, ALLOY_COLOR, { segmentCount: 8, finish: FINISH.satin });
}
