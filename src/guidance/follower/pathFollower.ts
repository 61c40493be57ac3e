import type { LightCycle } from '../../core/course/course';
import {
  positionSegments,
  type DrivePath,
  type PositionedSegment,
} from '../../core/path/drivePath';
import type { SimulationState } from '../../core/simulation/simulationState';
import type { Driver } from '../../core/simulation/stepSimulation';
import type { VehicleState } from '../../core/vehicle/vehicleState';
import { measurePathError } from './pathError';
import { computePedalInput, HOLDING_BRAKE, STOP_TOLERANCE_M } from './speedControl';
import { computeSteeringCommandDeg } from './steeringControl';

/** A standing car moves off only when the wheel is this close to its command. */
const MOVE_OFF_STEERING_ERROR_DEG = 20;

/**
 * Returns a driver that follows `path` with the player's controls. It remembers its segment, so
 * each run needs its own.
 */
export function createPathFollower(path: DrivePath, lights: readonly LightCycle[]): Driver {
  return createSegmentFollower(positionSegments(path), lights);
}

/**
 * Like `createPathFollower`. Where two of `segments` do not join, the car steers across the gap.
 */
export function createSegmentFollower(
  segments: readonly PositionedSegment[],
  lights: readonly LightCycle[],
  onSegmentStart?: (segment: PositionedSegment, state: SimulationState) => void,
): Driver {
  let segmentIndex = 0;

  return (state) => {
    const { vehicle } = state;
    if (hasFinishedSegment(segments, segmentIndex, vehicle)) {
      segmentIndex += 1;
      onSegmentStart?.(segments[segmentIndex], state);
    }

    const steeringWheelAngleDeg = computeSteeringCommandDeg(segments, segmentIndex, vehicle);
    const isSteeringAtStandstill =
      vehicle.speedMps === 0 &&
      Math.abs(steeringWheelAngleDeg - vehicle.steeringWheelAngleDeg) > MOVE_OFF_STEERING_ERROR_DEG;
    const { throttle, brake } = isSteeringAtStandstill
      ? HOLDING_BRAKE
      : computePedalInput(segments.slice(segmentIndex), lights, state);
    return { steeringWheelAngleDeg, throttle, brake, gear: segments[segmentIndex].gear };
  };
}

function hasFinishedSegment(
  segments: readonly PositionedSegment[],
  segmentIndex: number,
  vehicle: VehicleState,
): boolean {
  const segment = segments[segmentIndex];
  const nextSegment = segments.at(segmentIndex + 1);
  if (nextSegment === undefined) return false;
  const { remainingM } = measurePathError(segment, vehicle.pose);
  if (nextSegment.gear === segment.gear) return remainingM <= 0;
  return vehicle.speedMps === 0 && remainingM <= STOP_TOLERANCE_M;
}
