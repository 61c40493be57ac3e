import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from './theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  readonly ratio: number;
  readonly color: string;
  readonly style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ ratio, color, style }: ProgressBarProps): ReactElement {
  const theme = useTheme();
  return (
    <View
      style={[
        styles.track,
        { backgroundColor: theme.isDark ? theme.starEmpty : theme.border },
        style,
      ]}
    >
      <View style={[styles.fill, { width: `${ratio * 100}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: 3, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: 3 },
});
