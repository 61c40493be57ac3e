import { Color, MathUtils, Vector4 } from 'three';

import { toWorldPoint } from '../../core/geometry/pose';
import { PROXIMITY_RANGE_M } from '../../core/simulation/simulationState';
import { locateWarning } from '../car/locateWarning';
import { PALETTE } from '../palette';
import { getDecalTint, type Materials } from '../rendering/materials';
import { applyPose, createMesh, LAYERS, ORIGIN } from '../rendering/meshes';
import type { Guide } from './guide';
import { createRingGeometry, type Ring } from './rings';

const ARCS: readonly Ring[] = [0.14, 0.34, 0.54].map((innerRadiusM) => ({
  innerRadiusM,
  outerRadiusM: innerRadiusM + 0.11,
  color: PALETTE.white,
  alpha: 1,
  halfAngleRad: 0.95,
}));
/** On the ground, a warning at a front corner would be drawn over the roof. */
const BONNET_HEIGHT_M = 0.75;
const NEAR_TINT = toTint(PALETTE.contact);
const FAR_TINT = toTint(PALETTE.warning);
/** The shares of `PROXIMITY_RANGE_M` over which the tint changes, and the arcs fade out. */
const TINT_RATIO_RANGE = [0.25, 0.6] as const;
const FADE_RATIO_RANGE = [0.75, 1] as const;

/** Shows arcs from the body toward the nearest obstacle, which fade in and turn red as it nears. */
export function createClearanceWarning(materials: Materials): Guide {
  const root = createMesh(
    createRingGeometry([ORIGIN], ARCS),
    materials,
    'clearanceWarning',
    LAYERS.nearGround,
  );

  return {
    root,
    showFrame({ vehicle: { pose }, proximity }) {
      root.visible = proximity !== null;
      if (proximity === null) return;
      const warning = locateWarning(proximity);
      const rangeRatio = proximity.clearanceM / PROXIMITY_RANGE_M;
      applyPose(root, {
        ...toWorldPoint(pose, warning),
        heading: pose.heading + warning.bearingRad,
      });
      root.position.y = BONNET_HEIGHT_M;
      getDecalTint(materials.clearanceWarning)
        .lerpVectors(NEAR_TINT, FAR_TINT, MathUtils.smoothstep(rangeRatio, ...TINT_RATIO_RANGE))
        .setW(1 - MathUtils.smoothstep(rangeRatio, ...FADE_RATIO_RANGE));
    },
  };
}

function toTint(color: string): Vector4 {
  return new Vector4(...new Color(color).convertLinearToSRGB().toArray());
}
