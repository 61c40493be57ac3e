import { DIFFICULTY_RULES } from '../course/difficulty';
import { countEvents, type RunEvent } from './runEvent';
import type { FailReason, RunOutcome, SimulationContext } from './simulationState';
import { TICKS_PER_SEC } from './tick';

export const GOAL_WAIT_TICK_COUNT = 2 * TICKS_PER_SEC;

interface OutcomeInput {
  readonly timeSec: number;
  readonly goalWaitTickCount: number;
  readonly events: readonly RunEvent[];
  readonly hasNewEvents: boolean;
}

/** Returns `null` while the run continues. A free drive ends only at the player's request. */
export function findOutcome(context: SimulationContext, input: OutcomeInput): RunOutcome | null {
  if (context.course.freeDrive) return null;
  const failReason = findFailReason(context, input);
  if (failReason !== null) return { status: 'failed', failReason };
  const isCompleted = input.goalWaitTickCount >= GOAL_WAIT_TICK_COUNT;
  return isCompleted ? { status: 'completed', failReason: null } : null;
}

function findFailReason(
  { difficulty, timeLimitSec }: SimulationContext,
  { timeSec, events, hasNewEvents }: OutcomeInput,
): FailReason | null {
  if (hasNewEvents) {
    const rules = DIFFICULTY_RULES[difficulty];
    if (countEvents(events, 'curbHit') >= rules.curbHitLimit) return 'curb contact';
    if (rules.failsOnRedLight && countEvents(events, 'redLight') > 0) return 'red light';
  }
  return timeSec > timeLimitSec ? 'time limit' : null;
}
