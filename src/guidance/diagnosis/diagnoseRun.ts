import type { Diagnosis } from '../../core/attempt/diagnosis';
import { getEndTimeSec, type Recording } from '../../core/replay/recording';
import type { RunSummary } from '../../core/scoring/runSummary';
import type { SimulationContext } from '../../core/simulation/simulationState';
import { createRoute } from '../route';
import { restoreRouteProgress } from '../routeProgress';
import { sampleTrace } from '../trace';
import { createGeneralAdvice, type Advice } from './advice';
import { findContactFault } from './contactFault';
import { findLostPointsFault } from './lostPointsFault';
import { findMethodFault } from './methodFault';
import { findMissedGoalFault } from './missedGoalFault';

/** Covers the longest manoeuvre with its approach. */
const TRACE_LENGTH_M = 35;

/**
 * Returns the one change that matters most, or `null` for a run with nothing to improve. A red
 * light comes first, then the first contact, then a missed goal, then lost points.
 */
export function diagnoseRun(
  context: SimulationContext,
  recording: Recording,
  summary: RunSummary,
): Diagnosis | null {
  const redLight = recording.events.find((event) => event.type === 'redLight');
  if (redLight !== undefined) {
    return { ...createGeneralAdvice('ranRedLight', redLight.t), contact: null };
  }

  const hit = recording.events.find((event) => event.type === 'curbHit');
  if (hit !== undefined) {
    const trace = sampleTrace(recording, hit.t, TRACE_LENGTH_M);
    return {
      ...findContactFault(context.obstacleIndex, createRoute(context), trace, hit),
      contact: { obstacleKind: hit.obstacleKind, bodyPart: hit.bodyPart },
    };
  }

  const advice = findFaultWithoutContact(context, recording, summary);
  return advice && { ...advice, contact: null };
}

function findFaultWithoutContact(
  context: SimulationContext,
  recording: Recording,
  summary: RunSummary,
): Advice | null {
  const route = createRoute(context);
  if (route !== null && summary.status === 'failed') {
    const endTimeSec = getEndTimeSec(recording);
    const trace = sampleTrace(recording, endTimeSec, TRACE_LENGTH_M);
    return findMissedGoalFault(
      route,
      trace,
      restoreRouteProgress(context.course, recording, endTimeSec),
    );
  }

  const advice = findLostPointsFault(context, recording, summary);
  if (route === null || advice?.fault !== 'extraCorrections') return advice;
  const correction = recording.events.find(
    (event) =>
      event.type === 'correction' &&
      event.cause === 'gearChange' &&
      event.t === advice.causeTimeSec,
  );
  if (correction === undefined) return advice;
  // The mistake that made a gear change necessary is more useful than the count.
  return (
    findMethodFault(route, sampleTrace(recording, correction.t, TRACE_LENGTH_M), false) ?? advice
  );
}
