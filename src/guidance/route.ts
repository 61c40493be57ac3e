import type { Course, Goal } from '../core/course/course';
import { positionSegments, type PositionedSegment } from '../core/path/drivePath';
import type { ObstacleIndex } from '../core/simulation/obstacleIndex';
import type { SimulationContext } from '../core/simulation/simulationState';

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
