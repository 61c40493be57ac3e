import { recommendCourse } from './recommendCourse';

const COURSES = [{ id: 'first' }, { id: 'second' }, { id: 'free', freeDrive: true }];

function createProgress(starsByDifficulty, latestCourseId = 'first', masteredCourseIds = []) {
  const bestResults = Object.entries(starsByDifficulty).flatMap(([difficulty, starCounts]) =>
    starCounts.map((bestStars, index) => ({ courseId: COURSES[index].id, difficulty, bestStars })),
  );
  return {
    bestResults,
    masteredCourseIds,
    latestAttempt: latestCourseId && { courseId: latestCourseId, difficulty: 'normal' },
  };
}

const ALL_STARS = { normal: [3, 3], hard: [3, 3] };

test.each([
  { reason: 'firstCourse', progress: createProgress({}, null), id: 'first', difficulty: 'normal' },
  {
    reason: 'unfinished',
    progress: createProgress({}, 'second'),
    id: 'second',
    difficulty: 'normal',
  },
  {
    reason: 'nextCourse',
    progress: createProgress({ normal: [1] }),
    id: 'second',
    difficulty: 'normal',
  },
  {
    reason: 'fewestStars',
    progress: createProgress({ normal: [2, 1] }),
    id: 'second',
    difficulty: 'normal',
  },
  {
    reason: 'higherDifficulty',
    progress: createProgress({ normal: [3, 3], hard: [3] }),
    id: 'second',
    difficulty: 'hard',
  },
  { reason: 'mastery', progress: createProgress(ALL_STARS), id: 'first', difficulty: 'hard' },
  {
    reason: 'review',
    progress: createProgress(ALL_STARS, 'first', ['first', 'second']),
    id: 'second',
    difficulty: 'hard',
  },
])('picks $id on $difficulty for the reason $reason', ({ reason, progress, id, difficulty }) => {
  expect(recommendCourse(COURSES, 'normal', progress)).toEqual({
    course: { id },
    difficulty,
    reason,
  });
});
