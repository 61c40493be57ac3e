import type { Road } from '../../core/course/course';
import type { Point } from '../../core/geometry/point';
import { isCounterclockwise, roundCorners, type Corner } from '../../core/geometry/polyline';

/** Rounds the corners and orients each polygon, so a course file may list them in either order. */
export function createRoad(
  boundary: readonly Corner[],
  islands: readonly (readonly Corner[])[] = [],
): Road {
  return {
    boundary: createCounterclockwisePolygon(boundary),
    islands: islands.map((island) => createCounterclockwisePolygon(island).reverse()),
  };
}

function createCounterclockwisePolygon(corners: readonly Corner[]): Point[] {
  const polygon = roundCorners(corners);
  return isCounterclockwise(polygon) ? polygon : polygon.reverse();
}
