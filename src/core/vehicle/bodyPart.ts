import type { LocalPoint } from '../geometry/pose';
import { RAD_PER_DEG } from '../units';
import { BODY_CENTER_FORWARD_M, BODY_LENGTH_M, BODY_WIDTH_M, WHEELBASE_M } from './dimensions';

export const BODY_PARTS = [
  'front',
  'rear',
  'frontLeft',
  'frontRight',
  'rearLeft',
  'rearRight',
] as const;
export type BodyPart = (typeof BODY_PARTS)[number];

/** The outer part of each bumper belongs to its corner. */
const CORNER_WIDTH_M = 0.3;
const SQUARE_ON_TOLERANCE_RAD = 5 * RAD_PER_DEG;
/** A side contact behind this distance from the rear axle is due to the rear wheel's path. */
const FRONT_SECTION_START_M = 0.6 * WHEELBASE_M;

/** Returns the part of the body that faces `point`, which is relative to the rear axle. */
export function findBodyPart(point: LocalPoint): BodyPart {
  const end = point.forwardM > FRONT_SECTION_START_M ? 'front' : 'rear';
  // A flat obstacle that the bumper meets almost squarely is nearest to one of its corners.
  const sideGapM = Math.abs(point.leftM) - BODY_WIDTH_M / 2;
  const endGapM = Math.abs(point.forwardM - BODY_CENTER_FORWARD_M) - BODY_LENGTH_M / 2;
  const isSquareOn = Math.abs(sideGapM) < endGapM * Math.tan(SQUARE_ON_TOLERANCE_RAD);
  if (isSquareOn || sideGapM < -CORNER_WIDTH_M) return end;
  return point.leftM > 0 ? `${end}Left` : `${end}Right`;
}
