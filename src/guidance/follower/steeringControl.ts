import type { PositionedSegment } from '../../core/path/drivePath';
import {
  computeSteeringWheelAngleDeg,
  MAX_STEERING_RATE_DEG_PER_SEC,
} from '../../core/vehicle/steering';
import type { VehicleState } from '../../core/vehicle/vehicleState';
import { measurePathError, type PathError } from './pathError';

/** The distance constant with which the path follower removes an error. */
export const FOLLOWER_RESPONSE_M = 1 / 0.6;

/**
 * Returns the curvature to add to that of `segment`, so that the path error decays with a
 * critically damped response whose distance constant is `responseM`.
 */
export function computeFeedbackPerM(
  segment: PositionedSegment,
  { lateralM, headingRad }: PathError,
  responseM = FOLLOWER_RESPONSE_M,
): number {
  return -(lateralM / responseM + 2 * headingRad * Math.sign(segment.lengthM)) / responseM;
}

/**
 * Returns the steering wheel angle that keeps the car on `segments[segmentIndex]`. The change to
 * the next segment's angle starts early by half its duration, so it is centered on the joint.
 */
export function computeSteeringCommandDeg(
  segments: readonly PositionedSegment[],
  segmentIndex: number,
  vehicle: VehicleState,
): number {
  const segment = segments[segmentIndex];
  const nextSegment = segments.at(segmentIndex + 1);
  const error = measurePathError(segment, vehicle.pose);

  let { curvaturePerM } = segment;
  if (nextSegment?.gear === segment.gear) {
    const changeDeg = Math.abs(nextSegment.steeringWheelAngleDeg - segment.steeringWheelAngleDeg);
    const changeDistanceM =
      (Math.abs(vehicle.speedMps) * changeDeg) / MAX_STEERING_RATE_DEG_PER_SEC;
    if (error.remainingM < changeDistanceM / 2) curvaturePerM = nextSegment.curvaturePerM;
  }
  return computeSteeringWheelAngleDeg(curvaturePerM + computeFeedbackPerM(segment, error));
}
