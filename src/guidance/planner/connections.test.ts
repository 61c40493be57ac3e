import fc from 'fast-check';

import reference from '../../../test/fixtures/reeds-shepp-lengths.json';
import { sumLengthsM } from '../../../test/guidance/drive';
import { measureDistanceM } from '../../core/geometry/point';
import { advancePose, type Pose } from '../../core/geometry/pose';
import { wrapAngle } from '../../core/geometry/scalar';
import { computeCurvaturePerM, MIN_TURNING_RADIUS_M } from '../../core/vehicle/steering';
import { listConnections } from './connections';

const coordinate = fc.double({ min: -15, max: 15, noNaN: true });
const anyPose = fc.record({ x: coordinate, z: coordinate, heading: coordinate });

function toPose([x, y, heading]: number[]): Pose {
  return { x, z: -y, heading };
}

const referenceCases = reference.cases.map(({ start, goal, length }) => {
  const lengthsM = listConnections(toPose(start), toPose(goal), 540, reference.turningRadius).map(
    sumLengthsM,
  );
  return { excessM: Math.min(...lengthsM) - length };
});

test('every connection ends at the goal', () => {
  const property = fc.property(anyPose, anyPose, (start, goal) =>
    listConnections(start, goal, 540, MIN_TURNING_RADIUS_M).every((arcs) => {
      const end = arcs.reduce<Pose>(
        (pose, arc) =>
          advancePose(pose, arc.lengthM, computeCurvaturePerM(arc.steeringWheelAngleDeg)),
        start,
      );
      return (
        measureDistanceM(end, goal) < 1e-6 && Math.abs(wrapAngle(end.heading - goal.heading)) < 1e-6
      );
    }),
  );

  fc.assert(property, { seed: 1 });
});

test('no connection is shorter than the optimal Reeds–Shepp path', () => {
  expect(referenceCases.filter(({ excessM }) => excessM < -reference.tolerance.length)).toEqual([]);
});

test('the shortest connection is the optimal Reeds–Shepp path in 161 of 300 cases', () => {
  // The Reeds–Shepp families with four or five arcs are not generated.
  const optimalCases = referenceCases.filter(
    ({ excessM }) => excessM <= reference.tolerance.length,
  );

  expect(optimalCases.length).toBe(161);
});
