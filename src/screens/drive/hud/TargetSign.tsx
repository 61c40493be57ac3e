import ArrowUpIcon from 'lucide-react-native/icons/arrow-up';
import FlagIcon from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../../components/useFormatters';
import type { Point } from '../../../core/geometry/point';
import { toLocalPoint, type LocalPoint } from '../../../core/geometry/pose';
import { getNextTarget } from '../../../core/simulation/routeProgress';
import { hasCarMoved } from '../../../core/simulation/simulationState';
import { RAD_PER_DEG } from '../../../core/units';
import { BODY_CENTER_FORWARD_M } from '../../../core/vehicle/dimensions';
import { useRunActor } from '../../../state/run/useRun';
import { Icon } from '../../../ui/Icon';
import { Plate } from '../../../ui/Plate';
import { TapButton } from '../../../ui/TapButton';
import { Text } from '../../../ui/Text';
import { COLORS, MIN_TOUCH_SIZE } from '../../../ui/theme';
import { useReturnToCourses } from '../../routes';
import type { HudSnapshot } from '../driveSession';
import { useDriveSession, useHud } from '../useDriveSession';

const BEARING_STEP_DEG = 10;

/** The direction and distance of the next target, or the Finish button of a free drive. */
export function TargetSign(): ReactElement {
  const { t } = useTranslation();
  const { course } = useDriveSession().run.context;
  const target = useHud(({ state }) => getNextTarget(course, state.progress));
  if (target === null) return <FinishButton />;
  return (
    <View accessible accessibilityHint={t('drive.nextTarget')}>
      <Plate color="green" radius={12} keylineInset={3} style={styles.sign}>
        <TargetArrow target={target} />
        <TargetDistance target={target} />
      </Plate>
    </View>
  );
}

function locateTarget(target: Point, { state }: HudSnapshot): LocalPoint {
  const { forwardM, leftM } = toLocalPoint(state.vehicle.pose, target);
  return { forwardM: forwardM - BODY_CENTER_FORWARD_M, leftM };
}

const ARROW_ICON = <Icon glyph={ArrowUpIcon} color={COLORS.white} />;

function TargetArrow({ target }: { target: Point }): ReactElement {
  const bearingDeg = useHud((snapshot) => {
    const { forwardM, leftM } = locateTarget(target, snapshot);
    return (
      Math.round(Math.atan2(leftM, forwardM) / RAD_PER_DEG / BEARING_STEP_DEG) * BEARING_STEP_DEG
    );
  });
  return <View style={{ transform: [{ rotate: `${-bearingDeg}deg` }] }}>{ARROW_ICON}</View>;
}

function TargetDistance({ target }: { target: Point }): ReactElement {
  const { formatDistance } = useFormatters();
  const distanceM = useHud((snapshot) => {
    const { forwardM, leftM } = locateTarget(target, snapshot);
    return Math.round(Math.hypot(forwardM, leftM));
  });
  return (
    <Text testID="hud-target-distance" preset="button" color={COLORS.white}>
      {formatDistance(distanceM)}
    </Text>
  );
}

function FinishButton(): ReactElement {
  const { t } = useTranslation();
  const runActor = useRunActor();
  const returnToCourses = useReturnToCourses();
  const { loop } = useDriveSession().run;

  function finishRun(): void {
    if (hasCarMoved(loop.getState())) runActor.send({ type: 'FINISH' });
    else returnToCourses();
  }

  return (
    <TapButton testID="finish-button" label={t('drive.finish')} onPress={finishRun}>
      <Plate color="green" radius={12} keylineInset={3} style={styles.sign}>
        <Icon glyph={FlagIcon} color={COLORS.white} size={17} />
        <Text preset="bodyBold" color={COLORS.white}>
          {t('drive.finish')}
        </Text>
      </Plate>
    </TapButton>
  );
}

const styles = StyleSheet.create({
  sign: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minWidth: 88,
    height: MIN_TOUCH_SIZE,
    paddingHorizontal: 10,
  },
});
