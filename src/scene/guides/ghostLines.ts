import { MathUtils } from 'three';

import { advancePose } from '../../core/geometry/pose';
import { computeCurvaturePerM } from '../../core/vehicle/steering';
import type { Gear, VehicleState } from '../../core/vehicle/vehicleState';
import type { Materials } from '../rendering/materials';
import { applyPose, createMesh, LAYERS, ORIGIN } from '../rendering/meshes';
import type { Guide } from './guide';
import { createSampleColors, createWheelPaths } from './wheelPaths';

const INTERVAL_COUNT = 16;
const PREDICTION_DISTANCE_M: Record<Gear, number> = { D: 6.5, R: -4.8 };
/** The lines fade out from this share of their length. */
const FADE_START_RATIO = 0.7;

/** Shows where the wheels will go at the current steering wheel angle and gear. */
export function createGhostLines(materials: Materials): Guide {
  const paths = createWheelPaths(INTERVAL_COUNT + 1);
  const root = createMesh(paths.geometry, materials, 'guide', LAYERS.nearGround);
  for (let index = 0; index <= INTERVAL_COUNT; index++) {
    paths.setColors(
      index,
      createSampleColors(1 - MathUtils.smoothstep(index / INTERVAL_COUNT, FADE_START_RATIO, 1)),
    );
  }
  let predictedVehicle: VehicleState | null = null;

  function predictPaths(vehicle: VehicleState): void {
    const { gear, steeringWheelAngleDeg } = vehicle;
    if (
      gear === predictedVehicle?.gear &&
      steeringWheelAngleDeg === predictedVehicle.steeringWheelAngleDeg
    ) {
      return;
    }
    predictedVehicle = vehicle;
    const curvaturePerM = computeCurvaturePerM(steeringWheelAngleDeg);
    for (let index = 0; index <= INTERVAL_COUNT; index++) {
      const distanceM = (PREDICTION_DISTANCE_M[gear] * index) / INTERVAL_COUNT;
      paths.setPose(index, advancePose(ORIGIN, distanceM, curvaturePerM));
    }
    paths.geometry.attributes.position.needsUpdate = true;
  }

  return {
    root,
    showFrame({ vehicle }, { showsGhostLines }) {
      root.visible = showsGhostLines;
      if (!showsGhostLines) return;
      applyPose(root, vehicle.pose);
      predictPaths(vehicle);
    },
  };
}
