import type { Attempt, AttemptFilter } from '../core/attempt/attempt';
import { REPLAY_HZ, type Recording } from '../core/replay/recording';
import {
  decodeRecording,
  encodeRecording,
  type EncodedRecording,
} from '../core/replay/replayCodec';
import {
  INSERT_ATTEMPT_SQL,
  SELECT_ATTEMPTS_SQL,
  toAttempt,
  toInsertParameters,
  type AttemptRow,
} from './attemptRow';
import type { Database } from './database';

const KEPT_REPLAY_COUNT = 20;

const PRUNE_REPLAYS_SQL = `
  DELETE FROM replays
  WHERE EXISTS (
      SELECT 1 FROM attempts WHERE id = replays.attemptId AND courseId = ?1 AND difficulty = ?2
    )
    AND attemptId NOT IN (
      SELECT id FROM finishedAttempts WHERE courseId = ?1 AND difficulty = ?2
      ORDER BY sequence DESC LIMIT ?3
    )
    AND attemptId NOT IN (SELECT bestAttemptId FROM bestResults)`;

export interface StoredReplay {
  readonly attempt: Attempt;
  readonly recording: Recording;
}

export interface AttemptRepository {
  /** Stores the attempt with its replay, and prunes old replays, in one transaction. */
  saveAttempt(attempt: Attempt, recording: Recording | null): Promise<void>;
  /** Returns one page, newest first. */
  listAttempts(filter: AttemptFilter, page: { offset: number; limit: number }): Promise<Attempt[]>;
  countAttempts(filter: AttemptFilter): Promise<number>;
  findLatestAttempt(): Promise<Attempt | null>;
  /** Resolves `null` when no replay is kept, and rejects when its data is invalid. */
  findReplay(attemptId: string): Promise<StoredReplay | null>;
  deleteAttempt(attemptId: string): Promise<void>;
  /** Deletes the attempts of every difficulty. */
  deleteCourseAttempts(courseId: string): Promise<void>;
}

export function createAttemptRepository(database: Database): AttemptRepository {
  return {
    saveAttempt: (attempt, recording) =>
      database.runTransaction(async (runQuery) => {
        await runQuery(INSERT_ATTEMPT_SQL, toInsertParameters(attempt));
        if (recording === null) return;
        const { frames, events } = encodeRecording(recording);
        await runQuery(
          'INSERT INTO replays (id, attemptId, hz, frames, events) VALUES (?, ?, ?, ?, ?)',
          [attempt.replayId, attempt.id, REPLAY_HZ, frames, events],
        );
        await runQuery(PRUNE_REPLAYS_SQL, [
          attempt.courseId,
          attempt.difficulty,
          KEPT_REPLAY_COUNT,
        ]);
      }),

    async listAttempts({ courseId, difficulty }, { offset, limit }) {
      const rows = await database.runQuery<AttemptRow>(
        `${SELECT_ATTEMPTS_SQL} WHERE courseId = ? AND difficulty = ?
         ORDER BY sequence DESC LIMIT ? OFFSET ?`,
        [courseId, difficulty, limit, offset],
      );
      return rows.map(toAttempt);
    },

    async countAttempts({ courseId, difficulty }) {
      const [{ rowCount }] = await database.runQuery<{ rowCount: number }>(
        'SELECT COUNT(*) AS rowCount FROM finishedAttempts WHERE courseId = ? AND difficulty = ?',
        [courseId, difficulty],
      );
      return rowCount;
    },

    async findLatestAttempt() {
      const rows = await database.runQuery<AttemptRow>(
        `${SELECT_ATTEMPTS_SQL} ORDER BY sequence DESC LIMIT 1`,
      );
      return rows.length === 0 ? null : toAttempt(rows[0]);
    },

    findReplay: (attemptId) =>
      database.runTransaction(async (runQuery) => {
        const replayRows = await runQuery<EncodedRecording>(
          'SELECT frames, events FROM replays WHERE attemptId = ?',
          [attemptId],
        );
        if (replayRows.length === 0) return null;
        const [row] = await runQuery<AttemptRow>(`${SELECT_ATTEMPTS_SQL} WHERE id = ?`, [
          attemptId,
        ]);
        return { attempt: toAttempt(row), recording: decodeRecording(replayRows[0]) };
      }),

    async deleteAttempt(attemptId) {
      await database.runQuery('DELETE FROM attempts WHERE id = ?', [attemptId]);
    },

    async deleteCourseAttempts(courseId) {
      await database.runQuery('DELETE FROM attempts WHERE courseId = ?', [courseId]);
    },
  };
}
