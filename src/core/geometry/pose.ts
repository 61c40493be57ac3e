import type { Point } from './point';
import { lerp, wrapAngle } from './scalar';

/** `heading` is the rotation about +y in radians: forward is `(cos heading, −sin heading)`. */
export interface Pose extends Point {
  readonly heading: number;
}

/** A position in the coordinate frame of a pose. */
export interface LocalPoint {
  readonly forwardM: number;
  readonly leftM: number;
}

export function toWorldPoint(origin: Pose, { forwardM, leftM }: LocalPoint): Point {
  const cos = Math.cos(origin.heading);
  const sin = Math.sin(origin.heading);
  return { x: origin.x + forwardM * cos - leftM * sin, z: origin.z - forwardM * sin - leftM * cos };
}

/** Returns `pose` moved in its own frame, with the same heading. */
export function offsetPose(pose: Pose, forwardM: number, leftM: number): Pose {
  return { ...toWorldPoint(pose, { forwardM, leftM }), heading: pose.heading };
}

export function toLocalPoint(origin: Pose, point: Point): LocalPoint {
  const cos = Math.cos(origin.heading);
  const sin = Math.sin(origin.heading);
  const deltaX = point.x - origin.x;
  const deltaZ = point.z - origin.z;
  return { forwardM: deltaX * cos - deltaZ * sin, leftM: -deltaX * sin - deltaZ * cos };
}

/**
 * Returns the pose at the end of an exact circular arc. A negative `distanceM` reverses, and a
 * positive `curvaturePerM` has its center on the left.
 */
export function advancePose(pose: Pose, distanceM: number, curvaturePerM: number): Pose {
  const halfTurnRad = (distanceM * curvaturePerM) / 2;
  const chordM = halfTurnRad === 0 ? distanceM : distanceM * (Math.sin(halfTurnRad) / halfTurnRad);
  const chordHeading = pose.heading + halfTurnRad;
  return {
    x: pose.x + chordM * Math.cos(chordHeading),
    z: pose.z - chordM * Math.sin(chordHeading),
    heading: pose.heading + 2 * halfTurnRad,
  };
}

export function interpolatePose(start: Pose, end: Pose, ratio: number): Pose {
  return {
    x: lerp(start.x, end.x, ratio),
    z: lerp(start.z, end.z, ratio),
    heading: start.heading + wrapAngle(end.heading - start.heading) * ratio,
  };
}
