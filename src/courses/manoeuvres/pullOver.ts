import type { Goal } from '../../core/course/course';
import { offsetPose, type Pose } from '../../core/geometry/pose';
import { BODY_WIDTH_M } from '../../core/vehicle/dimensions';
import { createSegment, type Step } from '../builder/route';

const MAX_CURB_GAP_M = 0.6;

/** Moves the rear axle from 2.15 m to 1.27 m from the curb. */
export const PULL_OVER_STEPS: readonly Step[] = [
  [createSegment(4.74, -90, 6)],
  [createSegment(4.74, 90, 4.5)],
  [createSegment(2, 0, 4)],
];

/** Returns a goal along the right curb. `curbPose` is on the curb line, at the goal's middle. */
export function createPullOverGoal(curbPose: Pose): Goal {
  const widthM = BODY_WIDTH_M + MAX_CURB_GAP_M;

  return {
    ...offsetPose(curbPose, 0, widthM / 2),
    w: widthM,
    l: 9,
    toleranceDeg: 10,
    kind: 'park',
  };
}
