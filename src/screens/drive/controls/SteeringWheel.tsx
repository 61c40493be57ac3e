import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { RotatingWheel } from '../../../components/RotatingWheel';
import { useSetting } from '../../../state/useSetting';
import { createAdjustableProps } from '../../../ui/accessibility';
import { useDriveSession } from '../useDriveSession';
import { SteeringMark } from './SteeringMark';
import { createWheelTracker } from './wheelTracker';

const ACCESSIBILITY_STEP_DEG = 90;

export function SteeringWheel({ size }: { size: number }): ReactElement {
  const { t } = useTranslation();
  const { touchInput, animatedValues } = useDriveSession();
  const sensitivity = useSetting('steerSensitivity');
  const [tracker] = useState(createWheelTracker);
  const radius = size / 2;

  const gesture = Gesture.Pan()
    .withTestId('steering-wheel')
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({ x, y }) => {
      tracker.beginTouch(x - radius, y - radius);
      touchInput.gripWheel();
    })
    .onUpdate(({ x, y }) =>
      touchInput.turnWheel(sensitivity * tracker.measureTurnDeg(x - radius, y - radius)),
    )
    .onFinalize(() => touchInput.releaseWheel());

  function stepWheel(direction: number): void {
    touchInput.gripWheel();
    touchInput.turnWheel(-direction * ACCESSIBILITY_STEP_DEG);
    touchInput.releaseWheel();
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        testID="steering-wheel"
        {...createAdjustableProps(t('drive.steeringWheel'), stepWheel)}
        style={[styles.wheel, { width: size, height: size, borderRadius: radius }]}
      >
        <RotatingWheel size={size} angleDeg={animatedValues.steeringWheelAngleDeg} />
        <SteeringMark size={size} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  wheel: { backgroundColor: 'rgba(16, 20, 27, 0.22)', boxShadow: '0 4px 8px rgba(0, 0, 0, 0.28)' },
});
