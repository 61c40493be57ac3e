import fc from 'fast-check';

import { openTestRepositories } from '../../test/database';
import { createTestAttempt, FAILED_RUN, TEST_RECORDING } from '../../test/records';
import { getBestStars } from '../guidance/progress/progress';

const courseIdArbitrary = fc.constantFrom('s-curve', 's-curve', 's-curve', 'u-turn-1');

const operationArbitrary = fc.oneof(
  {
    weight: 120,
    arbitrary: fc.record({
      kind: fc.constant('save'),
      courseId: courseIdArbitrary,
      difficulty: fc.constantFrom('normal', 'normal', 'normal', 'hard'),
      score: fc.integer({ min: 40, max: 90 }),
      isFailed: fc.boolean(),
    }),
  },
  { weight: 15, arbitrary: fc.record({ kind: fc.constant('delete'), attemptIndex: fc.nat(40) }) },
  { weight: 1, arbitrary: fc.record({ kind: fc.constant('clear'), courseId: courseIdArbitrary }) },
);

/** Applies one operation to the database and returns the attempts that should remain. */
async function applyOperation(
  { attempts },
  expectedAttempts,
  { kind, isFailed, attemptIndex, ...fields },
  operationIndex,
) {
  if (kind === 'delete') {
    await attempts.deleteAttempt(String(attemptIndex));
    return expectedAttempts.filter(({ id }) => id !== String(attemptIndex));
  }
  if (kind === 'clear') {
    await attempts.deleteCourseAttempts(fields.courseId);
    return expectedAttempts.filter(({ courseId }) => courseId !== fields.courseId);
  }
  const stars = 1 + Number(fields.score >= 65) + Number(fields.score >= 85);
  const attempt = createTestAttempt({
    id: String(operationIndex),
    ...fields,
    stars,
    ...(isFailed && FAILED_RUN),
  });
  await attempts.saveAttempt(attempt, TEST_RECORDING);
  return [...expectedAttempts, attempt];
}

async function listReplayAttemptIds({ connection }) {
  return (await connection.executeSql('SELECT attemptId FROM replays')).map(
    ({ attemptId }) => attemptId,
  );
}

function assertAfterEachOperation(checkInvariant) {
  const property = fc.asyncProperty(
    fc.array(operationArbitrary, { minLength: 70, maxLength: 90 }),
    async (operations) => {
      const repositories = await openTestRepositories();
      let expectedAttempts = [];
      for (const [index, operation] of operations.entries()) {
        const previousReplayIds = await listReplayAttemptIds(repositories);
        expectedAttempts = await applyOperation(repositories, expectedAttempts, operation, index);
        const replayIds = await listReplayAttemptIds(repositories);
        checkInvariant({
          expectedAttempts,
          replayIds,
          removedReplayIds: previousReplayIds.filter((id) => !replayIds.includes(id)),
          bestResults: await repositories.progress.listBestResults(),
        });
      }
    },
  );
  return fc.assert(property, { seed: 4, numRuns: 8, endOnFailure: true });
}

test('the best replay is never pruned', () =>
  assertAfterEachOperation(({ bestResults, removedReplayIds }) => {
    expect(
      bestResults.filter(({ bestAttemptId }) => removedReplayIds.includes(bestAttemptId)),
    ).toEqual([]);
  }));

test('no replay is orphaned', () =>
  assertAfterEachOperation(({ expectedAttempts, replayIds }) => {
    expect(expectedAttempts.map(({ id }) => id)).toEqual(expect.arrayContaining(replayIds));
  }));

test('the stars on Home are those of the best remaining attempt', () =>
  assertAfterEachOperation(({ expectedAttempts, bestResults }) => {
    for (const courseId of ['s-curve', 'u-turn-1']) {
      for (const difficulty of ['normal', 'hard']) {
        const matches = expectedAttempts.filter(
          (attempt) => attempt.courseId === courseId && attempt.difficulty === difficulty,
        );
        expect(getBestStars({ bestResults }, { courseId, difficulty })).toBe(
          Math.max(0, ...matches.map(({ stars }) => stars)),
        );
      }
    }
  }));
