// Course files state positions as (forward, left) in meters, seen from the origin at heading 0.
import type { Point } from '../../core/geometry/point';
import type { Corner } from '../../core/geometry/polyline';
import type { Pose } from '../../core/geometry/pose';
import { RAD_PER_DEG } from '../../core/units';

export function createPoint(forwardM: number, leftM: number): Point {
  return { x: forwardM, z: -leftM };
}

export function createCorner(forwardM: number, leftM: number, radiusM: number): Corner {
  return { ...createPoint(forwardM, leftM), radiusM };
}

export function createPose(forwardM: number, leftM: number, headingDeg = 0): Pose {
  return { ...createPoint(forwardM, leftM), heading: headingDeg * RAD_PER_DEG };
}
