import { Vector3 } from 'three';

import { createVehicle, projectPoint } from '../../../test/sceneFixtures';
import type { TrafficSide } from '../../core/course/course';
import type { MirrorId } from '../sceneProps';
import { createMirrorCamera } from './mirrorCamera';

const SIZE = { width: 126, height: 84 };
const BEHIND_LEFT = new Vector3(-8, 0.8, -5);
const BEHIND_RIGHT = new Vector3(-8, 0.8, 5);
const LEFT_TIRE_CONTACT = new Vector3(0, 0, -0.85);
const RIGHT_TIRE_CONTACT = new Vector3(0, 0, 0.85);

function findInMirror(
  mirrorId: MirrorId,
  point: Vector3,
  vehicle = createVehicle(),
  trafficSide: TrafficSide = 'right',
) {
  const mirror = createMirrorCamera(mirrorId, trafficSide);
  mirror.followVehicle(vehicle, Infinity, SIZE);
  return projectPoint(point, mirror.camera, SIZE);
}

test("shows an object behind the car's left side in the left half of the left mirror", () => {
  expect(findInMirror('left', BEHIND_LEFT)?.x).toBeLessThan(SIZE.width / 2);
});

test("shows an object behind the car's right side in the right half of the right mirror", () => {
  expect(findInMirror('right', BEHIND_RIGHT)?.x).toBeGreaterThan(SIZE.width / 2);
});

test("does not show an object behind the car's left side in the right mirror", () => {
  expect(findInMirror('right', BEHIND_LEFT)).toBeNull();
});

test("shows the car's own side at the inner edge of a door mirror", () => {
  expect(findInMirror('left', new Vector3(0, 0.7, -0.85))?.x).toBeGreaterThan(SIZE.width * 0.75);
});

test('keeps left on the left in the rear-view mirror', () => {
  expect(findInMirror('rear', new Vector3(-10, 1, -2))?.x).toBeLessThan(SIZE.width / 2);
});

test('turns with the car', () => {
  const vehicle = createVehicle({ pose: { x: 0, z: 0, heading: Math.PI / 2 } });

  expect(findInMirror('rear', new Vector3(0, 1, 10), vehicle)?.x).toBeCloseTo(SIZE.width / 2);
});

test.each([
  { gear: 'D', steeringWheelAngleDeg: 180, trafficSide: 'right', expected: [] },
  { gear: 'D', steeringWheelAngleDeg: 540, trafficSide: 'right', expected: ['left'] },
  { gear: 'D', steeringWheelAngleDeg: -540, trafficSide: 'right', expected: ['right'] },
  { gear: 'R', steeringWheelAngleDeg: 540, trafficSide: 'right', expected: ['right'] },
  { gear: 'R', steeringWheelAngleDeg: 0, trafficSide: 'left', expected: ['left'] },
] as const)(
  'tilts $expected down to the rear tire in $gear at $steeringWheelAngleDeg degrees in $trafficSide-hand traffic',
  ({ gear, steeringWheelAngleDeg, trafficSide, expected }) => {
    const vehicle = createVehicle({ gear, steeringWheelAngleDeg });
    const contacts = { left: LEFT_TIRE_CONTACT, right: RIGHT_TIRE_CONTACT };

    const tiltedIds = (['left', 'right'] as const).filter((id) =>
      findInMirror(id, contacts[id], vehicle, trafficSide),
    );

    expect(tiltedIds).toEqual(expected);
  },
);
