import { advancePose, type Pose } from '../geometry/pose';
import { computeCurvaturePerM } from '../vehicle/steering';
import type { Gear } from '../vehicle/vehicleState';

/** An arc or line of the rear axle, driven at one steering wheel angle. */
export interface PathSegment {
  /** Negative in reverse. */
  readonly lengthM: number;
  readonly steeringWheelAngleDeg: number;
  /** Cruise speed of the path follower on this segment. */
  readonly speedKmh: number;
  /** Zero-based index of the instruction step that the segment belongs to. */
  readonly stepIndex: number;
}

/** A reference path or a recovery path. */
export interface DrivePath {
  readonly start: Pose;
  readonly segments: readonly PathSegment[];
}

export interface PositionedSegment extends PathSegment {
  readonly start: Pose;
  readonly end: Pose;
  readonly curvaturePerM: number;
  readonly gear: Gear;
}

export function positionSegments(path: DrivePath): PositionedSegment[] {
  const segments: PositionedSegment[] = [];
  for (const segment of path.segments) {
    const start = segments.at(-1)?.end ?? path.start;
    const curvaturePerM = computeCurvaturePerM(segment.steeringWheelAngleDeg);
    const end = advancePose(start, segment.lengthM, curvaturePerM);
    segments.push({ ...segment, start, end, curvaturePerM, gear: segment.lengthM < 0 ? 'R' : 'D' });
  }
  return segments;
}

/** Returns evenly spaced poses along `segment`, both ends included, at most `spacingM` apart. */
export function sampleSegment(segment: PositionedSegment, spacingM: number): Pose[] {
  const intervalCount = Math.max(1, Math.ceil(Math.abs(segment.lengthM) / spacingM));
  return Array.from({ length: intervalCount + 1 }, (_, index) =>
    advancePose(segment.start, (segment.lengthM * index) / intervalCount, segment.curvaturePerM),
  );
}
