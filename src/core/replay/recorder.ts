import type { SimulationState } from '../simulation/simulationState';
import { TICKS_PER_SEC } from '../simulation/tick';
import type { VehicleState } from '../vehicle/vehicleState';
import { REPLAY_HZ, toReplayFrameValues, type Recording } from './recording';

const TICKS_PER_REPLAY_FRAME = TICKS_PER_SEC / REPLAY_HZ;

interface Recorder {
  recordTick(state: SimulationState): void;
  /** The last replay frame of the result is the vehicle of `finalState`. */
  createRecording(finalState: SimulationState): Recording;
}

/** The recorder keeps the last `maxDurationSec` of the run. */
export function createRecorder(initialState: SimulationState, maxDurationSec: number): Recorder {
  const vehicles: VehicleState[] = [initialState.vehicle];
  let firstTickCount = initialState.tickCount;

  return {
    recordTick({ tickCount, vehicle }) {
      if (tickCount < firstTickCount + vehicles.length * TICKS_PER_REPLAY_FRAME) return;
      vehicles.push(vehicle);
      if (vehicles.length > maxDurationSec * REPLAY_HZ) {
        vehicles.shift();
        firstTickCount += TICKS_PER_REPLAY_FRAME;
      }
    },
    createRecording(finalState) {
      const startTimeSec = firstTickCount / TICKS_PER_SEC;
      return {
        startTimeSec,
        frames: new Float32Array([...vehicles, finalState.vehicle].flatMap(toReplayFrameValues)),
        events: finalState.events.filter((event) => event.t >= startTimeSec),
      };
    },
  };
}
