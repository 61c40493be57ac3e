import { Box3, Vector3 } from 'three';

import { createVehicle, listDrawnPoints } from '../../../test/sceneFixtures';
import { BODY_CORNERS } from '../../core/vehicle/dimensions';
import type { VehicleState } from '../../core/vehicle/vehicleState';
import { createMaterials } from '../rendering/materials';
import { WHEEL_RADIUS_M } from './carLayout';
import { createPlayerCar } from './playerCar';

function listParts(name: string, vehicle?: Partial<VehicleState>, travelM = 0) {
  const car = createPlayerCar(createMaterials());
  car.showVehicle(createVehicle(vehicle), travelM);
  return car.root.getObjectsByProperty('name', name);
}

/** Leaves out the door mirrors, which the collision rectangle does not contain. */
function listLowerBodyPoints(): Vector3[] {
  return listDrawnPoints(listParts('body')[0]).filter(({ y }) => y < 0.9);
}

test('matches the collision rectangle within 2.5 cm', () => {
  const { min, max } = new Box3().setFromPoints(listLowerBodyPoints());
  const [frontLeft, , rearRight] = BODY_CORNERS;

  const errorsM = [
    max.x - frontLeft.forwardM,
    min.z + frontLeft.leftM,
    min.x - rearRight.forwardM,
    max.z + rearRight.leftM,
  ];

  expect(Math.max(...errorsM.map(Math.abs))).toBeLessThan(0.025);
});

test.each(BODY_CORNERS)('reaches within 15 cm of the corner %j', ({ forwardM, leftM }) => {
  const isNearCorner = ({ x, z }: Vector3) => Math.hypot(x - forwardM, z + leftM) < 0.15;

  expect(listLowerBodyPoints().some(isNearCorner)).toBe(true);
});

test('steers only the front wheels', () => {
  const wheels = listParts('wheel', { steeringWheelAngleDeg: 540 });

  expect(
    wheels.filter(({ rotation }) => rotation.y > 0.6).map(({ position }) => position.x),
  ).toEqual([2.6, 2.6]);
});

test('rolls the top of each wheel forward', () => {
  const wheels = listParts('wheel', {}, (WHEEL_RADIUS_M * Math.PI) / 2);

  const topDirections = wheels.map(({ rotation }) => new Vector3(0, 1, 0).applyEuler(rotation).x);

  expect(topDirections).toEqual(Array(4).fill(expect.closeTo(1)));
});

test('lights the brake lamps only while braking', () => {
  expect([0, 0.2].map((brake) => listParts('brakeLamps', { brake })[0].visible)).toEqual([
    false,
    true,
  ]);
});

test('lights the reverse lamps only in R', () => {
  expect(
    (['D', 'R'] as const).map((gear) => listParts('reverseLamps', { gear })[0].visible),
  ).toEqual([false, true]);
});
