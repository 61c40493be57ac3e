import type { TrafficSide } from '../../core/course/course';
import { toLocalPoint } from '../../core/geometry/pose';
import { loadCourse } from '../../courses/catalog';
import { listCourseProps, listSignalPoses } from './courseProps';
import { createRoadMap } from './roadMap';

function listSignalPoints(trafficSide: TrafficSide) {
  const { lights, curbs } = loadCourse('traffic-lights', trafficSide);
  return listSignalPoses(lights[0], trafficSide, createRoadMap(curbs)).map((pose) =>
    toLocalPoint(lights[0].stopLine, pose),
  );
}

test.each([
  { trafficSide: 'right', leftSign: -1 },
  { trafficSide: 'left', leftSign: 1 },
] as const)(
  'puts both signal heads on the $trafficSide in $trafficSide-hand traffic',
  ({ trafficSide, leftSign }) => {
    expect(listSignalPoints(trafficSide).map(({ leftM }) => Math.sign(leftM))).toEqual([
      leftSign,
      leftSign,
    ]);
  },
);

test('puts the second signal head past the junction', () => {
  expect(listSignalPoints('right')[1].forwardM).toBeGreaterThan(14);
});

test('points the U-turn sign to the right in left-hand traffic', () => {
  const course = loadCourse('u-turn-1', 'left');

  expect(listCourseProps(course, createRoadMap(course.curbs)).map(({ name }) => name)).toContain(
    'uTurnRightSign',
  );
});
