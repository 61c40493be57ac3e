import type { Course } from '../course/course';
import type { Difficulty } from '../course/difficulty';
import { createVehicleState, type VehicleState } from '../vehicle/vehicleState';
import { INITIAL_DETECTORS, type Detectors } from './detectEvents';
import {
  createObstacleIndex,
  listObstacleEdges,
  type ObstacleIndex,
  type Proximity,
} from './obstacleIndex';
import { INITIAL_ROUTE_PROGRESS, type RouteProgress } from './routeProgress';
import type { RunEvent } from './runEvent';
import { TICKS_PER_SEC } from './tick';

/** Obstacles at this clearance or more are not tracked. */
export const PROXIMITY_RANGE_M = 0.5;
const TIME_LIMIT_FACTOR = 3;

export type FailReason = 'curb contact' | 'red light' | 'time limit';

export type RunOutcome =
  | { readonly status: 'completed' | 'abandoned'; readonly failReason: null }
  | { readonly status: 'failed'; readonly failReason: FailReason };

/** Everything that stays constant during a run. */
export interface SimulationContext {
  readonly course: Course;
  readonly difficulty: Difficulty;
  readonly obstacleIndex: ObstacleIndex;
  readonly timeLimitSec: number;
}

/** Immutable plain data, so any state can serve as a snapshot. */
export interface SimulationState {
  /** Run time in ticks. It excludes the time before the car first moves and the goal wait. */
  readonly tickCount: number;
  readonly vehicle: VehicleState;
  /** Unsigned distance that the rear axle has traveled. */
  readonly odometerM: number;
  readonly proximity: Proximity | null;
  readonly progress: RouteProgress;
  readonly goalWaitTickCount: number;
  readonly wheelReleasedTickCount: number;
  readonly detectors: Detectors;
  readonly events: readonly RunEvent[];
  /** `null` until the run ends. */
  readonly outcome: RunOutcome | null;
}

export function createSimulationContext(course: Course, difficulty: Difficulty): SimulationContext {
  return {
    course,
    difficulty,
    obstacleIndex: createObstacleIndex(listObstacleEdges(course)),
    timeLimitSec: TIME_LIMIT_FACTOR * course.targetTimeSec[difficulty],
  };
}

export function createInitialState(
  context: SimulationContext,
  vehicle: VehicleState = createVehicleState(context.course.spawn),
): SimulationState {
  return {
    tickCount: 0,
    vehicle,
    odometerM: 0,
    proximity: context.obstacleIndex.findProximity(vehicle.pose, PROXIMITY_RANGE_M),
    progress: INITIAL_ROUTE_PROGRESS,
    goalWaitTickCount: 0,
    wheelReleasedTickCount: 0,
    detectors: INITIAL_DETECTORS,
    events: [],
    outcome: null,
  };
}

export function getRunTimeSec(state: SimulationState): number {
  return state.tickCount / TICKS_PER_SEC;
}

export function hasCarMoved(state: SimulationState): boolean {
  return state.odometerM > 0;
}
