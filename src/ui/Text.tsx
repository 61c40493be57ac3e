import { createContext, useContext, type ReactElement } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { FONTS } from './fonts';
import { useTheme } from './theme';

/** Overpass sits above the middle of its line by this fraction of the font size. */
const BASELINE_OFFSET_RATIO = 0.09;
const MAX_FONT_SIZE_MULTIPLIER = 1.6;

function createPreset(fontFamily: string, fontSize: number, lineHeight: number): TextStyle {
  return { fontFamily, fontSize, lineHeight, top: fontSize * BASELINE_OFFSET_RATIO };
}

const presets = StyleSheet.create({
  score: { ...createPreset(FONTS.black, 56, 62), fontVariant: ['tabular-nums'] },
  display: { ...createPreset(FONTS.extraBold, 32, 38), letterSpacing: -0.5 },
  title: { ...createPreset(FONTS.extraBold, 26, 30), letterSpacing: -0.3 },
  counter: { ...createPreset(FONTS.extraBold, 22, 26), fontVariant: ['tabular-nums'] },
  heading: createPreset(FONTS.extraBold, 19, 24),
  button: createPreset(FONTS.extraBold, 18, 22),
  body: createPreset(FONTS.regular, 16, 22),
  bodyBold: createPreset(FONTS.bold, 16, 22),
  bodySmall: createPreset(FONTS.regular, 14, 19),
  label: createPreset(FONTS.bold, 14, 18),
  caption: createPreset(FONTS.semiBold, 13, 17),
  captionBold: createPreset(FONTS.extraBold, 13, 17),
  small: createPreset(FONTS.semiBold, 11, 14),
  overline: {
    ...createPreset(FONTS.extraBold, 11, 14),
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
});

export type TextPreset = keyof typeof presets;

/** Limits how far the system's text size enlarges a subtree whose layout has fixed sizes. */
export const FontScaleLimitContext = createContext(MAX_FONT_SIZE_MULTIPLIER);

interface TextProps extends NativeTextProps {
  readonly preset?: TextPreset;
  /** Defaults to the theme's text color. */
  readonly color?: string;
  readonly isCentered?: boolean;
}

export function Text({
  preset = 'body',
  color,
  isCentered = false,
  style,
  ...props
}: TextProps): ReactElement {
  const theme = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={useContext(FontScaleLimitContext)}
      style={[
        presets[preset],
        { color: color ?? theme.text },
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
