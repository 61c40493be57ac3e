import type { Mesh } from 'three';

import lensModels from '../../../assets/models/signalLenses.json';
import type { Course } from '../../core/course/course';
import { getLightPhase } from '../../core/simulation/trafficLights';
import { mergeModels } from '../models/mergeModels';
import type { Materials } from '../rendering/materials';
import { createMesh, LAYERS } from '../rendering/meshes';
import { listSignalPoses } from './courseProps';
import type { RoadMap } from './roadMap';

interface SignalLenses {
  readonly meshes: readonly Mesh[];
  showPhases(runTimeSec: number): void;
}

/** Returns one mesh for each phase of each light, named after the phase. */
export function createSignalLenses(
  course: Course,
  roadMap: RoadMap,
  materials: Materials,
): SignalLenses {
  const lenses = course.lights.flatMap((light) => {
    const poses = listSignalPoses(light, course.trafficSide, roadMap);
    return Object.entries(lensModels).map(([phase, model]) => {
      const geometry = mergeModels(
        poses.map((pose) => ({ model, pose, scale: 1, variantIndex: 0 })),
      );
      const mesh = createMesh(geometry, materials, 'solid', LAYERS.mainView);
      mesh.name = phase;
      return { light, mesh };
    });
  });

  return {
    meshes: lenses.map(({ mesh }) => mesh),
    showPhases(runTimeSec) {
      for (const { light, mesh } of lenses) {
        mesh.visible = mesh.name === getLightPhase(light, runTimeSec);
      }
    },
  };
}
