import type { Pose } from '../../core/geometry/pose';
import { traceCenterLine, type Lane } from '../builder/lane';

/** Returns a 2.8 m lane that bends 20° to the left and then back. */
export function createNarrowLane(start: Pose, entryLengthM: number, exitLengthM: number): Lane {
  const centerLine = traceCenterLine(start, [
    { lengthM: entryLengthM },
    { radiusM: 10, turnDeg: 20 },
    { lengthM: 8 },
    { radiusM: 10, turnDeg: -20 },
    { lengthM: exitLengthM },
  ]);
  return { centerLine, widthM: 2.8 };
}
