import type { Attempt } from '../src/core/attempt/attempt';
import { MASTER_PACK_PRODUCT_ID } from '../src/services/purchaseService';
import type { SqlDatabase } from '../src/services/sqlDatabase';
import { openRepositories, type Repositories } from '../src/storage/openRepositories';
import {
  driveSampleFreeDrive,
  driveSampleRun,
  generateSampleId,
  type SampleRunOptions,
} from './sampleRuns';

const MS_PER_HOUR = 3_600_000;

export interface Scenario {
  /** Whether the store account has bought the Master Pack. */
  readonly isPurchased: boolean;
  readonly seedDatabase: (repositories: Repositories) => Promise<unknown>;
  /** Runs after seeding, to put the database into a faulty state. */
  readonly faultSql?: string;
}

async function seedNothing(): Promise<void> {}

function seedAccepted({ settings }: Repositories): Promise<void> {
  return settings.saveSettings({
    disclaimerAccepted: true,
    tutorialCompleted: true,
    units: 'kmh',
    trafficSide: 'right',
  });
}

async function seedOwned(repositories: Repositories): Promise<void> {
  await seedAccepted(repositories);
  await repositories.entitlements.saveEntitlement({
    productId: MASTER_PACK_PRODUCT_ID,
    owned: true,
    verifiedAt: new Date().toISOString(),
  });
}

/** Oldest first. */
const SAMPLE_HISTORY: readonly Omit<SampleRunOptions, 'trafficSide'>[] = [
  { courseId: 'first-lesson', difficulty: 'normal' },
  { courseId: 'first-lesson', difficulty: 'hard' },
  { courseId: 'first-lesson', difficulty: 'hard' },
  { courseId: 'first-lesson', difficulty: 'hard' },
  { courseId: 'wide-s-curve', difficulty: 'normal' },
  { courseId: 'u-turn-2', difficulty: 'normal', speedFactor: 0.6 },
  { courseId: 'parallel-parking', difficulty: 'normal' },
  { courseId: 's-curve', difficulty: 'hard', turnInOffsetM: 1.1 },
  { courseId: 's-curve', difficulty: 'hard', speedFactor: 0.25 },
  { courseId: 's-curve', difficulty: 'hard', turnInOffsetM: -1 },
  { courseId: 's-curve', difficulty: 'hard', turnInOffsetM: -0.8 },
  { courseId: 's-curve', difficulty: 'hard', turnInOffsetM: -0.6 },
  { courseId: 's-curve', difficulty: 'hard', speedFactor: 0.8 },
];

async function seedHistory(repositories: Repositories): Promise<Attempt[]> {
  await seedOwned(repositories);
  await repositories.settings.saveSettings({ difficulty: 'normal' });
  const results = SAMPLE_HISTORY.map((options) =>
    driveSampleRun({ ...options, trafficSide: 'right' }),
  );
  for (const [index, { attempt, recording }] of results.entries()) {
    const ageMs = (results.length - index) ** 2 * 1.7 * MS_PER_HOUR;
    await repositories.attempts.saveAttempt(
      { ...attempt, startedAt: new Date(Date.now() - ageMs).toISOString() },
      recording,
    );
  }
  return results.map(({ attempt }) => attempt);
}

/** Repeats the sample history until it has `attemptCount` attempts. The copies have no replay. */
async function seedAttempts(repositories: Repositories, attemptCount: number): Promise<void> {
  const attempts = await seedHistory(repositories);
  const newestFirst = attempts.reverse();
  for (let index = attemptCount - attempts.length - 1; index >= 0; index -= 1) {
    const attempt = newestFirst[index % attempts.length];
    await repositories.attempts.saveAttempt({ ...attempt, id: generateSampleId() }, null);
  }
}

async function seedFreeDrives(repositories: Repositories): Promise<void> {
  await seedOwned(repositories);
  for (const durationSec of [10, 600]) {
    const { attempt, recording } = driveSampleFreeDrive(durationSec);
    await repositories.attempts.saveAttempt(attempt, recording);
  }
}

export const SCENARIOS = {
  fresh: { isPurchased: false, seedDatabase: seedNothing },
  accepted: { isPurchased: false, seedDatabase: seedAccepted },
  owned: { isPurchased: true, seedDatabase: seedOwned },
  reinstalled: { isPurchased: true, seedDatabase: seedNothing },
  history: { isPurchased: true, seedDatabase: seedHistory },
  'attempts-100': {
    isPurchased: true,
    seedDatabase: (repositories) => seedAttempts(repositories, 100),
  },
  'attempts-10000': {
    isPurchased: true,
    seedDatabase: (repositories) => seedAttempts(repositories, 10_000),
  },
  'long-replay': { isPurchased: true, seedDatabase: seedFreeDrives },
  'damaged-replays': {
    isPurchased: true,
    seedDatabase: seedHistory,
    faultSql: 'UPDATE replays SET frames = substr(frames, 1, 100)',
  },
  'failing-saves': {
    isPurchased: true,
    seedDatabase: seedOwned,
    faultSql: `CREATE TRIGGER failSave BEFORE INSERT ON replays
      BEGIN SELECT RAISE(FAIL, 'database or disk is full'); END`,
  },
  'newer-database': {
    isPurchased: false,
    seedDatabase: seedAccepted,
    faultSql: 'PRAGMA user_version = 999',
  },
} as const satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;

export async function applyScenario(
  { seedDatabase, faultSql }: Scenario,
  connection: SqlDatabase,
): Promise<void> {
  await seedDatabase(await openRepositories(connection));
  if (faultSql !== undefined) await connection.executeSql(faultSql, []);
}
