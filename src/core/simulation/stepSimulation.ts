import type { Course } from '../course/course';
import type { ControlInput, VehicleState } from '../vehicle/vehicleState';
import { listTickEvents, updateDetectors, type TickResult } from './detectEvents';
import { findGoalViolation } from './goal';
import { moveVehicle } from './moveVehicle';
import { findOutcome } from './outcome';
import { updateRouteProgress, type RouteProgress } from './routeProgress';
import type { SimulationContext, SimulationState } from './simulationState';
import { TICKS_PER_SEC } from './tick';

/** Supplies the input of the next tick: the player's controls, a path follower or a script. */
export type Driver = (state: SimulationState) => ControlInput;

/** Returns the state one tick later. A run that has ended no longer changes. */
export function stepSimulation(
  context: SimulationContext,
  state: SimulationState,
  input: ControlInput,
): SimulationState {
  if (state.outcome !== null) return state;
  const { course, obstacleIndex } = context;

  const { vehicle, distanceM, proximity, contact } = moveVehicle(obstacleIndex, state, input);
  const odometerM = state.odometerM + distanceM;
  // Run time and events start when the car first moves.
  if (odometerM === 0) return { ...state, vehicle };

  const progress = updateRouteProgress(course, state.progress, vehicle);
  const isWaiting = isStandingInGoal(course, progress, vehicle);
  const goalWaitTickCount = isWaiting ? state.goalWaitTickCount + 1 : 0;
  const tickCount = isWaiting ? state.tickCount : state.tickCount + 1;
  const timeSec = tickCount / TICKS_PER_SEC;

  const tick: TickResult = {
    tickCount,
    timeSec,
    odometerM,
    previousVehicle: state.vehicle,
    vehicle,
    clearanceM: proximity?.clearanceM ?? Infinity,
    contact,
  };
  const detectors = updateDetectors(state.detectors, tick);
  const newEvents = listTickEvents(detectors, tick, course.lights);
  const hasNewEvents = newEvents.length > 0;
  const events = hasNewEvents ? [...state.events, ...newEvents] : state.events;

  return {
    tickCount,
    vehicle,
    odometerM,
    proximity,
    progress,
    goalWaitTickCount,
    wheelReleasedTickCount:
      input.steeringWheelAngleDeg === null ? state.wheelReleasedTickCount + 1 : 0,
    detectors,
    events,
    outcome: findOutcome(context, { timeSec, goalWaitTickCount, events, hasNewEvents }),
  };
}

function isStandingInGoal(course: Course, progress: RouteProgress, vehicle: VehicleState): boolean {
  return (
    vehicle.speedMps === 0 &&
    course.goal !== null &&
    findGoalViolation(course, course.goal, progress, vehicle.pose) === null
  );
}
