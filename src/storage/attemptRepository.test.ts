import { openTestRepositories } from '../../test/database';
import { createTestAttempt, FAILED_RUN, TEST_RECORDING } from '../../test/records';

const FILTER = { courseId: 's-curve', difficulty: 'normal' };
const FIRST_PAGE = { offset: 0, limit: 1000 };

async function saveAttempts(overridesList) {
  const repositories = await openTestRepositories();
  for (const [index, overrides] of overridesList.entries()) {
    const attempt = createTestAttempt({ id: String(index), ...overrides });
    await repositories.attempts.saveAttempt(
      attempt,
      attempt.status === 'abandoned' ? null : TEST_RECORDING,
    );
  }
  return repositories;
}

async function listIds(attempts, filter = FILTER, page = FIRST_PAGE) {
  return (await attempts.listAttempts(filter, page)).map(({ id }) => id);
}

test('an attempt and its replay are read back unchanged', async () => {
  const overrides = {
    isCockpitOnly: true,
    diagnosis: { fault: 'turnedEarly', correctionM: 0.6, causeTimeSec: 4, contact: null },
  };
  const { attempts } = await saveAttempts([overrides]);

  expect(await attempts.findReplay('0')).toEqual({
    attempt: createTestAttempt({ id: '0', ...overrides }),
    recording: TEST_RECORDING,
  });
});

test('the list has one course and difficulty, newest first', async () => {
  const { attempts } = await saveAttempts([
    {},
    { difficulty: 'hard' },
    { courseId: 'u-turn-1' },
    {},
  ]);

  expect(await listIds(attempts)).toEqual(['3', '0']);
});

test.each(['{', '{"fault":"unknown"}'])(
  'an attempt with the invalid diagnosis %s opens without one',
  async (diagnosis) => {
    const { attempts, connection } = await saveAttempts([{}]);
    await connection.executeSql('UPDATE attempts SET diagnosis = ?', [diagnosis]);

    expect(await attempts.findLatestAttempt()).toMatchObject({ id: '0', diagnosis: null });
  },
);

test('a page starts at its offset', async () => {
  const { attempts } = await saveAttempts([{}, {}, {}, {}]);

  expect(await listIds(attempts, FILTER, { offset: 1, limit: 2 })).toEqual(['2', '1']);
});

test('an abandoned attempt is left out of the records', async () => {
  const { attempts } = await saveAttempts([{ status: 'abandoned', stars: 0 }]);

  expect([
    await listIds(attempts),
    await attempts.countAttempts(FILTER),
    await attempts.findLatestAttempt(),
  ]).toEqual([[], 0, null]);
});

test('replays are kept for the last 20 attempts and the best', async () => {
  const { attempts } = await saveAttempts([{}, { score: 100 }, {}, ...Array(20).fill({})]);

  const attemptsWithoutReplay = (await attempts.listAttempts(FILTER, FIRST_PAGE)).filter(
    ({ replayId }) => replayId === null,
  );

  expect(attemptsWithoutReplay.map(({ id }) => id)).toEqual(['2', '0']);
});

test('a failed save leaves no part of the attempt', async () => {
  const { attempts, connection } = await saveAttempts([]);
  connection.failStatements(/INSERT INTO replays/);

  await expect(
    attempts.saveAttempt(createTestAttempt({ id: '0' }), TEST_RECORDING),
  ).rejects.toThrow('disk is full');

  expect(await connection.executeSql('SELECT id FROM attempts')).toEqual([]);
});

test('clearing a course deletes its attempts on every difficulty and no others', async () => {
  const { attempts, connection } = await saveAttempts([
    {},
    { difficulty: 'hard' },
    { courseId: 'u-turn-1' },
  ]);

  await attempts.deleteCourseAttempts('s-curve');

  expect(await connection.executeSql('SELECT id FROM attempts')).toEqual([{ id: '2' }]);
});

test('the earlier attempt is the best result in a tie', async () => {
  const { progress } = await saveAttempts([{ score: 80 }, { score: 95 }, { score: 95 }]);

  expect(await progress.listBestResults()).toMatchObject([{ bestAttemptId: '1', bestScore: 95 }]);
});

test('a failed attempt is never the best result', async () => {
  const { progress } = await saveAttempts([
    { score: 40, stars: 1 },
    { ...FAILED_RUN, score: 70 },
  ]);

  expect(await progress.listBestResults()).toMatchObject([{ bestAttemptId: '0' }]);
});

describe('mastery', () => {
  const HARD_COCKPIT_RUN = { difficulty: 'hard', isCockpitOnly: true };
  const FAILED = { ...HARD_COCKPIT_RUN, ...FAILED_RUN };

  test.each([
    ['three cockpit runs on Hard in a row', [HARD_COCKPIT_RUN, HARD_COCKPIT_RUN, HARD_COCKPIT_RUN]],
    [
      'three cockpit runs on Hard and a later failure',
      [HARD_COCKPIT_RUN, HARD_COCKPIT_RUN, HARD_COCKPIT_RUN, FAILED],
    ],
    [
      'three cockpit runs on Hard around a restart',
      [HARD_COCKPIT_RUN, { ...FAILED, status: 'abandoned' }, HARD_COCKPIT_RUN, HARD_COCKPIT_RUN],
    ],
  ])('is reached by %s', async (_, overridesList) => {
    const { progress } = await saveAttempts(overridesList);

    expect(await progress.listMasteredCourseIds()).toEqual(['s-curve']);
  });

  test.each([
    ['a failure', FAILED],
    ['an outside camera', { ...HARD_COCKPIT_RUN, isCockpitOnly: false }],
  ])('is not reached when %s interrupts the runs', async (_, interruption) => {
    const { progress } = await saveAttempts([
      HARD_COCKPIT_RUN,
      HARD_COCKPIT_RUN,
      interruption,
      HARD_COCKPIT_RUN,
    ]);

    expect(await progress.listMasteredCourseIds()).toEqual([]);
  });

  test('is not reached on Normal', async () => {
    const { progress } = await saveAttempts(Array(3).fill({ isCockpitOnly: true }));

    expect(await progress.listMasteredCourseIds()).toEqual([]);
  });
});
