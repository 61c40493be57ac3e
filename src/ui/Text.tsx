import { createContext, useContext, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { createOverpassStyle, createSystemFontStyle, type FontWeight } from './fonts';
import { useTheme } from './theme';

const MAX_FONT_SIZE_MULTIPLIER = 1.6;

export type TextPreset =
  | 'score'
  | 'display'
  | 'title'
  | 'counter'
  | 'heading'
  | 'button'
  | 'body'
  | 'bodyBold'
  | 'bodySmall'
  | 'label'
  | 'caption'
  | 'captionBold'
  | 'small'
  | 'overline';

function createPresets(
  createFontStyle: (weight: FontWeight, fontSize: number) => TextStyle,
): Record<TextPreset, TextStyle> {
  const createPreset = (weight: FontWeight, fontSize: number, lineHeight: number): TextStyle => ({
    ...createFontStyle(weight, fontSize),
    fontSize,
    lineHeight,
  });
  return StyleSheet.create({
    score: { ...createPreset(900, 56, 62), fontVariant: ['tabular-nums'] },
    display: { ...createPreset(800, 32, 38), letterSpacing: -0.5 },
    title: { ...createPreset(800, 26, 30), letterSpacing: -0.3 },
    counter: { ...createPreset(800, 22, 26), fontVariant: ['tabular-nums'] },
    heading: createPreset(800, 19, 24),
    button: createPreset(800, 18, 22),
    body: createPreset(400, 16, 22),
    bodyBold: createPreset(700, 16, 22),
    bodySmall: createPreset(400, 14, 19),
    label: createPreset(700, 14, 18),
    caption: createPreset(600, 13, 17),
    captionBold: createPreset(800, 13, 17),
    small: createPreset(600, 11, 14),
    overline: { ...createPreset(800, 11, 14), letterSpacing: 1, textTransform: 'uppercase' },
  });
}

const OVERPASS_PRESETS = createPresets(createOverpassStyle);
const SYSTEM_FONT_PRESETS = createPresets(createSystemFontStyle);

/** Limits how far the system's text size enlarges a subtree whose layout has fixed sizes. */
export const FontScaleLimitContext = createContext(MAX_FONT_SIZE_MULTIPLIER);

const SystemFontContext = createContext(false);

/** Selects the system font for Japanese, whose glyphs Overpass lacks. */
export function FontProvider({ children }: PropsWithChildren): ReactElement {
  const { i18n } = useTranslation();
  return <SystemFontContext value={i18n.resolvedLanguage === 'ja'}>{children}</SystemFontContext>;
}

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
  const presets = useContext(SystemFontContext) ? SYSTEM_FONT_PRESETS : OVERPASS_PRESETS;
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
