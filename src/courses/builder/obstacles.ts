import type { Obstacle } from '../../core/course/course';
import type { Point } from '../../core/geometry/point';
import type { Pose } from '../../core/geometry/pose';
import { BODY_LENGTH_M, BODY_WIDTH_M } from '../../core/vehicle/dimensions';

export function createParkedCar(center: Pose): Obstacle {
  return { kind: 'parkedCar', ...center, w: BODY_WIDTH_M, l: BODY_LENGTH_M };
}

export function createCone({ x, z }: Point): Obstacle {
  return { kind: 'cone', x, z, heading: 0, w: 0.36, l: 0.36 };
}

export function createPole({ x, z }: Point): Obstacle {
  return { kind: 'pole', x, z, heading: 0, w: 0.08, l: 0.08 };
}
