import { Box3, Vector3, type Frustum, type Mesh } from 'three';

import { countIndices, mergeModels, type ModelInstance } from '../models/mergeModels';
import { PROPS, type Placement } from '../models/props';
import type { Materials } from '../rendering/materials';
import { createMesh, type Layer } from '../rendering/meshes';

const CELL_WIDTH_M = 12;

/** Props merged into one mesh and ordered along x, so that one draw call covers those in view. */
export interface PropBatch {
  readonly mesh: Mesh;
  /** Limits the draw range to the cells from the first to the last one inside `frustum`. */
  cullCells(frustum: Frustum): void;
}

interface Cell {
  readonly bounds: Box3;
  readonly startIndex: number;
  readonly endIndex: number;
}

type PropPart = 'model' | 'shadow';

export function createPropBatch(
  placements: readonly Placement[],
  part: PropPart,
  materials: Materials,
  layer?: Layer,
): PropBatch {
  const instances: ModelInstance[] = [];
  const cells: Cell[] = [];
  for (const cellPlacements of splitPlacements(placements, 'x', CELL_WIDTH_M)) {
    const cellInstances = cellPlacements.map((placement) => ({
      ...placement,
      model: PROPS[placement.name][part],
    }));
    const startIndex = cells.at(-1)?.endIndex ?? 0;
    instances.push(...cellInstances);
    cells.push({
      bounds: measureBounds(cellPlacements, part),
      startIndex,
      endIndex: startIndex + countIndices(cellInstances),
    });
  }
  const mesh = createMesh(
    mergeModels(instances),
    materials,
    part === 'model' ? 'solid' : 'shadow',
    layer,
  );

  return {
    mesh,
    cullCells(frustum) {
      let first = 0;
      let last = cells.length - 1;
      while (first <= last && !frustum.intersectsBox(cells[first].bounds)) first++;
      while (last > first && !frustum.intersectsBox(cells[last].bounds)) last--;
      mesh.visible = first <= last;
      if (!mesh.visible) return;
      const { startIndex } = cells[first];
      mesh.geometry.setDrawRange(startIndex, cells[last].endIndex - startIndex);
    },
  };
}

/** Groups `placements` into intervals of `intervalM` along `axis`, in ascending order. */
export function splitPlacements(
  placements: readonly Placement[],
  axis: 'x' | 'z',
  intervalM: number,
): Placement[][] {
  const minM = Math.min(...placements.map(({ pose }) => pose[axis]));
  const groups: Placement[][] = [];
  for (const placement of placements) {
    const index = Math.floor((placement.pose[axis] - minM) / intervalM);
    groups[index] ??= [];
    groups[index].push(placement);
  }
  return groups.filter((group) => group !== undefined);
}

function measureBounds(placements: readonly Placement[], part: PropPart): Box3 {
  const bounds = new Box3();
  const corner = new Vector3();
  for (const { name, pose, scale } of placements) {
    const { radiusM, heightM } = PROPS[name];
    // The sun is more than 45° high, so a shadow is shorter than its prop's height.
    const extentM = scale * (part === 'model' ? radiusM : radiusM + heightM);
    bounds.expandByPoint(corner.set(pose.x - extentM, 0, pose.z - extentM));
    bounds.expandByPoint(corner.set(pose.x + extentM, scale * heightM, pose.z + extentM));
  }
  return bounds;
}
