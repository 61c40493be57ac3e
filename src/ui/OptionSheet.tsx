import CircleIcon from 'lucide-react-native/icons/circle';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListCard } from './Card';
import { Icon } from './Icon';
import { ListRow, PressableRow } from './ListRow';
import type { ChoiceProps } from './SegmentedControl';
import { ModalSheet } from './Sheet';
import { Text } from './Text';
import { useTheme } from './theme';

export interface OptionListProps<Value> extends ChoiceProps<Value> {
  readonly renderOptionIcon?: (option: Value) => ReactNode;
}

interface OptionSheetProps<Value> extends OptionListProps<Value> {
  readonly onClose: () => void;
}

export function OptionSheet<Value extends string>({
  label,
  options,
  value,
  formatOption,
  renderOptionIcon,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  const theme = useTheme();
  return (
    <ModalSheet onClose={onClose}>
      <Text role="heading" preset="title">
        {label}
      </Text>
      <ListCard>
        {options.map((option) => (
          <PressableRow
            key={option}
            role="radio"
            aria-label={formatOption(option)}
            aria-checked={option === value}
            onPress={() => {
              onChange(option);
              onClose();
            }}
          >
            <ListRow
              title={formatOption(option)}
              leading={
                <View style={styles.radio}>
                  <Icon
                    glyph={option === value ? CircleCheckIcon : CircleIcon}
                    color={option === value ? theme.accent : theme.starEmpty}
                    size={24}
                  />
                </View>
              }
            >
              {renderOptionIcon?.(option)}
            </ListRow>
          </PressableRow>
        ))}
      </ListCard>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ radio: { paddingHorizontal: 4 } });
