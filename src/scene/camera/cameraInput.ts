import type { SceneFrame, ScreenRect } from '../sceneProps';
import type { Viewpoint, ViewSize } from './viewpoint';

export interface CameraInput extends Pick<SceneFrame, 'vehicle' | 'lookYawRad'> {
  /** The time to smooth over. It is `Infinity` after a jump, which ends all smoothing at once. */
  readonly smoothingSec: number;
  /** Distance driven since the last frame, negative in reverse. */
  readonly travelM: number;
  readonly viewSize: ViewSize;
  readonly freeArea: ScreenRect;
}

/** Advances one camera by a frame. */
export type FollowVehicle = (input: CameraInput) => Viewpoint;
