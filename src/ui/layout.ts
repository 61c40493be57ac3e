import { useState } from 'react';
import { StyleSheet, useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from './theme';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
});

export function useIsLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height;
}

/** Returns the horizontal padding that clears the notch and centers content on a wide screen. */
export function useScreenMargin(): number {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return Math.max(
    SPACING.screenMargin + Math.max(insets.left, insets.right),
    (width - MAX_CONTENT_WIDTH) / 2,
  );
}

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** `size` is `null` until the view that takes `onLayout` has been laid out. */
export function useMeasuredSize(): {
  size: Size | null;
  onLayout: (event: LayoutChangeEvent) => void;
} {
  const [size, setSize] = useState<Size | null>(null);
  return {
    size,
    onLayout({
      nativeEvent: {
        layout: { width, height },
      },
    }) {
      if (width > 0) setSize({ width, height });
    },
  };
}
