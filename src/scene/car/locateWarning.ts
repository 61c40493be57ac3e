import type { LocalPoint } from '../../core/geometry/pose';
import { clamp } from '../../core/geometry/scalar';
import type { Proximity } from '../../core/simulation/obstacleIndex';
import {
  BODY_WIDTH_M,
  FRONT_BUMPER_FORWARD_M,
  REAR_OVERHANG_M,
} from '../../core/vehicle/dimensions';

interface WarningLocation extends LocalPoint {
  /** The direction of the obstacle, counterclockwise from the car's heading. */
  readonly bearingRad: number;
}

/** Returns the point of the body that is nearest to the obstacle. */
export function locateWarning({ localPoint }: Proximity): WarningLocation {
  const forwardM = clamp(localPoint.forwardM, -REAR_OVERHANG_M, FRONT_BUMPER_FORWARD_M);
  const leftM = clamp(localPoint.leftM, -BODY_WIDTH_M / 2, BODY_WIDTH_M / 2);
  return {
    forwardM,
    leftM,
    bearingRad: Math.atan2(localPoint.leftM - leftM, localPoint.forwardM - forwardM),
  };
}
