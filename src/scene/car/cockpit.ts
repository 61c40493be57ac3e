import { Group, type Mesh } from 'three';

import cockpitModels from '../../../assets/models/cockpit.json';
import type { TrafficSide } from '../../core/course/course';
import { lerp } from '../../core/geometry/scalar';
import { RAD_PER_DEG } from '../../core/units';
import { getSpeedKmh, type VehicleState } from '../../core/vehicle/vehicleState';
import { loadModel } from '../models/mergeModels';
import type { Materials } from '../rendering/materials';
import { createMesh, LAYERS } from '../rendering/meshes';
import { DIAL_OFFSET_M, DIAL_START_ANGLE_RAD, EYE_POINT, getDriverSideSign } from './carLayout';

interface Mount {
  readonly forwardM: number;
  readonly heightM: number;
  readonly tiltRad: number;
}

const STEERING_WHEEL_MOUNT: Mount = { forwardM: 1.67, heightM: 0.865, tiltRad: 0.38 };
const INSTRUMENTS_MOUNT: Mount = { forwardM: 1.825, heightM: 0.905, tiltRad: 0.25 };
const SPEEDOMETER_RANGE_KMH = 60;
/** Facing forward, the mirror images replace the door mirrors. Past this yaw both are shown. */
const DOOR_MIRROR_LOOK_YAW_RAD = 0.2;

/** The interior of the player's car, in the car's own coordinates. */
export interface Cockpit {
  readonly root: Group;
  showVehicle(vehicle: VehicleState, lookYawRad: number): void;
}

export function createCockpit(trafficSide: TrafficSide, materials: Materials): Cockpit {
  const driverSideSign = getDriverSideSign(trafficSide);
  const root = new Group();

  function addPart(name: keyof typeof cockpitModels): Mesh {
    const mesh = createMesh(loadModel(cockpitModels[name]), materials, 'solid', LAYERS.mainView);
    mesh.name = name;
    root.add(mesh);
    return mesh;
  }

  /** Adds a part that faces the driver, who sees its `rotation.x` as counterclockwise. */
  function addControl(name: keyof typeof cockpitModels, mount: Mount, rightM = 0): Mesh {
    const mesh = addPart(name);
    mesh.position.set(mount.forwardM, mount.heightM, rightM - driverSideSign * EYE_POINT.lateralM);
    mesh.rotation.set(0, Math.PI, mount.tiltRad, 'YZX');
    return mesh;
  }

  addPart('cabin').scale.z = driverSideSign;
  addControl('instruments', INSTRUMENTS_MOUNT);
  const tachometerNeedle = addControl('needle', INSTRUMENTS_MOUNT, -DIAL_OFFSET_M);
  const speedometerNeedle = addControl('needle', INSTRUMENTS_MOUNT, DIAL_OFFSET_M);
  const steeringWheel = addControl('steeringWheel', STEERING_WHEEL_MOUNT);
  const doorMirrors = addPart('doorMirrors');

  return {
    root,
    showVehicle(vehicle, lookYawRad) {
      steeringWheel.rotation.x = vehicle.steeringWheelAngleDeg * RAD_PER_DEG;
      tachometerNeedle.rotation.x = toNeedleAngleRad(lerp(0.12, 0.6, vehicle.throttle));
      speedometerNeedle.rotation.x = toNeedleAngleRad(getSpeedKmh(vehicle) / SPEEDOMETER_RANGE_KMH);
      doorMirrors.visible = Math.abs(lookYawRad) > DOOR_MIRROR_LOOK_YAW_RAD;
    },
  };
}

function toNeedleAngleRad(rangeRatio: number): number {
  return lerp(DIAL_START_ANGLE_RAD, -DIAL_START_ANGLE_RAD, rangeRatio);
}
