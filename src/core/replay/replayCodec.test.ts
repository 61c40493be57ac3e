import { TEST_RECORDING } from '../../../test/records';
import { decodeRecording, encodeRecording } from './replayCodec';

test('a recording survives encoding and decoding', () => {
  expect(decodeRecording(encodeRecording(TEST_RECORDING))).toEqual(TEST_RECORDING);
});

test.each([0, 10, 48, 79])('a blob truncated to %d bytes is refused', (byteCount) => {
  const { frames, events } = encodeRecording(TEST_RECORDING);

  expect(() => decodeRecording({ frames: frames.subarray(0, byteCount), events })).toThrow(
    /byteLength/,
  );
});

test('an unknown format version is refused', () => {
  const encoded = encodeRecording(TEST_RECORDING);
  encoded.frames[0] = 2;

  expect(() => decodeRecording(encoded)).toThrow('expected 1, received 2');
});

test.each([NaN, Infinity])('a frame value of %d is refused', (value) => {
  const encoded = encodeRecording({
    ...TEST_RECORDING,
    frames: TEST_RECORDING.frames.with(9, value),
  });

  expect(() => decodeRecording(encoded)).toThrow('frames must be finite');
});

test('an unknown event type is refused', () => {
  const { frames } = encodeRecording(TEST_RECORDING);

  expect(() => decodeRecording({ frames, events: '[{"t":1,"type":"unknown"}]' })).toThrow(
    'events[0].type',
  );
});
