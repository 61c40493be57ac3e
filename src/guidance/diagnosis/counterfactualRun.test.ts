import assert from 'node:assert';

import { createContext, driveScript } from '../../../test/guidance/drive';
import { diagnoseEndedRun } from '../../../test/guidance/endedRun';
import { measureDistanceM } from '../../core/geometry/point';
import { countReplayFrames, readReplayFrame, sampleRecording } from '../../core/replay/recording';
import { findPoseViolation } from '../../core/simulation/goal';
import { recordCounterfactualRun } from './counterfactualRun';

function recordRuns(courseId: string, script: string) {
  const context = createContext(courseId);
  const run = driveScript(context, script);
  const diagnosis = diagnoseEndedRun(context, run);
  assert(diagnosis !== null);
  const recording = run.getRecording();
  return {
    context,
    recording,
    counterfactualRun: recordCounterfactualRun(context, recording, diagnosis),
  };
}

describe.each([
  ['an early turn', 'tight-corner', '5.2@0 5.83@540'],
  ['too little lock', 'u-turn-1', '5@0 15@400'],
  ['an early gear change', 'reverse-parking-2', '9.91@0 -5.83@-540 -3.04@0'],
  ['a late second lock', 'parallel-parking', '11@0 -1.5@0 -2.59@-540 -1.84@0 -2.59@540'],
  ['a close start', 'parallel-parking', '4@-90 4@90 3@0 -1.5@0 -2.59@-540 -1.34@0 -2.59@540'],
])('the counterfactual run of %s', (_, courseId, script) => {
  const { context, recording, counterfactualRun } = recordRuns(courseId, script);
  const { goal } = context.course;
  assert(counterfactualRun !== null && goal !== null);
  const poses = Array.from(
    { length: countReplayFrames(counterfactualRun) },
    (__, index) => readReplayFrame(counterfactualRun, index).pose,
  );

  test('matches the recording before the mistake', () => {
    expect(sampleRecording(counterfactualRun, 3)).toEqual(sampleRecording(recording, 3));
  });

  test('moves without jumps', () => {
    const stepsM = poses.slice(1).map((pose, index) => measureDistanceM(poses[index], pose));

    expect(Math.max(...stepsM)).toBeLessThan(0.1);
  });

  test('touches nothing', () => {
    expect(poses.filter((pose) => context.obstacleIndex.findProximity(pose, 0.02))).toEqual([]);
  });

  test('ends in the goal', () => {
    expect(findPoseViolation(goal, poses[poses.length - 1])).toBeNull();
  });
});

test('general advice has no counterfactual run', () => {
  expect(recordRuns('first-lesson', '2@540 8@0').counterfactualRun).toBeNull();
});
