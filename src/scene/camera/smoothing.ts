import { wrapAngle } from '../../core/geometry/scalar';

/**
 * Moves `value` toward `target` by exponential decay, which does not depend on the frame rate.
 * `elapsed` and `decayConstant` are both times, or both distances.
 */
export function smoothValue(
  value: number,
  target: number,
  elapsed: number,
  decayConstant: number,
): number {
  return target + (value - target) * Math.exp(-elapsed / decayConstant);
}

/** Like `smoothValue`, by the shorter way around. */
export function smoothAngle(
  angleRad: number,
  targetRad: number,
  elapsed: number,
  decayConstant: number,
): number {
  return targetRad + smoothValue(wrapAngle(angleRad - targetRad), 0, elapsed, decayConstant);
}
