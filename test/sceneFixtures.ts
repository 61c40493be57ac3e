import { Mesh, Raycaster, Vector3, type Camera, type Object3D } from 'three';

import { createVehicleState, type VehicleState } from '../src/core/vehicle/vehicleState';
import type { ViewSize } from '../src/scene/camera/viewpoint';
import { MATERIAL_NAMES } from '../src/scene/rendering/materials';
import { ORIGIN } from '../src/scene/rendering/meshes';
import type { SceneOptions } from '../src/scene/sceneGraph';
import type { SceneFrame } from '../src/scene/sceneProps';

export const PORTRAIT = {
  viewSize: { width: 390, height: 844 },
  freeArea: { left: 0, top: 190, width: 390, height: 400 },
};
export const LANDSCAPE = {
  viewSize: { width: 844, height: 390 },
  freeArea: { left: 200, top: 70, width: 444, height: 300 },
};

/** By default the car stands at the origin and faces +x, so its left is −z. */
export function createVehicle(overrides?: Partial<VehicleState>): VehicleState {
  return { ...createVehicleState(ORIGIN), ...overrides };
}

export function createFrame(overrides?: Partial<SceneFrame>): SceneFrame {
  return {
    vehicle: createVehicle(),
    runTimeSec: 0,
    events: [],
    proximity: null,
    ghostVehicle: null,
    lookYawRad: 0,
    ...overrides,
  };
}

export function createOptions(overrides?: Partial<SceneOptions>): SceneOptions {
  return {
    cameraMode: 'chase',
    freeArea: LANDSCAPE.freeArea,
    mirrorRects: {
      left: { left: 60, top: 108, width: 126, height: 84 },
      rear: { left: 342, top: 14, width: 160, height: 50 },
      right: { left: 658, top: 108, width: 126, height: 84 },
    },
    showsGhostLines: true,
    guidePath: null,
    drivenRecording: null,
    animatesCameraChanges: false,
    ...overrides,
  };
}

/** Returns the position of `point` in the image, or `null` if `camera` does not see it. */
export function projectPoint(
  point: Vector3,
  camera: Camera,
  size: ViewSize,
): { x: number; y: number } | null {
  camera.updateMatrixWorld();
  const devicePoint = point.clone().project(camera);
  if (devicePoint.toArray().some((value) => Math.abs(value) > 1)) return null;
  return { x: (size.width * (1 + devicePoint.x)) / 2, y: (size.height * (1 - devicePoint.y)) / 2 };
}

/** Tells whether a solid mesh under `root` lies between `camera` and `point`. */
export function isPointHidden(point: Vector3, camera: Camera, root: Object3D): boolean {
  const offset = point.clone().sub(camera.position);
  const raycaster = new Raycaster(camera.position, offset.clone().normalize(), 0, offset.length());
  raycaster.layers.enableAll();
  return listDrawnMeshes(root, camera).some((mesh) => {
    if (mesh.renderOrder !== MATERIAL_NAMES.indexOf('solid')) return false;
    if (mesh.geometry.boundingSphere?.isEmpty()) mesh.geometry.computeBoundingSphere();
    return raycaster.intersectObject(mesh).length > 0;
  });
}

export function listDrawnMeshes(root: Object3D, camera?: Camera): Mesh[] {
  const meshes: Mesh[] = [];
  root.traverseVisible((object) => {
    if (object instanceof Mesh && (camera?.layers.test(object.layers) ?? true)) meshes.push(object);
  });
  return meshes;
}

export function countDrawnIndices({ geometry }: Mesh): number {
  return Math.min(geometry.drawRange.count, geometry.index?.count ?? 0);
}

/** Returns the world position of every triangle corner that is drawn under `root`. */
export function listDrawnPoints(root: Object3D): Vector3[] {
  root.updateMatrixWorld();
  return listDrawnMeshes(root).flatMap((mesh) =>
    Array.from({ length: countDrawnIndices(mesh) }, (_, offset) => {
      const vertexIndex = mesh.geometry.index?.getX(mesh.geometry.drawRange.start + offset) ?? 0;
      return mesh.getVertexPosition(vertexIndex, new Vector3()).applyMatrix4(mesh.matrixWorld);
    }),
  );
}

/** Returns a proximity to an obstacle at a point relative to the rear axle. */
export function createProximity(forwardM: number, leftM: number): SceneFrame['proximity'] {
  const segment = { start: ORIGIN, end: ORIGIN, kind: 'curb' } as const;
  return { segment, clearanceM: 0.2, localPoint: { forwardM, leftM } };
}
