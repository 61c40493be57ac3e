import type { Course, CourseSummary, TrafficSide } from '../core/course/course';
import { courseSchema } from '../core/course/courseSchema';
import { DIFFICULTY_RULES, type Difficulty } from '../core/course/difficulty';
import { mirrorLayout } from '../core/course/mirrorLayout';
import { listEdges } from '../core/geometry/point';
import type { CourseDefinition } from './courseDefinition';
import { drivingSchool } from './definitions/drivingSchool';
import { firstLesson } from './definitions/firstLesson';
import { freeDriving } from './definitions/freeDriving';
import { narrowRoad } from './definitions/narrowRoad';
import { parallelParking } from './definitions/parallelParking';
import { pullingOver } from './definitions/pullingOver';
import { reverseParking1 } from './definitions/reverseParking1';
import { reverseParking2 } from './definitions/reverseParking2';
import { sCurve } from './definitions/sCurve';
import { tightCorner } from './definitions/tightCorner';
import { trafficLights } from './definitions/trafficLights';
import { uTurn1 } from './definitions/uTurn1';
import { uTurn2 } from './definitions/uTurn2';
import { wideSCurve } from './definitions/wideSCurve';
import { wideTightCorner } from './definitions/wideTightCorner';

/** The courses in the order that Home shows them. */
const DEFINITIONS = [
  firstLesson,
  wideSCurve,
  sCurve,
  wideTightCorner,
  tightCorner,
  pullingOver,
  parallelParking,
  reverseParking1,
  reverseParking2,
  uTurn1,
  uTurn2,
  trafficLights,
  narrowRoad,
  freeDriving,
  drivingSchool,
] as const;

export type CourseId = (typeof DEFINITIONS)[number]['id'];
export type CatalogEntry = CourseSummary & CourseDefinition<CourseId>;
export type CatalogCourse = Course & CatalogEntry;

export const COURSE_CATALOG: readonly CatalogEntry[] = DEFINITIONS.map((definition, index) => {
  const computeTargetTimeSec = (difficulty: Difficulty): number =>
    Math.round(
      (definition.normalTargetTimeSec ?? 0) * DIFFICULTY_RULES[difficulty].targetTimeFactor,
    );
  return {
    ...definition,
    order: index + 1,
    freeDrive: definition.normalTargetTimeSec === null,
    targetTimeSec: {
      easy: computeTargetTimeSec('easy'),
      normal: computeTargetTimeSec('normal'),
      hard: computeTargetTimeSec('hard'),
    },
  };
});

/** The courses that have a goal and earn stars. */
export const SCORED_COURSES = COURSE_CATALOG.filter((course) => !course.freeDrive);

const courseCache = new Map<string, CatalogCourse>();

export function isCourseId(value: string): value is CourseId {
  return COURSE_CATALOG.some((entry) => entry.id === value);
}

export function getCatalogEntry(courseId: string): CatalogEntry {
  const entry = COURSE_CATALOG.find(({ id }) => id === courseId);
  if (entry === undefined) throw new RangeError(`Unknown courseId: ${JSON.stringify(courseId)}`);
  return entry;
}

/** Builds and validates a course on first use. Later calls return the same object. */
export function loadCourse(courseId: string, trafficSide: TrafficSide): CatalogCourse {
  const cacheKey = `${courseId}/${trafficSide}`;
  const course = courseCache.get(cacheKey) ?? buildCourse(getCatalogEntry(courseId), trafficSide);
  courseCache.set(cacheKey, course);
  return course;
}

function buildCourse(entry: CatalogEntry, trafficSide: TrafficSide): CatalogCourse {
  const rightHandLayout = {
    obstacles: [],
    roadSigns: [],
    lights: [],
    checkpoints: [],
    ...entry.createLayout(),
  };
  const layout = trafficSide === 'left' ? mirrorLayout(rightHandLayout) : rightHandLayout;
  const curbs = [layout.road.boundary, ...layout.road.islands].flatMap(listEdges);
  const course = { ...entry, ...layout, trafficSide, curbs };
  courseSchema.assert(course);
  return course;
}
