import { listBoxCorners } from '../../core/geometry/box';
import { toWorldPoint } from '../../core/geometry/pose';
import { packColor } from '../rendering/packColor';
import type { PolygonBuilder } from '../rendering/PolygonBuilder';
import type { RoadEdge } from './roadEdge';

const SPACING_M = 17;
const CURB_OFFSET_M = 0.22;
const SLOT_OFFSETS_M = [-0.22, -0.11, 0, 0.11, 0.22];
const FRAME_COLOR = packColor('#8A8F9B');
const SLOT_COLOR = packColor('#2B303C');

/** Paints drain covers in the gutter of each long, straight curb. */
export function addDrains(builder: PolygonBuilder, edges: readonly RoadEdge[]): void {
  for (const { start, lengthM } of edges.flat()) {
    const addRectangle = (
      forwardM: number,
      size: { l: number; w: number },
      color: number,
    ): void => {
      const center = toWorldPoint(start, { forwardM, leftM: CURB_OFFSET_M });
      builder.addFlatPolygon(listBoxCorners({ ...start, ...center, ...size }), color);
    };
    for (let forwardM = SPACING_M / 2; forwardM < lengthM - 1; forwardM += SPACING_M) {
      addRectangle(forwardM, { l: 0.62, w: 0.38 }, FRAME_COLOR);
      for (const offsetM of SLOT_OFFSETS_M) {
        addRectangle(forwardM + offsetM, { l: 0.055, w: 0.28 }, SLOT_COLOR);
      }
    }
  }
}
