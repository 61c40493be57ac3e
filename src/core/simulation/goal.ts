import type { Course, Goal } from '../course/course';
import { isPointInBox } from '../geometry/box';
import { advancePose, toLocalPoint, toWorldPoint, type Pose } from '../geometry/pose';
import { wrapAngle } from '../geometry/scalar';
import { RAD_PER_DEG } from '../units';
import { BODY_CENTER_FORWARD_M, BODY_CORNERS } from '../vehicle/dimensions';
import type { VehicleState } from '../vehicle/vehicleState';
import type { RouteProgress } from './routeProgress';

/** This far beyond each end of the goal, and half as far beside it, counts as near. */
const NEAR_GOAL_MARGIN_M = 1;

/** The first condition of the goal that is not met. A direction says where the car has to move. */
export type GoalViolation =
  | { readonly kind: 'checkpoint' | 'direction' | 'heading' | 'reverseEntry' }
  | { readonly kind: 'forward' | 'backward' | 'left' | 'right'; readonly distanceM: number };

/** Returns the unsigned angle between the car and the goal's heading. */
export function measureHeadingErrorDeg(goal: Goal, pose: Pose): number {
  return Math.abs(wrapAngle(pose.heading - goal.heading)) / RAD_PER_DEG;
}

/** Returns `null` when a car that stands at `pose` completes the course. */
export function findGoalViolation(
  course: Course,
  goal: Goal,
  progress: RouteProgress,
  pose: Pose,
): GoalViolation | null {
  if (progress.nextCheckpointIndex < course.checkpoints.length) return { kind: 'checkpoint' };
  const poseViolation = findPoseViolation(goal, pose);
  if (poseViolation !== null) return poseViolation;
  const needsReverseEntry = goal.kind === 'reversePark' && progress.goalEntryGear !== 'R';
  return needsReverseEntry ? { kind: 'reverseEntry' } : null;
}

/** Returns `null` when all four corners are in the box and the heading is within the tolerance. */
export function findPoseViolation(goal: Goal, pose: Pose): GoalViolation | null {
  const headingErrorDeg = measureHeadingErrorDeg(goal, pose);
  if (headingErrorDeg > 90) return { kind: 'direction' };
  if (headingErrorDeg > goal.toleranceDeg) return { kind: 'heading' };

  const corners = BODY_CORNERS.map((corner) => toLocalPoint(goal, toWorldPoint(pose, corner)));
  const forwardOffsetsM = corners.map((corner) => corner.forwardM);
  const leftOffsetsM = corners.map((corner) => corner.leftM);
  const overhangs = [
    { kind: 'forward', distanceM: -goal.l / 2 - Math.min(...forwardOffsetsM) },
    { kind: 'backward', distanceM: Math.max(...forwardOffsetsM) - goal.l / 2 },
    { kind: 'left', distanceM: -goal.w / 2 - Math.min(...leftOffsetsM) },
    { kind: 'right', distanceM: Math.max(...leftOffsetsM) - goal.w / 2 },
  ] as const;
  const largest = overhangs.reduce((max, item) => (item.distanceM > max.distanceM ? item : max));
  return largest.distanceM > 0 ? largest : null;
}

/** Like `findGoalViolation`, but `null` unless the car stands in the box or just outside. */
export function findNearGoalViolation(
  course: Course,
  progress: RouteProgress,
  { pose, speedMps }: VehicleState,
): GoalViolation | null {
  const { goal } = course;
  if (goal === null || speedMps !== 0) return null;
  const bodyCenter = advancePose(pose, BODY_CENTER_FORWARD_M, 0);
  const isNear = isPointInBox(bodyCenter, {
    ...goal,
    l: goal.l + 2 * NEAR_GOAL_MARGIN_M,
    w: goal.w + NEAR_GOAL_MARGIN_M,
  });
  return isNear ? findGoalViolation(course, goal, progress, pose) : null;
}
