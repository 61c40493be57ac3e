import type { LocalPoint } from '../geometry/pose';

export const WHEELBASE_M = 2.6;
const FRONT_OVERHANG_M = 0.85;
export const REAR_OVERHANG_M = 0.75;
export const BODY_WIDTH_M = 1.7;
export const BODY_LENGTH_M = REAR_OVERHANG_M + WHEELBASE_M + FRONT_OVERHANG_M;
/** Distance between the centers of the left and right tires. */
export const TRACK_WIDTH_M = 1.48;

/** Distances ahead of the rear axle. */
export const FRONT_BUMPER_FORWARD_M = WHEELBASE_M + FRONT_OVERHANG_M;
export const BODY_CENTER_FORWARD_M = BODY_LENGTH_M / 2 - REAR_OVERHANG_M;

/** Corners of the collision rectangle, counterclockwise from the front left. */
export const BODY_CORNERS: readonly LocalPoint[] = [
  { forwardM: FRONT_BUMPER_FORWARD_M, leftM: BODY_WIDTH_M / 2 },
  { forwardM: -REAR_OVERHANG_M, leftM: BODY_WIDTH_M / 2 },
  { forwardM: -REAR_OVERHANG_M, leftM: -BODY_WIDTH_M / 2 },
  { forwardM: FRONT_BUMPER_FORWARD_M, leftM: -BODY_WIDTH_M / 2 },
];
