import EyeIcon from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore, type StoreApi } from 'zustand';

import { clamp } from '../../core/geometry/scalar';
import { MAX_LOOK_YAW_RAD, type ScreenRect } from '../../scene/sceneProps';
import { createAdjustableProps } from '../../ui/accessibility';
import { hudStyles } from '../../ui/hudStyles';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { COLORS } from '../../ui/theme';

const YAW_RAD_PER_POINT = 0.011;
const ACCESSIBILITY_STEP_RAD = Math.PI / 4;

interface LookAreaProps {
  readonly rect: ScreenRect;
  readonly yawStore: StoreApi<number>;
}

/** Dragging turns the driver's head, which stays turned; a tap faces forward again. */
export function LookArea({ rect, yawStore }: LookAreaProps): ReactElement {
  const { t } = useTranslation();

  const turnHead = (changeRad: number): void =>
    yawStore.setState((yawRad) => clamp(yawRad + changeRad, -MAX_LOOK_YAW_RAD, MAX_LOOK_YAW_RAD));
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .onChange(({ changeX }) => turnHead(changeX * YAW_RAD_PER_POINT)),
    Gesture.Tap()
      .runOnJS(true)
      .onStart(() => yawStore.setState(0)),
  );
  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        testID="look-area"
        {...createAdjustableProps(t('view.lookAround'), (direction) =>
          turnHead(-direction * ACCESSIBILITY_STEP_RAD),
        )}
        style={[styles.area, rect]}
      />
    </GestureDetector>
  );
}

export function LookHint({ rect, yawStore }: LookAreaProps): ReactElement | null {
  const { t } = useTranslation();
  const isTurned = useStore(yawStore, (yawRad) => yawRad !== 0);
  if (!isTurned) return null;
  return (
    <View style={[styles.area, styles.hintArea, rect]}>
      <Row gap={6} style={[hudStyles.panel, styles.hint]}>
        <Icon glyph={EyeIcon} color={COLORS.hudLabel} size={16} />
        <Text preset="small" style={layout.shrink}>
          {t('view.faceForward')}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute' },
  hintArea: { pointerEvents: 'none', alignItems: 'center', justifyContent: 'flex-end' },
  hint: { paddingHorizontal: 10, paddingVertical: 5, maxWidth: 108 },
});
