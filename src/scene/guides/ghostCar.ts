import { Group } from 'three';

import { BODY_CENTER_FORWARD_M } from '../../core/vehicle/dimensions';
import { loadModel } from '../models/mergeModels';
import { PROPS } from '../models/props';
import type { Materials } from '../rendering/materials';
import { applyPose, createMesh, LAYERS, ORIGIN } from '../rendering/meshes';
import type { Guide } from './guide';

/** Shows a translucent car. A depth pass first limits the blending to its nearest surface. */
export function createGhostCar(materials: Materials): Guide {
  const geometry = loadModel(PROPS.parkedCar.model, { ...ORIGIN, x: BODY_CENTER_FORWARD_M });
  const root = new Group().add(
    createMesh(geometry, materials, 'ghostDepth', LAYERS.outsideView),
    createMesh(geometry, materials, 'ghost', LAYERS.outsideView),
  );

  return {
    root,
    showFrame({ ghostVehicle }) {
      root.visible = ghostVehicle !== null;
      if (ghostVehicle !== null) applyPose(root, ghostVehicle.pose);
    },
  };
}
