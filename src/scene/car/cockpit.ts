import { Group, type Mesh } from 'three';

import cockpitModels from '../../../assets/models/cockpit.json';
import type { TrafficSide } from '../../core/course/course';
import { lerp } from '../../core/geometry/scalar';
import type { Proximity } from '../../core/simulation/obstacleIndex';
import { RAD_PER_DEG } from '../../core/units';
import { BODY_CENTER_FORWARD_M } from '../../core/vehicle/dimensions';
import { getSpeedKmh } from '../../core/vehicle/vehicleState';
import { loadModel } from '../models/mergeModels';
import type { Materials } from '../rendering/materials';
import { createMesh, LAYERS } from '../rendering/meshes';
import type { SceneFrame } from '../sceneProps';
import {
  CAR_ICON_SCALE,
  DIAL_OFFSET_M,
  DIAL_START_ANGLE_RAD,
  EYE_POINT,
  getDriverSideSign,
  INSTRUMENTS_MOUNT,
  STEERING_WHEEL_MOUNT,
  type Mount,
} from './carLayout';
import { locateWarning } from './locateWarning';

const SPEEDOMETER_RANGE_KMH = 60;
/** The share of the tachometer's range at idle and at full throttle. */
const TACHOMETER_RATIOS = [0.12, 0.6] as const;
/** Facing forward, the mirror images replace the door mirrors. Past this yaw both are shown. */
const DOOR_MIRROR_LOOK_YAW_RAD = 0.2;

/** The interior of the player's car, in the car's own coordinates. */
interface Cockpit {
  readonly root: Group;
  showFrame(frame: SceneFrame): void;
}

export function createCockpit(trafficSide: TrafficSide, materials: Materials): Cockpit {
  const driverSideSign = getDriverSideSign(trafficSide);
  const steeringColumn = createMount(STEERING_WHEEL_MOUNT, driverSideSign);
  const instruments = createMount(INSTRUMENTS_MOUNT, driverSideSign);
  const root = new Group().add(steeringColumn, instruments);

  function addPart(name: keyof typeof cockpitModels, parent: Group): Mesh {
    const mesh = createMesh(loadModel(cockpitModels[name]), materials, 'solid', LAYERS.cockpitView);
    mesh.name = name;
    parent.add(mesh);
    return mesh;
  }

  addPart('cabin', root).scale.z = driverSideSign;
  const doorMirrors = addPart('doorMirrors', root);
  const steeringWheel = addPart('steeringWheel', steeringColumn);
  const warningArcs = addPart('warningArcs', instruments);
  const tachometerNeedle = addPart('needle', instruments).translateZ(DIAL_OFFSET_M);
  const speedometerNeedle = addPart('needle', instruments).translateZ(-DIAL_OFFSET_M);

  function showProximity(proximity: Proximity | null): void {
    warningArcs.visible = proximity !== null;
    if (proximity === null) return;
    const { forwardM, leftM, bearingRad } = locateWarning(proximity);
    warningArcs.position
      .set(0, forwardM - BODY_CENTER_FORWARD_M, leftM)
      .multiplyScalar(CAR_ICON_SCALE);
    warningArcs.rotation.x = bearingRad;
  }

  return {
    root,
    showFrame({ vehicle, lookYawRad, proximity }) {
      steeringWheel.rotation.x = vehicle.steeringWheelAngleDeg * RAD_PER_DEG;
      tachometerNeedle.rotation.x = toNeedleAngleRad(lerp(...TACHOMETER_RATIOS, vehicle.throttle));
      speedometerNeedle.rotation.x = toNeedleAngleRad(getSpeedKmh(vehicle) / SPEEDOMETER_RANGE_KMH);
      doorMirrors.visible = Math.abs(lookYawRad) > DOOR_MIRROR_LOOK_YAW_RAD;
      showProximity(proximity);
    },
  };
}

/** Returns a group whose +x points at the driver and whose +z points left. */
function createMount({ forwardM, heightM, tiltRad }: Mount, driverSideSign: number): Group {
  const group = new Group();
  group.position.set(forwardM, heightM, -driverSideSign * EYE_POINT.lateralM);
  group.rotation.set(0, Math.PI, tiltRad);
  return group;
}

function toNeedleAngleRad(rangeRatio: number): number {
  return lerp(DIAL_START_ANGLE_RAD, -DIAL_START_ANGLE_RAD, rangeRatio);
}
