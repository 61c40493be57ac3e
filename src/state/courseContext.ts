import type { AttemptFilter } from '../core/attempt/attempt';
import type { TrafficSide } from '../core/course/course';
import {
  createSimulationContext,
  type SimulationContext,
} from '../core/simulation/simulationState';
import { loadCourse, type CatalogCourse } from '../courses/catalog';

export interface RunConditions extends AttemptFilter {
  readonly trafficSide: TrafficSide;
}

export interface CourseContext extends SimulationContext {
  readonly course: CatalogCourse;
}

export function loadCourseContext({
  courseId,
  trafficSide,
  difficulty,
}: RunConditions): CourseContext {
  const course = loadCourse(courseId, trafficSide);
  return { ...createSimulationContext(course, difficulty), course };
}
