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
  const createTurn = (side: number, turnRad: number): Arc => ({
    lengthM: wrapAngle(turnRad) * side * radiusM,
    steeringWheelAngleDeg: side * lockDeg,
  });

  const connections: Arc[][] = [];
  for (const firstSide of SIGNS) {
    for (const lastSide of SIGNS) {
      // The vector from the center of the first turn to the center of the last.
      const deltaX = forwardM - lastSide * radiusM * Math.sin(goalHeading);
      const deltaY = leftM + (lastSide * Math.cos(goalHeading) - firstSide) * radiusM;
      const distanceM = Math.hypot(deltaX, deltaY);
      const direction = Math.atan2(deltaY, deltaX);
      const offsetM = (lastSide - firstSide) * radiusM;

      for (const sign of SIGNS) {
        if (distanceM >= Math.abs(offsetM)) {
          const lengthM = sign * Math.sqrt(distanceM * distanceM - offsetM * offsetM);
          const lineHeading = direction - Math.atan2(offsetM, lengthM);
          connections.push([
            createTurn(firstSide, lineHeading),
            { lengthM, steeringWheelAngleDeg: 0 },
            createTurn(lastSide, goalHeading - lineHeading),
          ]);
        }
        if (firstSide === lastSide && distanceM <= 4 * radiusM) {
          const middleHeading = sign > 0 ? direction : direction + Math.PI;
          const halfTurnRad = -sign * firstSide * Math.asin(distanceM / (4 * radiusM));
          connections.push([
            createTurn(firstSide, middleHeading - halfTurnRad),
            createTurn(-firstSide, 2 * halfTurnRad),
            createTurn(lastSide, goalHeading - middleHeading - halfTurnRad),
          ]);
        }
      }
    }
  }
  return connections;
}
