import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import type { Course } from '../../core/course/course';
import { measureSegmentDistanceM } from '../../core/geometry/point';
import { COLORS, MAP_COLORS } from '../../ui/theme';
import { CarShape } from './CarShape';
import type { MapViewport } from './mapViewport';
import { toPolygonsPath, toPoseTransform } from './svgGeometry';
import { TreeShape, type Tree } from './TreeShape';

const PARKED_CAR_COLORS = ['#E8B84A', '#DDE1E8', '#D9604F', '#7FA89A'];
const PAVEMENT_WIDTH_M = 1.6;
const TREE_CANDIDATE_COUNT = 17;
/** The increments of the R2 sequence, which spreads points evenly without a visible grid. */
const SEQUENCE_INCREMENT = { x: 0.7548777, z: 0.5698403 };

/** Everything on a map that does not move. Units are meters. */
export function MapGround({
  course,
  viewport,
}: {
  course: Course;
  viewport: MapViewport;
}): ReactElement {
  const { road, goal, surroundings } = course;
  const roadPath = toPolygonsPath([road.boundary, ...road.islands]);
  const hasPavement = surroundings === 'street' || surroundings === 'carPark';
  return (
    <G strokeLinejoin="round">
      {listTrees(course, viewport).map((tree) => (
        <TreeShape key={tree.variant} {...tree} />
      ))}
      <Path
        d={roadPath}
        fill="none"
        stroke={hasPavement ? MAP_COLORS.pavement : MAP_COLORS.grassEdge}
        strokeWidth={hasPavement ? 2 * PAVEMENT_WIDTH_M : 1}
      />
      <Path
        d={roadPath}
        fill="none"
        stroke={surroundings === 'walledLane' ? MAP_COLORS.wall : MAP_COLORS.curb}
        strokeWidth={0.56}
      />
      <Path d={roadPath} fill={MAP_COLORS.road} />
      <Path d={toPolygonsPath(course.markings)} fill={COLORS.white} opacity={0.45} />
      {goal !== null && (
        <G transform={toPoseTransform(goal)}>
          <Rect
            x={-goal.l / 2}
            y={-goal.w / 2}
            width={goal.l}
            height={goal.w}
            rx={0.4}
            fill={COLORS.goal}
            fillOpacity={0.22}
            stroke={COLORS.goal}
            strokeWidth={2 * viewport.metersPerPoint}
          />
        </G>
      )}
      {course.obstacles.map((obstacle, index) =>
        obstacle.kind === 'parkedCar' ? (
          <CarShape
            key={index}
            center={obstacle}
            color={PARKED_CAR_COLORS[index % PARKED_CAR_COLORS.length]}
          />
        ) : (
          <Circle key={index} cx={obstacle.x} cy={obstacle.z} r={0.24} fill={MAP_COLORS.cone} />
        ),
      )}
    </G>
  );
}

/** A tree in the middle of a wide road passes this filter, and the road is drawn over it. */
function listTrees({ curbs }: Course, viewport: MapViewport): Tree[] {
  return Array.from({ length: TREE_CANDIDATE_COUNT }, (_, index) => ({
    x: viewport.minX + ((0.5 + index * SEQUENCE_INCREMENT.x) % 1) * viewport.widthM,
    z: viewport.minZ + ((0.5 + index * SEQUENCE_INCREMENT.z) % 1) * viewport.heightM,
    radius: (0.6 + 5 * viewport.metersPerPoint) * (1 + (index % 3) * 0.25),
    variant: index,
  })).filter((tree) =>
    curbs.every((curb) => measureSegmentDistanceM(tree, curb) > tree.radius + PAVEMENT_WIDTH_M),
  );
}
