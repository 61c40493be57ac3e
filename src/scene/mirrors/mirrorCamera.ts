import { MathUtils, PerspectiveCamera, Vector3 } from 'three';

import type { TrafficSide } from '../../core/course/course';
import { toWorldPoint, type LocalPoint } from '../../core/geometry/pose';
import { lerp } from '../../core/geometry/scalar';
import { RAD_PER_DEG } from '../../core/units';
import type { VehicleState } from '../../core/vehicle/vehicleState';
import { smoothValue } from '../camera/smoothing';
import { applyViewpoint, computeFocalLength, type ViewSize } from '../camera/viewpoint';
import { getDriverSideSign } from '../car/carLayout';
import { LAYERS } from '../rendering/meshes';
import type { MirrorId } from '../sceneProps';

interface MirrorMount extends LocalPoint {
  readonly heightM: number;
  readonly horizontalFieldDeg: number;
  /** The angle from straight back, away from the car. */
  readonly outwardDeg: number;
  readonly pitchDeg: number;
}

const DOOR_MOUNT = {
  forwardM: 1.98,
  heightM: 1.03,
  horizontalFieldDeg: 50,
  outwardDeg: 13,
  pitchDeg: 4,
};
const MOUNTS: Record<MirrorId, MirrorMount> = {
  left: { ...DOOR_MOUNT, leftM: 0.98 },
  right: { ...DOOR_MOUNT, leftM: -0.98 },
  rear: {
    forwardM: 1.6,
    leftM: 0,
    heightM: 1.3,
    horizontalFieldDeg: 48,
    outwardDeg: 0,
    pitchDeg: 3,
  },
};
/** Shows both the horizon and the point where the rear tire meets the road. */
const TILTED_PITCH_DEG = 16;
const TILT_DECAY_SEC = 0.3;
/** The inner mirror tilts over this range of the steering wheel angle. */
const TIGHT_TURN_RANGE_DEG = [270, 400] as const;
const NEAR_PLANE_M = 0.25;
const DRAW_DISTANCE_M = 62;
const HORIZONTAL_FLIP = new Vector3(-1, 1, 1);

interface MirrorCamera {
  /** Its projection reverses left and right, and with them the winding order of triangles. */
  readonly camera: PerspectiveCamera;
  followVehicle(vehicle: VehicleState, smoothingSec: number, size: ViewSize): void;
}

export function createMirrorCamera(mirrorId: MirrorId, trafficSide: TrafficSide): MirrorCamera {
  const mount = MOUNTS[mirrorId];
  const leftSign = Math.sign(mount.leftM);
  const isCurbSide = leftSign === -getDriverSideSign(trafficSide);
  const camera = new PerspectiveCamera();
  camera.layers.enable(LAYERS.mirrors);
  camera.layers.enable(LAYERS[`${mirrorId}Mirror`]);
  if (mirrorId !== 'rear') camera.layers.enable(LAYERS.nearGround);
  let tiltRatio = 0;

  function getTargetTiltRatio({ gear, steeringWheelAngleDeg }: VehicleState): number {
    if (gear === 'R') return isCurbSide ? 1 : 0;
    return MathUtils.smoothstep(leftSign * steeringWheelAngleDeg, ...TIGHT_TURN_RANGE_DEG);
  }

  return {
    camera,
    followVehicle(vehicle, smoothingSec, size) {
      tiltRatio = smoothValue(tiltRatio, getTargetTiltRatio(vehicle), smoothingSec, TILT_DECAY_SEC);
      const heading = vehicle.pose.heading + Math.PI - leftSign * mount.outwardDeg * RAD_PER_DEG;
      const viewpoint = {
        pose: { ...toWorldPoint(vehicle.pose, mount), heading },
        heightM: mount.heightM,
        pitchRad: lerp(mount.pitchDeg, TILTED_PITCH_DEG, tiltRatio) * RAD_PER_DEG,
        nearM: NEAR_PLANE_M,
        focalLength: computeFocalLength(size, mount.horizontalFieldDeg),
        centerX: size.width / 2,
        centerY: size.height / 2,
      };
      applyViewpoint(camera, viewpoint, size, DRAW_DISTANCE_M);
      camera.projectionMatrix.scale(HORIZONTAL_FLIP);
    },
  };
}
