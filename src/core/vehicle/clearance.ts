import type { Segment } from '../geometry/point';
import type { LocalPoint, Pose } from '../geometry/pose';
import { clamp } from '../geometry/scalar';
import { BODY_CENTER_FORWARD_M, BODY_LENGTH_M, BODY_WIDTH_M } from './dimensions';

const HALF_LENGTH_M = BODY_LENGTH_M / 2;
const HALF_WIDTH_M = BODY_WIDTH_M / 2;

export interface NearestSegment<SegmentType extends Segment> {
  readonly segment: SegmentType;
  /** Distance from the filled body rectangle; 0 when the two intersect. */
  readonly clearanceM: number;
  /** The point of `segment` nearest to the body, relative to the rear axle. */
  readonly localPoint: LocalPoint;
}

/** A segment in body coordinates: origin at the body's center, x forward and y to the left. */
interface BodySegment {
  readonly startX: number;
  readonly startY: number;
  readonly deltaX: number;
  readonly deltaY: number;
}

/** Returns the segment nearest to the body at `pose`, or `null` when none is within `rangeM`. */
export function findNearestSegment<SegmentType extends Segment>(
  pose: Pose,
  segments: readonly SegmentType[],
  rangeM: number,
): NearestSegment<SegmentType> | null {
  const { x, z } = pose;
  const cos = Math.cos(pose.heading);
  const sin = Math.sin(pose.heading);
  let nearest: NearestSegment<SegmentType> | null = null;
  let limitM = rangeM;

  // This loop runs in every tick, so it transforms scalars and rejects by bounding box first.
  for (const segment of segments) {
    const { start, end } = segment;
    const startY = (x - start.x) * sin + (z - start.z) * cos;
    const endY = (x - end.x) * sin + (z - end.z) * cos;
    const gapY = measureIntervalGap(startY, endY, HALF_WIDTH_M);
    if (gapY >= limitM) continue;
    const startX = (start.x - x) * cos - (start.z - z) * sin - BODY_CENTER_FORWARD_M;
    const endX = (end.x - x) * cos - (end.z - z) * sin - BODY_CENTER_FORWARD_M;
    const gapX = measureIntervalGap(startX, endX, HALF_LENGTH_M);
    if (gapX >= limitM) continue;

    const bodySegment = { startX, startY, deltaX: endX - startX, deltaY: endY - startY };
    const ratio = findNearestRatio(bodySegment);
    const isIntersecting = gapX <= 0 && gapY <= 0 && doesLineCrossBody(bodySegment);
    const clearanceM = isIntersecting ? 0 : measureBodyDistanceM(bodySegment, ratio);
    if (clearanceM >= limitM) continue;

    limitM = clearanceM;
    const localPoint = {
      forwardM: startX + bodySegment.deltaX * ratio + BODY_CENTER_FORWARD_M,
      leftM: startY + bodySegment.deltaY * ratio,
    };
    nearest = { segment, clearanceM, localPoint };
  }
  return nearest;
}

/** Returns the gap between `[first, second]` and `[-halfExtent, halfExtent]`; 0 if they overlap. */
function measureIntervalGap(first: number, second: number, halfExtent: number): number {
  if (first > halfExtent && second > halfExtent) return Math.min(first, second) - halfExtent;
  if (first < -halfExtent && second < -halfExtent) return -Math.max(first, second) - halfExtent;
  return 0;
}

/** The separating axis test along the segment's normal. */
function doesLineCrossBody({ startX, startY, deltaX, deltaY }: BodySegment): boolean {
  const bodyExtent = HALF_LENGTH_M * Math.abs(deltaY) + HALF_WIDTH_M * Math.abs(deltaX);
  return Math.abs(startX * deltaY - startY * deltaX) <= bodyExtent;
}

/**
 * Returns the position along `segment`, from 0 to 1, that is nearest to the body. The distance is
 * convex along the segment's line, with its minimum opposite the body corner nearest to that line.
 */
function findNearestRatio(segment: BodySegment): number {
  if (doesLineCrossBody(segment)) {
    return measureBodyDistanceM(segment, 0) <= measureBodyDistanceM(segment, 1) ? 0 : 1;
  }
  const { startX, startY, deltaX, deltaY } = segment;
  const crossProduct = startX * deltaY - startY * deltaX;
  const cornerX = crossProduct * deltaY > 0 ? HALF_LENGTH_M : -HALF_LENGTH_M;
  const cornerY = crossProduct * deltaX < 0 ? HALF_WIDTH_M : -HALF_WIDTH_M;
  const dotProduct = (cornerX - startX) * deltaX + (cornerY - startY) * deltaY;
  return clamp(dotProduct / (deltaX * deltaX + deltaY * deltaY), 0, 1);
}

function measureBodyDistanceM(segment: BodySegment, ratio: number): number {
  const gapX = Math.max(Math.abs(segment.startX + segment.deltaX * ratio) - HALF_LENGTH_M, 0);
  const gapY = Math.max(Math.abs(segment.startY + segment.deltaY * ratio) - HALF_WIDTH_M, 0);
  return Math.sqrt(gapX * gapX + gapY * gapY);
}
