import { runInputScript } from '../../scripts/simulate/runInputScript';
import { RELEASED_INPUT } from '../../test/drivers';
import { TRAFFIC_SIDES } from '../core/course/course';
import { courseSchema } from '../core/course/courseSchema';
import { computeThrottleForSpeed } from '../core/vehicle/pedals';
import { en } from '../i18n/en';
import { COURSE_CATALOG, getCatalogEntry, loadCourse, SCORED_COURSES } from './catalog';

const SCORED_CASES = SCORED_COURSES.flatMap(({ id }) =>
  TRAFFIC_SIDES.map((trafficSide) => ({ courseId: id, trafficSide })),
);

test('only the first four courses are free', () => {
  expect(COURSE_CATALOG.filter(({ pack }) => pack === 'free').map(({ order }) => order)).toEqual([
    1, 2, 3, 4,
  ]);
});

test('the target time is 1.3 times that of Normal on Easy, and 0.8 times on Hard', () => {
  expect(getCatalogEntry('s-curve').targetTimeSec).toEqual({ easy: 78, normal: 60, hard: 48 });
});

test('an unknown courseId is refused', () => {
  expect(() => loadCourse('motorway', 'right')).toThrow('Unknown courseId: "motorway"');
});

test('the schema refuses a coordinate that is not a number', () => {
  const course = { ...loadCourse('s-curve', 'right'), spawn: { x: NaN, z: 0, heading: 0 } };

  expect(() => courseSchema.assert(course)).toThrow('spawn.x');
});

test.each(SCORED_CASES)(
  'the demonstration of $courseId ($trafficSide) earns three stars on Hard with 15 cm of clearance',
  (conditions) => {
    const report = runInputScript({ ...conditions, difficulty: 'hard', steps: 'demonstration' });

    expect(report).toMatchObject({ status: 'completed', stars: 3, scoreTime: 25 });
    expect(report.minClearanceM).toBeGreaterThanOrEqual(0.15);
  },
);

test.each(SCORED_COURSES)('$id has text for each step of its reference path', ({ id }) => {
  const { segments } = loadCourse(id, 'right').referencePath;

  expect(en.courses[id].steps).toHaveLength(segments.at(-1).stepIndex + 1);
});

test('a drive at the pace of the demonstration meets a red light', () => {
  const steps = [
    { ...RELEASED_INPUT, durationSec: 12, throttle: computeThrottleForSpeed(12, 'D') },
  ];

  expect(
    runInputScript({
      courseId: 'traffic-lights',
      trafficSide: 'right',
      difficulty: 'normal',
      steps,
    }).failReason,
  ).toBe('red light');
});
