import { StyleSheet } from 'react-native';

import { COLORS, RADII } from './theme';

export const hudStyles = StyleSheet.create({
  /** The surface of a control or readout over the 3D scene. */
  panel: {
    backgroundColor: COLORS.hudSurface,
    borderColor: COLORS.hudBorder,
    borderWidth: 1,
    borderRadius: RADII.button,
  },
  /** A layout container that passes touches through to the scene. */
  passThrough: { pointerEvents: 'box-none' },
});
