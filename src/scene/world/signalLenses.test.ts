import { loadCourse } from '../../courses/catalog';
import { createMaterials } from '../rendering/materials';
import { createRoadMap } from './roadMap';
import { createSignalLenses } from './signalLenses';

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
