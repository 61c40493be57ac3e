import { MathUtils } from 'three';

import type { TrafficSide } from '../../core/course/course';
import { advancePose } from '../../core/geometry/pose';
import type { CameraMode } from '../sceneProps';
import type { RoadMap } from '../world/roadMap';
import type { CameraInput, FollowVehicle } from './cameraInput';
import { createCockpitCamera } from './cockpitCamera';
import { createChaseCamera, createTopDownCamera } from './outsideCameras';
import { interpolateViewpoint, type Viewpoint } from './viewpoint';

const TRANSITION_DURATION_SEC = 0.35;

export interface CameraRig {
  /** Advances the camera of `mode`. A change of `mode` starts a transition if `isAnimated`. */
  followVehicle(input: CameraInput, mode: CameraMode, isAnimated: boolean): Viewpoint;
}

export function createCameraRig(trafficSide: TrafficSide, roadMap: RoadMap): CameraRig {
  const cameras: Record<CameraMode, FollowVehicle> = {
    chase: createChaseCamera(roadMap),
    cockpit: createCockpitCamera(trafficSide),
    topDown: createTopDownCamera(),
  };
  let previous: { mode: CameraMode; viewpoint: Viewpoint } | null = null;
  let transition: { start: Viewpoint; elapsedSec: number; travelM: number } | null = null;

  function advanceTransition(end: Viewpoint, input: CameraInput): Viewpoint {
    if (transition === null || transition.elapsedSec >= TRANSITION_DURATION_SEC) return end;
    transition.elapsedSec += input.smoothingSec;
    transition.travelM += input.travelM;
    const { start, elapsedSec, travelM } = transition;
    const movedStart = { ...start, pose: advancePose(start.pose, travelM, 0) };
    return interpolateViewpoint(
      movedStart,
      end,
      MathUtils.smoothstep(elapsedSec, 0, TRANSITION_DURATION_SEC),
    );
  }

  return {
    followVehicle(input, mode, isAnimated) {
      const isNewMode = mode !== previous?.mode;
      if (isNewMode) {
        transition =
          previous && isAnimated ? { start: previous.viewpoint, elapsedSec: 0, travelM: 0 } : null;
      }
      // An inactive camera has not followed the vehicle, so it starts without smoothing.
      const target = cameras[mode](isNewMode ? { ...input, smoothingSec: Infinity } : input);
      previous = { mode, viewpoint: advanceTransition(target, input) };
      return previous.viewpoint;
    },
  };
}
