/** A position on the ground plane, in meters. Seen from above, +x is right and +z is down. */
export interface Point {
  readonly x: number;
  readonly z: number;
}

export interface Segment {
  readonly start: Point;
  readonly end: Point;
}

export function measureDistanceM(first: Point, second: Point): number {
  return Math.hypot(second.x - first.x, second.z - first.z);
}

/** Returns the edges of `polygon`, including the one from its last vertex to its first. */
export function listEdges(polygon: readonly Point[]): Segment[] {
  return polygon.map((start, index) => ({ start, end: polygon[(index + 1) % polygon.length] }));
}
