import type { Corner } from '../../core/geometry/polyline';
import { toWorldPoint, type Pose } from '../../core/geometry/pose';
import { createSegment, type Step } from '../builder/route';

export const POCKET_WIDTH_M = 3.5;
export const POCKET_DEPTH_M = 5.5;
const ENTRANCE_RADIUS_M = 0.6;

/** Starts with the rear axle 2.35 m from the curb and 3.71 m past the middle of the pocket. */
export const POCKET_STEPS: readonly Step[] = [
  [createSegment(-5.833, -540, 3)],
  [createSegment(-2.75, 0, 2.5)],
];

/** Returns a pocket on the right of `entrance`, a pose on the curb line, in driving order. */
export function createPocket(entrance: Pose): Corner[] {
  const halfWidthM = POCKET_WIDTH_M / 2;
  return [
    { ...toWorldPoint(entrance, { forwardM: -halfWidthM, leftM: 0 }), radiusM: ENTRANCE_RADIUS_M },
    toWorldPoint(entrance, { forwardM: -halfWidthM, leftM: -POCKET_DEPTH_M }),
    toWorldPoint(entrance, { forwardM: halfWidthM, leftM: -POCKET_DEPTH_M }),
    { ...toWorldPoint(entrance, { forwardM: halfWidthM, leftM: 0 }), radiusM: ENTRANCE_RADIUS_M },
  ];
}
