import clearanceCases from '../../../test/fixtures/clearance-cases.json';
import { createCurbAhead, toAppPose } from '../../../test/simulation';
import { findNearestSegment } from './clearance';

function measureClearanceM({ pose, segment: [start, end] }) {
  return findNearestSegment(
    toAppPose(pose),
    [{ start: toAppPose(start), end: toAppPose(end) }],
    Infinity,
  ).clearanceM;
}

test('the clearance matches every reference case', () => {
  const errorsM = clearanceCases.cases.map((referenceCase) =>
    Math.abs(measureClearanceM(referenceCase) - referenceCase.distance),
  );

  expect(errorsM).toHaveLength(400);
  expect(Math.max(...errorsM)).toBeLessThanOrEqual(clearanceCases.tolerance.distance);
});

test('the clearance is exactly 0 in the reference cases that intersect', () => {
  const cases = clearanceCases.cases.filter(({ isBoundaryCase }) => !isBoundaryCase);

  expect(cases.map((referenceCase) => measureClearanceM(referenceCase) === 0)).toEqual(
    cases.map(({ intersects }) => intersects),
  );
});

test('the nearest of several segments is returned', () => {
  const segments = [createCurbAhead(0.4), createCurbAhead(0.1), createCurbAhead(0.3)];

  expect(findNearestSegment({ x: 0, z: 0, heading: 0 }, segments, 1).segment).toBe(segments[1]);
});

test('a segment beyond rangeM is not returned', () => {
  expect(findNearestSegment({ x: 0, z: 0, heading: 0 }, [createCurbAhead(0.6)], 0.5)).toBeNull();
});
