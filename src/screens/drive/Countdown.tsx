import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import type { ScreenRect } from '../../scene/sceneProps';
import { useRunSelector } from '../../state/run/useRun';
import { layout } from '../../ui/layout';
import { useEntranceStyle } from '../../ui/motion';
import { Text } from '../../ui/Text';
import { COLORS, FLOATING_SHADOW } from '../../ui/theme';

/** The count before a run, styled as a speed limit sign. */
export function Countdown({ area }: { area: ScreenRect }): ReactElement {
  const countdown = useRunSelector(({ context }) => context.countdown);
  return (
    <View testID="countdown" style={[styles.area, area]}>
      <View style={[layout.centered, styles.sign]}>
        <Digit key={countdown} value={countdown} />
      </View>
    </View>
  );
}

function Digit({ value }: { value: number }): ReactElement {
  return (
    <Animated.View style={useEntranceStyle(14)}>
      <Text preset="score" color={COLORS.neutral900} allowFontScaling={false}>
        {value}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', alignItems: 'center', pointerEvents: 'none' },
  sign: {
    width: 88,
    height: 88,
    borderRadius: 44,
    borderWidth: 9,
    borderColor: COLORS.red,
    backgroundColor: COLORS.white,
    boxShadow: `0 0 0 3px white, ${FLOATING_SHADOW}`,
  },
});
