import { advancePose } from '../../core/geometry/pose';
import { getRunTimeSec, type SimulationState } from '../../core/simulation/simulationState';
import { computeCurvaturePerM, computeSteeringWheelAngleDeg } from '../../core/vehicle/steering';
import type { VehicleState } from '../../core/vehicle/vehicleState';
import { measurePathError } from '../follower/pathError';
import { computeFeedbackPerM, FOLLOWER_RESPONSE_M } from '../follower/steeringControl';
import { measureRemainingM, type CueSegment } from './cueSegments';
import { computeSteeringLeadM, computeSteeringTimeSec, REACTION_TIME_SEC } from './learnerModel';

const MARK_STEP_DEG = 45;
/** The mark moves only when the command is this far from it. */
const HYSTERESIS_DEG = 35;
/** A mark stays this long, plus the time that it takes to turn the wheel to it. */
const MIN_DISPLAY_SEC = 1;
/** A human closes the loop with a delay, so the response lengthens with the speed. */
const RESPONSE_TIME_SEC = 2.5;

export interface SteeringMark {
  readonly angleDeg: number;
  readonly segment: CueSegment;
  /** Until this run time, only a new segment moves the mark. */
  readonly heldUntilSec: number;
}

/** A segment starts at its own angle; later marks also steer the car back to it. */
export function updateSteeringMark(
  mark: SteeringMark | null,
  segment: CueSegment,
  state: SimulationState,
): SteeringMark {
  if (mark?.segment !== segment) return createMark(segment.steeringWheelAngleDeg, segment, state);
  if (state.vehicle.speedMps === 0 || getRunTimeSec(state) < mark.heldUntilSec) return mark;
  if (isNearSegmentEnd(segment, state.vehicle)) return mark;
  const commandDeg = computeCommandDeg(segment, state.vehicle);
  const isClose = Math.abs(commandDeg - mark.angleDeg) < HYSTERESIS_DEG;
  return isClose ? mark : createMark(commandDeg, segment, state);
}

/** Tells whether the next segment would replace a new mark before the learner could use it. */
function isNearSegmentEnd(segment: CueSegment, { pose, speedMps }: VehicleState): boolean {
  const leadM = computeSteeringLeadM(
    speedMps,
    segment.targetPace === 'stop' ? 0 : segment.steeringChangeDeg,
  );
  return measureRemainingM(segment, pose) < leadM + Math.abs(speedMps) * MIN_DISPLAY_SEC;
}

function createMark(commandDeg: number, segment: CueSegment, state: SimulationState): SteeringMark {
  // Adding 0 turns −0 into 0.
  const angleDeg = Math.round(commandDeg / MARK_STEP_DEG) * MARK_STEP_DEG + 0;
  const steeringTimeSec = computeSteeringTimeSec(angleDeg - state.vehicle.steeringWheelAngleDeg);
  return {
    angleDeg,
    segment,
    heldUntilSec: getRunTimeSec(state) + MIN_DISPLAY_SEC + steeringTimeSec,
  };
}

/** Returns the path follower's command for the pose that the car has when the learner reacts. */
function computeCommandDeg(segment: CueSegment, vehicle: VehicleState): number {
  const { speedMps, steeringWheelAngleDeg } = vehicle;
  const pose = advancePose(
    vehicle.pose,
    speedMps * REACTION_TIME_SEC,
    computeCurvaturePerM(steeringWheelAngleDeg),
  );
  const responseM = FOLLOWER_RESPONSE_M + Math.abs(speedMps) * RESPONSE_TIME_SEC;
  const feedbackPerM = computeFeedbackPerM(segment, measurePathError(segment, pose), responseM);
  return computeSteeringWheelAngleDeg(segment.curvaturePerM + feedbackPerM);
}
