import { advancePose, toLocalPoint, type Pose } from '../../core/geometry/pose';
import { wrapAngle } from '../../core/geometry/scalar';
import type { PositionedSegment } from '../../core/path/drivePath';

/** The position of a pose relative to one segment of a path. */
export interface PathError {
  /** Distance along the segment to its end; negative beyond the end. */
  readonly remainingM: number;
  /** Positive when the pose is left of the segment. */
  readonly lateralM: number;
  /** Positive when the pose points left of the segment. */
  readonly headingRad: number;
}

export function measurePathError(segment: PositionedSegment, pose: Pose): PathError {
  const { start, lengthM, curvaturePerM } = segment;
  // Measuring from the midpoint keeps the angle unambiguous on arcs of up to a full circle.
  const midpoint = advancePose(start, lengthM / 2, curvaturePerM);
  const { forwardM, leftM } = toLocalPoint(midpoint, pose);
  const offsetM =
    curvaturePerM === 0
      ? forwardM
      : Math.atan2(forwardM * curvaturePerM, 1 - leftM * curvaturePerM) / curvaturePerM;
  const projection = advancePose(midpoint, offsetM, curvaturePerM);
  return {
    remainingM: Math.abs(lengthM) / 2 - offsetM * Math.sign(lengthM),
    lateralM: toLocalPoint(projection, pose).leftM,
    headingRad: wrapAngle(pose.heading - projection.heading),
  };
}
