import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from './Icon';
import { OptionSheet, type OptionListProps } from './OptionSheet';
import { PressableScale } from './PressableScale';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, RADII, useTheme } from './theme';

interface DropdownProps<Value> extends OptionListProps<Value> {
  readonly style?: StyleProp<ViewStyle>;
}

/** A chip that shows `value` and opens a sheet of `options`. */
export function Dropdown<Value extends string>({
  style,
  ...props
}: DropdownProps<Value>): ReactElement {
  const { label, value, formatOption, renderOptionIcon } = props;
  const theme = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PressableScale
        aria-label={`${label}: ${formatOption(value)}`}
        onPress={() => setIsOpen(true)}
        style={[styles.chip, { backgroundColor: theme.card, boxShadow: theme.cardShadow }, style]}
      >
        {renderOptionIcon?.(value)}
        <Text preset="bodyBold" numberOfLines={1} style={styles.value}>
          {formatOption(value)}
        </Text>
        <Icon glyph={ChevronDownIcon} color={theme.muted} size={18} />
      </PressableScale>
      {isOpen && <OptionSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 12,
    borderRadius: RADII.button,
  },
  value: { flexShrink: 1, marginRight: 'auto' },
});
