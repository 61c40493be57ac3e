import type { Diagnosis, Fault } from '../core/attempt/diagnosis';
import { measureDistanceM } from '../core/geometry/point';
import { getEndTimeSec, readReplayFrame, type Recording } from '../core/replay/recording';
import { INITIAL_DETECTORS } from '../core/simulation/detectEvents';
import {
  createInitialState,
  type SimulationContext,
  type SimulationState,
} from '../core/simulation/simulationState';
import { TICKS_PER_SEC } from '../core/simulation/tick';
import { restoreRouteProgress } from './routeProgress';
import { findFrameIndex, getFrameTimeSec, sampleTrace } from './trace';

const DEFAULT_LEAD_IN_M = 3;
/** These faults need more room: to move sideways, to start a manoeuvre again, or to gain speed. */
const LEAD_IN_M: Partial<Record<Fault, number>> = {
  startedClose: 9,
  startedFar: 9,
  startedWide: 9,
  counterSteeredEarly: 7,
  counterSteeredLate: 7,
  oppositeLock: 7,
  cutCorner: 9,
  ranWide: 7,
  frontSwungOut: 9,
  steepApproach: 7,
  drifted: 7,
  endedSkewed: 7,
  endedFarFromCurb: 12,
  endedOffCenter: 12,
  tooFast: 7,
  harshBraking: 12,
  ranRedLight: 15,
};

/** Returns a state with the car standing where it was at `runTimeSec`, and no events. */
export function createSnapshot(
  context: SimulationContext,
  recording: Recording,
  runTimeSec: number,
): SimulationState {
  const frameIndex = findFrameIndex(recording, runTimeSec);
  const vehicle = { ...readReplayFrame(recording, frameIndex), speedMps: 0, throttle: 0, brake: 0 };
  const tickCount = Math.round(getFrameTimeSec(recording, frameIndex) * TICKS_PER_SEC);
  return {
    ...createInitialState(context, vehicle),
    tickCount,
    // Run time advances only once the odometer is above 0, and a red light has to turn green.
    odometerM: tickCount === 0 ? 0 : measureDistanceM(context.course.spawn, vehicle.pose),
    progress: restoreRouteProgress(context.course, recording, runTimeSec),
  };
}

/** Returns `state` with the car standing and no events, as the start of a recovery path. */
export function createStoppedState(state: SimulationState): SimulationState {
  const vehicle = { ...state.vehicle, speedMps: 0, throttle: 0 };
  return { ...state, vehicle, detectors: INITIAL_DETECTORS, events: [], outcome: null };
}

/**
 * Returns the run time a few meters before the cause of the mistake, or else before the run's end.
 */
export function findPracticeTimeSec(recording: Recording, diagnosis: Diagnosis | null): number {
  const leadInM = (diagnosis && LEAD_IN_M[diagnosis.fault]) ?? DEFAULT_LEAD_IN_M;
  return sampleTrace(recording, diagnosis?.causeTimeSec ?? getEndTimeSec(recording), leadInM)[0]
    .timeSec;
}
