import type { Point } from './point';
import { toLocalPoint, toWorldPoint, type Pose } from './pose';

/** A rectangle centered on `(x, z)`: `l` meters long along `heading` and `w` meters wide. */
export interface Box extends Pose {
  readonly w: number;
  readonly l: number;
}

export function listBoxCorners(box: Box): Point[] {
  return [
    { forwardM: box.l / 2, leftM: box.w / 2 },
    { forwardM: -box.l / 2, leftM: box.w / 2 },
    { forwardM: -box.l / 2, leftM: -box.w / 2 },
    { forwardM: box.l / 2, leftM: -box.w / 2 },
  ].map((corner) => toWorldPoint(box, corner));
}

export function isPointInBox(point: Point, box: Box): boolean {
  const { forwardM, leftM } = toLocalPoint(box, point);
  return Math.abs(forwardM) <= box.l / 2 && Math.abs(leftM) <= box.w / 2;
}
