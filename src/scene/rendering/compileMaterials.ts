import { Scene, type Camera } from 'three';

import { MATERIAL_NAMES, type Materials } from './materials';
import { createMesh, ORIGIN } from './meshes';
import { PolygonBuilder } from './PolygonBuilder';
import type { SceneRenderer } from './SceneRenderer';

/**
 * Uses every material once on a triangle without area. The first use of a shader makes
 * blocking calls, which `WebGLRenderer.compile` leaves out and which would stall the run.
 */
export function compileMaterials(
  renderer: SceneRenderer,
  materials: Materials,
  camera: Camera,
): void {
  const builder = new PolygonBuilder();
  builder.addFlatPolygon([ORIGIN, ORIGIN, ORIGIN], 0);
  const geometry = builder.buildGeometry();
  const meshes = MATERIAL_NAMES.map((name) => createMesh(geometry, materials, name));
  renderer.renderPass(new Scene().add(...meshes), camera);
  geometry.dispose();
}
