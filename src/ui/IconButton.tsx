import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconGlyph } from './Icon';
import { layout } from './layout';
import { PressableScale } from './PressableScale';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, useTheme } from './theme';

interface IconButtonProps {
  readonly icon: IconGlyph;
  readonly label: string;
  readonly onPress: () => void;
}

export function IconButton({ icon, label, onPress }: IconButtonProps): ReactElement {
  const theme = useTheme();
  return (
    <PressableScale
      aria-label={label}
      onPress={() => onPress()}
      style={[layout.centered, styles.button, { backgroundColor: theme.card }]}
    >
      <Icon glyph={icon} color={theme.text} size={22} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    boxShadow: FLOATING_SHADOW,
  },
});
