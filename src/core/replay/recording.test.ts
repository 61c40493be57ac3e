import { TEST_RECORDING } from '../../../test/records';
import { readReplayFrame, sampleRecording } from './recording';

test('a sample between two replay frames is interpolated', () => {
  expect(sampleRecording(TEST_RECORDING, 0.025)).toMatchObject({
    pose: { x: 0.5, z: -1, heading: 0.25 },
    steeringWheelAngleDeg: 45,
  });
});

test.each([
  { runTimeSec: -1, frameIndex: 0 },
  { runTimeSec: 9, frameIndex: 1 },
])(
  'a sample at $runTimeSec s is limited to replay frame $frameIndex',
  ({ runTimeSec, frameIndex }) => {
    expect(sampleRecording(TEST_RECORDING, runTimeSec)).toEqual(
      readReplayFrame(TEST_RECORDING, frameIndex),
    );
  },
);
