import { createMidRunState, runSteps } from '../../test/simulation';
import { advancePose, toWorldPoint } from '../core/geometry/pose';
import { RAD_PER_DEG } from '../core/units';
import { BODY_CENTER_FORWARD_M, BODY_WIDTH_M } from '../core/vehicle/dimensions';
import { loadCourseContext } from '../state/courseContext';
import { loadCourse, SCORED_COURSES } from './catalog';

const COURSES = SCORED_COURSES.map(({ id }) => loadCourse(id, 'right'));
const listIds = (courses) => courses.map(({ id }) => id);

/** Lets the car stand in the goal after a valid route, except for the given deviations. */
function standInGoal(courseId, { leftM = 0, turnDeg = 0, ...progress } = {}) {
  const context = loadCourseContext({ courseId, trafficSide: 'right', difficulty: 'easy' });
  const { goal, checkpoints } = context.course;
  const bodyCenter = {
    ...toWorldPoint(goal, { forwardM: 0, leftM }),
    heading: goal.heading + turnDeg * RAD_PER_DEG,
  };
  const initialState = {
    ...createMidRunState(context, { pose: advancePose(bodyCenter, -BODY_CENTER_FORWARD_M, 0) }),
    progress: { nextCheckpointIndex: checkpoints.length, goalEntryGear: 'R', ...progress },
  };
  return runSteps(context, [{ durationSec: 3 }], initialState).outcome;
}

describe.each(listIds(COURSES))('%s', (courseId) => {
  const { goal } = loadCourse(courseId, 'right');

  test('is completed by standing in the middle of the goal', () => {
    expect(standInGoal(courseId)).toMatchObject({ status: 'completed' });
  });

  test('is not completed facing the wrong way', () => {
    expect(standInGoal(courseId, { turnDeg: 180 })).toBeNull();
  });

  test('is not completed beyond the heading tolerance', () => {
    expect(standInGoal(courseId, { turnDeg: goal.toleranceDeg + 1 })).toBeNull();
  });

  test('is not completed with one corner outside the box', () => {
    expect(
      standInGoal(courseId, { leftM: (goal.w - BODY_WIDTH_M) / 2 - 0.02, turnDeg: 1 }),
    ).toBeNull();
  });
});

test.each(listIds(COURSES.filter(({ checkpoints }) => checkpoints.length > 0)))(
  '%s is not completed with a skipped checkpoint',
  (courseId) => {
    expect(standInGoal(courseId, { nextCheckpointIndex: 0 })).toBeNull();
  },
);

test.each(['parallel-parking', 'reverse-parking-1', 'reverse-parking-2'])(
  '%s is not completed after entering the goal in D',
  (courseId) => {
    expect(standInGoal(courseId, { goalEntryGear: 'D' })).toBeNull();
  },
);

describe.each(['reverse-parking-1', 'reverse-parking-2'])('the bay of %s', (courseId) => {
  const context = loadCourseContext({ courseId, trafficSide: 'right', difficulty: 'easy' });
  const STOP = { durationSec: 3, brake: 0.5 };

  test('does not accept a car that drives in front first', () => {
    const initialState = createMidRunState(context, {
      pose: { x: 0, z: -2, heading: -Math.PI / 2 },
    });

    const state = runSteps(context, [{ durationSec: 5.2, throttle: 0.2 }, STOP], initialState);

    expect(state).toMatchObject({ outcome: null, progress: { goalEntryGear: 'D' } });
  });

  test('accepts a car that reverses in and then moves forward a little', () => {
    const initialState = createMidRunState(context, {
      pose: { x: 0, z: -1, heading: Math.PI / 2 },
      gear: 'R',
    });
    const steps = [
      { durationSec: 6, throttle: 0.5 },
      { ...STOP, durationSec: 1 },
      { durationSec: 1, throttle: 0.05, gear: 'D' },
      STOP,
    ];

    expect(runSteps(context, steps, initialState)).toMatchObject({
      outcome: { status: 'completed' },
      vehicle: { gear: 'D' },
    });
  });
});

test('driving front first into the pocket of the school does not pass its checkpoint', () => {
  const context = loadCourseContext({
    courseId: 'driving-school',
    trafficSide: 'right',
    difficulty: 'easy',
  });
  const nextCheckpointIndex = context.course.checkpoints.findIndex(
    ({ task }) => task === 'reversePark',
  );
  const initialState = {
    ...createMidRunState(context, { pose: { x: 83, z: -20, heading: 0 } }),
    progress: { nextCheckpointIndex, goalEntryGear: null },
  };

  const state = runSteps(context, [{ durationSec: 8, throttle: 0.3 }], initialState);

  expect(state).toMatchObject({ events: [{ type: 'curbHit' }], progress: { nextCheckpointIndex } });
});
