import { useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';

import { COLORS } from '../ui/theme';

const OUTLINE_COLOR = '#0B0E14';
const METAL_COLOR = '#DDE2EA';

interface RotatingWheelProps {
  readonly size: number;
  /** Positive to the left. */
  readonly angleDeg: SharedValue<number>;
}

export function RotatingWheel({ size, angleDeg }: RotatingWheelProps): ReactElement {
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${(-angleDeg.get()).toFixed(1)}deg` }],
  }));
  return (
    <Animated.View style={[styles.wheel, rotationStyle]}>
      <WheelArtwork size={size} />
    </Animated.View>
  );
}

function WheelArtwork({ size }: { size: number }): ReactElement {
  const rimGradientId = useId();
  return (
    <Svg width={size} height={size} viewBox="-100 -100 200 200">
      <Defs>
        <RadialGradient
          id={rimGradientId}
          gradientUnits="userSpaceOnUse"
          cx={0}
          cy={0}
          fx={0}
          fy={0}
          r={100}
        >
          <Stop offset={0.76} stopColor={COLORS.neutral900} />
          <Stop offset={0.89} stopColor="#414B5F" />
          <Stop offset={0.99} stopColor={COLORS.neutral900} />
        </RadialGradient>
      </Defs>
      <G fill="none">
        <Path
          d="M-80 -17C-56 -14 -44 -28 -24 -30H24C44 -28 56 -14 80 -17V13C52 12 34 22 26 42C22 54 19 66 18 80H-18C-19 66 -22 54 -26 42C-34 22 -52 12 -80 13Z"
          fill="#252C39"
          stroke={OUTLINE_COLOR}
          strokeWidth={1.5}
        />
        <Path
          d="M-80 10C-50 9 -31 20 -23 41C-19 53 -16 66 -15 80M80 10C50 9 31 20 23 41C19 53 16 66 15 80"
          stroke={METAL_COLOR}
          strokeWidth={5}
        />
        <Path
          d="M-66 -4H-46M66 -4H46M0 48V65"
          stroke="#4A5467"
          strokeWidth={5}
          strokeLinecap="round"
        />
        <Circle r={87} stroke={OUTLINE_COLOR} strokeWidth={25} />
        <Circle r={87} stroke={`url(#${rimGradientId})`} strokeWidth={22} />
        <Circle r={99} stroke={COLORS.white} strokeOpacity={0.8} strokeWidth={1.5} />
        <Circle r={80} stroke="#8D97A8" strokeOpacity={0.6} strokeDasharray={[3, 3.5]} />
        <Circle r={33} fill="#313A4B" stroke="#566074" />
        <Circle r={19} fill={COLORS.blue} stroke={METAL_COLOR} strokeWidth={2.5} />
        <Path d="M-8.5 -86.6A87 87 0 0 1 8.5 -86.6" stroke={COLORS.yellow} strokeWidth={23} />
        <Path
          d="M0 -10L8 8L0 4L-8 8Z"
          fill={COLORS.white}
          stroke={COLORS.white}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      </G>
    </Svg>
  );
}

const styles = StyleSheet.create({ wheel: { pointerEvents: 'none' } });
