// A critically damped response with a distance constant of 1.7 m.
import type { PositionedSegment } from '../../core/path/drivePath';
import {
  computeSteeringWheelAngleDeg,
  MAX_STEERING_RATE_DEG_PER_SEC,
} from '../../core/vehicle/steering';
import type { VehicleState } from '../../core/vehicle/vehicleState';
import { measurePathError } from './pathError';

const LATERAL_GAIN_PER_M2 = 0.36;
const HEADING_GAIN_PER_M = 1.2;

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

  const feedbackPerM =
    LATERAL_GAIN_PER_M2 * error.lateralM +
    HEADING_GAIN_PER_M * error.headingRad * Math.sign(segment.lengthM);
  return computeSteeringWheelAngleDeg(curvaturePerM - feedbackPerM);
}
