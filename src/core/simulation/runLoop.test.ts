import { createConstantDriver, RELEASED_INPUT } from '../../../test/drivers';
import { createMidRunState, createTestContext, runSteps } from '../../../test/simulation';
import { measureDistanceM } from '../geometry/point';
import { getEndTimeSec, readReplayFrame } from '../replay/recording';
import { createRunLoop } from './runLoop';
import { getRunTimeSec } from './simulationState';

test('a stalled frame counts as 0.1 s', () => {
  const loop = createRunLoop(createTestContext());

  loop.advanceFrame(5, createConstantDriver({ throttle: 1 }));

  expect(getRunTimeSec(loop.getState())).toBe(0.1);
});

test('the recording has the vehicle of every twentieth of a second', () => {
  const context = createTestContext();
  const input = { throttle: 0.5, steeringWheelAngleDeg: 90 };
  const loop = createRunLoop(context);
  for (let frameIndex = 0; frameIndex < 30; frameIndex += 1)
    loop.advanceFrame(0.1, createConstantDriver(input));

  const recordedPose = readReplayFrame(loop.getRecording(), 40).pose;

  expect(
    measureDistanceM(recordedPose, runSteps(context, [{ durationSec: 2, ...input }]).vehicle.pose),
  ).toBeLessThan(1e-5);
});

test('a free drive keeps its last 10 minutes', () => {
  const context = createTestContext({ freeDrive: true, goal: null });
  const loop = createRunLoop(context, createMidRunState(context, {}));
  for (let frameIndex = 0; frameIndex < 6300; frameIndex += 1)
    loop.advanceFrame(0.1, () => RELEASED_INPUT);

  const recording = loop.getRecording();

  expect([recording.startTimeSec, getEndTimeSec(recording)]).toEqual([
    expect.closeTo(30, 0),
    expect.closeTo(630, 0),
  ]);
});
