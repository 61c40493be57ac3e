import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { CarShape } from '../../components/map/CarShape';
import { TreeShape } from '../../components/map/TreeShape';
import { StarRowShape } from '../../components/Stars';
import { clamp } from '../../core/geometry/scalar';
import { COLORS, MAP_COLORS, PLATE_COLORS } from '../../ui/theme';

const ROAD_PATH = 'M84 238H200A39 39 0 0 0 200 160H120A39 39 0 0 1 120 82H236';

export function EmptyIllustration(): ReactElement {
  const { height } = useWindowDimensions();
  const size = clamp(height * 0.36, 170, 310);
  return (
    <Svg width={size} height={size} viewBox="5 0 310 310">
      <Rect x={26} y={34} width={268} height={268} rx={58} fill="#8DBB74" />
      <Rect x={26} y={26} width={268} height={268} rx={58} fill={MAP_COLORS.grass} />
      <Rect
        x={36}
        y={36}
        width={248}
        height={248}
        rx={49}
        fill="none"
        stroke={COLORS.white}
        strokeWidth={4}
      />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path
          d={ROAD_PATH}
          stroke={MAP_COLORS.grassEdge}
          strokeWidth={55}
          transform="translate(0 2)"
        />
        <Path d={ROAD_PATH} stroke={MAP_COLORS.curb} strokeWidth={53} />
        <Path d={ROAD_PATH} stroke={MAP_COLORS.road} strokeWidth={46} />
        <Path
          d="M146 238H200A39 39 0 0 0 200 160H120A39 39 0 0 1 120 82H184"
          stroke={COLORS.white}
          strokeWidth={3}
          strokeDasharray={[7, 10]}
        />
        <Rect
          x={194}
          y={67}
          width={52}
          height={30}
          rx={8}
          fill={COLORS.goal}
          fillOpacity={0.25}
          stroke={COLORS.goal}
          strokeWidth={2.5}
        />
        <Path
          d="M214 90V75H227L224 79.5L227 84H214"
          fill={COLORS.goal}
          stroke={COLORS.goal}
          strokeWidth={2}
        />
      </G>
      <TreeShape x={254} z={133} radius={17} variant={1} />
      <TreeShape x={64} z={188} radius={16} variant={0} />
      <CarShape center={{ x: 103, z: 238, heading: 0 }} length={65} />
      <Rect x={104} y={3} width={112} height={46} rx={15} fill={PLATE_COLORS.blue.edge} />
      <Rect x={104} width={112} height={46} rx={15} fill={COLORS.blue} />
      <Rect
        x={108}
        y={4}
        width={104}
        height={38}
        rx={11.5}
        fill="none"
        stroke={COLORS.white}
        strokeWidth={1.8}
      />
      <G transform="translate(119.3 9.5) scale(1.1)">
        <StarRowShape colors={[COLORS.yellow, COLORS.yellow, COLORS.yellow]} />
      </G>
    </Svg>
  );
}
