import type { CourseLayout } from '../../core/course/course';
import { toWorldPoint, type Pose } from '../../core/geometry/pose';
import { createSolidLine } from '../builder/markings';
import { createParkedCar } from '../builder/obstacles';

export const BAY_WIDTH_M = 2.7;
export const BAY_DEPTH_M = 5.5;

/** Returns `bayCount` bays on the right of `start`, a pose on the edge of the aisle. */
export function createBayRow(
  start: Pose,
  bayCount: number,
  occupiedIndexes: readonly number[],
): Pick<CourseLayout, 'markings' | 'obstacles'> {
  const markings = Array.from({ length: bayCount - 1 }, (_, index) => {
    const forwardM = (index + 1) * BAY_WIDTH_M;
    return createSolidLine(
      [0, -BAY_DEPTH_M].map((leftM) => toWorldPoint(start, { forwardM, leftM })),
    );
  }).flat();
  const obstacles = occupiedIndexes.map((index) => {
    const center = toWorldPoint(start, {
      forwardM: (index + 0.5) * BAY_WIDTH_M,
      leftM: -BAY_DEPTH_M / 2,
    });
    return createParkedCar({ ...center, heading: start.heading + Math.PI / 2 });
  });
  return { markings, obstacles };
}
