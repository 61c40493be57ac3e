import { toLocalPoint, type Pose } from '../../core/geometry/pose';
import { wrapAngle } from '../../core/geometry/scalar';
import type { Arc } from './arc';

const SIGNS = [1, -1];

/**
 * Returns the turn–line–turn and turn–turn–turn paths from `start` to `goal`, without regard to
 * obstacles. Each of the three arcs can be in either gear, so these are the Reeds–Shepp families
 * CSC and CCC, with a gear change allowed at every joint. `radiusM` belongs to `lockDeg`.
 */
export function listConnections(
  start: Pose,
  goal: Pose,
  lockDeg: number,
  radiusM: number,
): Arc[][] {
  const { forwardM, leftM } = toLocalPoint(start, goal);
  const goalHeading = goal.heading - start.heading;
  const createTurn = (sideSign: number, turnRad: number): Arc => ({
    lengthM: wrapAngle(turnRad) * sideSign * radiusM,
    steeringWheelAngleDeg: sideSign * lockDeg,
  });

  const connections: Arc[][] = [];
  for (const firstSideSign of SIGNS) {
    for (const lastSideSign of SIGNS) {
      // The vector from the center of the first turn to the center of the last.
      const deltaX = forwardM - lastSideSign * radiusM * Math.sin(goalHeading);
      const deltaY = leftM + (lastSideSign * Math.cos(goalHeading) - firstSideSign) * radiusM;
      const distanceM = Math.hypot(deltaX, deltaY);
      const directionRad = Math.atan2(deltaY, deltaX);
      const offsetM = (lastSideSign - firstSideSign) * radiusM;

      for (const sign of SIGNS) {
        if (distanceM >= Math.abs(offsetM)) {
          const lengthM = sign * Math.sqrt(distanceM * distanceM - offsetM * offsetM);
          const lineHeading = directionRad - Math.atan2(offsetM, lengthM);
          connections.push([
            createTurn(firstSideSign, lineHeading),
            { lengthM, steeringWheelAngleDeg: 0 },
            createTurn(lastSideSign, goalHeading - lineHeading),
          ]);
        }
        if (firstSideSign === lastSideSign && distanceM <= 4 * radiusM) {
          const middleHeading = sign > 0 ? directionRad : directionRad + Math.PI;
          const halfTurnRad = -sign * firstSideSign * Math.asin(distanceM / (4 * radiusM));
          connections.push([
            createTurn(firstSideSign, middleHeading - halfTurnRad),
            createTurn(-firstSideSign, 2 * halfTurnRad),
            createTurn(lastSideSign, goalHeading - middleHeading - halfTurnRad),
          ]);
        }
      }
    }
  }
  return connections;
}
