import { useEffect } from 'react';
import { AccessibilityInfo, type ViewProps } from 'react-native';

/** Returns the props that let a screen reader step a custom control up (1) and down (−1). */
export function createAdjustableProps(
  label: string,
  onStep: (direction: 1 | -1) => void,
): ViewProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}

/** Has a running screen reader speak `text` whenever it changes. iOS has no live regions. */
export function useAnnouncement(text: string): void {
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
}
