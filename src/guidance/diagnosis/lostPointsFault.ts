import type { Fault } from '../../core/attempt/diagnosis';
import type { Recording } from '../../core/replay/recording';
import type { RunSummary } from '../../core/scoring/runSummary';
import { computeScore, MAX_SUB_SCORE } from '../../core/scoring/score';
import type { SimulationContext } from '../../core/simulation/simulationState';
import { listExtraCorrections } from '../corrections';
import { createGeneralAdvice, type Advice } from './advice';

/**
 * Returns the advice for the fault that cost the most points, or `null` when none did. A free drive
 * has no score, so only its braking and steering count.
 */
export function findLostPointsFault(
  { course }: SimulationContext,
  recording: Recording,
  summary: RunSummary,
): Advice | null {
  const harshBrakes = recording.events.filter(({ type }) => type === 'harshBrake');
  const steeringJerks = recording.events.filter(({ type }) => type === 'steeringJerk');
  const corrections = course.freeDrive ? [] : listExtraCorrections(course, recording);
  const score = computeScore({
    isCompleted: false,
    durationSec: summary.durationSec,
    targetTimeSec: 0,
    harshBrakes: harshBrakes.length,
    steeringJerks: steeringJerks.length,
    corrections: corrections.length,
    curbHits: 0,
  });
  const isTimed = !course.freeDrive && summary.status === 'completed';

  // In order of importance, which decides a tie.
  const categories: { fault: Fault; subScore: number; timeSec?: number }[] = [
    { fault: 'harshBraking', subScore: score.scoreBraking, timeSec: harshBrakes.at(0)?.t },
    { fault: 'extraCorrections', subScore: score.scoreCorrections, timeSec: corrections.at(0)?.t },
    { fault: 'jerkySteering', subScore: score.scoreSmooth, timeSec: steeringJerks.at(0)?.t },
    { fault: 'tooSlow', subScore: isTimed ? summary.scoreTime : MAX_SUB_SCORE },
  ];
  const lowest = categories.reduce((min, category) =>
    category.subScore < min.subScore ? category : min,
  );
  return lowest.subScore < MAX_SUB_SCORE
    ? createGeneralAdvice(lowest.fault, lowest.timeSec ?? null)
    : null;
}
