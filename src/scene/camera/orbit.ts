import { advancePose, type Pose } from '../../core/geometry/pose';
import type { ScreenRect } from '../sceneProps';
import type { Viewpoint } from './viewpoint';

/** The time constant with which an outside camera reframes after a gear change. */
export const GEAR_DECAY_SEC = 0.4;
/** A distant near plane keeps the precision of a 16-bit depth buffer. */
const DISTANCE_TO_NEAR_PLANE_RATIO = 6;

interface Orbit {
  /** The ground point in the middle of the free area, and the direction of view. */
  readonly target: Pose;
  readonly pitchRad: number;
  readonly distanceM: number;
  /** The length at the target's distance that fills the shorter side of the free area. */
  readonly spanM: number;
}

export function toViewpoint(
  { target, pitchRad, distanceM, spanM }: Orbit,
  freeArea: ScreenRect,
): Viewpoint {
  return {
    pose: advancePose(target, -distanceM * Math.cos(pitchRad), 0),
    heightM: distanceM * Math.sin(pitchRad),
    pitchRad,
    nearM: distanceM / DISTANCE_TO_NEAR_PLANE_RATIO,
    focalLength: (Math.min(freeArea.width, freeArea.height) * distanceM) / spanM,
    centerX: freeArea.left + freeArea.width / 2,
    centerY: freeArea.top + freeArea.height / 2,
  };
}
