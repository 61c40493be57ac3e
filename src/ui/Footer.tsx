import { LinearGradient } from 'expo-linear-gradient';
import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from './layout';
import { SPACING, useTheme } from './theme';

/** Content that scrolls above a footer fades out over this height. */
export const FOOTER_FADE_HEIGHT = 14;

/** A column of buttons at the bottom of a screen, clear of the home indicator. */
export function Footer({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  const { background } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, 14) }, style]}>
      <LinearGradient colors={[`${background}00`, background]} style={styles.fade} />
      {children}
    </View>
  );
}

/** Gives each child an equal share of the width. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={styles.buttonRow}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={layout.fill}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttonRow: { flexDirection: 'row', gap: SPACING.buttonGap },
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: -FOOTER_FADE_HEIGHT,
    height: FOOTER_FADE_HEIGHT,
    pointerEvents: 'none',
  },
  footer: { paddingTop: 2, gap: SPACING.buttonGap },
});
