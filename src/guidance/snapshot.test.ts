import {
  createContext,
  driveScript,
  isCleanCompletion,
  runGenerator,
} from '../../test/guidance/drive';
import { diagnoseEndedRun } from '../../test/guidance/endedRun';
import { createRandom } from '../../test/guidance/random';
import { driveByCues } from '../../test/guidance/simulatedLearner';
import { getEndTimeSec, sampleRecording } from '../core/replay/recording';
import { recordDemonstration } from './demonstration';
import { createSnapshot, findPracticeTimeSec } from './snapshot';

function demonstrateCourse(courseId: string) {
  const context = createContext(courseId);
  return { context, recording: runGenerator(recordDemonstration(context)).recording };
}

describe('createSnapshot', () => {
  const { context, recording } = demonstrateCourse('s-curve');

  test('stands the car where it was, with the same steering', () => {
    const { pose, steeringWheelAngleDeg } = sampleRecording(recording, 10);

    expect(createSnapshot(context, recording, 10).vehicle).toMatchObject({
      pose,
      steeringWheelAngleDeg,
      speedMps: 0,
    });
  });

  test('restores the checkpoints passed', () => {
    expect(createSnapshot(context, recording, 20).progress.nextCheckpointIndex).toBe(1);
  });

  test('restores the checkpoints passed before a resumed run began', () => {
    const initialState = createSnapshot(context, recording, 20);
    const resumedRecording = driveByCues(context, createRandom(1), { initialState }).getRecording();

    expect(createSnapshot(context, resumedRecording, 21).progress.nextCheckpointIndex).toBe(1);
  });

  test('restores the gear in which the car entered the goal', () => {
    const park = demonstrateCourse('reverse-parking-1');

    const snapshot = createSnapshot(
      park.context,
      park.recording,
      getEndTimeSec(park.recording) - 1,
    );

    expect(snapshot.progress.goalEntryGear).toBe('R');
  });

  test('lets a red light change while the car waits', () => {
    const lights = demonstrateCourse('traffic-lights');
    const initialState = createSnapshot(lights.context, lights.recording, 11);

    const { finalState } = driveByCues(lights.context, createRandom(1), { initialState });

    expect(isCleanCompletion(finalState)).toBe(true);
  });
});

test('practice starts about 3 m before the turn that caused a contact', () => {
  const context = createContext('tight-corner');
  const run = driveScript(context, '5.2@0 5.83@540');
  const recording = run.getRecording();

  const timeSec = findPracticeTimeSec(recording, diagnoseEndedRun(context, run));

  expect(sampleRecording(recording, timeSec).pose.x).toBeCloseTo(2.2, 0);
});
