import { createTestAttempt } from '../../../test/records';
import { DIFFICULTIES, type Difficulty } from '../../core/course/difficulty';
import { getCatalogEntry } from '../../courses/catalog';
import type { Progress } from './progress';
import { recommendCourse } from './recommendCourse';

const COURSES = ['first-lesson', 's-curve', 'free-driving'].map(getCatalogEntry);

/** Each list of `starsByDifficulty` is in the order of `COURSES`. */
function createProgress(
  starsByDifficulty: Partial<Record<Difficulty, number[]>>,
  latestCourseId: string | null = 'first-lesson',
  masteredCourseIds: string[] = [],
): Progress {
  const bestResults = DIFFICULTIES.flatMap((difficulty) =>
    (starsByDifficulty[difficulty] ?? []).map((bestStars, index) => ({
      courseId: COURSES[index].id,
      difficulty,
      bestStars,
      bestScore: 90,
      bestAttemptId: '0',
      bestDurationSec: 44,
    })),
  );
  const latestAttempt =
    latestCourseId === null
      ? null
      : createTestAttempt({ id: '0', courseId: latestCourseId, difficulty: 'normal' });
  return { bestResults, masteredCourseIds, latestAttempt };
}

const ALL_STARS = { normal: [3, 3], hard: [3, 3] };

test.each([
  {
    reason: 'firstCourse',
    progress: createProgress({}, null),
    id: 'first-lesson',
    difficulty: 'normal',
  },
  {
    reason: 'unfinished',
    progress: createProgress({}, 's-curve'),
    id: 's-curve',
    difficulty: 'normal',
  },
  {
    reason: 'nextCourse',
    progress: createProgress({ normal: [1] }),
    id: 's-curve',
    difficulty: 'normal',
  },
  {
    reason: 'fewestStars',
    progress: createProgress({ normal: [2, 1] }),
    id: 's-curve',
    difficulty: 'normal',
  },
  {
    reason: 'higherDifficulty',
    progress: createProgress({ normal: [3, 3], hard: [3] }),
    id: 's-curve',
    difficulty: 'hard',
  },
  {
    reason: 'mastery',
    progress: createProgress(ALL_STARS),
    id: 'first-lesson',
    difficulty: 'hard',
  },
  {
    reason: 'review',
    progress: createProgress(ALL_STARS, 'first-lesson', ['first-lesson', 's-curve']),
    id: 's-curve',
    difficulty: 'hard',
  },
])('picks $id on $difficulty for the reason $reason', ({ reason, progress, id, difficulty }) => {
  expect(recommendCourse(COURSES, 'normal', progress)).toEqual({
    course: getCatalogEntry(id),
    difficulty,
    reason,
  });
});
