import { MathUtils } from 'three';

import type { TrafficSide } from '../../core/course/course';
import { advancePose } from '../../core/geometry/pose';
import { CAMERA_MODES, type CameraMode } from '../../core/settings/cameraMode';
import type { RoadMap } from '../world/roadMap';
import type { CameraInput, FollowVehicle } from './cameraInput';
import { createChaseCamera } from './chaseCamera';
import { createCockpitCamera } from './cockpitCamera';
import { createTopDownCamera } from './topDownCamera';
import { interpolateViewpoint, type Viewpoint } from './viewpoint';

const TRANSITION_DURATION_SEC = 0.35;

interface Transition {
  readonly start: Viewpoint;
  readonly elapsedSec: number;
}

interface CameraRig {
  /** Advances every camera. A change of `mode` starts a transition if `isAnimated`. */
  followVehicle(input: CameraInput, mode: CameraMode, isAnimated: boolean): Viewpoint;
}

export function createCameraRig(trafficSide: TrafficSide, roadMap: RoadMap): CameraRig {
  const cameras: Record<CameraMode, FollowVehicle> = {
    chase: createChaseCamera(roadMap),
    cockpit: createCockpitCamera(trafficSide),
    topDown: createTopDownCamera(),
  };
  let previous: { mode: CameraMode; viewpoint: Viewpoint } | null = null;
  let transition: Transition | null = null;

  function advanceTransition(end: Viewpoint, { smoothingSec, smoothingM }: CameraInput): Viewpoint {
    if (transition === null) return end;
    const elapsedSec = transition.elapsedSec + smoothingSec;
    if (elapsedSec >= TRANSITION_DURATION_SEC) {
      transition = null;
      return end;
    }
    // The start moves with the car, which would otherwise drive out of the view.
    const start = { ...transition.start, pose: advancePose(transition.start.pose, smoothingM, 0) };
    transition = { start, elapsedSec };
    return interpolateViewpoint(
      start,
      end,
      MathUtils.smoothstep(elapsedSec, 0, TRANSITION_DURATION_SEC),
    );
  }

  return {
    followVehicle(input, mode, isAnimated) {
      if (mode !== previous?.mode) {
        transition = previous && isAnimated ? { start: previous.viewpoint, elapsedSec: 0 } : null;
      }
      const viewpoints = CAMERA_MODES.map((cameraMode) => cameras[cameraMode](input));
      const target = viewpoints[CAMERA_MODES.indexOf(mode)];
      previous = { mode, viewpoint: advanceTransition(target, input) };
      return previous.viewpoint;
    },
  };
}
