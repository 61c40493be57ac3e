import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { usePressFeedback } from './motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface PressableScaleProps extends Omit<PressableProps, 'style'> {
  readonly 'aria-label': string;
  readonly style?: StyleProp<ViewStyle>;
}

/** A button that shrinks while it is pressed. */
export function PressableScale({ style, ...props }: PressableScaleProps): ReactElement {
  const { pressStyle, startPress, endPress } = usePressFeedback();
  return (
    <AnimatedPressable
      role="button"
      onPressIn={startPress}
      onPressOut={endPress}
      style={[style, pressStyle]}
      {...props}
    />
  );
}
