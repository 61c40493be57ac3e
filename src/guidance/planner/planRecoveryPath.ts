import { measureDistanceM } from '../../core/geometry/point';
import type { Pose } from '../../core/geometry/pose';
import { clamp } from '../../core/geometry/scalar';
import { positionSegments, type DrivePath } from '../../core/path/drivePath';
import { findGoalViolation } from '../../core/simulation/goal';
import { measureClearanceM } from '../../core/simulation/obstacleIndex';
import type { SimulationContext, SimulationState } from '../../core/simulation/simulationState';
import { computeCurvaturePerM } from '../../core/vehicle/steering';
import { createRoute } from '../route';
import { predictRouteProgress } from '../routeProgress';
import { mergeArcs, type Arc } from './arc';
import { createDetourField } from './detourField';
import { findGoalTarget, listRejoinTargets, type RejoinTarget } from './rejoinTargets';
import { searchPath } from './searchPath';
import type { Solution } from './searchProblem';

/** From this distance to the route on, the straight line can lead across an island. */
const DETOUR_DISTANCE_M = 8;
const SPEED_KMH_PER_M = 0.6;
const MIN_SPEED_KMH = 1;
const MAX_TURNING_SPEED_KMH = 2;
const MAX_STRAIGHT_SPEED_KMH = 6;

/**
 * Plans a path from the car of `state` to the goal. Where it rejoins the route, the rest of the
 * reference path follows. Yields after every few milliseconds of work, and returns `null` when it
 * finds no path or the course has no goal.
 */
export function* planRecoveryPath(
  context: SimulationContext,
  state: SimulationState,
): Generator<void, DrivePath | null> {
  const route = createRoute(context);
  if (route === null) return null;
  const { course, goal, obstacleIndex } = route;
  const start = state.vehicle.pose;

  const targets = listRejoinTargets(route, state);
  yield;
  const isFar = measureDistanceM(start, targets[0].pose) > DETOUR_DISTANCE_M;
  const measureDetourM = isFar ? createDetourField(course.curbs, targets[0].pose) : undefined;

  function completesCourse(solution: Solution<RejoinTarget>): boolean {
    const path = createPath(start, solution);
    const segments = positionSegments(path);
    const progress = predictRouteProgress(course, state.progress, segments);
    const end = segments.at(-1)?.end;
    return end !== undefined && findGoalViolation(course, goal, progress, end) === null;
  }

  const solution = yield* searchPath({
    space: {
      computeCurvaturePerM,
      measureClearanceM: (pose, rangeM) => measureClearanceM(obstacleIndex, pose, rangeM),
    },
    start,
    targets,
    measureDetourM,
    findTargetAt: (pose) => findGoalTarget(route, pose),
    isAcceptable: completesCourse,
  });
  return solution && createPath(start, solution);
}

/** Each planned arc is one step. The remaining steps of the reference path keep their grouping. */
function createPath(start: Pose, { arcs, target }: Solution<RejoinTarget>): DrivePath {
  // Negative indexes keep the planned steps apart from those of the reference path.
  const plannedSegments = arcs.map((arc, index) => ({
    ...arc,
    speedKmh: selectSpeedKmh(arc),
    stepIndex: index - arcs.length,
  }));
  const segments = mergeArcs([...plannedSegments, ...target.remainingArcs]);
  const stepIndexes = [...new Set(segments.map(({ stepIndex }) => stepIndex))];
  return {
    start,
    segments: segments.map((segment) => ({
      ...segment,
      stepIndex: stepIndexes.indexOf(segment.stepIndex),
    })),
  };
}

function selectSpeedKmh({ lengthM, steeringWheelAngleDeg }: Arc): number {
  const maxSpeedKmh = steeringWheelAngleDeg === 0 ? MAX_STRAIGHT_SPEED_KMH : MAX_TURNING_SPEED_KMH;
  return clamp(Math.abs(lengthM) * SPEED_KMH_PER_M, MIN_SPEED_KMH, maxSpeedKmh);
}
