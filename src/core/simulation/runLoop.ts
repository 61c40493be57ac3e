import { createRecorder } from '../replay/recorder';
import type { Recording } from '../replay/recording';
import { interpolateVehicleState, type VehicleState } from '../vehicle/vehicleState';
import {
  createInitialState,
  type SimulationContext,
  type SimulationState,
} from './simulationState';
import { stepSimulation, type Driver } from './stepSimulation';
import { TICKS_PER_SEC } from './tick';

/** A longer frame counts as this long, so a stall neither moves the car far nor costs time. */
export const MAX_FRAME_DELTA_SEC = 0.1;
/** Keeps a rounding error in the sum of frame times from deferring a tick. */
const TICK_EPSILON = 1e-6;
const FREE_DRIVE_REPLAY_SEC = 10 * 60;

export interface RunLoop {
  /** Runs the whole ticks that fit in `deltaSec`; the remainder carries over. */
  advanceFrame(deltaSec: number, driver: Driver): void;
  getState(): SimulationState;
  /** Returns the vehicle interpolated between the last two ticks, for rendering. */
  getInterpolatedVehicle(): VehicleState;
  getRecording(): Recording;
}

export function createRunLoop(
  context: SimulationContext,
  initialState: SimulationState = createInitialState(context),
): RunLoop {
  const recorder = createRecorder(
    initialState,
    context.course.freeDrive ? FREE_DRIVE_REPLAY_SEC : Infinity,
  );
  let state = initialState;
  let previousVehicle = state.vehicle;
  let pendingTickCount = 0;

  return {
    advanceFrame(deltaSec, driver) {
      pendingTickCount += Math.min(deltaSec, MAX_FRAME_DELTA_SEC) * TICKS_PER_SEC;
      for (; pendingTickCount >= 1 - TICK_EPSILON; pendingTickCount -= 1) {
        previousVehicle = state.vehicle;
        state = stepSimulation(context, state, driver(state));
        recorder.recordTick(state);
      }
    },
    getState: () => state,
    getInterpolatedVehicle: () =>
      interpolateVehicleState(previousVehicle, state.vehicle, pendingTickCount),
    getRecording: () => recorder.createRecording(state),
  };
}
