import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { COLORS } from '../../../ui/theme';
import { getSteeringMarkDeg, useDriveSession, useHud } from '../useDriveSession';

/** A mark that is further away stays this far ahead of the wheel, which shows the way to turn. */
const MAX_LEAD_DEG = 120;

/** The cue's target on the rim: the learner turns the wheel's yellow stripe into it. */
export function SteeringMark({ size }: { size: number }): ReactElement | null {
  const markDeg = useHud(getSteeringMarkDeg);
  return markDeg === null ? null : <RimMark size={size} markDeg={markDeg} />;
}

function RimMark({ size, markDeg }: { size: number; markDeg: number }): ReactElement {
  const { steeringWheelAngleDeg } = useDriveSession().animatedValues;
  const rotationStyle = useAnimatedStyle(() => {
    const wheelDeg = steeringWheelAngleDeg.get();
    const angleDeg = Math.min(Math.max(markDeg, wheelDeg - MAX_LEAD_DEG), wheelDeg + MAX_LEAD_DEG);
    return { transform: [{ rotate: `${-angleDeg}deg` }] };
  });
  return (
    <Animated.View style={[styles.mark, rotationStyle]}>
      <Svg width={size} height={size} viewBox="-100 -100 200 200">
        <Path
          d="M-16 -96.2A97.5 97.5 0 0 1 16 -96.2L12.3 -73A74 74 0 0 0 -12.3 -73Z"
          fill={COLORS.goal}
          fillOpacity={0.25}
          stroke={COLORS.goal}
          strokeWidth={4.5}
          strokeLinejoin="round"
        />
        <Path
          d="M0 -66L9 -53H-9Z"
          fill={COLORS.goal}
          stroke={COLORS.neutral900}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ mark: { position: 'absolute', pointerEvents: 'none' } });
