import type { LocalPoint } from '../geometry/pose';
import { BODY_WIDTH_M, WHEELBASE_M } from './dimensions';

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
/** A side contact behind this distance from the rear axle is due to the rear wheel's path. */
const FRONT_SECTION_START_M = 0.6 * WHEELBASE_M;

/** Returns the part of the body that faces `point`, which is relative to the rear axle. */
export function findBodyPart(point: LocalPoint): BodyPart {
  const end = point.forwardM > FRONT_SECTION_START_M ? 'front' : 'rear';
  if (Math.abs(point.leftM) < BODY_WIDTH_M / 2 - CORNER_WIDTH_M) return end;
  return point.leftM > 0 ? `${end}Left` : `${end}Right`;
}
