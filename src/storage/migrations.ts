import type { Database } from './database';

/** Entry `n` upgrades a database from `user_version` n to n + 1. Never edit a released entry. */
const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE attempts (
      sequence INTEGER PRIMARY KEY,
      id TEXT NOT NULL UNIQUE,
      courseId TEXT NOT NULL,
      difficulty TEXT NOT NULL,
      trafficSide TEXT NOT NULL,
      startedAt TEXT NOT NULL,
      durationSec REAL NOT NULL,
      status TEXT NOT NULL,
      failReason TEXT,
      curbHits INTEGER NOT NULL,
      corrections INTEGER NOT NULL,
      harshBrakes INTEGER NOT NULL,
      redLightRuns INTEGER NOT NULL,
      scoreTime INTEGER NOT NULL,
      scoreSmooth INTEGER NOT NULL,
      scoreCorrections INTEGER NOT NULL,
      scoreBraking INTEGER NOT NULL,
      score INTEGER NOT NULL,
      stars INTEGER NOT NULL,
      isCockpitOnly INTEGER NOT NULL,
      diagnosis TEXT
    ) STRICT`,
    `CREATE INDEX attemptsByRecency ON attempts (courseId, difficulty, sequence, status)
      WHERE status <> 'abandoned'`,
    `CREATE INDEX attemptsByScore ON attempts (courseId, difficulty, score DESC, sequence, stars)
      WHERE stars > 0`,
    `CREATE TABLE replays (
      id TEXT PRIMARY KEY,
      attemptId TEXT NOT NULL UNIQUE REFERENCES attempts (id) ON DELETE CASCADE,
      hz INTEGER NOT NULL,
      frames BLOB NOT NULL,
      events TEXT NOT NULL
    ) STRICT`,
    `CREATE VIEW finishedAttempts AS SELECT * FROM attempts WHERE status <> 'abandoned'`,
    `CREATE VIEW bestResults AS
      SELECT best.courseId, best.difficulty, best.stars AS bestStars, best.score AS bestScore,
        best.id AS bestAttemptId, best.durationSec AS bestDurationSec
      FROM (SELECT DISTINCT courseId, difficulty FROM attempts WHERE stars > 0) AS scored
      JOIN attempts AS best ON best.sequence = (
        SELECT sequence FROM attempts
        WHERE stars > 0 AND courseId = scored.courseId AND difficulty = scored.difficulty
        ORDER BY score DESC, sequence LIMIT 1
      )`,
    `CREATE TABLE settings (name TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT`,
    `CREATE TABLE entitlements (
      productId TEXT PRIMARY KEY,
      owned INTEGER NOT NULL,
      verifiedAt TEXT
    ) STRICT`,
  ],
];

/** The database was written by a later release of the app. */
export class NewerDatabaseError extends Error {}

export async function migrateDatabase(database: Database): Promise<void> {
  const [{ user_version: version }] = await database.runQuery<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (version === MIGRATIONS.length) return;
  if (version > MIGRATIONS.length) {
    throw new NewerDatabaseError(
      `Unsupported user_version: expected at most ${MIGRATIONS.length}, received ${version}`,
    );
  }
  await database.runTransaction(async (runQuery) => {
    for (const statement of MIGRATIONS.slice(version).flat()) await runQuery(statement);
    // A PRAGMA takes no parameters.
    await runQuery(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
