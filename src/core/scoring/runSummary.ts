import { countEvents } from '../simulation/runEvent';
import {
  getRunTimeSec,
  type FailReason,
  type RunOutcome,
  type SimulationContext,
  type SimulationState,
} from '../simulation/simulationState';
import { computeScore, ZERO_SCORE, type Score } from './score';

export interface RunSummary extends Score {
  readonly durationSec: number;
  readonly status: RunOutcome['status'];
  readonly failReason: FailReason | null;
  readonly curbHits: number;
  readonly corrections: number;
  readonly harshBrakes: number;
  readonly redLightRuns: number;
}

/** A `state` without an outcome is summarized as abandoned. */
export function summarizeRun(
  { course, difficulty }: SimulationContext,
  state: SimulationState,
): RunSummary {
  const status = state.outcome?.status ?? 'abandoned';
  const totals = {
    durationSec: getRunTimeSec(state),
    status,
    failReason: state.outcome?.failReason ?? null,
    curbHits: countEvents(state.events, 'curbHit'),
    corrections: countEvents(state.events, 'correction'),
    harshBrakes: countEvents(state.events, 'harshBrake'),
    redLightRuns: countEvents(state.events, 'redLight'),
  };
  if (course.freeDrive || status === 'abandoned') return { ...totals, ...ZERO_SCORE };

  const score = computeScore({
    ...totals,
    isCompleted: status === 'completed',
    targetTimeSec: course.targetTimeSec[difficulty],
    steeringJerks: countEvents(state.events, 'steeringJerk'),
  });
  return { ...totals, ...score };
}
