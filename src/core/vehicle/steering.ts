import { clamp } from '../geometry/scalar';
import { RAD_PER_DEG } from '../units';
import { WHEELBASE_M } from './dimensions';

export const MAX_STEERING_WHEEL_ANGLE_DEG = 540;
export const MAX_STEERING_RATE_DEG_PER_SEC = 540;
const MAX_FRONT_WHEEL_ANGLE_RAD = 35 * RAD_PER_DEG;
const FRONT_WHEEL_RAD_PER_STEERING_DEG = MAX_FRONT_WHEEL_ANGLE_RAD / MAX_STEERING_WHEEL_ANGLE_DEG;

export function toFrontWheelAngleRad(steeringWheelAngleDeg: number): number {
  return steeringWheelAngleDeg * FRONT_WHEEL_RAD_PER_STEERING_DEG;
}

export function toSteeringWheelAngleDeg(frontWheelAngleRad: number): number {
  return frontWheelAngleRad / FRONT_WHEEL_RAD_PER_STEERING_DEG;
}

/** Returns the curvature of the rear axle's path; positive to the left. */
export function computeCurvaturePerM(steeringWheelAngleDeg: number): number {
  return Math.tan(toFrontWheelAngleRad(steeringWheelAngleDeg)) / WHEELBASE_M;
}

/** The inverse of `computeCurvaturePerM`, limited to full lock. */
export function computeSteeringWheelAngleDeg(curvaturePerM: number): number {
  return clampSteeringWheelAngle(toSteeringWheelAngleDeg(Math.atan(curvaturePerM * WHEELBASE_M)));
}

export function clampSteeringWheelAngle(angleDeg: number): number {
  return clamp(angleDeg, -MAX_STEERING_WHEEL_ANGLE_DEG, MAX_STEERING_WHEEL_ANGLE_DEG);
}

/** Returns the angle after turning toward `targetDeg` for `durationSec` at the rate limit. */
export function turnSteeringWheel(
  angleDeg: number,
  targetDeg: number,
  durationSec: number,
): number {
  const maxChangeDeg = MAX_STEERING_RATE_DEG_PER_SEC * durationSec;
  return clamp(
    clampSteeringWheelAngle(targetDeg),
    angleDeg - maxChangeDeg,
    angleDeg + maxChangeDeg,
  );
}

/** Radius of the rear axle's path at full lock. */
export const MIN_TURNING_RADIUS_M = 1 / computeCurvaturePerM(MAX_STEERING_WHEEL_ANGLE_DEG);
