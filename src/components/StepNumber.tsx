import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { COLORS } from '../ui/theme';

export const STEP_NUMBER_SIZE = 26;

export function StepNumber({
  stepIndex,
  style,
}: {
  stepIndex: number;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  return (
    <View style={[layout.centered, styles.circle, style]}>
      <Text preset="captionBold" color={COLORS.white} allowFontScaling={false}>
        {stepIndex + 1}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: STEP_NUMBER_SIZE,
    height: STEP_NUMBER_SIZE,
    borderRadius: STEP_NUMBER_SIZE / 2,
    backgroundColor: COLORS.blue,
  },
});
