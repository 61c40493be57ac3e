import type { Diagnosis } from '../../core/attempt/diagnosis';
import { summarizeRun } from '../../core/scoring/runSummary';
import { findNearGoalViolation } from '../../core/simulation/goal';
import { getRunTimeSec } from '../../core/simulation/simulationState';
import { diagnoseRun } from '../../guidance/diagnosis/diagnoseRun';
import type { Run } from './run';

const RECENT_HIT_SEC = 10;

/**
 * Diagnoses a run that has not ended: a recent contact, or a car that stands near the goal
 * without completing it. Neither need end a run, so Result alone would explain them too late.
 */
export function diagnoseActiveRun({ context, loop }: Run): Diagnosis | null {
  const state = loop.getState();
  const hit = state.events.findLast(
    (event) => event.type === 'curbHit' && getRunTimeSec(state) - event.t < RECENT_HIT_SEC,
  );
  if (
    hit === undefined &&
    findNearGoalViolation(context.course, state.progress, state.vehicle) === null
  )
    return null;
  const recording = { ...loop.getRecording(), events: hit === undefined ? [] : [hit] };
  return diagnoseRun(context, recording, { ...summarizeRun(context, state), status: 'failed' });
}
