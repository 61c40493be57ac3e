import { listBoxCorners } from '../../core/geometry/box';
import { roundCorners } from '../../core/geometry/polyline';
import { ORIGIN } from '../rendering/meshes';
import { listRoadEdges, offsetRoadEdge, sampleRoadEdge } from './roadEdge';

const ISLAND_CORNERS = listBoxCorners({ ...ORIGIN, w: 10, l: 10 }).reverse();
const [BOUNDARY, ISLAND] = listRoadEdges({
  boundary: listBoxCorners({ ...ORIGIN, w: 40, l: 40 }),
  islands: [roundCorners(ISLAND_CORNERS.map((corner) => ({ ...corner, radiusM: 0.6 })))],
});

test('offsets the boundary outward, with mitered corners', () => {
  expect(offsetRoadEdge(BOUNDARY, 2)[0]).toEqual({ x: expect.closeTo(22), z: expect.closeTo(-22) });
});

test('collapses a corner whose radius is less than the setback', () => {
  const coordinates = offsetRoadEdge(ISLAND, 2).flatMap(({ x, z }) => [x, z]);

  expect(new Set(coordinates.map((value) => Math.abs(value).toFixed(3)))).toEqual(
    new Set(['3.000']),
  );
});

test('samples poses behind the curb that face the road', () => {
  const pose = sampleRoadEdge(BOUNDARY, 5, 2).find(({ x, z }) => Math.abs(x) < 10 && z > 0);

  expect(pose).toMatchObject({ z: expect.closeTo(22), heading: expect.closeTo(Math.PI / 2) });
});

test('keeps the spacing around the outside of corners', () => {
  expect(sampleRoadEdge(BOUNDARY, 5, 10)).toHaveLength(Math.round((160 + 20 * Math.PI) / 5));
});
