import type { LightCycle } from '../../core/course/course';
import { listBoxCorners } from '../../core/geometry/box';
import { measureDistanceM, type Point } from '../../core/geometry/point';
import { measureHeading, offsetPolyline } from '../../core/geometry/polyline';
import { offsetPose, type LocalPoint, type Pose } from '../../core/geometry/pose';

const LINE_WIDTH_M = 0.11;
const DASH_LENGTH_M = 2;
const DASH_PERIOD_M = 4.5;
const CROSSING_STRIPE_PERIOD_M = 1;

/** A convex polygon of white paint. */
export type Marking = readonly Point[];

export function createSolidLine(points: readonly Point[]): Marking[] {
  const left = offsetPolyline(points, LINE_WIDTH_M / 2);
  const right = offsetPolyline(points, -LINE_WIDTH_M / 2);
  return points
    .slice(1)
    .map((_, index) => [right[index], right[index + 1], left[index + 1], left[index]]);
}

export function createDashedLine(start: Point, end: Point): Marking[] {
  const origin = { ...start, heading: measureHeading(start, end) };
  const lengthM = measureDistanceM(start, end);
  const dashCount = Math.round(lengthM / DASH_PERIOD_M);
  return Array.from({ length: dashCount }, (_, index) => {
    const center = { forwardM: (lengthM * (index + 0.5)) / dashCount, leftM: 0 };
    return createRectangle(origin, center, { l: DASH_LENGTH_M, w: LINE_WIDTH_M });
  });
}

/** Returns a zebra crossing. `center.heading` is the direction of the road. */
export function createCrossing(center: Pose, roadWidthM: number): Marking[] {
  const stripeCount = Math.floor(roadWidthM / CROSSING_STRIPE_PERIOD_M);
  return Array.from({ length: stripeCount }, (_, index) => {
    const leftM = (index - (stripeCount - 1) / 2) * CROSSING_STRIPE_PERIOD_M;
    return createRectangle(
      center,
      { forwardM: 0, leftM },
      { l: 2.6, w: CROSSING_STRIPE_PERIOD_M / 2 },
    );
  });
}

/** Returns the stop line across the approach lane of `light`, and the crossing beyond it. */
export function createJunctionMarkings({ stopLine, roadWidthM }: LightCycle): Marking[] {
  return [
    createRectangle(
      stopLine,
      { forwardM: -0.2, leftM: -roadWidthM / 4 },
      { l: 0.4, w: roadWidthM / 2 - 0.2 },
    ),
    ...createCrossing(offsetPose(stopLine, 2.4, 0), roadWidthM),
  ];
}

function createRectangle(
  origin: Pose,
  center: LocalPoint,
  size: { l: number; w: number },
): Marking {
  return listBoxCorners({ ...offsetPose(origin, center.forwardM, center.leftM), ...size });
}
