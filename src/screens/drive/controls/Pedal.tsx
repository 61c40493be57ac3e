import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { computeBrakeForDeceleration, HARSH_DECELERATION_MPS2 } from '../../../core/vehicle/pedals';
import { createAdjustableProps } from '../../../ui/accessibility';
import { hudStyles } from '../../../ui/hudStyles';
import { layout, type Size } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { COLORS, RADII } from '../../../ui/theme';
import { useDriveSession } from '../useDriveSession';
import type { PedalName } from './touchInput';

const ACCESSIBILITY_STEP = 0.2;
const PADDING = 5;
const LABEL_HEIGHT = 22;
const HARSH_BRAKE_PRESSURE = computeBrakeForDeceleration(HARSH_DECELERATION_MPS2);

const PEDAL_DESIGNS = {
  throttle: { testID: 'accelerator-pedal', color: '#22C77A', grooveCount: 3 },
  brake: { testID: 'brake-pedal', color: '#F04438', grooveCount: 4 },
} as const;

interface PedalProps extends Size {
  readonly pedal: PedalName;
}

/** The pressure is the finger's height on the pedal, which fills up to the finger. */
export function Pedal({ pedal, width, height }: PedalProps): ReactElement {
  const { t } = useTranslation();
  const { touchInput, animatedValues } = useDriveSession();
  const { testID, color, grooveCount } = PEDAL_DESIGNS[pedal];
  const pressure = animatedValues[pedal];
  const isBrake = pedal === 'brake';

  const gesture = Gesture.Pan()
    .withTestId(testID)
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({ y }) => touchInput.pressPedal(pedal, 1 - y / height))
    .onUpdate(({ y }) => touchInput.movePedal(pedal, 1 - y / height))
    .onFinalize(() => touchInput.releasePedal(pedal));

  function stepPressure(direction: number): void {
    const stepCount = Math.round(touchInput.getPressure(pedal) / ACCESSIBILITY_STEP) + direction;
    if (stepCount > 0) touchInput.pressPedal(pedal, stepCount * ACCESSIBILITY_STEP);
    else touchInput.releasePedal(pedal);
  }

  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - pressure.get()) * height - PADDING }],
  }));
  const outlineStyle = useAnimatedStyle(() => ({ opacity: pressure.get() > 0 ? 1 : 0 }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        testID={testID}
        {...createAdjustableProps(t(`drive.pedals.${pedal}.name`), stepPressure)}
        style={[hudStyles.panel, styles.pedal, { width, height }]}
      >
        <View style={styles.plate}>
          <LinearGradient colors={['#E4E8EF', '#8D97A8']} style={StyleSheet.absoluteFill} />
          <Animated.View style={[styles.fill, { height, backgroundColor: color }, fillStyle]} />
          {isBrake && (
            <View
              style={[styles.harshZone, { height: (1 - HARSH_BRAKE_PRESSURE) * height - PADDING }]}
            />
          )}
          <View style={isBrake ? styles.brakeGrooves : styles.throttleGrooves}>
            {Array.from({ length: grooveCount }, (_, index) => (
              <View key={index} style={styles.groove} />
            ))}
          </View>
        </View>
        <View style={[layout.centered, styles.label]}>
          <Text preset="overline" numberOfLines={1} adjustsFontSizeToFit>
            {t(`drive.pedals.${pedal}.label`)}
          </Text>
        </View>
        <Animated.View
          style={[StyleSheet.absoluteFill, styles.outline, { borderColor: color }, outlineStyle]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pedal: { padding: PADDING - 1, paddingBottom: 0 },
  plate: { flex: 1, borderRadius: 12, overflow: 'hidden', pointerEvents: 'none' },
  fill: { position: 'absolute', left: 0, right: 0 },
  harshZone: {
    position: 'absolute',
    left: 0,
    right: 0,
    backgroundColor: 'rgba(217, 45, 32, 0.22)',
    borderBottomWidth: 1.5,
    borderColor: COLORS.red,
  },
  brakeGrooves: { flex: 1, justifyContent: 'space-evenly', paddingHorizontal: 11, paddingTop: 15 },
  throttleGrooves: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingVertical: 11,
  },
  groove: {
    minWidth: 5,
    minHeight: 5,
    borderRadius: 2.5,
    backgroundColor: 'rgba(22, 27, 36, 0.8)',
  },
  label: { height: LABEL_HEIGHT },
  outline: { margin: -1, borderWidth: 1.5, borderRadius: RADII.button, pointerEvents: 'none' },
});
