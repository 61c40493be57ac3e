import type { Point } from '../geometry/point';
import type { Pose } from '../geometry/pose';
import type { DrivePath } from '../path/drivePath';
import type { CourseLayout } from './course';

/** Reflects `layout` in the x axis, which turns right-hand traffic into left-hand traffic. */
export function mirrorLayout(layout: CourseLayout): CourseLayout {
  return {
    surroundings: layout.surroundings,
    road: {
      boundary: mirrorPolygon(layout.road.boundary),
      islands: layout.road.islands.map(mirrorPolygon),
    },
    markings: layout.markings.map(mirrorPolygon),
    obstacles: layout.obstacles.map(mirrorPose),
    roadSigns: layout.roadSigns.map(mirrorPose),
    lights: layout.lights.map((light) => ({ ...light, stopLine: mirrorPose(light.stopLine) })),
    spawn: mirrorPose(layout.spawn),
    checkpoints: layout.checkpoints.map(mirrorPoint),
    goal: layout.goal && mirrorPose(layout.goal),
    referencePath: layout.referencePath && mirrorPath(layout.referencePath),
  };
}

function mirrorPoint<PointType extends Point>(point: PointType): PointType {
  return { ...point, z: -point.z };
}

function mirrorPose<PoseType extends Pose>(pose: PoseType): PoseType {
  return { ...mirrorPoint(pose), heading: -pose.heading };
}

/** Reverses the vertex order, so that the polygon keeps its winding. */
function mirrorPolygon(polygon: readonly Point[]): Point[] {
  return polygon.map(mirrorPoint).reverse();
}

function mirrorPath({ start, segments }: DrivePath): DrivePath {
  return {
    start: mirrorPose(start),
    segments: segments.map((segment) => ({
      ...segment,
      steeringWheelAngleDeg: -segment.steeringWheelAngleDeg,
    })),
  };
}
