import { MASTERY_RUN_COUNT, type BestResult } from '../core/attempt/attempt';
import type { Database } from './database';

const SELECT_MASTERED_COURSES_SQL = `
  SELECT courseId FROM bestResults
  WHERE difficulty = 'hard' AND EXISTS (
    SELECT 1 FROM finishedAttempts AS streakEnd
    WHERE courseId = bestResults.courseId AND difficulty = 'hard'
      AND status = 'completed' AND isCockpitOnly AND ?1 = (
      SELECT SUM(status = 'completed' AND isCockpitOnly) FROM (
        SELECT status, isCockpitOnly FROM finishedAttempts
        WHERE courseId = streakEnd.courseId AND difficulty = 'hard'
          AND sequence <= streakEnd.sequence
        ORDER BY sequence DESC LIMIT ?1
      )
    )
  )`;

/** Values that derive from the attempts. */
export interface ProgressRepository {
  listBestResults(): Promise<BestResult[]>;
  listMasteredCourseIds(): Promise<string[]>;
}

export function createProgressRepository(database: Database): ProgressRepository {
  return {
    listBestResults: () => database.runQuery<BestResult>('SELECT * FROM bestResults'),

    async listMasteredCourseIds() {
      const rows = await database.runQuery<{ courseId: string }>(SELECT_MASTERED_COURSES_SQL, [
        MASTERY_RUN_COUNT,
      ]);
      return rows.map(({ courseId }) => courseId);
    },
  };
}
