import type { Checkpoint, Course, Goal } from '../course/course';
import { isPointInBox } from '../geometry/box';
import { measureDistanceM } from '../geometry/point';
import type { Gear, VehicleState } from '../vehicle/vehicleState';

export interface RouteProgress {
  readonly nextCheckpointIndex: number;
  /** The gear in which the rear axle entered the goal box; `null` while it is outside. */
  readonly goalEntryGear: Gear | null;
}

export const INITIAL_ROUTE_PROGRESS: RouteProgress = {
  nextCheckpointIndex: 0,
  goalEntryGear: null,
};

export function updateRouteProgress(
  course: Course,
  progress: RouteProgress,
  vehicle: VehicleState,
): RouteProgress {
  const checkpoint = course.checkpoints.at(progress.nextCheckpointIndex);
  const hasPassedCheckpoint =
    checkpoint !== undefined && measureDistanceM(checkpoint, vehicle.pose) <= checkpoint.radiusM;
  const isInGoal = course.goal !== null && isPointInBox(vehicle.pose, course.goal);
  return {
    nextCheckpointIndex: progress.nextCheckpointIndex + (hasPassedCheckpoint ? 1 : 0),
    goalEntryGear: isInGoal ? (progress.goalEntryGear ?? vehicle.gear) : null,
  };
}

/** Returns the next checkpoint, or the goal after the last one; `null` in a free drive. */
export function getNextTarget(course: Course, progress: RouteProgress): Checkpoint | Goal | null {
  return course.checkpoints.at(progress.nextCheckpointIndex) ?? course.goal;
}
