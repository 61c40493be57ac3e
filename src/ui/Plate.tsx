import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { PLATE_COLORS, type PlateColor } from './theme';

interface PlateProps extends PropsWithChildren {
  readonly color: PlateColor;
  readonly radius: number;
  readonly keylineInset?: number;
  readonly style?: StyleProp<ViewStyle>;
}

/** An enamel road sign with an inset keyline, which is drawn over the children. */
export function Plate({
  color,
  radius,
  keylineInset = 4,
  style,
  children,
}: PlateProps): ReactElement {
  const { highlight, base, symbol } = PLATE_COLORS[color];
  return (
    <View style={[styles.plate, { borderRadius: radius, backgroundColor: base }, style]}>
      <LinearGradient
        colors={[highlight, base]}
        locations={[0, 0.45]}
        style={StyleSheet.absoluteFill}
      />
      {children}
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.keyline,
          { margin: keylineInset, borderRadius: radius - keylineInset, borderColor: symbol },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { overflow: 'hidden' },
  keyline: { borderWidth: 1.5, opacity: 0.9, pointerEvents: 'none' },
});
