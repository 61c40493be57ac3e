import { listBoxCorners } from '../../core/geometry/box';
import { listEdges } from '../../core/geometry/point';
import { ORIGIN } from '../rendering/meshes';
import { createRoadMap } from './roadMap';

const RING_ROAD = createRoadMap(
  [40, 10].flatMap((sizeM) => listEdges(listBoxCorners({ ...ORIGIN, w: sizeM, l: sizeM }))),
);

test.each([
  { location: 'on the road', x: -10, z: 0, expectedM: 0 },
  { location: 'on the road, level with a vertex', x: -10, z: 5, expectedM: 0 },
  { location: 'on an island', x: 3, z: 0, expectedM: 2 },
  { location: 'outside a corner', x: -23, z: 24, expectedM: 5 },
  { location: 'beyond the range', x: 90, z: 0, expectedM: 8 },
])('measures $expectedM m $location', ({ x, z, expectedM }) => {
  expect(RING_ROAD.measureDistanceM({ x, z }, 8)).toBeCloseTo(expectedM);
});
