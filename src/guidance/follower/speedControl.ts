import type { LightCycle } from '../../core/course/course';
import type { PositionedSegment } from '../../core/path/drivePath';
import { getRunTimeSec, type SimulationState } from '../../core/simulation/simulationState';
import { findNextLight, getLightPhase } from '../../core/simulation/trafficLights';
import { KMH_PER_MPS } from '../../core/units';
import {
  COASTING_DECELERATION_MPS2,
  computeBrakeForDeceleration,
  computeThrottleForSpeed,
} from '../../core/vehicle/pedals';
import type { ControlInput } from '../../core/vehicle/vehicleState';
import { computeBrakingDistanceM } from '../brakingDistance';
import { measurePathError } from './pathError';

const STOPPING_DECELERATION_MPS2 = 1;
/** The follower never brakes harder. It passes a light at which a stop would need more. */
const MAX_DECELERATION_MPS2 = 3;
const STOP_LINE_MARGIN_M = 1;
/** The car is at the speed of a slower segment this far before it. */
const SLOWDOWN_MARGIN_M = 0.5;
export const STOP_TOLERANCE_M = 0.03;

type PedalInput = Pick<ControlInput, 'throttle' | 'brake'>;

export const HOLDING_BRAKE: PedalInput = { throttle: 0, brake: 0.4 };

/**
 * Returns the pedals that keep each segment's speed and stop for gear changes, lights and the end.
 */
export function computePedalInput(
  upcomingSegments: readonly PositionedSegment[],
  lights: readonly LightCycle[],
  state: SimulationState,
): PedalInput {
  const { vehicle } = state;
  const [segment] = upcomingSegments;
  let distanceM = measurePathError(segment, vehicle.pose).remainingM;
  let targetSpeedKmh = segment.speedKmh;

  for (const nextSegment of upcomingSegments.slice(1)) {
    if (nextSegment.gear !== segment.gear) break;
    const coastingDistanceM =
      computeBrakingDistanceM(vehicle.speedMps, COASTING_DECELERATION_MPS2) -
      computeBrakingDistanceM(nextSegment.speedKmh / KMH_PER_MPS, COASTING_DECELERATION_MPS2);
    if (distanceM <= coastingDistanceM + SLOWDOWN_MARGIN_M) {
      targetSpeedKmh = Math.min(targetSpeedKmh, nextSegment.speedKmh);
    }
    distanceM += Math.abs(nextSegment.lengthM);
  }

  const stopDistanceM = Math.min(distanceM, measureLightStopDistanceM(lights, state));
  if (stopDistanceM <= STOP_TOLERANCE_M) return HOLDING_BRAKE;
  const decelerationMps2 = vehicle.speedMps ** 2 / (2 * stopDistanceM);
  const isBraking = vehicle.brake > 0 && decelerationMps2 > COASTING_DECELERATION_MPS2;
  if (isBraking || decelerationMps2 >= STOPPING_DECELERATION_MPS2) {
    return {
      throttle: 0,
      brake: computeBrakeForDeceleration(Math.min(decelerationMps2, MAX_DECELERATION_MPS2)),
    };
  }
  return { throttle: computeThrottleForSpeed(targetSpeedKmh, segment.gear), brake: 0 };
}

/**
 * Returns the distance to the waiting position at the next light; `Infinity` if the car may pass.
 */
export function measureLightStopDistanceM(
  lights: readonly LightCycle[],
  state: SimulationState,
): number {
  const approach = findNextLight(lights, state.vehicle.pose);
  if (approach === null || getLightPhase(approach.light, getRunTimeSec(state)) === 'green') {
    return Infinity;
  }
  const canStop =
    computeBrakingDistanceM(state.vehicle.speedMps, MAX_DECELERATION_MPS2) <= approach.distanceM;
  return canStop ? approach.distanceM - STOP_LINE_MARGIN_M : Infinity;
}
