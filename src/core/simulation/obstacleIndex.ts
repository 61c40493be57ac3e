import type { Course, ObstacleKind } from '../course/course';
import { listBoxCorners } from '../geometry/box';
import { listEdges, type Segment } from '../geometry/point';
import type { Pose } from '../geometry/pose';
import { createSegmentIndex } from '../geometry/segmentIndex';
import { findNearestSegment, type NearestSegment } from '../vehicle/clearance';
import { BODY_CENTER_FORWARD_M, BODY_LENGTH_M, BODY_WIDTH_M } from '../vehicle/dimensions';

interface ObstacleEdge extends Segment {
  readonly kind: ObstacleKind;
}

/** The obstacle edge nearest to the body. */
export type Proximity = NearestSegment<ObstacleEdge>;

export interface ObstacleIndex {
  /** Returns `null` when the clearance at `pose` is at least `rangeM`. */
  findProximity(pose: Pose, rangeM: number): Proximity | null;
}

export function listObstacleEdges(course: Course): ObstacleEdge[] {
  const curbKind: ObstacleKind = course.surroundings === 'walledLane' ? 'wall' : 'curb';
  return [
    ...course.curbs.map(({ start, end }) => ({ start, end, kind: curbKind })),
    ...course.obstacles.flatMap((obstacle) =>
      listEdges(listBoxCorners(obstacle)).map(({ start, end }) => ({
        start,
        end,
        kind: obstacle.kind,
      })),
    ),
  ];
}

export function createObstacleIndex(edges: readonly ObstacleEdge[]): ObstacleIndex {
  const tree = createSegmentIndex(edges);

  return {
    findProximity(pose, rangeM) {
      const cos = Math.cos(pose.heading);
      const sin = Math.sin(pose.heading);
      const centerX = pose.x + BODY_CENTER_FORWARD_M * cos;
      const centerZ = pose.z - BODY_CENTER_FORWARD_M * sin;
      const extentX = (BODY_LENGTH_M * Math.abs(cos) + BODY_WIDTH_M * Math.abs(sin)) / 2 + rangeM;
      const extentZ = (BODY_LENGTH_M * Math.abs(sin) + BODY_WIDTH_M * Math.abs(cos)) / 2 + rangeM;
      const candidates = tree
        .search(centerX - extentX, centerZ - extentZ, centerX + extentX, centerZ + extentZ)
        .map((edgeIndex) => edges[edgeIndex]);
      return findNearestSegment(pose, candidates, rangeM);
    },
  };
}

/** Returns the clearance at `pose`, or `rangeM` if that is less. */
export function measureClearanceM(
  obstacleIndex: ObstacleIndex,
  pose: Pose,
  rangeM: number,
): number {
  return obstacleIndex.findProximity(pose, rangeM)?.clearanceM ?? rangeM;
}
