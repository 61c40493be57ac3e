import { Vector3 } from 'three';

import { PALETTE } from '../../../src/scene/palette';
import { createRange, FULL_TURN_RAD, raiseKeepingSign, type Triple } from './math';
import type { ModelBuilder } from './ModelBuilder';

export const SHADOW_ALPHA = 0.27;

/** Only the sunlit faces of a flattened box pass face culling, so no point is darkened twice. */
export function addBoxShadow(builder: ModelBuilder, position: Triple, size: Triple): void {
  builder.addBox(position, size, PALETTE.shadow, { alpha: SHADOW_ALPHA * 0.8 });
}

export function addPoleShadow(
  builder: ModelBuilder,
  radius: number,
  height: number,
  topRadius = radius,
): void {
  builder.addCylinder([0, 0, 0], [radius, topRadius, height], PALETTE.shadow, {
    segmentCount: 4,
    alpha: SHADOW_ALPHA * 0.8,
  });
}

/** Adds a horizontal cross-section of an object, whose edge fades over `penumbra` meters. */
export function addSoftShadow(
  builder: ModelBuilder,
  position: Triple,
  [width, length]: readonly [number, number],
  { penumbra = 0.4, alpha = SHADOW_ALPHA, roundness = 1, segmentCount = 10 } = {},
): void {
  const [outerRing, innerRing, center] = [0, 1, 2];
  const angles = createRange(0, FULL_TURN_RAD, segmentCount);
  builder
    .withTransform({ position })
    .addGrid(angles, [outerRing, innerRing, center], (angle, ring) => {
      const margin = ring === outerRing ? penumbra : 0;
      const x = raiseKeepingSign(Math.sin(angle), roundness) * (width / 2 + margin);
      const z = raiseKeepingSign(Math.cos(angle), roundness) * (length / 2 + margin);
      return {
        position: ring === center ? new Vector3() : new Vector3(x, 0, z),
        color: PALETTE.shadow,
        alpha: ring === outerRing ? 0 : alpha,
      };
    });
}
