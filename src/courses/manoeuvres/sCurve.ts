import type { Pose } from '../../core/geometry/pose';
import { traceCenterLine, type Lane } from '../builder/lane';
import { createBend, createSegment, type Step } from '../builder/route';

const CENTER_RADIUS_M = 5.75;
/** The rear axle radius that leaves the outer front corner and the inner side equal clearance. */
const PATH_RADIUS_M = 5.3;

/** The path enters this far left of the center line, and leaves as far right of it. */
export const S_CURVE_OFFSET_M = CENTER_RADIUS_M - PATH_RADIUS_M;

/** Two arcs concentric with the bends, joined by their common tangent. */
export const S_CURVE_STEPS: readonly Step[] = [
  [createBend(PATH_RADIUS_M, 112.18, 4)],
  [createSegment(4.46, 0, 4)],
  [createBend(PATH_RADIUS_M, -112.18, 4)],
];

export function createSCurveLane(start: Pose, entryLengthM: number, exitLengthM: number): Lane {
  const centerLine = traceCenterLine(start, [
    { lengthM: entryLengthM },
    { radiusM: CENTER_RADIUS_M, turnDeg: 135 },
    { radiusM: CENTER_RADIUS_M, turnDeg: -135 },
    { lengthM: exitLengthM },
  ]);
  return { centerLine, widthM: 3.5 };
}
