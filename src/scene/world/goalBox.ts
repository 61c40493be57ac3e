import { Color } from 'three';

import { listBoxCorners, type Box } from '../../core/geometry/box';
import { toWorldPoint } from '../../core/geometry/pose';
import { PALETTE } from '../palette';
import { packColor } from '../rendering/packColor';
import type { PolygonBuilder } from '../rendering/PolygonBuilder';

const GLOW_WIDTH_M = 0.45;
const FILL_TINT_RATIO = 0.27;
const EDGE_TINT_RATIO = 0.6;
const BRACKET_ARMS = [
  { l: 0.75, w: 0.13 },
  { l: 0.13, w: 0.6 },
];

/** Paints `goal` on the asphalt: a fill that is brighter at its edge, and corner brackets. */
export function addGoalBox(builder: PolygonBuilder, goal: Box): void {
  const fill = { ...goal, w: goal.w - 2 * GLOW_WIDTH_M, l: goal.l - 2 * GLOW_WIDTH_M };
  const inner = listBoxCorners(fill).map((point) => ({
    ...point,
    color: tintAsphalt(FILL_TINT_RATIO),
  }));
  const outer = listBoxCorners(goal).map((point) => ({
    ...point,
    color: tintAsphalt(EDGE_TINT_RATIO),
  }));
  builder.addPolygon(inner);
  outer.forEach((corner, index) => {
    const nextIndex = (index + 1) % outer.length;
    builder.addPolygon([corner, outer[nextIndex], inner[nextIndex], inner[index]]);
  });
  for (const forwardSign of [-1, 1]) {
    for (const leftSign of [-1, 1]) addBracket(builder, goal, forwardSign, leftSign);
  }
}

function addBracket(
  builder: PolygonBuilder,
  goal: Box,
  forwardSign: number,
  leftSign: number,
): void {
  for (const arm of BRACKET_ARMS) {
    const center = toWorldPoint(goal, {
      forwardM: (forwardSign * (goal.l - arm.l)) / 2,
      leftM: (leftSign * (goal.w - arm.w)) / 2,
    });
    builder.addFlatPolygon(listBoxCorners({ ...goal, ...center, ...arm }), tintAsphalt(1));
  }
}

function tintAsphalt(goalRatio: number): number {
  return packColor(new Color(PALETTE.asphalt).lerp(new Color(PALETTE.goal), goalRatio));
}
