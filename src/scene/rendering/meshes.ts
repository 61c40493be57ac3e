import { Mesh, type BufferGeometry, type Object3D } from 'three';

import type { Pose } from '../../core/geometry/pose';
import { MATERIAL_NAMES, type MaterialName, type Materials } from './materials';

/** The three.js layers, which select the cameras that draw a mesh. */
export const LAYERS = {
  allViews: 0,
  /** Every view but the mirrors. */
  mainView: 1,
  /** The chase and top-down views. */
  outsideView: 2,
  cockpitView: 3,
  mirrors: 4,
  leftMirror: 5,
  rightMirror: 6,
  rearMirror: 7,
  /** Every view but the rear-view mirror, which does not show the ground near the car. */
  nearGround: 8,
} as const;
export type Layer = (typeof LAYERS)[keyof typeof LAYERS];

export const ORIGIN: Pose = { x: 0, z: 0, heading: 0 };

export function createMesh(
  geometry: BufferGeometry,
  materials: Materials,
  materialName: MaterialName,
  layer: Layer = LAYERS.allViews,
): Mesh {
  const mesh = new Mesh(geometry, materials[materialName]);
  mesh.renderOrder = MATERIAL_NAMES.indexOf(materialName);
  mesh.layers.set(layer);
  // Culling would compute a bounding sphere, and nearly every mesh is in view anyway.
  mesh.frustumCulled = false;
  return mesh;
}

export function replaceGeometry(mesh: Mesh, geometry: BufferGeometry): void {
  mesh.geometry.dispose();
  mesh.geometry = geometry;
}

export function disposeGeometries(root: Object3D): void {
  root.traverse((object) => {
    if (object instanceof Mesh) object.geometry.dispose();
  });
}

export function applyPose(object: Object3D, { x, z, heading }: Pose): void {
  object.position.set(x, 0, z);
  object.rotation.y = heading;
}
