import type { Attempt } from '../../core/attempt/attempt';
import type { Fault } from '../../core/attempt/diagnosis';

const RECENT_RUN_COUNT = 5;
const MIN_OCCURRENCE_COUNT = 2;

interface RecurringFault {
  readonly fault: Fault;
  readonly occurrenceCount: number;
  readonly runCount: number;
}

/** Returns the most frequent fault of the recent runs. `attempts` are ordered newest first. */
export function findRecurringFault(attempts: readonly Attempt[]): RecurringFault | null {
  const recentAttempts = attempts.slice(0, RECENT_RUN_COUNT);
  const faults = recentAttempts.flatMap(({ diagnosis }) => diagnosis?.fault ?? []);
  const counts = faults.map((fault) => faults.filter((other) => other === fault).length);
  const occurrenceCount = Math.max(...counts);
  if (occurrenceCount < MIN_OCCURRENCE_COUNT) return null;
  return {
    fault: faults[counts.indexOf(occurrenceCount)],
    occurrenceCount,
    runCount: recentAttempts.length,
  };
}
