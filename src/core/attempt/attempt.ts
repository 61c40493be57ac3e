import type { TrafficSide } from '../course/course';
import type { Difficulty } from '../course/difficulty';
import type { RunSummary } from '../scoring/runSummary';
import type { Diagnosis } from './diagnosis';

/** The stored record of a run. */
export interface Attempt extends RunSummary {
  readonly id: string;
  readonly courseId: string;
  readonly difficulty: Difficulty;
  readonly trafficSide: TrafficSide;
  /** ISO 8601, in UTC. */
  readonly startedAt: string;
  /** Whether the cockpit was the only camera in use after the car first moved. */
  readonly isCockpitOnly: boolean;
  readonly diagnosis: Diagnosis | null;
  readonly replayId: string | null;
}

/** The completed attempt with the highest score; the earlier attempt wins a tie. */
export interface BestResult {
  readonly courseId: string;
  readonly difficulty: Difficulty;
  readonly bestStars: number;
  readonly bestScore: number;
  readonly bestAttemptId: string;
  readonly bestDurationSec: number;
}

export type AttemptFilter = Pick<Attempt, 'courseId' | 'difficulty'>;

/** A course is mastered after this many completed runs in a row on Hard, from the cockpit alone. */
export const MASTERY_RUN_COUNT = 3;
