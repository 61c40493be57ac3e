import type { Counterfactual } from '../../core/attempt/diagnosis';
import type { Pose } from '../../core/geometry/pose';
import { wrapAngle } from '../../core/geometry/scalar';
import { sampleSegment } from '../../core/path/drivePath';
import { findPoseViolation } from '../../core/simulation/goal';
import { CONTACT_CLEARANCE_M } from '../../core/simulation/moveVehicle';
import type { VehicleState } from '../../core/vehicle/vehicleState';
import type { Route } from '../route';
import { findSampleBefore, getLastSample, type Trace, type TraceSample } from '../trace';
import { createShiftTransform, NO_SHIFT, predictFinish } from './counterfactualMotion';
import type { Deviation } from './deviation';

/** The counterfactual car moves sideways over this distance before the cause. */
const LATERAL_SHIFT_LENGTH_M = 6;
/** It gains or loses its lead over this multiple of that lead. */
const FORWARD_SHIFT_LENGTH_FACTOR = 1.5;
const AVOIDANCE_CLEARANCE_M = 0.08;
const TURN_SAMPLE_SPACING_M = 0.2;

/**
 * Returns the counterfactual run that undoes `deviation`, repeats the learner's steering up to
 * `handover` and lets the path follower finish; `null` if it makes contact or misses the goal.
 */
export function verifyAdvice(
  route: Route,
  trace: Trace,
  { cause, adjustment }: Deviation,
  handover: TraceSample,
): Counterfactual | null {
  const shift = 'shift' in adjustment ? adjustment.shift : NO_SHIFT;
  const transformPose = createShiftTransform(cause.vehicle.pose, shift);
  const poses = trace
    .slice(trace.indexOf(cause), trace.indexOf(handover) + 1)
    .map(({ vehicle }) => transformPose(vehicle.pose));
  const handoverVehicle = { pose: poses[poses.length - 1], gear: handover.vehicle.gear };
  if (!isClear(route, poses, CONTACT_CLEARANCE_M) || !canFinish(route, handoverVehicle)) {
    return null;
  }

  const shiftLengthM =
    Math.abs(shift.forwardM) >= Math.abs(shift.leftM)
      ? FORWARD_SHIFT_LENGTH_FACTOR * Math.abs(shift.forwardM)
      : LATERAL_SHIFT_LENGTH_M;
  return {
    ...shift,
    shiftStartSec: findSampleBefore(trace, cause, shiftLengthM).timeSec,
    shiftEndSec: cause.timeSec,
    handoverSec: handover.timeSec,
  };
}

/** Tells whether undoing `deviation` moves the car away from the contact that ends `trace`. */
export function avoidsContact(
  route: Route,
  trace: Trace,
  { cause, adjustment }: Deviation,
): boolean {
  const start = cause.vehicle.pose;
  if ('shift' in adjustment) {
    const pose = createShiftTransform(start, adjustment.shift)(getLastSample(trace).vehicle.pose);
    return isClear(route, [pose], AVOIDANCE_CLEARANCE_M);
  }
  const { turn } = adjustment;
  const lengthM = turn.lengthM - wrapAngle(start.heading - turn.start.heading) / turn.curvaturePerM;
  return isClear(
    route,
    sampleSegment({ ...turn, start, lengthM }, TURN_SAMPLE_SPACING_M),
    AVOIDANCE_CLEARANCE_M,
  );
}

/** Tells whether the path follower reaches the goal from `vehicle` without contact. */
export function canFinish(route: Route, vehicle: Pick<VehicleState, 'pose' | 'gear'>): boolean {
  const { moves, hasRejoined } = predictFinish(route.segments, vehicle);
  const poses = moves.map(({ pose }) => pose);
  const reachesGoal =
    hasRejoined || findPoseViolation(route.goal, poses.at(-1) ?? vehicle.pose) === null;
  return reachesGoal && isClear(route, poses, CONTACT_CLEARANCE_M);
}

function isClear({ obstacleIndex }: Route, poses: readonly Pose[], clearanceM: number): boolean {
  return poses.every((pose) => obstacleIndex.findProximity(pose, clearanceM) === null);
}
