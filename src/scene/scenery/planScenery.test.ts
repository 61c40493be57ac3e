import type { Course } from '../../core/course/course';
import { measureSegmentDistanceM } from '../../core/geometry/point';
import { COURSE_CATALOG, loadCourse } from '../../courses/catalog';
import { listRoadEdges } from '../world/roadEdge';
import { createRoadMap } from '../world/roadMap';
import { planScenery } from './planScenery';

const TYPICAL_PROP_NAMES = {
  schoolGround: ['school', 'cone', 'roundTree'],
  street: ['gabledHouse', 'hedge', 'lampPost'],
  carPark: ['hedge', 'lampPost'],
  walledLane: ['gabledHouse', 'bush'],
};

function planCourse(course: Course) {
  return planScenery({
    course,
    edges: listRoadEdges(course.road),
    roadMap: createRoadMap(course.curbs),
    courseProps: [],
  });
}

describe.each(COURSE_CATALOG)('$id', ({ id }) => {
  const course = loadCourse(id, 'left');

  test('has no scenery on the road or its curbs', () => {
    const roadMap = createRoadMap(course.curbs);

    const misplaced = planCourse(course).filter(
      ({ pose }) =>
        roadMap.containsPoint(pose) ||
        course.curbs.some((curb) => measureSegmentDistanceM(pose, curb) < 0.4),
    );

    expect(misplaced).toEqual([]);
  });

  test('has the props of its surroundings', () => {
    expect(planCourse(course).map(({ name }) => name)).toEqual(
      expect.arrayContaining(TYPICAL_PROP_NAMES[course.surroundings]),
    );
  });
});

test('gives a course the same scenery every time', () => {
  const course = loadCourse('parallel-parking', 'right');

  expect(planCourse(course)).toEqual(planCourse(course));
});
