import { CullFaceBack, CullFaceFront, type Mesh, type Scene } from 'three';

import type { TrafficSide } from '../../core/course/course';
import type { VehicleState } from '../../core/vehicle/vehicleState';
import type { ViewSize } from '../camera/viewpoint';
import type { Materials } from '../rendering/materials';
import { createMesh, LAYERS, replaceGeometry } from '../rendering/meshes';
import type { SceneRenderer } from '../rendering/SceneRenderer';
import { MIRROR_IDS, type SceneProps } from '../sceneProps';
import { createMirrorCamera } from './mirrorCamera';
import { createMaskGeometry } from './mirrorMask';

type MirrorRects = SceneProps['mirrorRects'];

/**
 * The mirror images go straight to the screen before the main view, whose `mask` then keeps it
 * from drawing over them. Render targets would need a second program for every material.
 */
interface Mirrors {
  readonly mask: Mesh;
  /** `rects` is `null` while the mirrors are hidden. */
  followVehicle(vehicle: VehicleState, smoothingSec: number, rects: MirrorRects | null): void;
  drawImages(renderer: SceneRenderer, scene: Scene): void;
}

export function createMirrors(
  trafficSide: TrafficSide,
  viewSize: ViewSize,
  materials: Materials,
): Mirrors {
  const mirrors = MIRROR_IDS.map((id) => ({ id, ...createMirrorCamera(id, trafficSide) }));
  const mask = createMesh(
    createMaskGeometry([], viewSize),
    materials,
    'mirrorMask',
    LAYERS.mainView,
  );
  let currentRects: MirrorRects | null = null;

  function applyLayout(rects: MirrorRects): void {
    replaceGeometry(mask, createMaskGeometry(Object.values(rects), viewSize));
    // An enlarged mirror is drawn last, over any other that it overlaps.
    mirrors.sort((first, second) => rects[first.id].width - rects[second.id].width);
  }

  return {
    mask,
    followVehicle(vehicle, smoothingSec, rects) {
      if (rects !== null && rects !== currentRects) applyLayout(rects);
      currentRects = rects;
      mask.visible = rects !== null;
      if (rects === null) return;
      for (const mirror of mirrors) mirror.followVehicle(vehicle, smoothingSec, rects[mirror.id]);
    },
    drawImages(renderer, scene) {
      if (currentRects === null) return;
      renderer.setScissorTest(true);
      renderer.state.setCullFace(CullFaceFront);
      for (const { id, camera } of mirrors) {
        const { left, top, width, height } = currentRects[id];
        const bottom = viewSize.height - top - height;
        renderer.setViewport(left, bottom, width, height);
        renderer.setScissor(left, bottom, width, height);
        renderer.renderPass(scene, camera);
      }
      renderer.setScissorTest(false);
      renderer.setViewport(0, 0, viewSize.width, viewSize.height);
      renderer.state.setCullFace(CullFaceBack);
    },
  };
}
