import { Mesh, Vector3, type Camera, type Scene } from 'three';

import {
  countDrawnIndices,
  createFrame,
  createOptions,
  createVehicle,
  isPointHidden,
  LANDSCAPE,
  listDrawnMeshes,
  PORTRAIT,
  projectPoint,
} from '../../test/sceneFixtures';
import type { Course } from '../core/course/course';
import { toWorldPoint, type LocalPoint, type Pose } from '../core/geometry/pose';
import { createRunLoop } from '../core/simulation/runLoop';
import { createSimulationContext } from '../core/simulation/simulationState';
import { BODY_CORNERS } from '../core/vehicle/dimensions';
import type { VehicleState } from '../core/vehicle/vehicleState';
import { loadCourse, SCORED_COURSES } from '../courses/catalog';
import { createDemonstrationDriver } from '../guidance/demonstration';
import type { SceneRenderer } from './rendering/SceneRenderer';
import { createSceneGraph, type SceneGraph, type SceneOptions } from './sceneGraph';

const FRAME_DURATION_SEC = 1 / 30;
/** The body's corners with a margin that holds the nearest curb. */
const FRAMED_POINTS = BODY_CORNERS.map(({ forwardM, leftM }) => ({
  forwardM,
  leftM: leftM + Math.sign(leftM) * 0.5,
}));

function listDemonstrationVehicles(course: Course): VehicleState[] {
  const runLoop = createRunLoop(createSimulationContext(course, 'easy'));
  const driver = createDemonstrationDriver(course);
  const vehicles: VehicleState[] = [];
  while (runLoop.getState().outcome === null) {
    runLoop.advanceFrame(FRAME_DURATION_SEC, driver);
    vehicles.push(runLoop.getInterpolatedVehicle());
  }
  return vehicles;
}

function toVector(pose: Pose, localPoint: LocalPoint, heightM = 0): Vector3 {
  const { x, z } = toWorldPoint(pose, localPoint);
  return new Vector3(x, heightM, z);
}

function isInFreeArea(
  point: Vector3,
  camera: Camera,
  { viewSize, freeArea }: typeof LANDSCAPE,
): boolean {
  const position = projectPoint(point, camera, viewSize);
  if (position === null) return false;
  const [x, y] = [position.x - freeArea.left, position.y - freeArea.top];
  return x >= 0 && x <= freeArea.width && y >= 0 && y <= freeArea.height;
}

/** Renders without a GL context, and returns the triangle count of each draw call. */
function renderFrame(graph: SceneGraph): number[] {
  const triangleCounts: number[] = [];
  const fakeRenderer = {
    state: { setCullFace() {} },
    setViewport() {},
    setScissor() {},
    setScissorTest() {},
    clear: () => triangleCounts.splice(0),
    renderPass(scene: Scene, camera: Camera) {
      camera.updateMatrixWorld();
      Reflect.apply(scene.onBeforeRender, scene, [fakeRenderer, scene, camera]);
      triangleCounts.push(
        ...listDrawnMeshes(scene, camera).map((mesh) => countDrawnIndices(mesh) / 3),
      );
    },
  };
  graph.beginRender(fakeRenderer as unknown as SceneRenderer);
  fakeRenderer.renderPass(graph.scene, graph.camera);
  return triangleCounts;
}

describe.each(SCORED_COURSES)('the demonstration of $id', ({ id }) => {
  const course = loadCourse(id, 'right');
  const vehicles = listDemonstrationVehicles(course);
  const landscapeGraph = createSceneGraph(course, LANDSCAPE.viewSize);
  const portraitGraph = createSceneGraph(course, PORTRAIT.viewSize);

  /** Plays the demonstration, and calls `checkFrame` in about `sampleCount` of its frames. */
  function playDemonstration(
    graph: SceneGraph,
    options: SceneOptions,
    sampleCount: number,
    checkFrame: (vehicle: VehicleState) => void,
  ) {
    vehicles.forEach((vehicle, index) => {
      graph.showFrame(createFrame({ vehicle }), options, FRAME_DURATION_SEC);
      if (index % Math.ceil(vehicles.length / sampleCount) === 0) checkFrame(vehicle);
    });
  }

  describe.each([
    { orientation: 'landscape', layout: LANDSCAPE, graph: landscapeGraph },
    { orientation: 'portrait', layout: PORTRAIT, graph: portraitGraph },
  ])('in $orientation', ({ layout, graph }) => {
    test.each(['chase', 'topDown'] as const)(
      'keeps the car in the free area of the %s camera',
      (cameraMode) => {
        const options = createOptions({ cameraMode, freeArea: layout.freeArea });

        playDemonstration(graph, options, 60, ({ pose }) => {
          const outsidePoints = FRAMED_POINTS.filter(
            (point) => !isInFreeArea(toVector(pose, point), graph.camera, layout),
          );
          expect(outsidePoints).toEqual([]);
        });
      },
    );
  });

  test('has no scenery between the lowest chase camera and the car', () => {
    const { camera, scene } = landscapeGraph;
    const [world] = scene.getObjectsByProperty('name', 'world');
    playDemonstration(landscapeGraph, createOptions(), 12, ({ pose }) => {
      renderFrame(landscapeGraph);
      expect(isPointHidden(toVector(pose, { forwardM: 1, leftM: 0 }, 1.4), camera, world)).toBe(
        false,
      );
    });
  });

  test.each([
    { cameraMode: 'cockpit', maxCallCount: 55, maxTriangleCount: 120_000 },
    { cameraMode: 'chase', maxCallCount: 30, maxTriangleCount: 80_000 },
  ] as const)(
    'stays within the frame budget of the $cameraMode camera',
    ({ cameraMode, maxCallCount, maxTriangleCount }) => {
      playDemonstration(landscapeGraph, createOptions({ cameraMode }), 40, () => {
        const triangleCounts = renderFrame(landscapeGraph);

        expect(triangleCounts.length).toBeLessThanOrEqual(maxCallCount);
        expect(triangleCounts.reduce((sum, count) => sum + count)).toBeLessThanOrEqual(
          maxTriangleCount,
        );
      });
    },
  );
});

describe('a scene graph', () => {
  const course = loadCourse('parallel-parking', 'right');
  const vehicle = createVehicle({ pose: course.spawn });
  let graph: SceneGraph;

  beforeEach(() => {
    graph = createSceneGraph(course, LANDSCAPE.viewSize);
  });

  /** Shows 10 s at 10 frames a second. */
  function showSlowFrames() {
    for (let index = 0; index < 100; index++) {
      graph.showFrame(createFrame({ vehicle }), createOptions(), 0.1);
    }
  }

  test('frames the ground 3 m behind the bumper in R', () => {
    graph.showFrame(createFrame({ vehicle: { ...vehicle, gear: 'R' } }), createOptions(), 0);

    expect(
      isInFreeArea(toVector(course.spawn, { forwardM: -3.75, leftM: 0 }), graph.camera, LANDSCAPE),
    ).toBe(true);
  });

  test('snaps the camera when the vehicle jumps', () => {
    const distantVehicle = createVehicle({ pose: { x: 30, z: -4, heading: 2 }, gear: 'R' });
    graph.showFrame(createFrame({ vehicle }), createOptions(), 0.01);
    const expectedPosition = graph.camera.position.clone();
    graph.showFrame(createFrame({ vehicle: distantVehicle }), createOptions(), 0.01);

    graph.showFrame(createFrame({ vehicle }), createOptions(), 0.01);

    expect(graph.camera.position).toEqual(expectedPosition);
  });

  test('drops only the shadows of the scenery at a low frame rate', () => {
    graph.showFrame(createFrame({ vehicle }), createOptions(), 0);
    const callCount = renderFrame(graph).length;

    showSlowFrames();

    expect(renderFrame(graph)).toHaveLength(callCount - 1);
  });

  test('shortens the draw distance at a low frame rate', () => {
    const distantPoint = toVector(course.spawn, { forwardM: 150, leftM: 0 });
    const isPointDrawn = () =>
      projectPoint(distantPoint, graph.camera, LANDSCAPE.viewSize) !== null;
    graph.showFrame(createFrame({ vehicle }), createOptions(), 0);
    const wasPointDrawn = isPointDrawn();

    showSlowFrames();

    expect([wasPointDrawn, isPointDrawn()]).toEqual([true, false]);
  });

  test('disposes of every geometry and material', () => {
    const resources = new Set();
    graph.scene.traverse((object) => {
      for (const resource of object instanceof Mesh ? [object.geometry, object.material] : []) {
        resources.add(resource);
        resource.addEventListener('dispose', () => resources.delete(resource));
      }
    });

    graph.disposeResources();

    expect(resources.size).toBe(0);
  });
});
