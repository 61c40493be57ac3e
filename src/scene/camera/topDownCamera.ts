import { advancePose } from '../../core/geometry/pose';
import { RAD_PER_DEG } from '../../core/units';
import type { FollowVehicle } from './cameraInput';
import { GEAR_DECAY_SEC, toViewpoint } from './orbit';
import { smoothAngle, smoothValue } from './smoothing';

const ORBIT = { pitchRad: 76 * RAD_PER_DEG, distanceM: 34, spanM: 12.5 };
/** The distance of the target ahead of the rear axle, in each gear. */
const LEAD_M = { D: 3.1, R: -0.1 };
const HEADING_DECAY_M = 2.5;

/**
 * Looks down on the car. It turns only as the car drives forward, so the street stays fixed on
 * the screen during a reverse manoeuvre and the car's angle to it is plain to see.
 */
export function createTopDownCamera(): FollowVehicle {
  let heading = 0;
  let leadM = 0;

  return ({ vehicle, smoothingSec, smoothingM, freeArea }) => {
    heading = smoothAngle(heading, vehicle.pose.heading, Math.max(smoothingM, 0), HEADING_DECAY_M);
    leadM = smoothValue(leadM, LEAD_M[vehicle.gear], smoothingSec, GEAR_DECAY_SEC);
    const target = { ...advancePose(vehicle.pose, leadM, 0), heading };
    return toViewpoint({ ...ORBIT, target }, freeArea);
  };
}
