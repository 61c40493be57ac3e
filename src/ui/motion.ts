import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';

const PRESS_TIMING = { duration: 90 };
const RELEASE_SPRING = { duration: 220, dampingRatio: 0.7 };
const ENTRANCE_TIMING = { duration: 280, easing: Easing.out(Easing.cubic) };
const REDUCED_ENTRANCE_TIMING = { duration: 150, reduceMotion: ReduceMotion.Never };

interface PressFeedback {
  readonly pressStyle: AnimatedStyle<ViewStyle>;
  readonly startPress: () => void;
  readonly endPress: () => void;
}

/** Shrinks a pressed control, or dims it under reduced motion. */
export function usePressFeedback(): PressFeedback {
  const isMotionReduced = useReducedMotion();
  const pressRatio = useSharedValue(0);
  const pressStyle = useAnimatedStyle<ViewStyle>(() =>
    isMotionReduced
      ? { opacity: 1 - 0.3 * pressRatio.get() }
      : { transform: [{ scale: 1 - 0.04 * pressRatio.get() }] },
  );
  return {
    pressStyle,
    startPress: () => pressRatio.set(withTiming(1, PRESS_TIMING)),
    endPress: () => pressRatio.set(withSpring(0, RELEASE_SPRING)),
  };
}

/** Fades a view in on mount while it rises by `offsetY`. Under reduced motion it only fades. */
export function useEntranceStyle(offsetY: number): AnimatedStyle<ViewStyle> {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, isMotionReduced ? REDUCED_ENTRANCE_TIMING : ENTRANCE_TIMING));
  }, [isMotionReduced, progress]);
  return useAnimatedStyle<ViewStyle>(() => ({
    opacity: progress.get(),
    transform: [{ translateY: isMotionReduced ? 0 : offsetY * (1 - progress.get()) }],
  }));
}
