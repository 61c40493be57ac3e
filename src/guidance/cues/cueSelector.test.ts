import { createContext, driveScript, GOAL_COURSE_IDS } from '../../../test/guidance/drive';
import { createRandom } from '../../../test/guidance/random';
import { driveByCues } from '../../../test/guidance/simulatedLearner';
import { runCueTrials } from '../../../test/guidance/trials';
import { createInitialState, type SimulationState } from '../../core/simulation/simulationState';
import { TICKS_PER_SEC } from '../../core/simulation/tick';
import { createVehicleState, type VehicleState } from '../../core/vehicle/vehicleState';
import { createPose } from '../../courses/builder/coordinates';
import { getReferencePath } from '../demonstration';
import type { Cue } from './cue';
import { createCueSelector } from './cueSelector';

/** Shows one selector the `vehicles` in order, and returns its cue for the last one. */
function selectLastCue(
  courseId: string,
  vehicles: readonly Partial<VehicleState>[],
  overrides: Partial<SimulationState> = {},
): Cue {
  const context = createContext(courseId);
  const states = vehicles.map((vehicle, index) => ({
    ...createInitialState(context, { ...createVehicleState(context.course.spawn), ...vehicle }),
    odometerM: index,
    ...overrides,
  }));
  const selectCue = createCueSelector(context, getReferencePath(context.course), states[0]);
  return states.map(selectCue)[states.length - 1];
}

function listActions(courseId: string): string[] {
  return driveByCues(createContext(courseId), createRandom(1))
    .cues.map(({ action }) => action)
    .filter((action, index, actions) => action !== actions[index - 1]);
}

test('counts down the distance to the next change', () => {
  const cue = selectLastCue('reverse-parking-1', [{}]);

  expect(cue).toMatchObject({
    action: 'go',
    target: 'gearChange',
    remainingM: expect.closeTo(11.71),
  });
});

test('leads through a reverse park with one instruction at a time', () => {
  expect(listActions('reverse-parking-1').join(' ')).toBe(
    'go slow stop changeGear steer go slow go slow stop waitInGoal',
  );
});

test('asks for no stop in a bend that leaves room', () => {
  expect(listActions('wide-s-curve').join(' ')).toBe('go slow stop waitInGoal');
});

test.each(['s-curve', 'parallel-parking'])(
  'keeps each mark on %s long enough to read',
  (courseId) => {
    const { cues } = driveByCues(createContext(courseId), createRandom(1));

    const changeTimesSec = cues.flatMap(({ steeringMarkDeg }, index) =>
      steeringMarkDeg === cues[index - 1]?.steeringMarkDeg ? [] : index / TICKS_PER_SEC,
    );
    const durationsSec = changeTimesSec
      .slice(1)
      .map((timeSec, index) => timeSec - changeTimesSec[index]);
    expect(Math.min(...durationsSec)).toBeGreaterThan(0.9);
  },
);

test('tells a fast car to slow down', () => {
  expect(selectLastCue('first-lesson', [{ speedMps: 5 }]).action).toBe('slow');
});

test('stops a car that rolls in the wrong gear', () => {
  expect(selectLastCue('first-lesson', [{ gear: 'R', speedMps: -1 }]).action).toBe('stop');
});

test('moves the mark to steer a drifting car back', () => {
  const { cues } = driveByCues(createContext('first-lesson'), createRandom(1), {
    initialState: createInitialState(
      createContext('first-lesson'),
      createVehicleState(createPose(0, 0.8)),
    ),
  });

  expect(cues.find((cue) => cue.steeringMarkDeg !== 0)?.steeringMarkDeg).toBeLessThan(0);
});

test('keeps the car waiting at a red light', () => {
  const cue = selectLastCue('traffic-lights', [{ pose: createPose(21, -2) }], {
    tickCount: 8 * TICKS_PER_SEC,
  });

  expect(cue).toMatchObject({ action: 'waitAtLight', target: 'stopLine' });
});

test('starts a resumed run at the step of its position and gear', () => {
  const cue = selectLastCue('parallel-parking', [{ pose: createPose(8.5, 3.75), gear: 'R' }]);

  expect(cue).toMatchObject({ stepIndex: 1, gear: 'R' });
});

test('returns to the previous step when the car backs up', () => {
  const cue = selectLastCue('first-lesson', [
    { pose: createPose(14.5, 0) },
    { pose: createPose(13, 0), gear: 'R' },
  ]);

  expect(cue.stepIndex).toBe(0);
});

test('reports a car that is far from the path', () => {
  expect(selectLastCue('u-turn-1', [{}, { pose: createPose(1, 5) }]).action).toBe('offPath');
});

test('reports a contact that steering can no longer avoid', () => {
  expect(selectLastCue('tight-corner', [{ pose: createPose(8, -0.4, 25) }]).action).toBe('offPath');
});

test('reports a car that a contact has stopped, even if full lock would free it', () => {
  const context = createContext('first-lesson');
  const { finalState } = driveScript(context, '0.8@540 10@0');

  const selectCue = createCueSelector(context, getReferencePath(context.course), finalState);

  expect(selectCue(finalState).action).toBe('offPath');
});

test('resumes where the car returns to the path', () => {
  const cue = selectLastCue('u-turn-1', [
    {},
    { pose: createPose(1, 5) },
    { pose: createPose(4, 8.8, 180) },
  ]);

  expect(cue).toMatchObject({ action: 'go', stepIndex: 2 });
});

test.each(GOAL_COURSE_IDS)('a learner who only obeys the cues completes %s', (courseId) => {
  expect(runCueTrials(courseId, 2, createRandom(1))).toEqual([true, true]);
});
