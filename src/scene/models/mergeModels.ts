import type { BufferGeometry } from 'three';

import type { Pose } from '../../core/geometry/pose';
import { ORIGIN } from '../rendering/meshes';
import { createGeometry } from '../rendering/vertexArrays';
import { POSITION_UNITS_PER_M, type BakedModel } from './bakedModel';

export interface ModelInstance {
  readonly model: BakedModel;
  readonly pose: Pose;
  readonly scale: number;
  /** Any non-negative integer; it wraps around the model's color variants. */
  readonly variantIndex: number;
}

export function loadModel(model: BakedModel, pose = ORIGIN): BufferGeometry {
  return mergeModels([{ model, pose, scale: 1, variantIndex: 0 }]);
}

/** Returns one geometry with the triangles of all `instances`, in their order. */
export function mergeModels(instances: readonly ModelInstance[]): BufferGeometry {
  const vertexCount = instances.reduce((sum, { model }) => sum + model.positions.length / 3, 0);
  const positions = new Float32Array(vertexCount * 3);
  const normals = new Float32Array(vertexCount * 3);
  const finishes = new Float32Array(vertexCount * 2);
  const colors = new Int32Array(vertexCount);
  const indices = new Uint32Array(countIndices(instances));

  let vertexOffset = 0;
  let indexOffset = 0;
  for (const { model, pose, scale, variantIndex } of instances) {
    transformVectors(
      model.positions,
      pose,
      scale / POSITION_UNITS_PER_M,
      positions.subarray(vertexOffset * 3),
    );
    transformVectors(
      model.normals,
      { ...ORIGIN, heading: pose.heading },
      1,
      normals.subarray(vertexOffset * 3),
    );
    finishes.set(model.finishes, vertexOffset * 2);
    colors.set(model.colorVariants[variantIndex % model.colorVariants.length], vertexOffset);
    offsetIndices(model.indices, vertexOffset, indices.subarray(indexOffset));
    vertexOffset += model.positions.length / 3;
    indexOffset += model.indices.length;
  }
  return createGeometry({ positions, normals, finishes, colors, indices });
}

export function countIndices(instances: readonly ModelInstance[]): number {
  return instances.reduce((sum, { model }) => sum + model.indices.length, 0);
}

/** Works on scalars, because `BufferGeometry.applyMatrix4` is too slow without a JIT. */
function transformVectors(
  source: readonly number[],
  { x, z, heading }: Pose,
  scale: number,
  target: Float32Array,
): void {
  const cos = Math.cos(heading) * scale;
  const sin = Math.sin(heading) * scale;
  for (let offset = 0; offset < source.length; offset += 3) {
    const sourceX = source[offset];
    const sourceZ = source[offset + 2];
    target[offset] = x + sourceX * cos + sourceZ * sin;
    target[offset + 1] = source[offset + 1] * scale;
    target[offset + 2] = z - sourceX * sin + sourceZ * cos;
  }
}

function offsetIndices(source: readonly number[], vertexOffset: number, target: Uint32Array): void {
  for (let offset = 0; offset < source.length; offset++) {
    target[offset] = source[offset] + vertexOffset;
  }
}
