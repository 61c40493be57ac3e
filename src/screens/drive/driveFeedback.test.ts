import { createVehicleState } from '../../core/vehicle/vehicleState';
import { createDriveFeedback } from './driveFeedback';

const STANDING = createVehicleState({ x: 0, z: 0, heading: 0 });

function setUpFeedback(volume = 1) {
  const services = {
    audioService: { playEffect: jest.fn(), adjustLoop: jest.fn() },
    hapticsService: { triggerPulse: jest.fn() },
  };
  return { ...services, feedback: createDriveFeedback(services, { haptics: true, volume }) };
}

function readLoop(loop, { vehicle = {}, proximity = null, volumeSetting = 1 }) {
  const { feedback, audioService } = setUpFeedback(volumeSetting);
  feedback.adjustLoops({ ...STANDING, ...vehicle }, proximity);
  const [, volume, playbackRate] = audioService.adjustLoop.mock.calls.find(
    ([name]) => name === loop,
  );
  return { volume, playbackRate };
}

test.each([{ speedMps: 3 }, { throttle: 0.5 }])('the engine note rises with %j', (vehicle) => {
  expect(readLoop('engine', { vehicle }).playbackRate).toBeGreaterThan(
    readLoop('engine', {}).playbackRate,
  );
});

test('the playback rate stays within the limit of Android at top speed', () => {
  expect(
    readLoop('engine', { vehicle: { speedMps: 40 / 3.6, throttle: 1 } }).playbackRate,
  ).toBeLessThanOrEqual(2);
});

test('a volume setting of 0 silences the engine', () => {
  expect(readLoop('engine', { volumeSetting: 0 }).volume).toBe(0);
});

test.each([
  { speedMps: 1, clearanceM: 0.2, isAudible: true },
  { speedMps: 1, clearanceM: 0.4, isAudible: false },
  { speedMps: 0, clearanceM: 0.2, isAudible: false },
])(
  'the warning at $speedMps m/s and $clearanceM m is audible: $isAudible',
  ({ speedMps, clearanceM, isAudible }) => {
    expect(
      readLoop('clearanceWarning', { vehicle: { speedMps }, proximity: { clearanceM } }).volume > 0,
    ).toBe(isAudible);
  },
);

test('a harsh brake triggers a pulse', () => {
  const { feedback, hapticsService } = setUpFeedback();

  feedback.reportChanges(
    { vehicle: STANDING, events: [] },
    { vehicle: STANDING, events: [{ type: 'harshBrake' }] },
  );

  expect(hapticsService.triggerPulse.mock.calls).toEqual([['harshBrake']]);
});
