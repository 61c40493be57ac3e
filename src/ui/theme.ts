import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';

/** Colors that are the same in both themes. */
export const COLORS = {
  blue: '#0B57C9',
  green: '#0A7A4B',
  yellow: '#FFC629',
  red: '#D92D20',
  neutral900: '#161B24',
  white: '#FFFFFF',
  star: '#FFB400',
  goal: '#3DF09A',
  signalRed: '#FF5A4D',
  scrim: 'rgba(16, 20, 27, 0.55)',
  hudSurface: 'rgba(22, 27, 36, 0.96)',
  hudBorder: 'rgba(255, 255, 255, 0.14)',
  hudLabel: '#C5CCD8',
  hudTrack: '#465166',
} as const;

/** The enamel of a road sign: its gradient, its lower edge and its lettering. */
export const PLATE_COLORS = {
  green: { highlight: '#0E8652', base: COLORS.green, edge: '#075A37', symbol: COLORS.white },
  yellow: { highlight: '#FFD554', base: COLORS.yellow, edge: '#D99E00', symbol: COLORS.neutral900 },
  blue: { highlight: '#1F70E6', base: COLORS.blue, edge: '#08409A', symbol: COLORS.white },
  red: { highlight: COLORS.red, base: '#C4261A', edge: '#912018', symbol: COLORS.white },
} as const;
export type PlateColor = keyof typeof PLATE_COLORS;

export const MAP_COLORS = {
  grass: '#B5DA9C',
  grassEdge: '#9CC684',
  pavement: '#E4DED0',
  road: '#4F5664',
  curb: '#FAF8F2',
  wall: '#B98A6A',
  player: '#2B7BF0',
  cone: '#F26B21',
} as const;

export const LIGHT_THEME = {
  isDark: false,
  background: '#F5F3EE',
  card: '#FFFFFF',
  text: '#161B24',
  muted: '#5D6573',
  border: '#E7E4DC',
  selected: '#FFFFFF',
  accent: '#0B57C9',
  accentTint: '#E6EEFB',
  errorText: '#B42318',
  errorTint: '#FDE9E7',
  successText: '#0A7A4B',
  successTint: '#E1F4EA',
  starEmpty: '#CFCBC0',
  cardShadow: '0 2px 10px rgba(22, 27, 36, 0.06)',
};

export type Theme = Readonly<typeof LIGHT_THEME>;

export const DARK_THEME: Theme = {
  isDark: true,
  background: '#10141B',
  card: '#1C222D',
  text: '#F3F5F8',
  muted: '#A0A9B8',
  border: '#2B3342',
  selected: '#465166',
  accent: '#6AA9FF',
  accentTint: '#1B2F4D',
  errorText: '#FF8A80',
  errorTint: '#43211F',
  successText: '#5FDDA0',
  successTint: '#15382A',
  starEmpty: '#465166',
  cardShadow: '0 0 0 transparent',
};

export const RADII = { chip: 10, button: 16, card: 20, sheet: 28 } as const;
export const SPACING = { screenMargin: 20, cardPadding: 16, cardGap: 12, buttonGap: 10 } as const;
export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 620;
export const ICON_STROKE_WIDTH = 2.2;
export const FLOATING_SHADOW = '0 4px 10px rgba(22, 27, 36, 0.16)';

/** Fixes the theme of a subtree, such as the controls over the 3D scene. */
export const ThemeOverrideContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  const systemTheme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return useContext(ThemeOverrideContext) ?? systemTheme;
}
