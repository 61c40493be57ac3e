import type { PropsWithChildren, ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { usePressFeedback } from './motion';

/** Android's default of 500 ms would ignore a slow press. */
const MAX_TAP_DURATION_MS = 60_000;
const MAX_TAP_DISTANCE = 30;

interface TapButtonProps extends PropsWithChildren {
  readonly testID: string;
  readonly label: string;
  readonly onPress: () => void;
  readonly style?: StyleProp<ViewStyle>;
}

/** A button that works while other fingers hold gestures, which would cancel a `Pressable`. */
export function TapButton({
  testID,
  label,
  onPress,
  style,
  children,
}: TapButtonProps): ReactElement {
  const { pressStyle, startPress, endPress } = usePressFeedback();
  const gesture = Gesture.Tap()
    .withTestId(testID)
    .runOnJS(true)
    .maxDuration(MAX_TAP_DURATION_MS)
    .maxDistance(MAX_TAP_DISTANCE)
    .onBegin(startPress)
    .onStart(() => onPress())
    .onFinalize(endPress);
  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        accessible
        role="button"
        testID={testID}
        aria-label={label}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => onPress()}
        style={[style, pressStyle]}
      >
        {children}
      </Animated.View>
    </GestureDetector>
  );
}
