import { Frustum, Matrix4 } from 'three';

import { listDrawnPoints } from '../../../test/sceneFixtures';
import type { Placement } from '../models/props';
import { createMaterials } from '../rendering/materials';
import { ORIGIN } from '../rendering/meshes';
import { createPropBatch } from './propBatch';

const CONES = [60, 0, 90, 30].map((x): Placement => ({
  name: 'cone',
  pose: { ...ORIGIN, x },
  scale: 1,
  variantIndex: 0,
}));

function listDrawnPositions(minX: number, maxX: number): number[] {
  const batch = createPropBatch(CONES, 'model', createMaterials());
  batch.cullCells(
    new Frustum().setFromProjectionMatrix(
      new Matrix4().makeOrthographic(minX, maxX, 10, -10, -10, 10),
    ),
  );
  return [...new Set(listDrawnPoints(batch.mesh).map(({ x }) => Math.round(x)))];
}

test('draws only the props inside the frustum', () => {
  expect(listDrawnPositions(20, 70)).toEqual([30, 60]);
});

test('draws a prop whose edge alone is inside the frustum', () => {
  expect(listDrawnPositions(90.1, 100)).toEqual([90]);
});

test('draws nothing when no prop is inside the frustum', () => {
  expect(listDrawnPositions(40, 50)).toEqual([]);
});
