import { advancePose, type Pose } from '../../core/geometry/pose';
import { lerp } from '../../core/geometry/scalar';
import { RAD_PER_DEG } from '../../core/units';
import { CLEAR_ZONE_M, type RoadMap } from '../world/roadMap';
import type { FollowVehicle } from './cameraInput';
import { GEAR_DECAY_SEC, toViewpoint } from './orbit';
import { smoothAngle, smoothValue } from './smoothing';
import { getOrientation } from './viewpoint';

const DISTANCE_M = 13;
/** `leadM` is the distance of the target ahead of the rear axle. */
const FRAMINGS = {
  portrait: { pitchDeg: 28, leadM: 4.2, spanM: 9 },
  landscape: { pitchDeg: 20, leadM: 4.1, spanM: 7.4 },
  replay: { pitchDeg: 54, leadM: 2, spanM: 7 },
  reverse: { pitchDeg: 60, leadM: 0.3, spanM: 9 },
};
/** The chase camera lags in a turn, which shows the inner side of the car and its rear wheel. */
const HEADING_DECAY_M = 1.5;
const PITCH_DECAY_SEC = 0.25;

/**
 * Follows from behind. In R it rises and frames the ground behind the car. It does not turn
 * around, so that left on the screen remains left on the steering wheel.
 */
export function createChaseCamera(roadMap: RoadMap): FollowVehicle {
  let heading = 0;
  let reverseRatio = 0;
  let pitchRad = 0;

  /** Returns a pitch from `minPitchRad` up that keeps the camera short of the tall scenery. */
  function findClearPitchRad(target: Pose, minPitchRad: number): number {
    const groundDistanceM = DISTANCE_M * Math.cos(minPitchRad);
    const roadDistanceM = roadMap.measureDistanceM(
      advancePose(target, -groundDistanceM, 0),
      groundDistanceM,
    );
    const excessM = Math.max(roadDistanceM - CLEAR_ZONE_M, 0);
    return Math.acos((groundDistanceM - excessM) / DISTANCE_M);
  }

  return ({ vehicle, smoothingSec, smoothingM, isReplay, viewSize, freeArea }) => {
    heading = smoothAngle(heading, vehicle.pose.heading, Math.abs(smoothingM), HEADING_DECAY_M);
    reverseRatio = smoothValue(
      reverseRatio,
      vehicle.gear === 'R' ? 1 : 0,
      smoothingSec,
      GEAR_DECAY_SEC,
    );
    const forward = FRAMINGS[isReplay ? 'replay' : getOrientation(viewSize)];
    const { reverse } = FRAMINGS;
    const leadM = lerp(forward.leadM, reverse.leadM, reverseRatio);
    const target = { ...advancePose(vehicle.pose, leadM, 0), heading };
    const minPitchRad = lerp(forward.pitchDeg, reverse.pitchDeg, reverseRatio) * RAD_PER_DEG;
    pitchRad = smoothValue(
      pitchRad,
      findClearPitchRad(target, minPitchRad),
      smoothingSec,
      PITCH_DECAY_SEC,
    );
    // The car looks longer from a raised camera, so the view widens with the extra pitch.
    const spanFactor = 1 + Math.max(pitchRad - minPitchRad, 0);
    const spanM = lerp(forward.spanM, reverse.spanM, reverseRatio) * spanFactor;
    return toViewpoint({ target, pitchRad, distanceM: DISTANCE_M, spanM }, freeArea);
  };
}
