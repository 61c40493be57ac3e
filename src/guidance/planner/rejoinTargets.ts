import type { Goal } from '../../core/course/course';
import { measureDistanceM } from '../../core/geometry/point';
import { advancePose, type Pose } from '../../core/geometry/pose';
import { sampleSegment, type PathSegment } from '../../core/path/drivePath';
import { findPoseViolation } from '../../core/simulation/goal';
import { INITIAL_ROUTE_PROGRESS, updateRouteProgress } from '../../core/simulation/routeProgress';
import type { SimulationState } from '../../core/simulation/simulationState';
import { createVehicleState } from '../../core/vehicle/vehicleState';
import type { Route } from '../route';
import { computeTransitionCost } from './arc';
import type { SearchTarget } from './searchProblem';

const TARGET_SPACING_M = 1.5;
/** The search gets the reference poses that are nearest to the car. */
const MAX_TARGET_COUNT = 14;
/** Stopping positions in the goal, as distances ahead of the end of the reference path. */
const GOAL_OFFSETS_M = [0, 0.8, 1.6];
const GOAL_SIDE_MARGIN_M = 0.15;
const GOAL_END_MARGIN_M = 0.4;
const CHECKPOINT_MARGIN_M = 0.5;

export interface RejoinTarget extends SearchTarget {
  readonly remainingArcs: readonly PathSegment[];
}

interface ReferencePoint {
  readonly pose: Pose;
  readonly segmentIndex: number;
  /** Distance to the end of the segment. */
  readonly remainingM: number;
}

/**
 * Returns the poses on the route and in the goal from which the car of `state` can complete the
 * course.
 */
export function listRejoinTargets(
  route: Route,
  { vehicle, progress }: SimulationState,
): RejoinTarget[] {
  return listEligiblePoints(route, progress.nextCheckpointIndex)
    .map((point) => ({ point, distanceM: measureDistanceM(point.pose, vehicle.pose) }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .slice(0, MAX_TARGET_COUNT)
    .map(({ point }) => createRejoinTarget(route, point));
}

/** Returns a target at `pose` if the car can end the run there with room for error. */
export function findGoalTarget({ goal }: Route, pose: Pose): RejoinTarget | null {
  return isInGoalWithMargin(goal, pose) ? { pose, remainingArcs: [], remainingCost: 0 } : null;
}

function isInGoalWithMargin(goal: Goal, pose: Pose): boolean {
  const innerGoal = {
    ...goal,
    w: goal.w - 2 * GOAL_SIDE_MARGIN_M,
    l: goal.l - 2 * GOAL_END_MARGIN_M,
    toleranceDeg: goal.toleranceDeg / 2,
  };
  return findPoseViolation(innerGoal, pose) === null;
}

function createRejoinTarget(
  { segments }: Route,
  { pose, segmentIndex, remainingM }: ReferencePoint,
): RejoinTarget {
  const remainingArcs = segments
    .slice(segmentIndex)
    .map(({ lengthM, steeringWheelAngleDeg, speedKmh, stepIndex }, index) => ({
      lengthM: index === 0 ? remainingM * Math.sign(lengthM) : lengthM,
      steeringWheelAngleDeg,
      speedKmh,
      stepIndex,
    }));
  const remainingCost = remainingArcs.reduce(
    (cost, arc, index) =>
      cost + Math.abs(arc.lengthM) + computeTransitionCost(arc, remainingArcs.at(index + 1)),
    0,
  );
  return { pose, remainingArcs, remainingCost };
}

/** Returns the points that skip no checkpoint, and go back by at most one. */
function listEligiblePoints(route: Route, nextCheckpointIndex: number): ReferencePoint[] {
  const checkpoint = route.course.checkpoints.at(nextCheckpointIndex);
  const points: ReferencePoint[] = [];
  let progress = INITIAL_ROUTE_PROGRESS;
  for (const point of [...listPathPoints(route), ...listGoalPoints(route)]) {
    progress = updateRouteProgress(route.course, progress, createVehicleState(point.pose));
    const checkpointOffset = progress.nextCheckpointIndex - nextCheckpointIndex;
    const isInCheckpoint =
      checkpoint !== undefined &&
      measureDistanceM(checkpoint, point.pose) <= checkpoint.radiusM - CHECKPOINT_MARGIN_M;
    if (checkpointOffset === 0 || checkpointOffset === -1 || isInCheckpoint) points.push(point);
  }
  return points;
}

function listPathPoints({ segments }: Route): ReferencePoint[] {
  return segments.flatMap((segment, segmentIndex) =>
    sampleSegment(segment, TARGET_SPACING_M)
      .slice(0, -1)
      .map((pose, index, { length }) => ({
        pose,
        segmentIndex,
        remainingM: Math.abs(segment.lengthM) * (1 - index / length),
      })),
  );
}

function listGoalPoints({ segments, goal }: Route): ReferencePoint[] {
  return GOAL_OFFSETS_M.map((offsetM) => advancePose(segments[segments.length - 1].end, offsetM, 0))
    .filter((pose) => isInGoalWithMargin(goal, pose))
    .map((pose) => ({ pose, segmentIndex: segments.length, remainingM: 0 }));
}
