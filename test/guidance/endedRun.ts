import type { Diagnosis } from '../../src/core/attempt/diagnosis';
import { summarizeRun, type RunSummary } from '../../src/core/scoring/runSummary';
import type { SimulationContext } from '../../src/core/simulation/simulationState';
import { diagnoseRun } from '../../src/guidance/diagnosis/diagnoseRun';
import { hasContact, type Run } from './drive';

/** A run that stopped without an outcome counts as failed, as it would at its time limit. */
export function summarizeEndedRun(context: SimulationContext, { finalState }: Run): RunSummary {
  const failReason = hasContact(finalState) ? 'curb contact' : 'time limit';
  return summarizeRun(context, {
    ...finalState,
    outcome: finalState.outcome ?? { status: 'failed', failReason },
  });
}

export function diagnoseEndedRun(context: SimulationContext, run: Run): Diagnosis | null {
  return diagnoseRun(context, run.getRecording(), summarizeEndedRun(context, run));
}
