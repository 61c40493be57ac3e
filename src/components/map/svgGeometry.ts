// SVG's x and y are the ground plane's x and z.
import type { Point } from '../../core/geometry/point';
import type { Pose } from '../../core/geometry/pose';
import { RAD_PER_DEG } from '../../core/units';

export function toPolylinePath(points: readonly Point[]): string {
  return `M${points.map(({ x, z }) => `${x.toFixed(2)} ${z.toFixed(2)}`).join('L')}`;
}

export function toPolygonsPath(polygons: readonly (readonly Point[])[]): string {
  return polygons.map((polygon) => `${toPolylinePath(polygon)}Z`).join('');
}

/** Returns the transform that places a shape, drawn facing +x, at `pose`. */
export function toPoseTransform({ x, z, heading }: Pose): string {
  return `translate(${x.toFixed(2)} ${z.toFixed(2)}) rotate(${(-heading / RAD_PER_DEG).toFixed(1)})`;
}
