import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import type { Pose } from '../../core/geometry/pose';
import { BODY_LENGTH_M } from '../../core/vehicle/dimensions';
import { COLORS, MAP_COLORS } from '../../ui/theme';
import { toPoseTransform } from './svgGeometry';

const BODY_PATH =
  'M-36 -18H26C39 -18 44 -11 44 0C44 11 39 18 26 18H-36C-42 18 -44 12 -44 0C-44 -12 -42 -18 -36 -18Z';
const SHAPE_LENGTH = 88;

interface CarShapeProps {
  /** The center of the body. */
  readonly center: Pose;
  /** In the units of the enclosing SVG, which are meters on a map. */
  readonly length?: number;
  /** The default is the player's car, which carries a learner's plate. */
  readonly color?: string;
}

export function CarShape({
  center,
  length = BODY_LENGTH_M,
  color = MAP_COLORS.player,
}: CarShapeProps): ReactElement {
  return (
    <G transform={`${toPoseTransform(center)} scale(${length / SHAPE_LENGTH})`} fill="none">
      <Path d={BODY_PATH} transform="translate(1.5 3)" fill={COLORS.neutral900} opacity={0.28} />
      <Rect x={13} y={-22} width={5} height={44} rx={2.5} fill={color} />
      <Path d={BODY_PATH} fill={color} />
      <Path
        d="M-31 -13C-20 -15.5 10 -15.5 20 -14.5C25.5 -6 25.5 6 20 14.5C10 15.5 -20 15.5 -31 13C-35 6 -35 -6 -31 -13Z"
        fill="#1B2534"
      />
      <Path
        d="M-31 -13.5L-23 -11M-31 13.5L-23 11M20 -15L8 -11M20 15L8 11M-7 -16V16"
        stroke={color}
        strokeWidth={2}
      />
      <Rect x={-25} y={-11.7} width={35} height={23.4} rx={5} fill={color} />
      <Rect x={-25} y={-11.7} width={35} height={23.4} rx={5} fill={COLORS.white} opacity={0.16} />
      <Path
        d="M36 -14Q40 -12 41.3 -8M36 14Q40 12 41.3 8"
        stroke="#FFF7D6"
        strokeWidth={2.8}
        strokeLinecap="round"
      />
      <Path
        d="M-41 -14L-42.3 -8M-41 14L-42.3 8"
        stroke={COLORS.signalRed}
        strokeWidth={2.6}
        strokeLinecap="round"
      />
      {color === MAP_COLORS.player && (
        <G>
          <Rect x={-13} y={-6.5} width={12} height={13} rx={2.5} fill={COLORS.white} />
          <Path d="M-3.8 -2.2H-10V2.8" stroke={COLORS.red} strokeWidth={2.2} />
        </G>
      )}
    </G>
  );
}
