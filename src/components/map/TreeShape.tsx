import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import type { Point } from '../../core/geometry/point';

const CROWN_COLORS = [
  ['#4E9F5E', '#66B570', '#83C888'],
  ['#E29BB1', '#F2B9C8', '#FCD9DF'],
  ['#4E9F5E', '#66B570', '#83C888'],
  ['#3F8F5B', '#56A76D', '#74BD85'],
  ['#E08E2B', '#F2A93F', '#F9C468'],
];

/** Seven overlapping circles around the origin, 20 units in radius. */
const CROWN_PATH = Array.from({ length: 7 }, (_, index) => {
  const angleRad = (index * 2 * Math.PI) / 7;
  const x = (11 * Math.cos(angleRad) - 9.5).toFixed(1);
  const y = (11 * Math.sin(angleRad)).toFixed(1);
  return `M${x} ${y}a9.5 9.5 0 1 0 19 0a9.5 9.5 0 1 0 -19 0`;
}).join('');

export interface Tree extends Point {
  readonly radius: number;
  /** Any non-negative integer; it selects the colors. */
  readonly variant: number;
}

export function TreeShape({ x, z, radius, variant }: Tree): ReactElement {
  const [shade, base, highlight] = CROWN_COLORS[variant % CROWN_COLORS.length];
  return (
    <G transform={`translate(${x} ${z}) scale(${radius / 20})`}>
      <Circle cx={4} cy={5} r={20} fill="#1E5A33" opacity={0.2} />
      <Path d={CROWN_PATH} fill={shade} />
      <Circle cx={-2} cy={-2.5} r={12.5} fill={base} />
      <Circle cx={-5} cy={-6} r={6} fill={highlight} />
    </G>
  );
}
