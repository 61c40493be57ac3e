import type { TrafficSide } from '../../core/course/course';
import { toLocalPoint } from '../../core/geometry/pose';
import { loadCourse } from '../../courses/catalog';
import { createMaterials } from '../rendering/materials';
import { listCourseProps, listSignalPoses } from './courseProps';
import { createRoadMap } from './roadMap';
import { createSignalLenses } from './signalLenses';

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

test.each([
  { runTimeSec: 0, phase: 'green' },
  { runTimeSec: 11, phase: 'amber' },
  { runTimeSec: 15, phase: 'red' },
])('lights only the $phase lens at $runTimeSec s', ({ runTimeSec, phase }) => {
  const course = loadCourse('traffic-lights', 'right');
  const lights = [{ ...course.lights[0], offsetSec: 0 }];
  const lenses = createSignalLenses(
    { ...course, lights },
    createRoadMap(course.curbs),
    createMaterials(),
  );

  lenses.showPhases(runTimeSec);

  expect(lenses.meshes.filter(({ visible }) => visible).map(({ name }) => name)).toEqual([phase]);
});

test('points the U-turn sign to the right in left-hand traffic', () => {
  const course = loadCourse('u-turn-1', 'left');

  expect(listCourseProps(course, createRoadMap(course.curbs)).map(({ name }) => name)).toContain(
    'uTurnRightSign',
  );
});
