import { measureSegmentDistanceM, type Point, type Segment } from '../../core/geometry/point';
import { createSegmentIndex } from '../../core/geometry/segmentIndex';

/** Nothing tall and wide stands this close to the road, and the chase camera stays within it. */
export const CLEAR_ZONE_M = 3.5;

export interface RoadMap {
  containsPoint(point: Point): boolean;
  /** Returns the distance from `point` to the road: 0 on it, and at most `rangeM`. */
  measureDistanceM(point: Point, rangeM: number): number;
}

export function createRoadMap(curbs: readonly Segment[]): RoadMap {
  const tree = createSegmentIndex(curbs);

  /** Applies the even-odd rule to a ray toward +x. */
  function containsPoint({ x, z }: Point): boolean {
    const crossings = tree.search(x, z, Infinity, z, (index) => {
      const { start, end } = curbs[index];
      const spansRay = Math.min(start.z, end.z) <= z && z < Math.max(start.z, end.z);
      if (!spansRay) return false;
      return x < start.x + ((z - start.z) / (end.z - start.z)) * (end.x - start.x);
    });
    return crossings.length % 2 === 1;
  }

  return {
    containsPoint,
    measureDistanceM(point, rangeM) {
      if (containsPoint(point)) return 0;
      return tree
        .search(point.x - rangeM, point.z - rangeM, point.x + rangeM, point.z + rangeM)
        .reduce(
          (minM, index) => Math.min(minM, measureSegmentDistanceM(point, curbs[index])),
          rangeM,
        );
    },
  };
}
