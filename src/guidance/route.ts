import type { Course, Goal } from '../core/course/course';
import { positionSegments, sampleSegment, type PositionedSegment } from '../core/path/drivePath';
import type { ObstacleIndex } from '../core/simulation/obstacleIndex';
import { updateRouteProgress, type RouteProgress } from '../core/simulation/routeProgress';
import type { SimulationContext } from '../core/simulation/simulationState';
import { createVehicleState } from '../core/vehicle/vehicleState';

const PROGRESS_SAMPLE_SPACING_M = 0.5;

/** A course that has a goal, with the segments of its reference path. */
export interface Route {
  readonly course: Course;
  readonly obstacleIndex: ObstacleIndex;
  readonly goal: Goal;
  readonly segments: readonly PositionedSegment[];
}

/** Returns `null` in a free drive. */
export function createRoute({ course, obstacleIndex }: SimulationContext): Route | null {
  const { goal, referencePath } = course;
  if (goal === null || referencePath === null) return null;
  return { course, obstacleIndex, goal, segments: positionSegments(referencePath) };
}

/** Returns the progress of a car that starts with `progress` and drives `segments` exactly. */
export function predictRouteProgress(
  course: Course,
  progress: RouteProgress,
  segments: readonly PositionedSegment[],
): RouteProgress {
  return segments
    .flatMap((segment) =>
      sampleSegment(segment, PROGRESS_SAMPLE_SPACING_M).map((pose) => ({
        ...createVehicleState(pose),
        gear: segment.gear,
      })),
    )
    .reduce((current, vehicle) => updateRouteProgress(course, current, vehicle), progress);
}
