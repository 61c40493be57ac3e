import type { SceneFrame, ScreenRect } from '../sceneProps';
import type { Viewpoint, ViewSize } from './viewpoint';

/** What has passed since the last frame. */
export interface Smoothing {
  readonly smoothingSec: number;
  /** Negative in reverse. */
  readonly smoothingM: number;
}

/** Takes every smoothed value to its target at once. */
export const NO_SMOOTHING: Smoothing = { smoothingSec: Infinity, smoothingM: Infinity };

export interface CameraInput extends Smoothing, Pick<SceneFrame, 'vehicle' | 'lookYawRad'> {
  /** Whether a recorded run is shown, which the player studies instead of steering. */
  readonly isReplay: boolean;
  readonly viewSize: ViewSize;
  readonly freeArea: ScreenRect;
}

/** Advances one camera by a frame. */
export type FollowVehicle = (input: CameraInput) => Viewpoint;
