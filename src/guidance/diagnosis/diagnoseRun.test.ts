import {
  createContext,
  driveRun,
  driveScript,
  GOAL_COURSE_IDS,
} from '../../../test/guidance/drive';
import { diagnoseEndedRun } from '../../../test/guidance/endedRun';
import { createRandom } from '../../../test/guidance/random';
import { runFaultTrials } from '../../../test/guidance/trials';
import { diagnosisSchema, type Diagnosis, type Fault } from '../../core/attempt/diagnosis';
import { getRunTimeSec } from '../../core/simulation/simulationState';
import type { ControlInput } from '../../core/vehicle/vehicleState';
import { createDemonstrationDriver } from '../demonstration';

function diagnoseScript(courseId: string, script: string): Diagnosis | null {
  const context = createContext(courseId);
  return diagnoseEndedRun(context, driveScript(context, script));
}

/** Diagnoses the first lesson's demonstration with `input` replacing its own for 0.25 s. */
function diagnoseDisturbance(input: Partial<ControlInput>): Diagnosis | null {
  const context = createContext('first-lesson');
  const demonstrate = createDemonstrationDriver(context.course);
  const run = driveRun(context, (state) => {
    const isDisturbed = getRunTimeSec(state) > 3 && getRunTimeSec(state) < 3.25;
    return { ...demonstrate(state), ...(isDisturbed ? input : {}) };
  });
  return diagnoseEndedRun(context, run);
}

test.each<[Fault, number, string, string]>([
  ['turnedEarly', 0.6, 'tight-corner', '5.2@0 5.83@540 4@0'],
  ['turnedLate', 0.6, 'tight-corner', '6.4@0 5.83@540 4@0'],
  ['turnedEarly', 0.9, 'reverse-parking-1', '12.61@0 -5.83@-540 -2.75@0'],
  ['turnedLate', 0.8, 'reverse-parking-2', '10.71@0 -0.8@0 -5.83@-540 -3.04@0'],
  ['changedGearEarly', 0.8, 'reverse-parking-2', '9.91@0 -5.83@-540 -3.04@0'],
  [
    'startedClose',
    0.65,
    'parallel-parking',
    '4@-90 4@90 3.03@0 -1.5@0 -2.59@-540 -1.34@0 -2.59@540',
  ],
  ['startedFar', 0.65, 'parallel-parking', '4@90 4@-90 3.03@0 -1.5@0 -2.59@-540 -1.34@0 -2.59@540'],
  ['startedWide', 1.95, 'u-turn-1', '5@180 5@-180 1@0 11.66@540'],
  ['counterSteeredLate', 0.5, 'parallel-parking', '11@0 -1.5@0 -2.59@-540 -1.84@0 -2.59@540'],
  [
    'counterSteeredEarly',
    0.6,
    'parallel-parking',
    '11@0 -1.5@0 -2.59@-540@1 -0.74@0@1 -2.59@540@1',
  ],
  ['stoppedLate', 0.6, 'reverse-parking-1', '11.71@0 -5.83@-540 -5@0'],
  ['stoppedLate', 0.67, 'u-turn-2', '2@0 8@540'],
  ['stoppedEarly', 1.5, 'reverse-parking-1', '11.71@0 -5.83@-540 -1.25@0'],
])('measures %s as %d m on %s', (fault, correctionM, courseId, script) => {
  const diagnosis = diagnoseScript(courseId, script);

  expect(diagnosis).toMatchObject({ fault, correctionM: expect.any(Number) });
  expect(Math.abs(Number(diagnosis?.correctionM) - correctionM)).toBeLessThan(0.11);
});

test.each<[Fault, string, string]>([
  ['insufficientLock', 'u-turn-1', '5@0 15@400'],
  ['excessiveLock', 'wide-s-curve', '8.15@0 11@500'],
  ['oppositeLock', 'u-turn-2', '2@0 4.54@540 -8@540'],
  ['unwoundLate', 'wide-tight-corner', '5.75@0 9@540'],
  ['unwoundEarly', 'parallel-parking', '11@0 -1.5@0 -2.59@-540 -1.34@0 -1.7@540'],
  ['unwoundEarly', 'reverse-parking-2', '10.71@0 -5@-540 -3.8@0'],
  ['turnedLate', 'tight-corner', '15@0'],
  ['tooFast', 'wide-tight-corner', '6.6@0@12 5.83@540@12 4@0'],
  ['endedSkewed', 'pulling-over', '12@0 4.74@-90 4.74@90 1@0 0.9@540'],
  ['endedFarFromCurb', 'pulling-over', '23.5@0'],
  ['enteredForward', 'reverse-parking-2', '3@0 5.83@-540 0.5@0'],
  ['leftRoute', 'u-turn-1', '1@0 3@180 3@-180 10@0'],
  ['tooSlow', 'first-lesson', '10@0'],
  ['tooSlow', 'first-lesson', '14@0 23.56@151.7 11@0'],
  ['extraCorrections', 'first-lesson', '3@0@9 -1@0 12@0@9 23.56@151.7@9 11@0@9'],
  ['ranRedLight', 'traffic-lights', '30@0@10'],
  ['drifted', 'narrow-road', '1.2@-180 8@0'],
  ['steepApproach', 'first-lesson', '1.2@540 8@0'],
  ['ranWide', 'free-driving', '2.5@540 1@0 6@-200'],
  ['cutCorner', 'reverse-parking-2', '2.1@0 5.83@-540'],
  ['frontSwungOut', 'free-driving', '3@0 -5@540'],
  ['reversedIntoObstacle', 'free-driving', '3@0 -5@-540'],
])('advises on %s without a distance on %s', (fault, courseId, script) => {
  expect(diagnoseScript(courseId, script)).toMatchObject({ fault, correctionM: null });
});

test('names the part that touched and what it touched', () => {
  const diagnosis = diagnoseScript('tight-corner', '5.2@0 5.83@540');

  expect(diagnosis?.contact).toEqual({ obstacleKind: 'curb', bodyPart: 'rearLeft' });
});

test('names the mistake that made a correction necessary', () => {
  const diagnosis = diagnoseScript(
    'tight-corner',
    '6.4@0 2@540 -2@540 -2@0 1.4@0 5.83@540 4.81@0 5.83@-540 3.4@0',
  );

  expect(diagnosis).toMatchObject({ fault: 'turnedLate', contact: null });
});

test('does not blame a deviation that has no bearing on the contact', () => {
  const lateUTurnWithTooLittleLock = '8@0 15@400';

  expect(diagnoseScript('u-turn-1', lateUTurnWithTooLittleLock)?.fault).toBe('insufficientLock');
});

test('states no distance for a turn that is nowhere near the method', () => {
  expect(diagnoseScript('first-lesson', '4@0 20@152')).toMatchObject({ correctionM: null });
});

test('names a harsh brake', () => {
  expect(diagnoseDisturbance({ brake: 1 })?.fault).toBe('harshBraking');
});

test('names a steering jerk', () => {
  expect(diagnoseDisturbance({ steeringWheelAngleDeg: 90 })?.fault).toBe('jerkySteering');
});

test.each(GOAL_COURSE_IDS)('finds nothing to improve in the demonstration of %s', (courseId) => {
  const context = createContext(courseId, 'hard');

  const run = driveRun(context, createDemonstrationDriver(context.course));

  expect(diagnoseEndedRun(context, run)).toBeNull();
});

describe('with one random fault injected', () => {
  const random = createRandom(1);
  const trials = GOAL_COURSE_IDS.flatMap((courseId) => runFaultTrials(courseId, 8, random));

  test('names at least 95% of the faults', () => {
    const namedTrials = trials.filter(
      ({ injectedFault, diagnosis }) => diagnosis?.fault === injectedFault,
    );

    expect(namedTrials.length / trials.length).toBeGreaterThanOrEqual(0.95);
  });

  test('states distances of which at least 95% clear the failure', () => {
    const results = trials
      .map(({ isCleared }) => isCleared)
      .filter((isCleared) => isCleared !== null);

    expect(results.filter(Boolean).length / results.length).toBeGreaterThanOrEqual(0.95);
  });

  test('returns diagnoses that pass their schema after storage as JSON', () => {
    const storedDiagnoses: unknown[] = JSON.parse(
      JSON.stringify(trials.map(({ diagnosis }) => diagnosis)),
    );

    expect(storedDiagnoses.filter((diagnosis) => !diagnosisSchema.allows(diagnosis))).toEqual([]);
  });
});
