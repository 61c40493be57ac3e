import { Scene, type Camera } from 'three';

import { MATERIAL_NAMES, type Materials } from './materials';
import { createMesh } from './meshes';
import { PolygonBuilder } from './PolygonBuilder';
import type { SceneRenderer } from './SceneRenderer';

/**
 * Uses every material once on an empty mesh. The first use of a shader makes blocking calls,
 * which `WebGLRenderer.compile` leaves out and which would otherwise stall a frame of the run.
 */
export function compileMaterials(
  renderer: SceneRenderer,
  materials: Materials,
  camera: Camera,
): void {
  const geometry = new PolygonBuilder().buildGeometry();
  const meshes = MATERIAL_NAMES.map((name) => createMesh(geometry, materials, name));
  renderer.renderPass(new Scene().add(...meshes), camera);
  geometry.dispose();
}
