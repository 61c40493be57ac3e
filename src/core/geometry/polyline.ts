import { RAD_PER_DEG } from '../units';
import { listEdges, type Point } from './point';
import { advancePose, toWorldPoint, type Pose } from './pose';
import { wrapAngle } from './scalar';

const MAX_ARC_STEP_RAD = 5 * RAD_PER_DEG;
/** An arc gets no chords shorter than this, so a tiny corner radius adds few vertices. */
const MIN_CHORD_M = 0.02;

/** A vertex that `roundCorners` replaces with an arc if it has a `radiusM`. */
export interface Corner extends Point {
  readonly radiusM?: number;
}

/** Returns the heading of the direction from `start` to `end`. */
export function measureHeading(start: Point, end: Point): number {
  return Math.atan2(start.z - end.z, end.x - start.x);
}

/** Returns poses along an arc, without `start`. A positive `turnRad` turns left. */
export function sampleArc(start: Pose, radiusM: number, turnRad: number): Pose[] {
  const lengthM = radiusM * Math.abs(turnRad);
  const stepCount = Math.ceil(
    Math.min(Math.abs(turnRad) / MAX_ARC_STEP_RAD, lengthM / MIN_CHORD_M),
  );
  return Array.from({ length: stepCount }, (_, index) =>
    advancePose(start, (lengthM * (index + 1)) / stepCount, Math.sign(turnRad) / radiusM),
  );
}

/** Treats `corners` as a closed polygon. In an open polyline, give the two ends no `radiusM`. */
export function roundCorners(corners: readonly Corner[]): Point[] {
  return corners.flatMap(({ x, z, radiusM }, index) => {
    if (radiusM === undefined) return [{ x, z }];
    const previous = corners[(index + corners.length - 1) % corners.length];
    const next = corners[(index + 1) % corners.length];
    const heading = measureHeading(previous, { x, z });
    const turnRad = wrapAngle(measureHeading({ x, z }, next) - heading);
    const arcStart = advancePose({ x, z, heading }, -radiusM * Math.tan(Math.abs(turnRad) / 2), 0);
    return [arcStart, ...sampleArc(arcStart, radiusM, turnRad)].map(({ x, z }) => ({ x, z }));
  });
}

/** Returns the parallel of an open polyline, `leftM` to its left, with mitered corners. */
export function offsetPolyline(points: readonly Point[], leftM: number): Point[] {
  const headings = points.slice(1).map((end, index) => measureHeading(points[index], end));
  return points.map(({ x, z }, index) => {
    const incomingHeading = headings[Math.max(index - 1, 0)];
    const outgoingHeading = headings[Math.min(index, headings.length - 1)];
    const halfTurnRad = wrapAngle(outgoingHeading - incomingHeading) / 2;
    return toWorldPoint(
      { x, z, heading: incomingHeading + halfTurnRad },
      { forwardM: 0, leftM: leftM / Math.cos(halfTurnRad) },
    );
  });
}

/** Tells whether the interior of `polygon` lies to the left of its edges. */
export function isCounterclockwise(polygon: readonly Point[]): boolean {
  const doubledArea = listEdges(polygon).reduce(
    (sum, { start, end }) => sum + end.x * start.z - start.x * end.z,
    0,
  );
  return doubledArea > 0;
}
