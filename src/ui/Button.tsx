import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, type IconGlyph } from './Icon';
import { layout } from './layout';
import { Plate } from './Plate';
import { PressableScale } from './PressableScale';
import { Row } from './Row';
import { Text } from './Text';
import { COLORS, MIN_TOUCH_SIZE, RADII, useTheme } from './theme';

interface ButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: 'primary' | 'destructive' | 'secondary' | 'tinted' | 'link';
  readonly icon?: IconGlyph;
  /** Shows a spinner and ignores presses. */
  readonly isBusy?: boolean;
  readonly isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const isPlate = variant === 'primary' || variant === 'destructive';
  const iconColor = isPlate ? COLORS.white : theme.accent;
  const surfaces = {
    secondary: { backgroundColor: theme.card, borderColor: theme.border, borderWidth: 1 },
    tinted: { backgroundColor: theme.accentTint },
    link: { minHeight: MIN_TOUCH_SIZE },
  };

  const content = (
    <Row gap={8} style={isDisabled && styles.disabled}>
      {isBusy && <ActivityIndicator color={iconColor} />}
      {!isBusy && icon && <Icon glyph={icon} color={iconColor} size={isPlate ? 22 : 20} />}
      <Text
        preset={isPlate ? 'button' : 'bodyBold'}
        color={variant === 'secondary' ? theme.text : iconColor}
        isCentered
        style={layout.shrink}
      >
        {label}
      </Text>
    </Row>
  );

  return (
    <PressableScale
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      style={[styles.button, variant === 'primary' && styles.primaryShadow]}
    >
      {isPlate ? (
        <Plate
          color={variant === 'primary' ? 'blue' : 'red'}
          radius={RADII.button}
          style={[styles.surface, styles.plate]}
        >
          {content}
        </Plate>
      ) : (
        <View style={[styles.surface, surfaces[variant]]}>{content}</View>
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, borderRadius: RADII.button, alignSelf: 'stretch' },
  primaryShadow: { boxShadow: '0 6px 14px rgba(11, 87, 201, 0.28)' },
  surface: {
    flexGrow: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADII.button,
  },
  plate: { minHeight: 56, paddingHorizontal: 24 },
  disabled: { opacity: 0.5 },
});
