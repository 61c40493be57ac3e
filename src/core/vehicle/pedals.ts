import { clamp, lerp } from '../geometry/scalar';
import { KMH_PER_MPS } from '../units';
import type { Gear, VehicleState } from './vehicleState';

const TOP_SPEED_KMH: Record<Gear, number> = { D: 40, R: 10 };
const MIN_TARGET_SPEED_KMH = 1;
const SPEED_TIME_CONSTANT_SEC = 0.5;
const PRESSURE_TIME_CONSTANT_SEC = 0.08;
const MAX_ACCELERATION_MPS2 = 2;
const FULL_BRAKE_EXTRA_DECELERATION_MPS2 = 5.4;

export const COASTING_DECELERATION_MPS2 = 0.6;
export const HARSH_DECELERATION_MPS2 = 4;
/** The lightest press. A pressure of 0 means that the pedal is released. */
export const MIN_PEDAL_PRESSURE = 0.01;

/** Returns the throttle at which the speed settles at `speedKmh`. */
export function computeThrottleForSpeed(speedKmh: number, gear: Gear): number {
  const speedRatio =
    (speedKmh - MIN_TARGET_SPEED_KMH) / (TOP_SPEED_KMH[gear] - MIN_TARGET_SPEED_KMH);
  return Math.sqrt(clamp(speedRatio, MIN_PEDAL_PRESSURE ** 2, 1));
}

export function computeBrakeDecelerationMps2(brake: number): number {
  return COASTING_DECELERATION_MPS2 + FULL_BRAKE_EXTRA_DECELERATION_MPS2 * brake ** 2;
}

/** The inverse of `computeBrakeDecelerationMps2`, limited to the pedal's travel. */
export function computeBrakeForDeceleration(decelerationMps2: number): number {
  const forceRatio =
    (decelerationMps2 - COASTING_DECELERATION_MPS2) / FULL_BRAKE_EXTRA_DECELERATION_MPS2;
  return Math.sqrt(clamp(forceRatio, MIN_PEDAL_PRESSURE ** 2, 1));
}

/** Applies the low-pass filter to a pressed pedal. A release takes effect without delay. */
export function filterPressure(
  pressure: number,
  inputPressure: number,
  durationSec: number,
): number {
  if (inputPressure === 0) return 0;
  return lerp(pressure, inputPressure, 1 - Math.exp(-durationSec / PRESSURE_TIME_CONSTANT_SEC));
}

/** Returns the rate of change of the unsigned speed. The brake overrides the throttle. */
export function computeAccelerationMps2({
  speedMps,
  throttle,
  brake,
  gear,
}: Pick<VehicleState, 'speedMps' | 'throttle' | 'brake' | 'gear'>): number {
  if (brake > 0) return -computeBrakeDecelerationMps2(brake);
  if (throttle === 0) return -COASTING_DECELERATION_MPS2;
  const targetSpeedMps =
    lerp(MIN_TARGET_SPEED_KMH, TOP_SPEED_KMH[gear], throttle ** 2) / KMH_PER_MPS;
  return clamp(
    (targetSpeedMps - Math.abs(speedMps)) / SPEED_TIME_CONSTANT_SEC,
    -COASTING_DECELERATION_MPS2,
    MAX_ACCELERATION_MPS2,
  );
}
