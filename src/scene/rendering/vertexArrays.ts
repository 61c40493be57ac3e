import { BufferAttribute, BufferGeometry, Sphere } from 'three';

interface VertexArrays {
  readonly positions: Float32Array;
  /** One `packColor` value a vertex. */
  readonly colors: Int32Array;
  readonly indices: Uint32Array;
  readonly normals?: Float32Array;
  /** Read by the solid shader. */
  readonly finishes?: Float32Array;
  /** Read by the ground shader. */
  readonly patterns?: Float32Array;
}

/** Returns a geometry that shares the memory of `arrays`. */
export function createGeometry(arrays: VertexArrays): BufferGeometry {
  const { positions, colors, indices, normals, finishes, patterns } = arrays;
  const geometry = new BufferGeometry()
    .setIndex(new BufferAttribute(indices, 1))
    .setAttribute('position', new BufferAttribute(positions, 3))
    .setAttribute('color', new BufferAttribute(new Uint8Array(colors.buffer), 4, true));
  if (normals) geometry.setAttribute('normal', new BufferAttribute(normals, 3));
  if (finishes) geometry.setAttribute('finish', new BufferAttribute(finishes, 2));
  if (patterns) geometry.setAttribute('pattern', new BufferAttribute(patterns, 3));
  // Without a sphere, the renderer would compute one from every vertex to sort the mesh.
  geometry.boundingSphere = new Sphere();
  return geometry;
}
