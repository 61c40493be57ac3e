import { advancePose, type Pose } from '../../core/geometry/pose';
import { lerp } from '../../core/geometry/scalar';
import { RAD_PER_DEG } from '../../core/units';
import type { ScreenRect } from '../sceneProps';
import { CLEAR_ZONE_M, type RoadMap } from '../world/roadMap';
import type { FollowVehicle } from './cameraInput';
import { smoothAngle, smoothValue } from './smoothing';
import type { Viewpoint } from './viewpoint';

interface Orbit {
  /** The ground point in the middle of the free area, and the direction of view. */
  readonly target: Pose;
  readonly pitchRad: number;
  readonly distanceM: number;
  /** The length at the target's distance that fills the shorter side of the free area. */
  readonly spanM: number;
}

const CHASE_DISTANCE_M = 13;
/** `leadM` is the distance of the target ahead of the rear axle. */
const CHASE_FRAMINGS = {
  portrait: { pitchDeg: 28, leadM: 4.2, spanM: 9 },
  landscape: { pitchDeg: 20, leadM: 4.1, spanM: 7.4 },
  replay: { pitchDeg: 54, leadM: 2, spanM: 7 },
  reverse: { pitchDeg: 60, leadM: 0.3, spanM: 9 },
};
/** The chase camera lags in a turn, which shows the inner side of the car and its rear wheel. */
const CHASE_HEADING_DECAY_M = 1.5;
const GEAR_DECAY_SEC = 0.4;
const PITCH_DECAY_SEC = 0.25;

const TOP_DOWN_ORBIT = { pitchRad: 76 * RAD_PER_DEG, distanceM: 34, spanM: 12.5 };
const TOP_DOWN_LEAD_M = { D: 3.1, R: -0.1 };
const TOP_DOWN_HEADING_DECAY_M = 2.5;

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
    const groundDistanceM = CHASE_DISTANCE_M * Math.cos(minPitchRad);
    const roadDistanceM = roadMap.measureDistanceM(
      advancePose(target, -groundDistanceM, 0),
      groundDistanceM,
    );
    const excessM = Math.max(roadDistanceM - CLEAR_ZONE_M, 0);
    return Math.acos((groundDistanceM - excessM) / CHASE_DISTANCE_M);
  }

  return ({ vehicle, smoothingSec, smoothingM, isReplay, viewSize, freeArea }) => {
    heading = smoothAngle(
      heading,
      vehicle.pose.heading,
      Math.abs(smoothingM),
      CHASE_HEADING_DECAY_M,
    );
    reverseRatio = smoothValue(
      reverseRatio,
      vehicle.gear === 'R' ? 1 : 0,
      smoothingSec,
      GEAR_DECAY_SEC,
    );
    const orientation = viewSize.width > viewSize.height ? 'landscape' : 'portrait';
    const forward = CHASE_FRAMINGS[isReplay ? 'replay' : orientation];
    const { reverse } = CHASE_FRAMINGS;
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
    return toViewpoint({ target, pitchRad, distanceM: CHASE_DISTANCE_M, spanM }, freeArea);
  };
}

/**
 * Looks down on the car. It turns only as the car drives forward, so the street stays fixed on
 * the screen during a reverse manoeuvre and the car's angle to it is plain to see.
 */
export function createTopDownCamera(): FollowVehicle {
  let heading = 0;
  let leadM = 0;

  return ({ vehicle, smoothingSec, smoothingM, freeArea }) => {
    heading = smoothAngle(
      heading,
      vehicle.pose.heading,
      Math.max(smoothingM, 0),
      TOP_DOWN_HEADING_DECAY_M,
    );
    leadM = smoothValue(leadM, TOP_DOWN_LEAD_M[vehicle.gear], smoothingSec, GEAR_DECAY_SEC);
    const target = { ...advancePose(vehicle.pose, leadM, 0), heading };
    return toViewpoint({ ...TOP_DOWN_ORBIT, target }, freeArea);
  };
}

function toViewpoint(
  { target, pitchRad, distanceM, spanM }: Orbit,
  freeArea: ScreenRect,
): Viewpoint {
  return {
    pose: advancePose(target, -distanceM * Math.cos(pitchRad), 0),
    heightM: distanceM * Math.sin(pitchRad),
    pitchRad,
    nearM: distanceM / 6,
    focalLength: (Math.min(freeArea.width, freeArea.height) * distanceM) / spanM,
    centerX: freeArea.left + freeArea.width / 2,
    centerY: freeArea.top + freeArea.height / 2,
  };
}
