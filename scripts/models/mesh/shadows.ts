import { Vector3 } from 'three';

import { PALETTE } from '../../../src/scene/palette';
import { createRange, FULL_TURN_RAD, computeSignedPower, type Triple } from './math';
import type { ModelBuilder } from './ModelBuilder';

const SOFT_SHADOW_ALPHA = 0.27;
export const HARD_SHADOW_ALPHA = SOFT_SHADOW_ALPHA * 0.8;

/** Only the sunlit faces of a flattened box pass face culling, so no point is darkened twice. */
export function addBoxShadow(builder: ModelBuilder, position: Triple, size: Triple): void {
  builder.addBox(position, size, PALETTE.shadow, { alpha: HARD_SHADOW_ALPHA });
}

export function addPoleShadow(
  builder: ModelBuilder,
  radiusM: number,
  heightM: number,
  topRadiusM = radiusM,
): void {
  builder.addCylinder([0, 0, 0], [radiusM, topRadiusM, heightM], PALETTE.shadow, {
    segmentCount: 4,
    alpha: HARD_SHADOW_ALPHA,
  });
}

/** Adds a horizontal cross-section of an object, whose edge fades over `penumbraM`. */
export function addSoftShadow(
  builder: ModelBuilder,
  position: Triple,
  [widthM, lengthM]: readonly [number, number],
  { penumbraM = 0.4, alpha = SOFT_SHADOW_ALPHA, roundness = 1, segmentCount = 10 } = {},
): void {
  const [outerRing, innerRing, center] = [0, 1, 2];
  const anglesRad = createRange(0, FULL_TURN_RAD, segmentCount);
  builder
    .withTransform({ position })
    .addGrid(anglesRad, [outerRing, innerRing, center], (angleRad, ring) => {
      const marginM = ring === outerRing ? penumbraM : 0;
      const x = computeSignedPower(Math.sin(angleRad), roundness) * (widthM / 2 + marginM);
      const z = computeSignedPower(Math.cos(angleRad), roundness) * (lengthM / 2 + marginM);
      return {
        position: ring === center ? new Vector3() : new Vector3(x, 0, z),
        color: PALETTE.shadow,
        alpha: ring === outerRing ? 0 : alpha,
      };
    });
}
