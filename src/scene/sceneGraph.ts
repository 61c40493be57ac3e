import { Color, Group, PerspectiveCamera, Scene } from 'three';

import type { Course } from '../core/course/course';
import type { VehicleState } from '../core/vehicle/vehicleState';
import { NO_SMOOTHING, type Smoothing } from './camera/cameraInput';
import { createCameraRig } from './camera/cameraRig';
import { applyViewpoint, type ViewSize } from './camera/viewpoint';
import { createCockpit } from './car/cockpit';
import { createPlayerCar } from './car/playerCar';
import { measureMotion } from './car/vehicleMotion';
import { createClearanceWarning } from './guides/clearanceWarning';
import { createContactMarks } from './guides/contactMarks';
import { createDrivenPaths } from './guides/drivenPaths';
import { createGhostCar } from './guides/ghostCar';
import { createGhostLines } from './guides/ghostLines';
import type { GuideOptions } from './guides/guide';
import { createRecoveryPath } from './guides/recoveryPath';
import { createMirrors } from './mirrors/mirrors';
import { PALETTE } from './palette';
import { createAdaptiveQuality } from './rendering/adaptiveQuality';
import { compileMaterials } from './rendering/compileMaterials';
import { createMaterials, disposeMaterials } from './rendering/materials';
import { applyPose, disposeGeometries, LAYERS } from './rendering/meshes';
import type { SceneRenderer } from './rendering/SceneRenderer';
import type { SceneFrame, SceneProps } from './sceneProps';
import { createRoadMap } from './world/roadMap';
import { createWorld } from './world/world';

/** During a camera change, the interior replaces the exterior once the camera is this low. */
const CABIN_HEIGHT_M = 1.5;
const GUIDE_FACTORIES = [
  createDrivenPaths,
  createRecoveryPath,
  createGhostLines,
  createContactMarks,
  createClearanceWarning,
  createGhostCar,
];

export interface SceneOptions
  extends GuideOptions, Pick<SceneProps, 'cameraMode' | 'freeArea' | 'mirrorRects'> {
  readonly animatesCameraChanges: boolean;
}

/** Every three.js object of one course at one view size. It needs no React and no GL context. */
export interface SceneGraph {
  readonly scene: Scene;
  readonly camera: PerspectiveCamera;
  /** Moves the objects and cameras to `frame`. */
  showFrame(frame: SceneFrame, options: SceneOptions, deltaSec: number): void;
  /** Clears the screen and draws the mirrors. Rendering `scene` with `camera` ends the frame. */
  beginRender(renderer: SceneRenderer): void;
  /** Frees the GPU's copies. A later render uploads them again. */
  disposeResources(): void;
}

export function createSceneGraph(course: Course, viewSize: ViewSize): SceneGraph {
  const materials = createMaterials();
  const roadMap = createRoadMap(course.curbs);
  const world = createWorld(course, roadMap, materials);
  const playerCar = createPlayerCar(materials);
  const cockpit = createCockpit(course.trafficSide, materials);
  const mirrors = createMirrors(course.trafficSide, viewSize, materials);
  const guides = GUIDE_FACTORIES.map((createGuide) => createGuide(materials));
  const cameraRig = createCameraRig(course.trafficSide, roadMap);
  const adaptiveQuality = createAdaptiveQuality();

  const carRoot = new Group().add(playerCar.root, cockpit.root);
  const scene = new Scene().add(
    world.root,
    carRoot,
    mirrors.mask,
    ...guides.map(({ root }) => root),
  );
  scene.background = new Color(PALETTE.horizon);
  // The matrices are updated once a frame, not once for each of its four views.
  scene.matrixAutoUpdate = false;
  scene.matrixWorldAutoUpdate = false;
  scene.onBeforeRender = (_renderer, _scene, viewCamera) =>
    world.cullProps(viewCamera, adaptiveQuality.getQuality().showsSceneryShadows);

  // `manual` keeps fiber from replacing the projection matrix.
  const camera = Object.assign(new PerspectiveCamera(), { manual: true });
  camera.layers.enable(LAYERS.mainView);
  camera.layers.enable(LAYERS.nearGround);

  let previousVehicle: VehicleState | null = null;
  let areMaterialsCompiled = false;

  function moveCameras(
    { vehicle, lookYawRad }: SceneFrame,
    options: SceneOptions,
    smoothing: Smoothing,
  ): void {
    const { cameraMode, freeArea, mirrorRects, animatesCameraChanges } = options;
    const isReplay = options.drivenRecording !== null;
    const input = { ...smoothing, vehicle, lookYawRad, isReplay, viewSize, freeArea };
    const viewpoint = cameraRig.followVehicle(input, cameraMode, animatesCameraChanges);
    const isInside = viewpoint.heightM < CABIN_HEIGHT_M;
    applyViewpoint(camera, viewpoint, viewSize, adaptiveQuality.getQuality().drawDistanceM);
    camera.layers.enable(isInside ? LAYERS.cockpitView : LAYERS.outsideView);
    camera.layers.disable(isInside ? LAYERS.outsideView : LAYERS.cockpitView);
    cockpit.root.visible = isInside || cameraMode === 'cockpit';
    mirrors.followVehicle(
      vehicle,
      input.smoothingSec,
      cameraMode === 'cockpit' ? mirrorRects : null,
    );
  }

  return {
    scene,
    camera,
    showFrame(frame, options, deltaSec) {
      const { vehicle } = frame;
      const motion = measureMotion(previousVehicle, vehicle, deltaSec);
      previousVehicle = vehicle;
      adaptiveQuality.recordFrame(deltaSec);
      moveCameras(
        frame,
        options,
        motion.isJump ? NO_SMOOTHING : { smoothingSec: deltaSec, smoothingM: motion.travelM },
      );

      applyPose(carRoot, vehicle.pose);
      playerCar.showVehicle(vehicle, motion.travelM);
      if (cockpit.root.visible) cockpit.showFrame(frame);
      world.showLightPhases(frame.runTimeSec);
      for (const guide of guides) guide.showFrame(frame, options);
      scene.traverseVisible((object) => object.updateWorldMatrix(false, false));
    },
    beginRender(renderer) {
      if (!areMaterialsCompiled) compileMaterials(renderer, materials, camera);
      areMaterialsCompiled = true;
      renderer.clear();
      mirrors.drawImages(renderer, scene);
    },
    disposeResources() {
      disposeGeometries(scene);
      disposeMaterials(materials);
      areMaterialsCompiled = false;
    },
  };
}
