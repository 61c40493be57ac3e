import type { Attempt, AttemptFilter, BestResult } from '../../core/attempt/attempt';

export interface Progress {
  readonly bestResults: readonly BestResult[];
  readonly masteredCourseIds: readonly string[];
  readonly latestAttempt: Attempt | null;
}

export function findBestResult(
  bestResults: readonly BestResult[],
  filter: AttemptFilter,
): BestResult | undefined {
  return bestResults.find(
    ({ courseId, difficulty }) => courseId === filter.courseId && difficulty === filter.difficulty,
  );
}

export function getBestStars({ bestResults }: Progress, filter: AttemptFilter): number {
  return findBestResult(bestResults, filter)?.bestStars ?? 0;
}
