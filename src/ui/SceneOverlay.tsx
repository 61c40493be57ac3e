import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { hudStyles } from './hudStyles';
import { FontScaleLimitContext } from './Text';
import { DARK_THEME, ThemeOverrideContext } from './theme';

const MAX_OVERLAY_FONT_SCALE = 1.1;

/** Covers the 3D scene with dark controls of fixed size. */
export function SceneOverlay({ style, ...props }: ViewProps): ReactElement {
  return (
    <ThemeOverrideContext value={DARK_THEME}>
      <FontScaleLimitContext value={MAX_OVERLAY_FONT_SCALE}>
        <View style={[StyleSheet.absoluteFill, hudStyles.passThrough, style]} {...props} />
      </FontScaleLimitContext>
    </ThemeOverrideContext>
  );
}
