import { measureDistanceM, type Point } from '../../core/geometry/point';

interface Circle {
  readonly center: Point;
  readonly radiusM: number;
}

/** Exceeds the row count of any course, so that each cell has its own key. */
const KEYS_PER_COLUMN = 4096;

/** A spatial hash of circles. Unlike Flatbush, it takes additions between queries. */
export class CircleGrid {
  private readonly circlesByCell = new Map<number, Circle[]>();

  constructor(private readonly cellSizeM: number) {}

  addCircle(center: Point, radiusM: number): void {
    for (const key of this.listCellKeys(center, radiusM)) {
      const circles = this.circlesByCell.get(key) ?? [];
      circles.push({ center, radiusM });
      this.circlesByCell.set(key, circles);
    }
  }

  overlapsCircle(center: Point, radiusM: number): boolean {
    const isOverlapping = (other: Circle): boolean =>
      measureDistanceM(center, other.center) < radiusM + other.radiusM;
    return this.listCellKeys(center, radiusM).some((key) =>
      this.circlesByCell.get(key)?.some(isOverlapping),
    );
  }

  private listCellKeys({ x, z }: Point, radiusM: number): number[] {
    const toCellIndex = (coordinateM: number): number => Math.floor(coordinateM / this.cellSizeM);
    const lastColumn = toCellIndex(x + radiusM);
    const lastRow = toCellIndex(z + radiusM);
    const keys: number[] = [];
    for (let column = toCellIndex(x - radiusM); column <= lastColumn; column++) {
      for (let row = toCellIndex(z - radiusM); row <= lastRow; row++) {
        keys.push(column * KEYS_PER_COLUMN + row);
      }
    }
    return keys;
  }
}
