import type { TrafficSide } from '../../core/course/course';

export const WHEEL_RADIUS_M = 0.325;

/** Relative to the ground under the rear axle; `lateralM` is toward the driver's side. */
export const EYE_POINT = { forwardM: 1.09, lateralM: 0.36, heightM: 1.23 } as const;

/** Returns 1 when the driver sits on the left, and −1 when on the right. */
export function getDriverSideSign(trafficSide: TrafficSide): number {
  return trafficSide === 'right' ? 1 : -1;
}

/** Distance of each dial from the center of the instrument cluster. */
export const DIAL_OFFSET_M = 0.104;
/** A needle at zero points this far counterclockwise from vertical. */
export const DIAL_START_ANGLE_RAD = 2.2;
/** The size of the car's icon in the instrument cluster, relative to the car. */
export const CAR_ICON_SCALE = 0.0125;

/** The position of a part in front of the driver, which faces backward and `tiltRad` upward. */
export interface Mount {
  readonly forwardM: number;
  readonly heightM: number;
  readonly tiltRad: number;
}

export const STEERING_WHEEL_MOUNT: Mount = { forwardM: 1.67, heightM: 0.868, tiltRad: 0.38 };
export const INSTRUMENTS_MOUNT: Mount = { forwardM: 1.825, heightM: 0.915, tiltRad: 0.25 };
