import type { Point } from '../../core/geometry/point';
import { packColor } from '../rendering/packColor';
import { TILE_CENTER, type PolygonBuilder, type PolygonVertex } from '../rendering/PolygonBuilder';
import type { EdgeStrip, ProfilePoint } from './edgeProfiles';
import { offsetRoadEdge, type RoadEdge } from './roadEdge';

/** The path of one profile point along an edge. */
interface StripSide {
  readonly points: readonly Point[];
  readonly y: number;
  readonly color: number;
  readonly tileRow: number;
}

export function addEdgeStrips(
  builder: PolygonBuilder,
  edges: readonly RoadEdge[],
  strips: readonly EdgeStrip[],
): void {
  for (const strip of strips) {
    for (const edge of edges) addEdgeStrip(builder, edge, strip);
  }
}

function addEdgeStrip(builder: PolygonBuilder, edge: RoadEdge, strip: EdgeStrip): void {
  const { tiles, isGrass } = strip;
  const hasTileRows = tiles !== undefined && tiles.rowCount > 1;
  const inner = traceSide(edge, strip.inner, hasTileRows ? 0 : TILE_CENTER);
  const outer = traceSide(edge, strip.outer, hasTileRows ? tiles.rowCount : TILE_CENTER);
  const riseM = strip.outer.heightM - strip.inner.heightM;
  const widthM = strip.outer.setbackM - strip.inner.setbackM;

  edge.forEach(({ start, startDistanceM }, index) => {
    const cos = Math.cos(start.heading);
    const sin = Math.sin(start.heading);
    const createVertex = (
      { points, y, color, tileRow }: StripSide,
      pointIndex: number,
    ): PolygonVertex => {
      const { x, z } = points[pointIndex % points.length];
      const distanceM = startDistanceM + (x - start.x) * cos - (z - start.z) * sin;
      const tileColumn = tiles ? distanceM / tiles.lengthM : TILE_CENTER;
      return { x, y, z, color, pattern: [tileColumn, tileRow, isGrass ? 1 : 0] };
    };
    builder.addPolygon(
      [
        createVertex(inner, index),
        createVertex(outer, index),
        createVertex(outer, index + 1),
        createVertex(inner, index + 1),
      ],
      [-sin * riseM, widthM, -cos * riseM],
    );
  });
}

function traceSide(
  edge: RoadEdge,
  { setbackM, heightM, color }: ProfilePoint,
  tileRow: number,
): StripSide {
  return { points: offsetRoadEdge(edge, setbackM), y: heightM, color: packColor(color), tileRow };
}
