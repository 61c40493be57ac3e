import type { SceneFrame, ScreenRect } from '../sceneProps';
import type { Viewpoint, ViewSize } from './viewpoint';

export interface CameraInput extends Pick<SceneFrame, 'vehicle' | 'lookYawRad'> {
  /** The time to smooth over. It is `Infinity` after a jump, which ends all smoothing at once. */
  readonly smoothingSec: number;
  /** The distance to smooth over: negative in reverse, and `Infinity` after a jump. */
  readonly smoothingM: number;
  readonly viewSize: ViewSize;
  readonly freeArea: ScreenRect;
}

/** Advances one camera by a frame. */
export type FollowVehicle = (input: CameraInput) => Viewpoint;
