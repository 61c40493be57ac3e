import { KMH_PER_MPS } from '../units';
import { stepVehicle } from '../vehicle/bicycleModel';
import type { ControlInput, VehicleState } from '../vehicle/vehicleState';
import type { ObstacleIndex, Proximity } from './obstacleIndex';
import { PROXIMITY_RANGE_M, type SimulationState } from './simulationState';
import { TICK_SEC } from './tick';

export const CONTACT_CLEARANCE_M = 0.02;

const SELF_CENTERING_DELAY_SEC = 0.5;
const SELF_CENTERING_MIN_SPEED_MPS = 5 / KMH_PER_MPS;
const SELF_CENTERING_DISTANCE_CONSTANT_M = 3;

interface Movement {
  readonly vehicle: VehicleState;
  readonly distanceM: number;
  readonly proximity: Proximity | null;
  /** What the refused move would have touched; `null` when the move is made. */
  readonly contact: Proximity | null;
}

/**
 * Moves the car by one tick. A move that reduces the clearance to under `CONTACT_CLEARANCE_M` is
 * refused and stops the car, so the car never enters an obstacle and can always back away.
 */
export function moveVehicle(
  obstacleIndex: ObstacleIndex,
  state: SimulationState,
  input: ControlInput,
): Movement {
  const vehicle = stepVehicle(state.vehicle, applySelfCentering(state, input), TICK_SEC);
  const distanceM = (Math.abs(state.vehicle.speedMps + vehicle.speedMps) / 2) * TICK_SEC;
  if (distanceM === 0) return { vehicle, distanceM, proximity: state.proximity, contact: null };

  const proximity = obstacleIndex.findProximity(vehicle.pose, PROXIMITY_RANGE_M);
  const minClearanceM = Math.min(CONTACT_CLEARANCE_M, state.proximity?.clearanceM ?? Infinity);
  if (proximity !== null && proximity.clearanceM < minClearanceM) {
    const stoppedVehicle = { ...vehicle, pose: state.vehicle.pose, speedMps: 0 };
    return {
      vehicle: stoppedVehicle,
      distanceM: 0,
      proximity: state.proximity,
      contact: proximity,
    };
  }
  return { vehicle, distanceM, proximity, contact: null };
}

function applySelfCentering(state: SimulationState, input: ControlInput): ControlInput {
  const { speedMps, steeringWheelAngleDeg } = state.vehicle;
  const isSelfCentering =
    input.steeringWheelAngleDeg === null &&
    state.wheelReleasedTickCount * TICK_SEC >= SELF_CENTERING_DELAY_SEC &&
    speedMps > SELF_CENTERING_MIN_SPEED_MPS;
  if (!isSelfCentering) return input;
  const decayFactor = Math.exp((-speedMps * TICK_SEC) / SELF_CENTERING_DISTANCE_CONSTANT_M);
  return { ...input, steeringWheelAngleDeg: steeringWheelAngleDeg * decayFactor };
}
