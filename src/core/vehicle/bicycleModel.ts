import { advancePose, type Pose } from '../geometry/pose';
import { computeAccelerationMps2, filterPressure } from './pedals';
import { computeCurvaturePerM, turnSteeringWheel } from './steering';
import { getSpeedKmh, type ControlInput, type VehicleState } from './vehicleState';

const MAX_GEAR_CHANGE_SPEED_KMH = 1;

export function canChangeGear(vehicle: VehicleState): boolean {
  return getSpeedKmh(vehicle) < MAX_GEAR_CHANGE_SPEED_KMH;
}

/** Integrates the kinematic bicycle model along one arc, at the mean speed and steering angle. */
export function integratePose(
  start: Pick<VehicleState, 'pose' | 'speedMps' | 'steeringWheelAngleDeg'>,
  end: Pick<VehicleState, 'speedMps' | 'steeringWheelAngleDeg'>,
  durationSec: number,
): Pose {
  const meanSpeedMps = (start.speedMps + end.speedMps) / 2;
  const meanAngleDeg = (start.steeringWheelAngleDeg + end.steeringWheelAngleDeg) / 2;
  return advancePose(start.pose, meanSpeedMps * durationSec, computeCurvaturePerM(meanAngleDeg));
}

/** Returns the state after `durationSec` under `input`, without regard to obstacles. */
export function stepVehicle(
  vehicle: VehicleState,
  input: ControlInput,
  durationSec: number,
): VehicleState {
  const gear = canChangeGear(vehicle) ? input.gear : vehicle.gear;
  const throttle = filterPressure(vehicle.throttle, input.throttle, durationSec);
  const brake = filterPressure(vehicle.brake, input.brake, durationSec);
  const steeringWheelAngleDeg = turnSteeringWheel(
    vehicle.steeringWheelAngleDeg,
    input.steeringWheelAngleDeg ?? vehicle.steeringWheelAngleDeg,
    durationSec,
  );

  const accelerationMps2 = computeAccelerationMps2({
    speedMps: vehicle.speedMps,
    throttle,
    brake,
    gear,
  });
  // The tick of a gear change ends at a standstill.
  const endSpeedMps =
    gear === vehicle.gear ? Math.abs(vehicle.speedMps) + accelerationMps2 * durationSec : 0;
  const speedMps = gear === 'D' ? Math.max(0, endSpeedMps) : Math.min(0, -endSpeedMps);

  const pose = integratePose(vehicle, { speedMps, steeringWheelAngleDeg }, durationSec);
  return { pose, speedMps, steeringWheelAngleDeg, throttle, brake, gear };
}
