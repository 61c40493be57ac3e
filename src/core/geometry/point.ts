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

export function measureSegmentDistanceM(point: Point, { start, end }: Segment): number {
  const deltaX = end.x - start.x;
  const deltaZ = end.z - start.z;
  const dotProduct = (point.x - start.x) * deltaX + (point.z - start.z) * deltaZ;
  const ratio = dotProduct <= 0 ? 0 : Math.min(1, dotProduct / (deltaX ** 2 + deltaZ ** 2));
  return Math.hypot(start.x + deltaX * ratio - point.x, start.z + deltaZ * ratio - point.z);
}
