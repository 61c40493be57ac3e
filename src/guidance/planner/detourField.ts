import { measureDistanceM, type Point, type Segment } from '../../core/geometry/point';
import { lerp } from '../../core/geometry/scalar';

const CELL_M = 1;
/** Exceeds the width of any course in cells, so that each cell has its own key. */
const ROW_STRIDE = 4096;
const NEIGHBOR_OFFSETS = [1, -1, ROW_STRIDE, -ROW_STRIDE];

/**
 * Returns a function that gives the distance by road from a point to `origin`, from a breadth-first
 * search on a grid. `curbs` must enclose `origin`.
 */
export function createDetourField(
  curbs: readonly Segment[],
  origin: Point,
): (point: Point) => number {
  const curbCells = new Set(curbs.flatMap(listCellKeys));
  const originKey = toCellKey(origin);
  curbCells.delete(originKey);

  // Iterating over a Map visits the entries that the loop adds, in order.
  const distancesM = new Map([[originKey, 0]]);
  for (const [key, distanceM] of distancesM) {
    if (curbCells.has(key)) continue;
    for (const offset of NEIGHBOR_OFFSETS) {
      if (!distancesM.has(key + offset)) distancesM.set(key + offset, distanceM + CELL_M);
    }
  }
  return (point) => distancesM.get(toCellKey(point)) ?? Infinity;
}

function listCellKeys({ start, end }: Segment): number[] {
  const intervalCount = Math.ceil((2 * measureDistanceM(start, end)) / CELL_M) + 1;
  return Array.from({ length: intervalCount + 1 }, (_, index) => {
    const ratio = index / intervalCount;
    return toCellKey({ x: lerp(start.x, end.x, ratio), z: lerp(start.z, end.z, ratio) });
  });
}

function toCellKey({ x, z }: Point): number {
  return Math.floor(x / CELL_M) + Math.floor(z / CELL_M) * ROW_STRIDE;
}
