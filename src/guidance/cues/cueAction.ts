import { COASTING_DECELERATION_MPS2 } from '../../core/vehicle/pedals';
import { MAX_STEERING_WHEEL_ANGLE_DEG } from '../../core/vehicle/steering';
import { getSpeedKmh, type VehicleState } from '../../core/vehicle/vehicleState';
import { computeBrakingDistanceM } from '../brakingDistance';
import type { CueAction } from './cue';
import type { CueSegment } from './cueSegments';
import { computeStoppingDistanceM } from './learnerModel';
import { ARRIVAL_TOLERANCE_M } from './pathTracker';

const SLOW_DISTANCE_M = 2;
const SLOW_HYSTERESIS_M = 3;
/** `slow` starts at this multiple of a segment's speed, and ends at the segment's speed. */
const OVERSPEED_FACTOR = 1.5;
const WALKING_SPEED_KMH = 4;
/** `steer` lasts until the wheel is within this angle of the mark. */
const AT_MARK_DEG = 30;
/** After `go` or `slow`, `steer` returns only beyond this angle. */
const OFF_MARK_DEG = 90;
/** No later mark can make up for lock that is missing from a full-lock turn. */
const AT_FULL_LOCK_DEG = 10;
/** A car that stands this far before its waiting position at a light has reached it. */
const LIGHT_TOLERANCE_M = 3;

interface CueSituation {
  readonly vehicle: VehicleState;
  readonly segment: CueSegment;
  /** Distance to the target of `segment`; negative beyond it. */
  readonly targetDistanceM: number;
  /** Distance to the waiting position at a light; `Infinity` when the car may pass. */
  readonly lightDistanceM: number;
  readonly steeringMarkDeg: number;
  /** `null` when the previous cue had another segment or target. */
  readonly previousAction: CueAction | null;
}

/** Returns the action for a car that is on the path and has not reached the goal. */
export function selectAction(situation: CueSituation): CueAction {
  if (situation.vehicle.speedMps === 0) return selectStandingAction(situation);
  return needsStop(situation) ? 'stop' : selectPace(situation);
}

function selectStandingAction(situation: CueSituation): CueAction {
  const { vehicle, segment, targetDistanceM } = situation;
  if (segment.target === 'goal' && targetDistanceM <= ARRIVAL_TOLERANCE_M) return 'offPath';
  if (vehicle.gear !== segment.gear) return 'changeGear';
  if (situation.lightDistanceM <= LIGHT_TOLERANCE_M) return 'waitAtLight';
  return needsSteering(situation) ? 'steer' : selectPace(situation);
}

function needsSteering({ vehicle, steeringMarkDeg, previousAction }: CueSituation): boolean {
  const errorDeg = Math.abs(vehicle.steeringWheelAngleDeg - steeringMarkDeg);
  if (previousAction === 'go' || previousAction === 'slow') return errorDeg > OFF_MARK_DEG;
  const isFullLock = Math.abs(steeringMarkDeg) === MAX_STEERING_WHEEL_ANGLE_DEG;
  return errorDeg > (isFullLock ? AT_FULL_LOCK_DEG : AT_MARK_DEG);
}

function needsStop(situation: CueSituation): boolean {
  const { vehicle, segment, targetDistanceM, lightDistanceM, previousAction } = situation;
  if (previousAction === 'stop' || vehicle.gear !== segment.gear) return true;
  const distanceM = Math.min(
    lightDistanceM,
    segment.targetPace === 'stop' ? targetDistanceM : Infinity,
  );
  return distanceM <= computeStoppingDistanceM(vehicle.speedMps);
}

function selectPace(situation: CueSituation): 'go' | 'slow' {
  const { vehicle, segment, targetDistanceM, lightDistanceM } = situation;
  if (segment.isNarrow) return 'slow';
  const wasSlow = situation.previousAction === 'slow';

  const speedLimitKmh = Math.max(segment.speedKmh, WALKING_SPEED_KMH);
  if (getSpeedKmh(vehicle) > speedLimitKmh * (wasSlow ? 1 : OVERSPEED_FACTOR)) return 'slow';

  const slowsForTarget = segment.targetPace !== 'go';
  const distanceM = Math.min(lightDistanceM, slowsForTarget ? targetDistanceM : Infinity);
  const coastingDistanceM = computeBrakingDistanceM(vehicle.speedMps, COASTING_DECELERATION_MPS2);
  const slowDistanceM = SLOW_DISTANCE_M + coastingDistanceM + (wasSlow ? SLOW_HYSTERESIS_M : 0);
  return distanceM <= slowDistanceM ? 'slow' : 'go';
}
