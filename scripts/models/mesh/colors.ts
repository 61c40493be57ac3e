import { Color, type ColorRepresentation } from 'three';

import { clamp } from '../../../src/core/geometry/scalar';

export function mixColors(
  start: ColorRepresentation,
  end: ColorRepresentation,
  ratio: number,
): Color {
  return new Color(start).lerp(new Color(end), clamp(ratio, 0, 1));
}

export function scaleColor(color: ColorRepresentation, factor: number): Color {
  return new Color(color).multiplyScalar(factor);
}
