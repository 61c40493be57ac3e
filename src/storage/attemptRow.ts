import type { Attempt } from '../core/attempt/attempt';
import { diagnosisSchema, type Diagnosis } from '../core/attempt/diagnosis';
import type { SqlValue } from '../services/sqlDatabase';

export interface AttemptRow extends Omit<Attempt, 'isCockpitOnly' | 'diagnosis'> {
  readonly isCockpitOnly: number;
  /** JSON */
  readonly diagnosis: string | null;
}

const COLUMNS = [
  'id',
  'courseId',
  'difficulty',
  'trafficSide',
  'startedAt',
  'durationSec',
  'status',
  'failReason',
  'curbHits',
  'corrections',
  'harshBrakes',
  'redLightRuns',
  'scoreTime',
  'scoreSmooth',
  'scoreCorrections',
  'scoreBraking',
  'score',
  'stars',
  'isCockpitOnly',
  'diagnosis',
] as const satisfies readonly (keyof AttemptRow)[];

export const INSERT_ATTEMPT_SQL = `
  INSERT INTO attempts (${COLUMNS.join(', ')}) VALUES (${COLUMNS.map(() => '?').join(', ')})`;

/** Selects `AttemptRow`s, without abandoned attempts. */
export const SELECT_ATTEMPTS_SQL = `
  SELECT ${COLUMNS.join(', ')},
    (SELECT id FROM replays WHERE attemptId = finishedAttempts.id) AS replayId
  FROM finishedAttempts`;

/** Returns the parameters of `INSERT_ATTEMPT_SQL`. */
export function toInsertParameters(attempt: Attempt): SqlValue[] {
  const row: AttemptRow = {
    ...attempt,
    isCockpitOnly: Number(attempt.isCockpitOnly),
    diagnosis: attempt.diagnosis && JSON.stringify(attempt.diagnosis),
  };
  return COLUMNS.map((column) => row[column]);
}

export function toAttempt(row: AttemptRow): Attempt {
  return {
    ...row,
    isCockpitOnly: row.isCockpitOnly === 1,
    diagnosis: row.diagnosis === null ? null : parseDiagnosis(row.diagnosis),
  };
}

/** An invalid diagnosis reads as none, so that its attempt still opens. */
function parseDiagnosis(json: string): Diagnosis | null {
  try {
    return diagnosisSchema.assert(JSON.parse(json));
  } catch {
    return null;
  }
}
