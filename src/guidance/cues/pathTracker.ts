import type { Pose } from '../../core/geometry/pose';
import { CONTACT_CLEARANCE_M } from '../../core/simulation/moveVehicle';
import type { ObstacleIndex } from '../../core/simulation/obstacleIndex';
import { countEvents } from '../../core/simulation/runEvent';
import type { SimulationState } from '../../core/simulation/simulationState';
import type { VehicleState } from '../../core/vehicle/vehicleState';
import { locateOnPath } from '../follower/locateOnPath';
import { measurePathError } from '../follower/pathError';
import { predictMoves } from '../follower/predictMoves';
import { measureRemainingM, type CueSegment } from './cueSegments';
import { computeSteeringLeadM } from './learnerModel';

/** A car that stands this far short of a stop has reached it. */
export const ARRIVAL_TOLERANCE_M = 0.2;
/** A learner may change gear this far before the stop, or roll this far past a stop to steer. */
const STOP_SKIP_DISTANCE_M = 0.5;
const BACKTRACK_HYSTERESIS_M = 0.6;
/** The car leaves the path above this mismatch, or with a contact within the lookahead. */
const OFF_PATH_MISMATCH_M = 2;
const OFF_PATH_LOOKAHEAD_M = 1;
/** The stricter limits for a return to the path, which give hysteresis. */
const ON_PATH_MISMATCH_M = 1.5;
const ON_PATH_LOOKAHEAD_M = 3;
const PATH_CHECK_INTERVAL_M = 0.25;

interface PathPosition {
  readonly segmentIndex: number;
  readonly isOffPath: boolean;
}

/** Returns a function that follows the car along `segments`, forward and back. */
export function createPathTracker(
  obstacleIndex: ObstacleIndex,
  segments: readonly CueSegment[],
  initialSegmentIndex: number,
): (state: SimulationState) => PathPosition {
  let segmentIndex = initialSegmentIndex;
  let isOffPath = false;
  let checkedOdometerM = -Infinity;

  function canFollowFrom(index: number, pose: Pose): boolean {
    const segment = segments[index];
    const { mismatchM } = locateOnPath([segment], { pose, gear: segment.gear });
    if (mismatchM > (isOffPath ? ON_PATH_MISMATCH_M : OFF_PATH_MISMATCH_M)) return false;
    const lookaheadM = isOffPath ? ON_PATH_LOOKAHEAD_M : OFF_PATH_LOOKAHEAD_M;
    return !predictsContact(obstacleIndex, segments.slice(index), pose, lookaheadM);
  }

  return (state) => {
    const { vehicle, odometerM } = state;
    if (!isOffPath) segmentIndex = updateSegmentIndex(segments, segmentIndex, vehicle);
    if (odometerM - checkedOdometerM >= PATH_CHECK_INTERVAL_M) {
      checkedOdometerM = odometerM;
      const index = isOffPath ? locateOnPath(segments, vehicle).segmentIndex : segmentIndex;
      isOffPath = !canFollowFrom(index, vehicle.pose);
      if (!isOffPath) segmentIndex = index;
    }
    return { segmentIndex, isOffPath: isOffPath || isInNewContact(state) };
  };
}

/** The contact that a recovery path starts from is not among the events of its run. */
function isInNewContact({ detectors, events }: SimulationState): boolean {
  return !detectors.curbHit.hasSeparated && countEvents(events, 'curbHit') > 0;
}

function updateSegmentIndex(
  segments: readonly CueSegment[],
  index: number,
  vehicle: VehicleState,
): number {
  const segment = segments[index];
  if (index < segments.length - 1 && hasFinishedSegment(segment, vehicle)) return index + 1;
  if (index > 0 && hasReturnedTo(segments[index - 1], segment, vehicle)) return index - 1;
  return index;
}

function hasFinishedSegment(segment: CueSegment, vehicle: VehicleState): boolean {
  const remainingM = measureRemainingM(segment, vehicle.pose);
  if (segment.targetOffsetM > 0) return remainingM <= 0;
  if (segment.targetPace !== 'stop') {
    return remainingM <= computeSteeringLeadM(vehicle.speedMps, segment.steeringChangeDeg);
  }
  // A short move of a recovery path can start within the tolerances of its end.
  if (remainingM > Math.abs(segment.lengthM) / 2) return false;
  if (vehicle.speedMps === 0 && remainingM <= ARRIVAL_TOLERANCE_M) return true;
  return segment.target === 'gearChange'
    ? vehicle.gear !== segment.gear && remainingM <= STOP_SKIP_DISTANCE_M
    : remainingM <= -STOP_SKIP_DISTANCE_M;
}

function hasReturnedTo(previous: CueSegment, segment: CueSegment, vehicle: VehicleState): boolean {
  const leadM = computeSteeringLeadM(vehicle.speedMps, previous.steeringChangeDeg);
  return (
    previous.gear === segment.gear &&
    (vehicle.speedMps === 0 || vehicle.gear !== segment.gear) &&
    measurePathError(segment, vehicle.pose).remainingM > Math.abs(segment.lengthM) &&
    measureRemainingM(previous, vehicle.pose) > leadM + BACKTRACK_HYSTERESIS_M
  );
}

function predictsContact(
  obstacleIndex: ObstacleIndex,
  segments: readonly CueSegment[],
  startPose: Pose,
  lookaheadM: number,
): boolean {
  let distanceM = 0;
  for (const move of predictMoves(segments, startPose)) {
    if (obstacleIndex.findProximity(move.pose, CONTACT_CLEARANCE_M) !== null) return true;
    distanceM += move.distanceM;
    if (distanceM >= lookaheadM) break;
  }
  return false;
}
