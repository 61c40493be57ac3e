import type { Fault } from '../../core/attempt/diagnosis';
import { measureHeading } from '../../core/geometry/polyline';
import { toLocalPoint } from '../../core/geometry/pose';
import type { ObstacleIndex } from '../../core/simulation/obstacleIndex';
import type { CurbHitEvent } from '../../core/simulation/runEvent';
import { PROXIMITY_RANGE_M } from '../../core/simulation/simulationState';
import { RAD_PER_DEG } from '../../core/units';
import {
  FRONT_BUMPER_FORWARD_M,
  REAR_OVERHANG_M,
  WHEELBASE_M,
} from '../../core/vehicle/dimensions';
import type { VehicleState } from '../../core/vehicle/vehicleState';
import type { Route } from '../route';
import { getLastSample, type Trace } from '../trace';
import { createGeneralAdvice, type Advice } from './advice';
import { findMethodFault } from './methodFault';
import { findStoppingFault } from './stoppingFault';

const TURNING_ANGLE_DEG = 135;
const STEEP_ANGLE_RAD = 10 * RAD_PER_DEG;
const HEAD_ON_ANGLE_RAD = 45 * RAD_PER_DEG;

/** Returns the advice for the contact that ends `trace`. `route` is `null` in a free drive. */
export function findContactFault(
  obstacleIndex: ObstacleIndex,
  route: Route | null,
  trace: Trace,
  hit: CurbHitEvent,
): Advice {
  const { vehicle } = getLastSample(trace);
  const routeAdvice = route && findRouteFault(route, trace);
  return routeAdvice ?? createGeneralAdvice(classifyContact(obstacleIndex, vehicle, hit), hit.t);
}

function findRouteFault(route: Route, trace: Trace): Advice | null {
  const stoppingAdvice = findStoppingFault(route, trace);
  const overrunAdvice = stoppingAdvice?.fault === 'stoppedLate' ? stoppingAdvice : null;
  const { vehicle } = getLastSample(trace);
  // In a turn, an overrun can result from a late start, so the method comes first.
  if (overrunAdvice !== null && !isTurning(vehicle)) return overrunAdvice;
  return findMethodFault(route, trace, true) ?? overrunAdvice;
}

/** Names the usual cause of a contact from the gear, the steering and the part that touched. */
function classifyContact(
  obstacleIndex: ObstacleIndex,
  vehicle: VehicleState,
  hit: CurbHitEvent,
): Fault {
  const { forwardM, leftM } = toLocalPoint(vehicle.pose, hit.point);
  const isInner = leftM * vehicle.steeringWheelAngleDeg > 0;
  if (vehicle.gear === 'R') {
    if (forwardM < -REAR_OVERHANG_M / 2) return 'reversedIntoObstacle';
    if (!isTurning(vehicle)) return 'drifted';
    return isInner ? 'startedClose' : 'frontSwungOut';
  }
  if (isTurning(vehicle) && !isInner) return 'ranWide';
  if (forwardM < (WHEELBASE_M + FRONT_BUMPER_FORWARD_M) / 2) {
    return isTurning(vehicle) ? 'cutCorner' : 'drifted';
  }
  const angleRad = measureContactAngleRad(obstacleIndex, vehicle);
  if (hit.bodyPart === 'front' || angleRad > HEAD_ON_ANGLE_RAD) return 'steepApproach';
  if (isTurning(vehicle)) return 'unwoundLate';
  return angleRad > STEEP_ANGLE_RAD ? 'steepApproach' : 'drifted';
}

function isTurning(vehicle: VehicleState): boolean {
  return Math.abs(vehicle.steeringWheelAngleDeg) >= TURNING_ANGLE_DEG;
}

/** Returns the angle between the car and the edge that it touches, from 0 to π/2. */
function measureContactAngleRad(obstacleIndex: ObstacleIndex, { pose }: VehicleState): number {
  const edge = obstacleIndex.findProximity(pose, PROXIMITY_RANGE_M)?.segment;
  if (edge === undefined) return 0;
  return Math.asin(Math.abs(Math.sin(measureHeading(edge.start, edge.end) - pose.heading)));
}
