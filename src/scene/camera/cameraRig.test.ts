import { createVehicle, LANDSCAPE } from '../../../test/sceneFixtures';
import { listBoxCorners } from '../../core/geometry/box';
import { listEdges } from '../../core/geometry/point';
import { advancePose } from '../../core/geometry/pose';
import { CAMERA_MODES, type CameraMode } from '../../core/settings/cameraMode';
import { ORIGIN } from '../rendering/meshes';
import { CLEAR_ZONE_M, createRoadMap } from '../world/roadMap';
import { NO_SMOOTHING, type CameraInput } from './cameraInput';
import { createCameraRig } from './cameraRig';

const ROAD_MAP = createRoadMap(listEdges(listBoxCorners({ ...ORIGIN, w: 100, l: 100 })));
const JUMP: CameraInput = {
  ...LANDSCAPE,
  vehicle: createVehicle(),
  lookYawRad: 0,
  isReplay: false,
  ...NO_SMOOTHING,
};

function getSettledViewpoint(mode: CameraMode, overrides?: Partial<CameraInput>) {
  return createCameraRig('right', ROAD_MAP).followVehicle({ ...JUMP, ...overrides }, mode, true);
}

function changeToTopDown(elapsedSec: number, isAnimated: boolean) {
  const rig = createCameraRig('right', ROAD_MAP);
  rig.followVehicle(JUMP, 'chase', isAnimated);
  return rig.followVehicle(
    { ...JUMP, smoothingSec: elapsedSec, smoothingM: 0 },
    'topDown',
    isAnimated,
  );
}

/** Returns the viewpoint after one second on an arc at `speedMps`. */
function driveArc(mode: CameraMode, speedMps: number, framesPerSec = 60) {
  const rig = createCameraRig('right', ROAD_MAP);
  const smoothingM = speedMps / framesPerSec;
  let viewpoint = rig.followVehicle(JUMP, mode, true);
  for (let index = 1; index <= framesPerSec; index++) {
    const vehicle = createVehicle({
      pose: advancePose(ORIGIN, index * smoothingM, 0.2),
      steeringWheelAngleDeg: 400,
      gear: speedMps < 0 ? 'R' : 'D',
    });
    viewpoint = rig.followVehicle(
      { ...JUMP, vehicle, smoothingSec: 1 / framesPerSec, smoothingM },
      mode,
      true,
    );
  }
  return viewpoint;
}

test.each(CAMERA_MODES)('turns the %s camera equally at 20 and 120 frames a second', (mode) => {
  const differenceRad = driveArc(mode, 2, 20).pose.heading - driveArc(mode, 2, 120).pose.heading;

  expect(Math.abs(differenceRad)).toBeLessThan(0.01);
});

test('raises the chase camera in R equally at 20 and 120 frames a second', () => {
  expect(
    Math.abs(driveArc('chase', -1, 20).heightM - driveArc('chase', -1, 120).heightM),
  ).toBeLessThan(0.05);
});

test('does not turn the top-down camera in R', () => {
  expect(driveArc('topDown', -2).pose.heading).toBeCloseTo(0);
});

test('keeps the chase camera in the clear zone when the car faces away from a curb', () => {
  const vehicle = createVehicle({ pose: { ...ORIGIN, x: -49 } });

  expect(getSettledViewpoint('chase', { vehicle }).pose.x).toBeCloseTo(-50 - CLEAR_ZONE_M);
});

test('looks down more steeply in a replay', () => {
  expect(getSettledViewpoint('chase', { isReplay: true }).pitchRad).toBeGreaterThan(Math.PI / 4);
});

test('leads the cockpit camera into a forward turn', () => {
  const vehicle = createVehicle({ steeringWheelAngleDeg: 540 });

  expect(getSettledViewpoint('cockpit', { vehicle }).pose.heading).toBeGreaterThan(0.1);
});

test('turns the cockpit camera by lookYawRad', () => {
  expect(getSettledViewpoint('cockpit', { lookYawRad: -2.6 }).pose.heading).toBeCloseTo(-2.6);
});

test('is halfway through a camera change after 175 ms', () => {
  const expectedHeightM =
    (getSettledViewpoint('chase').heightM + getSettledViewpoint('topDown').heightM) / 2;

  expect(changeToTopDown(0.175, true).heightM).toBeCloseTo(expectedHeightM);
});

test('ends a camera change after 350 ms', () => {
  expect(changeToTopDown(0.35, true)).toEqual(getSettledViewpoint('topDown'));
});

test('changes the camera at once without animation', () => {
  expect(changeToTopDown(0.01, false)).toEqual(getSettledViewpoint('topDown'));
});
