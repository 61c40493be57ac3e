import Flatbush from 'flatbush';

import type { Point, Segment } from '../../core/geometry/point';
import { clamp } from '../../core/geometry/scalar';

/** Nothing tall and wide stands this close to the road, and the chase camera stays within it. */
export const CLEAR_ZONE_M = 3.5;

export interface RoadMap {
  readonly min: Point;
  readonly max: Point;
  /** Returns the distance from `point` to the road: 0 on it, and at most `rangeM`. */
  measureDistanceM(point: Point, rangeM: number): number;
}

export function createRoadMap(curbs: readonly Segment[]): RoadMap {
  const tree = new Flatbush(curbs.length, 6);
  for (const { start, end } of curbs) {
    tree.add(
      Math.min(start.x, end.x),
      Math.min(start.z, end.z),
      Math.max(start.x, end.x),
      Math.max(start.z, end.z),
    );
  }
  tree.finish();

  /** Applies the even-odd rule to a ray toward +x. */
  function isOnRoad({ x, z }: Point): boolean {
    const crossings = tree.search(x, z, Infinity, z, (index) => {
      const { start, end } = curbs[index];
      if (start.z > z === end.z > z) return false;
      return x < start.x + ((z - start.z) / (end.z - start.z)) * (end.x - start.x);
    });
    return crossings.length % 2 === 1;
  }

  return {
    min: { x: tree.minX, z: tree.minY },
    max: { x: tree.maxX, z: tree.maxY },
    measureDistanceM(point, rangeM) {
      if (isOnRoad(point)) return 0;
      return tree
        .search(point.x - rangeM, point.z - rangeM, point.x + rangeM, point.z + rangeM)
        .reduce(
          (minM, index) => Math.min(minM, measureSegmentDistanceM(point, curbs[index])),
          rangeM,
        );
    },
  };
}

function measureSegmentDistanceM(point: Point, { start, end }: Segment): number {
  const deltaX = end.x - start.x;
  const deltaZ = end.z - start.z;
  const offsetX = point.x - start.x;
  const offsetZ = point.z - start.z;
  const ratio = clamp(
    (offsetX * deltaX + offsetZ * deltaZ) / (deltaX * deltaX + deltaZ * deltaZ),
    0,
    1,
  );
  return Math.hypot(offsetX - ratio * deltaX, offsetZ - ratio * deltaZ);
}
