import assert from 'node:assert';

import {
  canFollowPath,
  createContext,
  driveScript,
  GOAL_COURSE_IDS,
  isCleanCompletion,
  runGenerator,
} from '../../../test/guidance/drive';
import { createRandom } from '../../../test/guidance/random';
import { driveByCues } from '../../../test/guidance/simulatedLearner';
import { runRecoveryTrials } from '../../../test/guidance/trials';
import { createInitialState, createSimulationContext } from '../../core/simulation/simulationState';
import { createPose } from '../../courses/builder/coordinates';
import { createParkedCar } from '../../courses/builder/obstacles';
import { createStoppedState } from '../snapshot';
import { planRecoveryPath } from './planRecoveryPath';

const LATE_CRANK_TURN = '7@0 5.83@540';

function planAfterScript(courseId: string, script: string) {
  const context = createContext(courseId);
  const state = createStoppedState(driveScript(context, script).finalState);
  const path = runGenerator(planRecoveryPath(context, state));
  assert(path !== null);
  return { context, state, path };
}

test('starts at the pose of the car', () => {
  const { state, path } = planAfterScript('tight-corner', LATE_CRANK_TURN);

  expect(path.start).toEqual(state.vehicle.pose);
});

test('backs away from a contact at the front', () => {
  expect(planAfterScript('tight-corner', LATE_CRANK_TURN).path.segments[0].lengthM).toBeLessThan(0);
});

test('numbers the steps from 0 without gaps', () => {
  const { path } = planAfterScript('tight-corner', LATE_CRANK_TURN);

  const stepIndexes = [...new Set(path.segments.map(({ stepIndex }) => stepIndex))];
  expect(stepIndexes).toEqual(stepIndexes.map((_, index) => index));
});

test('gives a path that a learner can drive by its cues', () => {
  const { context, state, path } = planAfterScript('tight-corner', LATE_CRANK_TURN);

  const { finalState } = driveByCues(context, createRandom(1), { path, initialState: state });

  expect(isCleanCompletion(finalState)).toBe(true);
});

test.each([
  ['entered the bay forward', 'reverse-parking-2', '3@0 5.83@-540 0.5@0'],
  ['overran the goal', 'first-lesson', '14@0@9 23.56@151.7@9 22@0@9'],
  ['drove past a checkpoint', 'driving-school', '45@0@12'],
])('completes the course for a car that %s', (_, courseId, script) => {
  const { context, state, path } = planAfterScript(courseId, script);

  expect(canFollowPath(context, state, path)).toBe(true);
});

test('returns null for a car that is blocked in', () => {
  const obstacles = [createPose(-12.2, 0), createPose(-3.1, 0)].map(createParkedCar);
  const context = createSimulationContext(
    { ...createContext('narrow-road').course, obstacles, spawn: createPose(-9, 0) },
    'easy',
  );

  expect(runGenerator(planRecoveryPath(context, createInitialState(context)))).toBeNull();
});

test('returns null in a free drive', () => {
  const context = createContext('free-driving');

  expect(runGenerator(planRecoveryPath(context, createInitialState(context)))).toBeNull();
});

test.each(GOAL_COURSE_IDS)('leads to the goal of %s after random driving', (courseId) => {
  const trials = runRecoveryTrials(courseId, 2, createRandom(1));

  const results = trials.map(
    ({ context, state, path }) => path && canFollowPath(context, state, path),
  );
  expect(results).toEqual([true, true]);
});
