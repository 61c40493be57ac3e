import { Group, type Mesh } from 'three';

import carModels from '../../../assets/models/car.json';
import { TRACK_WIDTH_M, WHEELBASE_M } from '../../core/vehicle/dimensions';
import { toFrontWheelAngleRad } from '../../core/vehicle/steering';
import type { VehicleState } from '../../core/vehicle/vehicleState';
import { loadModel } from '../models/mergeModels';
import type { Materials } from '../rendering/materials';
import { createMesh, LAYERS } from '../rendering/meshes';
import { WHEEL_RADIUS_M } from './carLayout';

/** The exterior of the player's car, in the car's own coordinates. */
export interface PlayerCar {
  readonly root: Group;
  showVehicle(vehicle: VehicleState, travelM: number): void;
}

export function createPlayerCar(materials: Materials): PlayerCar {
  function createPart(name: keyof typeof carModels, layer: number): Mesh {
    const mesh = createMesh(
      loadModel(carModels[name]),
      materials,
      name === 'shadow' ? 'shadow' : 'solid',
      layer,
    );
    mesh.name = name;
    return mesh;
  }

  function createAxle(forwardM: number, layer: number): Mesh[] {
    return [1, -1].map((leftSign) => {
      const wheel = createPart('wheel', layer);
      wheel.position.set(forwardM, WHEEL_RADIUS_M, (-leftSign * TRACK_WIDTH_M) / 2);
      wheel.scale.z = leftSign;
      return wheel;
    });
  }

  const frontWheels = createAxle(WHEELBASE_M, LAYERS.outsideView);
  const rearWheels = createAxle(0, LAYERS.carExterior);
  const brakeLamps = createPart('brakeLamps', LAYERS.outsideView);
  const reverseLamps = createPart('reverseLamps', LAYERS.outsideView);
  let rollRad = 0;

  return {
    root: new Group().add(
      createPart('shadow', LAYERS.carExterior),
      createPart('body', LAYERS.carExterior),
      brakeLamps,
      reverseLamps,
      ...frontWheels,
      ...rearWheels,
    ),
    showVehicle({ steeringWheelAngleDeg, brake, gear }, travelM) {
      const frontWheelAngleRad = toFrontWheelAngleRad(steeringWheelAngleDeg);
      rollRad -= travelM / WHEEL_RADIUS_M;
      for (const wheel of frontWheels) wheel.rotation.set(0, frontWheelAngleRad, rollRad);
      for (const wheel of rearWheels) wheel.rotation.z = rollRad;
      brakeLamps.visible = brake > 0;
      reverseLamps.visible = gear === 'R';
    },
  };
}
