export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Returns the linear interpolation from `start` (`ratio` 0) to `end` (`ratio` 1). */
export function lerp(start: number, end: number, ratio: number): number {
  return start + (end - start) * ratio;
}

/** Returns the angle equivalent to `angleRad` in the interval [−π, π]. */
export function wrapAngle(angleRad: number): number {
  return angleRad - 2 * Math.PI * Math.round(angleRad / (2 * Math.PI));
}
