import { Overpass_400Regular } from '@expo-google-fonts/overpass/400Regular';
import { Overpass_600SemiBold } from '@expo-google-fonts/overpass/600SemiBold';
import { Overpass_700Bold } from '@expo-google-fonts/overpass/700Bold';
import { Overpass_800ExtraBold } from '@expo-google-fonts/overpass/800ExtraBold';
import { Overpass_900Black } from '@expo-google-fonts/overpass/900Black';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = {
  Overpass_400Regular,
  Overpass_600SemiBold,
  Overpass_700Bold,
  Overpass_800ExtraBold,
  Overpass_900Black,
};

const OVERPASS_FAMILIES = {
  400: 'Overpass_400Regular',
  600: 'Overpass_600SemiBold',
  700: 'Overpass_700Bold',
  800: 'Overpass_800ExtraBold',
  900: 'Overpass_900Black',
} as const satisfies Record<number, keyof typeof FONT_ASSETS>;

/** Overpass sits above the middle of its line by this fraction of the font size. */
const BASELINE_OFFSET_RATIO = 0.09;

export type FontWeight = keyof typeof OVERPASS_FAMILIES;

export function createOverpassStyle(weight: FontWeight, fontSize: number): TextStyle {
  return { fontFamily: OVERPASS_FAMILIES[weight], top: fontSize * BASELINE_OFFSET_RATIO };
}

export function createSystemFontStyle(weight: FontWeight): TextStyle {
  return { fontWeight: `${weight}` };
}
