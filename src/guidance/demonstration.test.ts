import { createContext, runGenerator } from '../../test/guidance/drive';
import { measureDistanceM } from '../core/geometry/point';
import { positionSegments } from '../core/path/drivePath';
import { getEndTimeSec, sampleRecording } from '../core/replay/recording';
import { getReferencePath, recordDemonstration } from './demonstration';

const context = createContext('parallel-parking');

test('each step starts when the car reaches its first segment', () => {
  const { recording, stepStartTimesSec } = runGenerator(recordDemonstration(context));

  const distancesM = positionSegments(getReferencePath(context.course)).map(
    ({ start, stepIndex }) =>
      measureDistanceM(sampleRecording(recording, stepStartTimesSec[stepIndex]).pose, start),
  );
  expect(Math.max(...distancesM)).toBeLessThan(0.1);
});

test('yields at least once for each simulated second', () => {
  const { recording } = runGenerator(recordDemonstration(context));

  expect([...recordDemonstration(context)].length).toBeGreaterThanOrEqual(getEndTimeSec(recording));
});

test('rejects a course without a reference path', () => {
  expect(() => recordDemonstration(createContext('free-driving')).next()).toThrow(
    'Course "free-driving" has no referencePath',
  );
});
