import Flatbush from 'flatbush';

import type { Segment } from './point';

const NODE_SIZE = 6;

/** Returns an R-tree of the segments' bounding boxes. A search yields indexes into `segments`. */
export function createSegmentIndex(segments: readonly Segment[]): Flatbush {
  const tree = new Flatbush(segments.length, NODE_SIZE);
  for (const { start, end } of segments) {
    tree.add(
      Math.min(start.x, end.x),
      Math.min(start.z, end.z),
      Math.max(start.x, end.x),
      Math.max(start.z, end.z),
    );
  }
  tree.finish();
  return tree;
}
