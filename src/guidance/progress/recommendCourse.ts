import type { CourseSummary } from '../../core/course/course';
import { DIFFICULTIES, type Difficulty } from '../../core/course/difficulty';
import { MAX_STARS } from '../../core/scoring/score';
import { getBestStars, type Progress } from './progress';

interface Recommendation<CourseType> {
  readonly course: CourseType;
  readonly difficulty: Difficulty;
  readonly reason:
    | 'firstCourse'
    | 'unfinished'
    | 'nextCourse'
    | 'fewestStars'
    | 'higherDifficulty'
    | 'mastery'
    | 'review';
}

/** Picks one of `unlockedCourses`, which are in catalog order. The first rule that applies wins. */
export function recommendCourse<CourseType extends CourseSummary>(
  unlockedCourses: readonly CourseType[],
  difficulty: Difficulty,
  progress: Progress,
): Recommendation<CourseType> {
  const courses = unlockedCourses.filter((course) => !course.freeDrive);
  const getStars = (course: CourseType, runDifficulty: Difficulty): number =>
    getBestStars(progress, { courseId: course.id, difficulty: runDifficulty });
  const { latestAttempt, masteredCourseIds } = progress;
  if (latestAttempt === null) return { course: courses[0], difficulty, reason: 'firstCourse' };

  const latestCourse = courses.find((course) => course.id === latestAttempt.courseId);
  if (
    latestCourse &&
    latestAttempt.difficulty === difficulty &&
    getStars(latestCourse, difficulty) === 0
  ) {
    return { course: latestCourse, difficulty, reason: 'unfinished' };
  }

  const starCounts = courses.map((course) => getStars(course, difficulty));
  const minStars = Math.min(...starCounts);
  if (minStars < MAX_STARS) {
    const reason = minStars === 0 ? 'nextCourse' : 'fewestStars';
    return { course: courses[starCounts.indexOf(minStars)], difficulty, reason };
  }

  for (const higherDifficulty of DIFFICULTIES.slice(DIFFICULTIES.indexOf(difficulty) + 1)) {
    const course = courses.find((candidate) => getStars(candidate, higherDifficulty) < MAX_STARS);
    if (course) return { course, difficulty: higherDifficulty, reason: 'higherDifficulty' };
  }

  const unmasteredCourse = courses.find((course) => !masteredCourseIds.includes(course.id));
  if (unmasteredCourse) return { course: unmasteredCourse, difficulty: 'hard', reason: 'mastery' };
  return { course: courses[courses.length - 1], difficulty: 'hard', reason: 'review' };
}
