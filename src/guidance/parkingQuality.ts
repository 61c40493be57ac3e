import type { Course, Goal } from '../core/course/course';
import type { Segment } from '../core/geometry/point';
import { toLocalPoint, type Pose } from '../core/geometry/pose';
import { measureHeadingErrorDeg } from '../core/simulation/goal';
import type { SimulationContext } from '../core/simulation/simulationState';
import { findNearestSegment } from '../core/vehicle/clearance';

/** A curb this close to a long side of the goal borders it. */
const BORDER_TOLERANCE_M = 0.1;

interface ParkingQuality {
  /** The gap to the nearest curb beside the car; `null` in a bay that has none. */
  readonly curbGapM: number | null;
  readonly headingErrorDeg: number;
}

/** Returns `null` unless the course's goal is a parking space. */
export function measureParking({ course }: SimulationContext, pose: Pose): ParkingQuality | null {
  const { goal } = course;
  if (goal === null || goal.kind === 'stop') return null;
  return {
    curbGapM: findNearestSegment(pose, listSideCurbs(course, goal), Infinity)?.clearanceM ?? null,
    headingErrorDeg: measureHeadingErrorDeg(goal, pose),
  };
}

/** Returns the curbs along the long sides of `goal`: one at a roadside, two in a pocket. */
export function listSideCurbs(course: Course, goal: Goal): Segment[] {
  return course.curbs.filter((curb) => {
    const ends = [toLocalPoint(goal, curb.start), toLocalPoint(goal, curb.end)];
    const passesMiddle = ends[0].forwardM * ends[1].forwardM < 0;
    return (
      passesMiddle &&
      ends.every(({ leftM }) => Math.abs(Math.abs(leftM) - goal.w / 2) <= BORDER_TOLERANCE_M)
    );
  });
}
