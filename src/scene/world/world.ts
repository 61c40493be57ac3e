import { Frustum, Group, Matrix4, type Camera } from 'three';

import skyModel from '../../../assets/models/sky.json';
import type { Course } from '../../core/course/course';
import { loadModel } from '../models/mergeModels';
import { simplifyForMirrors, type Placement } from '../models/props';
import type { Materials } from '../rendering/materials';
import { createMesh, LAYERS, type Layer } from '../rendering/meshes';
import { planScenery } from '../scenery/planScenery';
import { listCourseProps } from './courseProps';
import { createCurbGeometry, createGroundGeometry } from './ground';
import { createPropBatch, splitPlacements, type PropBatch } from './propBatch';
import { listRoadEdges } from './roadEdge';
import type { RoadMap } from './roadMap';
import { createSignalLenses } from './signalLenses';

/** Each band of props along z costs one draw call in each view that reaches it. */
const BAND_DEPTH_M = 60;

/** Everything on a course that does not move. */
interface World {
  readonly root: Group;
  showLightPhases(runTimeSec: number): void;
  /** Call before each view is drawn. */
  cullProps(camera: Camera, showsSceneryShadows: boolean): void;
}

export function createWorld(course: Course, roadMap: RoadMap, materials: Materials): World {
  const edges = listRoadEdges(course.road);
  const courseProps = listCourseProps(course, roadMap);
  const scenery = planScenery({ course, edges, roadMap, courseProps });
  const signalLenses = createSignalLenses(course, roadMap, materials);
  const sceneryShadows = createPropBatch(scenery, 'shadow', materials, LAYERS.mainView);
  const props = [...courseProps, ...scenery];
  const createBands = (placements: readonly Placement[], layer: Layer): PropBatch[] =>
    splitPlacements(placements, 'z', BAND_DEPTH_M).map((band) =>
      createPropBatch(band, 'model', materials, layer),
    );
  const batches = [
    sceneryShadows,
    createPropBatch(courseProps, 'shadow', materials),
    ...createBands(props, LAYERS.mainView),
    ...createBands(simplifyForMirrors(props), LAYERS.mirrors),
  ];

  const root = new Group().add(
    createMesh(loadModel(skyModel), materials, 'sky'),
    createMesh(createGroundGeometry(course, edges), materials, 'ground'),
    createMesh(createCurbGeometry(course, edges), materials, 'curb'),
    ...batches.map(({ mesh }) => mesh),
    ...signalLenses.meshes,
  );
  root.name = 'world';
  root.traverse((object) => {
    object.matrixAutoUpdate = false;
  });

  const frustum = new Frustum();
  const viewProjection = new Matrix4();
  return {
    root,
    showLightPhases: signalLenses.showPhases,
    cullProps(camera, showsSceneryShadows) {
      viewProjection.multiplyMatrices(camera.projectionMatrix, camera.matrixWorldInverse);
      frustum.setFromProjectionMatrix(viewProjection);
      for (const batch of batches) {
        if (batch.mesh.layers.test(camera.layers)) batch.cullCells(frustum);
      }
      sceneryShadows.mesh.visible &&= showsSceneryShadows;
    },
  };
}
