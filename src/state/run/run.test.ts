import { RELEASED_INPUT } from '../../../test/drivers';
import { runGenerator } from '../../../test/guidance/drive';
import { runSteps } from '../../../test/simulation';
import { createPathFollower } from '../../guidance/follower/pathFollower';
import { planRecoveryPath } from '../../guidance/planner/planRecoveryPath';
import { createStoppedState } from '../../guidance/snapshot';
import { loadCourseContext } from '../courseContext';
import { createRun, createRunResult } from './run';

const OPTIONS = { isCockpitOnly: false, generateId: () => 'id' };

/** Returns a practice run on the recovery path from a contact in the S-curve. */
function createRecoveryRun() {
  const context = loadCourseContext({
    courseId: 's-curve',
    difficulty: 'normal',
    trafficSide: 'right',
  });
  const snapshot = createStoppedState(runSteps(context, [{ durationSec: 8, throttle: 0.4 }]));
  return createRun(context, {
    snapshot,
    recoveryPath: runGenerator(planRecoveryPath(context, snapshot)),
  });
}

function completeRecoveryRun() {
  const run = createRecoveryRun();
  const driver = createPathFollower(run.practice.recoveryPath, []);
  for (let frameIndex = 0; frameIndex < 1000; frameIndex += 1) run.loop.advanceFrame(0.1, driver);
  return { outcome: run.loop.getState().outcome, ...createRunResult(run, OPTIONS).attempt };
}

test('a practice run has no time limit', () => {
  const { loop } = createRecoveryRun();

  for (let frameIndex = 0; frameIndex < 2000; frameIndex += 1)
    loop.advanceFrame(0.1, () => RELEASED_INPUT);

  expect(loop.getState().outcome).toBeNull();
});

test('a completed practice run earns no stars', () => {
  expect(completeRecoveryRun()).toMatchObject({ outcome: { status: 'completed' }, stars: 0 });
});

test('the gear changes of a recovery path are not diagnosed as a fault', () => {
  expect(completeRecoveryRun()).toMatchObject({ corrections: 2, diagnosis: null });
});
