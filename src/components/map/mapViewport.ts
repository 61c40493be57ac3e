import type { EdgeInsets } from 'react-native-safe-area-context';

import type { Course } from '../../core/course/course';
import { listBoxCorners } from '../../core/geometry/box';
import type { Point } from '../../core/geometry/point';
import { advancePose } from '../../core/geometry/pose';
import { positionSegments, sampleSegment } from '../../core/path/drivePath';
import { WHEELBASE_M } from '../../core/vehicle/dimensions';
import type { Size } from '../../ui/layout';

const FOCUS_MARGIN_M = 2.6;

/** The part of the ground that a map shows. */
export interface MapViewport {
  readonly minX: number;
  readonly minZ: number;
  readonly widthM: number;
  readonly heightM: number;
  readonly metersPerPoint: number;
}

/** Returns the viewport that fits `focusPoints` into the part of `size` that `insets` leave. */
export function fitViewport(
  focusPoints: readonly Point[],
  size: Size,
  insets: EdgeInsets,
): MapViewport {
  const xValues = focusPoints.map((point) => point.x);
  const zValues = focusPoints.map((point) => point.z);
  const [minX, maxX] = [Math.min(...xValues), Math.max(...xValues)];
  const [minZ, maxZ] = [Math.min(...zValues), Math.max(...zValues)];
  const freeWidth = size.width - insets.left - insets.right;
  const freeHeight = size.height - insets.top - insets.bottom;
  const metersPerPoint = Math.max(
    (maxX - minX + 2 * FOCUS_MARGIN_M) / freeWidth,
    (maxZ - minZ + 2 * FOCUS_MARGIN_M) / freeHeight,
  );
  return {
    minX: (minX + maxX) / 2 - (insets.left + freeWidth / 2) * metersPerPoint,
    minZ: (minZ + maxZ) / 2 - (insets.top + freeHeight / 2) * metersPerPoint,
    widthM: size.width * metersPerPoint,
    heightM: size.height * metersPerPoint,
    metersPerPoint,
  };
}

export function toScreenPosition(
  viewport: MapViewport,
  point: Point,
): { left: number; top: number } {
  return {
    left: (point.x - viewport.minX) / viewport.metersPerPoint,
    top: (point.z - viewport.minZ) / viewport.metersPerPoint,
  };
}

/** Returns the points that frame the route, or the whole road in a free drive. */
export function listRoutePoints({ referencePath, goal, road }: Course): readonly Point[] {
  if (referencePath === null || goal === null) return road.boundary;
  const poses = positionSegments(referencePath).flatMap((segment) => sampleSegment(segment, 3));
  return [
    ...poses,
    ...poses.map((pose) => advancePose(pose, WHEELBASE_M, 0)),
    ...listBoxCorners(goal),
  ];
}
