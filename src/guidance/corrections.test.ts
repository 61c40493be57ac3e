import { loadCourse } from '../courses/catalog';
import { countRequiredCorrections } from './corrections';

test.each([
  ['s-curve', 0],
  ['parallel-parking', 1],
  ['u-turn-2', 2],
  ['free-driving', 0],
])('%s needs %d corrections', (courseId, expectedCount) => {
  expect(countRequiredCorrections(loadCourse(courseId, 'right'))).toBe(expectedCount);
});
