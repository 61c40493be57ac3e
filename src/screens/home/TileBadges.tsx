import { useIsFocused } from '@react-navigation/native';
import AwardIcon from 'lucide-react-native/icons/award';
import LockIcon from 'lucide-react-native/icons/lock';
import LockOpenIcon from 'lucide-react-native/icons/lock-open';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';

import { Icon, type IconGlyph } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { COLORS, useTheme } from '../../ui/theme';

const UNLOCK_DURATION_MS = 350;

export function MasteryBadge(): ReactElement {
  const theme = useTheme();
  return (
    <View
      testID="mastery-badge"
      style={[layout.centered, styles.badge, styles.mastery, { borderColor: theme.background }]}
    >
      <Icon glyph={AwardIcon} color={COLORS.neutral900} size={17} />
    </View>
  );
}

interface LockBadgeProps {
  readonly isLocked: boolean;
  readonly unlockDelayMs: number;
}

/** After a purchase, the lock opens and shrinks away as soon as Home is in view again. */
export function LockBadge({ isLocked, unlockDelayMs }: LockBadgeProps): ReactElement | null {
  const [hasBeenLocked, setHasBeenLocked] = useState(isLocked);
  if (isLocked && !hasBeenLocked) setHasBeenLocked(true);
  if (isLocked) return <LockShape testID="lock-badge" icon={LockIcon} />;
  return hasBeenLocked ? <OpeningLock delayMs={unlockDelayMs} /> : null;
}

function OpeningLock({ delayMs }: { delayMs: number }): ReactElement {
  const isFocused = useIsFocused();
  const scale = useSharedValue(1);
  useEffect(() => {
    if (isFocused)
      scale.set(
        withDelay(delayMs, withTiming(0, { duration: UNLOCK_DURATION_MS, easing: Easing.back(3) })),
      );
  }, [delayMs, isFocused, scale]);
  const style = useAnimatedStyle<ViewStyle>(() => ({ transform: [{ scale: scale.get() }] }));
  return <LockShape icon={LockOpenIcon} style={style} />;
}

interface LockShapeProps {
  readonly icon: IconGlyph;
  readonly testID?: string;
  readonly style?: AnimatedStyle<ViewStyle>;
}

function LockShape({ icon, testID, style }: LockShapeProps): ReactElement {
  const theme = useTheme();
  return (
    <Animated.View
      testID={testID}
      style={[
        layout.centered,
        styles.badge,
        styles.lock,
        { borderColor: theme.background, backgroundColor: theme.text },
        style,
      ]}
    >
      <Icon glyph={icon} color={theme.background} size={15} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -7, width: 32, height: 32, borderRadius: 16, borderWidth: 2 },
  lock: { right: -7 },
  mastery: { left: -7, backgroundColor: COLORS.star },
});
