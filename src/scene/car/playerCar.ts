import { Group, type Mesh } from 'three';

import carModels from '../../../assets/models/car.json';
import { TRACK_WIDTH_M, WHEELBASE_M } from '../../core/vehicle/dimensions';
import { toFrontWheelAngleRad } from '../../core/vehicle/steering';
import type { VehicleState } from '../../core/vehicle/vehicleState';
import { loadModel } from '../models/mergeModels';
import type { Materials } from '../rendering/materials';
import { createMesh, LAYERS, type Layer } from '../rendering/meshes';
import { WHEEL_RADIUS_M } from './carLayout';

/** The exterior of the player's car, in the car's own coordinates. */
interface PlayerCar {
  readonly root: Group;
  showVehicle(vehicle: VehicleState, travelM: number): void;
}

export function createPlayerCar(materials: Materials): PlayerCar {
  function createPart(name: keyof typeof carModels, layer: Layer = LAYERS.outsideView): Mesh {
    const mesh = createMesh(loadModel(carModels[name]), materials, 'solid', layer);
    mesh.name = name;
    return mesh;
  }

  function createAxle(forwardM: number): Mesh[] {
    return [1, -1].map((leftSign) => {
      const wheel = createPart('wheel');
      wheel.position.set(forwardM, WHEEL_RADIUS_M, (-leftSign * TRACK_WIDTH_M) / 2);
      wheel.scale.z = leftSign;
      return wheel;
    });
  }

  const frontWheels = createAxle(WHEELBASE_M);
  const rearWheels = createAxle(0);
  const brakeLamps = createPart('brakeLamps');
  const reverseLamps = createPart('reverseLamps');
  const shadow = createMesh(loadModel(carModels.shadow), materials, 'shadow', LAYERS.nearGround);
  const leftSide = createPart('side', LAYERS.leftMirror);
  const rightSide = createPart('side', LAYERS.rightMirror);
  rightSide.scale.z = -1;
  let rollRad = 0;

  return {
    root: new Group().add(
      shadow,
      createPart('body'),
      leftSide,
      rightSide,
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
