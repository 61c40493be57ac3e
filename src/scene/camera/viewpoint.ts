import type { PerspectiveCamera } from 'three';

import { interpolatePose, type Pose } from '../../core/geometry/pose';
import { lerp } from '../../core/geometry/scalar';
import { RAD_PER_DEG } from '../../core/units';
import type { ScreenRect } from '../sceneProps';

export type ViewSize = Pick<ScreenRect, 'width' | 'height'>;

/** A camera's position, direction and lens. Screen values are in points. */
export interface Viewpoint {
  readonly pose: Pose;
  readonly heightM: number;
  /** Positive downward. */
  readonly pitchRad: number;
  readonly nearM: number;
  readonly focalLength: number;
  /** The screen position of the optical axis. */
  readonly centerX: number;
  readonly centerY: number;
}

export function getOrientation({ width, height }: ViewSize): 'landscape' | 'portrait' {
  return width > height ? 'landscape' : 'portrait';
}

/** Returns the focal length, in points, at which `horizontalFieldDeg` fills the view's width. */
export function computeFocalLength({ width }: ViewSize, horizontalFieldDeg: number): number {
  return width / 2 / Math.tan((horizontalFieldDeg * RAD_PER_DEG) / 2);
}

export function interpolateViewpoint(start: Viewpoint, end: Viewpoint, ratio: number): Viewpoint {
  return {
    pose: interpolatePose(start.pose, end.pose, ratio),
    heightM: lerp(start.heightM, end.heightM, ratio),
    pitchRad: lerp(start.pitchRad, end.pitchRad, ratio),
    nearM: lerp(start.nearM, end.nearM, ratio),
    focalLength: lerp(start.focalLength, end.focalLength, ratio),
    centerX: lerp(start.centerX, end.centerX, ratio),
    centerY: lerp(start.centerY, end.centerY, ratio),
  };
}

export function applyViewpoint(
  camera: PerspectiveCamera,
  viewpoint: Viewpoint,
  size: ViewSize,
  farM: number,
): void {
  const { pose, heightM, pitchRad, nearM, focalLength, centerX, centerY } = viewpoint;
  const metersPerPoint = nearM / focalLength;
  camera.position.set(pose.x, heightM, pose.z);
  // An unrotated camera looks along −z, which is a heading of π / 2.
  camera.rotation.set(-pitchRad, pose.heading - Math.PI / 2, 0, 'YXZ');
  camera.projectionMatrix.makePerspective(
    -centerX * metersPerPoint,
    (size.width - centerX) * metersPerPoint,
    centerY * metersPerPoint,
    (centerY - size.height) * metersPerPoint,
    nearM,
    farM,
  );
}
