import { interpolatePose, type Pose } from '../geometry/pose';
import { lerp } from '../geometry/scalar';
import { KMH_PER_MPS } from '../units';

export type Gear = 'D' | 'R';

export interface VehicleState {
  /** Center of the rear axle. */
  readonly pose: Pose;
  /** Negative in reverse. */
  readonly speedMps: number;
  /** Positive to the left. */
  readonly steeringWheelAngleDeg: number;
  readonly throttle: number;
  readonly brake: number;
  readonly gear: Gear;
}

/** What the driver requests. The simulation applies the rate limits. */
export interface ControlInput {
  /** Target angle, positive to the left; `null` while the wheel is released. */
  readonly steeringWheelAngleDeg: number | null;
  /** Pressure up to 1. Exactly 0 is a released pedal. */
  readonly throttle: number;
  /** Pressure up to 1. Exactly 0 is a released pedal. */
  readonly brake: number;
  readonly gear: Gear;
}

export function createVehicleState(pose: Pose): VehicleState {
  return { pose, speedMps: 0, steeringWheelAngleDeg: 0, throttle: 0, brake: 0, gear: 'D' };
}

/** Returns the unsigned speed. */
export function getSpeedKmh(vehicle: VehicleState): number {
  return Math.abs(vehicle.speedMps) * KMH_PER_MPS;
}

export function interpolateVehicleState(
  start: VehicleState,
  end: VehicleState,
  ratio: number,
): VehicleState {
  return {
    pose: interpolatePose(start.pose, end.pose, ratio),
    speedMps: lerp(start.speedMps, end.speedMps, ratio),
    steeringWheelAngleDeg: lerp(start.steeringWheelAngleDeg, end.steeringWheelAngleDeg, ratio),
    throttle: lerp(start.throttle, end.throttle, ratio),
    brake: lerp(start.brake, end.brake, ratio),
    gear: ratio < 0.5 ? start.gear : end.gear,
  };
}
