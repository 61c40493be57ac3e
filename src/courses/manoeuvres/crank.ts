import type { Obstacle } from '../../core/course/course';
import { offsetPolyline } from '../../core/geometry/polyline';
import { toWorldPoint, type Pose } from '../../core/geometry/pose';
import type { Lane } from '../builder/lane';
import { createPole } from '../builder/obstacles';
import { createSegment, type Step } from '../builder/route';

const CORNER_RADIUS_M = 0.05;
const MIDDLE_LEG_LENGTH_M = 12;

export const TIGHT_CRANK_WIDTH_M = 3.8;

/** Starts 0.65 m right of the center line, 4.2 m before its first corner. */
export const TIGHT_CRANK_STEPS: readonly Step[] = [
  [createSegment(5.833, 540, 3)],
  [createSegment(4.81, 0, 3.5)],
  [createSegment(5.833, -540, 3)],
];

/** Returns a lane with a right-angle corner to the left, then one to the right. */
export function createCrankLane(
  start: Pose,
  {
    widthM,
    entryLengthM,
    exitLengthM,
  }: { widthM: number; entryLengthM: number; exitLengthM: number },
): Lane {
  const centerLine = [
    start,
    { ...toWorldPoint(start, { forwardM: entryLengthM, leftM: 0 }), radiusM: CORNER_RADIUS_M },
    {
      ...toWorldPoint(start, { forwardM: entryLengthM, leftM: MIDDLE_LEG_LENGTH_M }),
      radiusM: CORNER_RADIUS_M,
    },
    toWorldPoint(start, { forwardM: entryLengthM + exitLengthM, leftM: MIDDLE_LEG_LENGTH_M }),
  ];
  return { centerLine, widthM };
}

/** Returns a pole just behind each corner of the curbs, which the driver cannot see directly. */
export function createCrankPoles({ centerLine, widthM }: Lane): Obstacle[] {
  const offsetM = widthM / 2 + 0.12;
  return [offsetM, -offsetM].flatMap((leftM) =>
    offsetPolyline(centerLine, leftM).slice(1, -1).map(createPole),
  );
}
