import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { layout } from './layout';
import { PressableScale } from './PressableScale';
import { Row } from './Row';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, useTheme } from './theme';

export interface ChoiceProps<Value> {
  /** Names the whole group. */
  readonly label: string;
  readonly options: readonly Value[];
  readonly value: Value;
  readonly formatOption: (option: Value) => string;
  readonly onChange: (value: Value) => void;
}

interface SegmentedControlProps<Value> extends ChoiceProps<Value> {
  /** Without it, the segments share the full width of the parent. */
  readonly minSegmentWidth?: number;
  readonly style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  formatOption,
  onChange,
  minSegmentWidth,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const theme = useTheme();
  const selectedStyle = { backgroundColor: theme.selected, boxShadow: theme.cardShadow };
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: theme.border }, style]}
    >
      {options.map((option) => (
        <PressableScale
          key={option}
          role="radio"
          aria-label={formatOption(option)}
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[
            styles.target,
            minSegmentWidth === undefined ? layout.fill : { minWidth: minSegmentWidth },
          ]}
        >
          <View style={[layout.centered, styles.segment, option === value && selectedStyle]}>
            <Text
              preset="label"
              numberOfLines={1}
              color={option === value ? theme.text : theme.muted}
            >
              {formatOption(option)}
            </Text>
          </View>
        </PressableScale>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: 14 },
  target: { flexShrink: 1, padding: 3 },
  segment: { minHeight: MIN_TOUCH_SIZE - 6, paddingHorizontal: 8, borderRadius: 11 },
});
