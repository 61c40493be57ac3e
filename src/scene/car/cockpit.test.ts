import { Box3, PerspectiveCamera, Vector3 } from 'three';

import {
  createFrame,
  createProximity,
  createVehicle,
  isPointHidden,
  LANDSCAPE,
  listDrawnPoints,
} from '../../../test/sceneFixtures';
import type { TrafficSide } from '../../core/course/course';
import { FRONT_BUMPER_FORWARD_M } from '../../core/vehicle/dimensions';
import { NO_SMOOTHING } from '../camera/cameraInput';
import { createCockpitCamera } from '../camera/cockpitCamera';
import { applyViewpoint } from '../camera/viewpoint';
import { createMaterials } from '../rendering/materials';
import type { SceneFrame } from '../sceneProps';
import { createCockpit } from './cockpit';

function createCockpitView(trafficSide: TrafficSide, overrides?: Partial<SceneFrame>) {
  const frame = createFrame(overrides);
  const { root, showFrame } = createCockpit(trafficSide, createMaterials());
  const camera = new PerspectiveCamera();
  const input = { ...frame, ...LANDSCAPE, ...NO_SMOOTHING, isReplay: false };
  showFrame(frame);
  root.updateMatrixWorld();
  camera.layers.enableAll();
  applyViewpoint(camera, createCockpitCamera(trafficSide)(input), LANDSCAPE.viewSize, 100);
  return {
    eye: camera.position,
    getPart: (name: string) => root.getObjectsByProperty('name', name)[0],
    isGroundHidden: (forwardM: number, leftM: number) =>
      isPointHidden(new Vector3(forwardM, 0, -leftM), camera, root),
  };
}

describe.each([
  { trafficSide: 'right', driverLeftSign: 1 },
  { trafficSide: 'left', driverLeftSign: -1 },
] as const)('in $trafficSide-hand traffic', ({ trafficSide, driverLeftSign }) => {
  test('hides 4 m of road ahead of the bumper', () => {
    const { isGroundHidden } = createCockpitView(trafficSide);

    expect([3.8, 4.3].map((gapM) => isGroundHidden(FRONT_BUMPER_FORWARD_M + gapM, 0))).toEqual([
      true,
      false,
    ]);
  });

  test("hides about 1 m of road on the driver's side", () => {
    const { isGroundHidden } = createCockpitView(trafficSide);

    expect([0.9, 1.6].map((gapM) => isGroundHidden(1.1, driverLeftSign * (0.85 + gapM)))).toEqual([
      true,
      false,
    ]);
  });

  test('hides about 4 m of road on the curb side', () => {
    const { isGroundHidden } = createCockpitView(trafficSide);

    expect([3.6, 4.7].map((gapM) => isGroundHidden(1.1, -driverLeftSign * (0.85 + gapM)))).toEqual([
      true,
      false,
    ]);
  });

  test('turns the top of the steering wheel to the left for a left turn', () => {
    const { getPart } = createCockpitView(trafficSide, {
      vehicle: createVehicle({ steeringWheelAngleDeg: 90 }),
    });

    expect(
      new Vector3(0, 1, 0).transformDirection(getPart('steeringWheel').matrixWorld).z,
    ).toBeCloseTo(-1);
  });

  test('shows an obstacle on the left to the left of the car icon', () => {
    const { eye, getPart } = createCockpitView(trafficSide, {
      proximity: createProximity(0, 1.05),
    });

    expect(new Box3().setFromPoints(listDrawnPoints(getPart('warningArcs'))).max.z).toBeCloseTo(
      eye.z - 0.012,
    );
  });
});
