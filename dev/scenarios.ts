import { MASTER_PACK_PRODUCT_ID } from '../src/services/purchaseService';
import type { SqlDatabase } from '../src/services/sqlDatabase';
import { openRepositories, type Repositories } from '../src/storage/openRepositories';
import { driveSampleRun, type SampleRunOptions } from './sampleRuns';

const MS_PER_HOUR = 3_600_000;

export interface Scenario {
  /** Whether the store account has bought the Master Pack. */
  readonly isPurchased: boolean;
  readonly seedDatabase: (repositories: Repositories) => Promise<void>;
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

async function seedHistory(repositories: Repositories): Promise<void> {
  await seedOwned(repositories);
  await repositories.settings.saveSettings({ difficulty: 'normal' });
  let idCount = 0;
  for (const [index, options] of SAMPLE_HISTORY.entries()) {
    const { attempt, recording } = driveSampleRun(
      { ...options, trafficSide: 'right' },
      () => `sample-${(idCount += 1)}`,
    );
    const ageMs = (SAMPLE_HISTORY.length - index) ** 2 * 1.7 * MS_PER_HOUR;
    await repositories.attempts.saveAttempt(
      { ...attempt, startedAt: new Date(Date.now() - ageMs).toISOString() },
      recording,
    );
  }
}

export const SCENARIOS = {
  fresh: { isPurchased: false, seedDatabase: seedNothing },
  accepted: { isPurchased: false, seedDatabase: seedAccepted },
  owned: { isPurchased: true, seedDatabase: seedOwned },
  reinstalled: { isPurchased: true, seedDatabase: seedNothing },
  history: { isPurchased: true, seedDatabase: seedHistory },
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
