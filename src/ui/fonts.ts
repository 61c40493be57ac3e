import { Overpass_400Regular } from '@expo-google-fonts/overpass/400Regular';
import { Overpass_600SemiBold } from '@expo-google-fonts/overpass/600SemiBold';
import { Overpass_700Bold } from '@expo-google-fonts/overpass/700Bold';
import { Overpass_800ExtraBold } from '@expo-google-fonts/overpass/800ExtraBold';
import { Overpass_900Black } from '@expo-google-fonts/overpass/900Black';

export const FONT_ASSETS = {
  Overpass_400Regular,
  Overpass_600SemiBold,
  Overpass_700Bold,
  Overpass_800ExtraBold,
  Overpass_900Black,
};

export const FONTS = {
  regular: 'Overpass_400Regular',
  semiBold: 'Overpass_600SemiBold',
  bold: 'Overpass_700Bold',
  extraBold: 'Overpass_800ExtraBold',
  black: 'Overpass_900Black',
} as const satisfies Record<string, keyof typeof FONT_ASSETS>;
