import type { BufferGeometry } from 'three';

import type { Point } from '../../core/geometry/point';
import { isCounterclockwise } from '../../core/geometry/polyline';
import { createGeometry } from './vertexArrays';

type Triple = readonly [number, number, number];

export interface PolygonVertex extends Point {
  readonly y?: number;
  /** A `packColor` value. */
  readonly color: number;
  /** See `GROUND_SHADER`. */
  readonly pattern?: Triple;
}

const UP: Triple = [0, 1, 0];
/** A constant position in the middle of a tile shows no joints. */
export const TILE_CENTER = 0.5;
const PLAIN_PATTERN: Triple = [TILE_CENTER, TILE_CENTER, 0];
export const GRASS_PATTERN: Triple = [TILE_CENTER, TILE_CENTER, 1];

/** Collects convex polygons into one geometry, which draws them in the order of addition. */
export class PolygonBuilder {
  private readonly positions: number[] = [];
  private readonly normals: number[] = [];
  private readonly patterns: number[] = [];
  private readonly colors: number[] = [];
  private readonly indices: number[] = [];

  /** `vertices` are in counterclockwise order, seen from the front. */
  addPolygon(vertices: readonly PolygonVertex[], normal = UP): void {
    const firstIndex = this.colors.length;
    for (const { x, y = 0, z, color, pattern = PLAIN_PATTERN } of vertices) {
      this.positions.push(x, y, z);
      this.normals.push(normal[0], normal[1], normal[2]);
      this.patterns.push(pattern[0], pattern[1], pattern[2]);
      this.colors.push(color);
    }
    for (let index = firstIndex + 2; index < this.colors.length; index++) {
      this.indices.push(firstIndex, index - 1, index);
    }
  }

  /** Adds a polygon of one color on the ground. `points` may have either winding order. */
  addFlatPolygon(points: readonly Point[], color: number, pattern?: Triple): void {
    const vertices = points.map(({ x, z }) => ({ x, z, color, pattern }));
    this.addPolygon(isCounterclockwise(points) ? vertices : vertices.reverse());
  }

  buildGeometry(): BufferGeometry {
    return createGeometry({
      positions: new Float32Array(this.positions),
      normals: new Float32Array(this.normals),
      patterns: new Float32Array(this.patterns),
      colors: new Int32Array(this.colors),
      indices: new Uint32Array(this.indices),
    });
  }
}
