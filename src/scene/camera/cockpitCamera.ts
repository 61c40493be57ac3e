import { MathUtils } from 'three';

import type { TrafficSide } from '../../core/course/course';
import { toWorldPoint } from '../../core/geometry/pose';
import { RAD_PER_DEG } from '../../core/units';
import { MAX_STEERING_WHEEL_ANGLE_DEG } from '../../core/vehicle/steering';
import { EYE_POINT, getDriverSideSign } from '../car/carLayout';
import { MAX_LOOK_YAW_RAD } from '../sceneProps';
import type { FollowVehicle } from './cameraInput';
import { smoothValue } from './smoothing';
import { computeFocalLength, getOrientation } from './viewpoint';

const LENSES = {
  landscape: { horizontalFieldDeg: 90, centerYRatio: 0.45, fullLockLeadDeg: 16 },
  // The narrower view has to lead further to keep the road of a bend in sight.
  portrait: { horizontalFieldDeg: 68, centerYRatio: 0.52, fullLockLeadDeg: 26 },
};
const PITCH_RAD = 6 * RAD_PER_DEG;
const NEAR_PLANE_M = 0.12;

const LEAD_DECAY_SEC = 0.5;
const LOOK_DECAY_SEC = 0.07;
/** A driver who looks over a shoulder leans to that side. The lean starts past a quarter turn. */
const SHOULDER_LEAN_M = 0.14;

export function createCockpitCamera(trafficSide: TrafficSide): FollowVehicle {
  const eyeLeftM = getDriverSideSign(trafficSide) * EYE_POINT.lateralM;
  let leadRad = 0;
  let headYawRad = 0;

  return ({ vehicle, lookYawRad, smoothingSec, freeArea, viewSize }) => {
    const lens = LENSES[getOrientation(viewSize)];
    const lockRatio =
      vehicle.gear === 'D' ? vehicle.steeringWheelAngleDeg / MAX_STEERING_WHEEL_ANGLE_DEG : 0;
    leadRad = smoothValue(
      leadRad,
      lockRatio * lens.fullLockLeadDeg * RAD_PER_DEG,
      smoothingSec,
      LEAD_DECAY_SEC,
    );
    headYawRad = smoothValue(headYawRad, lookYawRad, smoothingSec, LOOK_DECAY_SEC);

    const leanRatio =
      Math.sign(headYawRad) *
      MathUtils.smoothstep(Math.abs(headYawRad), Math.PI / 2, MAX_LOOK_YAW_RAD);
    const eye = toWorldPoint(vehicle.pose, {
      forwardM: EYE_POINT.forwardM,
      leftM: eyeLeftM + leanRatio * SHOULDER_LEAN_M,
    });

    return {
      pose: { ...eye, heading: vehicle.pose.heading + leadRad + headYawRad },
      heightM: EYE_POINT.heightM,
      pitchRad: PITCH_RAD,
      nearM: NEAR_PLANE_M,
      focalLength: computeFocalLength(viewSize, lens.horizontalFieldDeg),
      centerX: freeArea.left + freeArea.width / 2,
      centerY: freeArea.top + freeArea.height * lens.centerYRatio,
    };
  };
}
