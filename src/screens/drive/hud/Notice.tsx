import FlagIcon from 'lucide-react-native/icons/flag';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';

import { formatEventName } from '../../../components/formatEventName';
import { useFormatters } from '../../../components/useFormatters';
import { findNearGoalViolation } from '../../../core/simulation/goal';
import { GOAL_WAIT_TICK_COUNT } from '../../../core/simulation/outcome';
import { getRunTimeSec } from '../../../core/simulation/simulationState';
import { useRunActor } from '../../../state/run/useRun';
import { useAnnouncement } from '../../../ui/accessibility';
import { hudStyles } from '../../../ui/hudStyles';
import { Icon } from '../../../ui/Icon';
import { layout } from '../../../ui/layout';
import { TapButton } from '../../../ui/TapButton';
import { Text } from '../../../ui/Text';
import { COLORS, MIN_TOUCH_SIZE } from '../../../ui/theme';
import { useDriveSession, useHud } from '../useDriveSession';

const EVENT_NOTICE_SEC = 4;
const RING_RADIUS = 9;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

/** One line about the present moment: the goal wait, a new event, or what the goal still needs. */
export function Notice(): ReactElement | null {
  const { t } = useTranslation();
  const { formatLength } = useFormatters();
  const { course } = useDriveSession().run.context;
  const isWaiting = useHud(({ state }) => state.goalWaitTickCount > 0);
  const event = useHud(({ state }) =>
    state.events.findLast(
      (item) => item.type !== 'correction' && getRunTimeSec(state) - item.t < EVENT_NOTICE_SEC,
    ),
  );
  const goalHint = useHud(({ state }) => {
    const violation = findNearGoalViolation(course, state.progress, state.vehicle);
    if (violation === null) return null;
    const distanceM = 'distanceM' in violation ? Math.ceil(violation.distanceM * 10) / 10 : 0;
    return t(`drive.goalHints.${violation.kind}`, { length: formatLength(distanceM) });
  });

  if (isWaiting)
    return (
      <NoticePanel text={t('drive.holdStill')}>
        <WaitRing />
      </NoticePanel>
    );
  if (event !== undefined) {
    return (
      <NoticePanel text={formatEventName(t, event)} hasDiagnosis={event.type === 'curbHit'}>
        <Icon
          glyph={TriangleAlertIcon}
          color={
            event.type === 'curbHit' || event.type === 'redLight' ? COLORS.signalRed : COLORS.yellow
          }
          size={18}
        />
      </NoticePanel>
    );
  }
  if (goalHint === null) return null;
  return (
    <NoticePanel text={goalHint} hasDiagnosis>
      <Icon glyph={FlagIcon} color={COLORS.goal} size={18} />
    </NoticePanel>
  );
}

interface NoticePanelProps extends PropsWithChildren {
  readonly text: string;
  /** Makes the notice a button that opens the pause menu, where the coach explains it. */
  readonly hasDiagnosis?: boolean;
}

function NoticePanel({ text, hasDiagnosis = false, children }: NoticePanelProps): ReactElement {
  const { t } = useTranslation();
  const runActor = useRunActor();
  useAnnouncement(text);
  const content = (
    <>
      {children}
      <Text testID="hud-notice" preset="label" style={layout.shrink}>
        {text}
      </Text>
    </>
  );

  if (!hasDiagnosis) return <View style={[hudStyles.panel, styles.panel]}>{content}</View>;
  return (
    <TapButton
      testID="diagnosis-button"
      label={`${text}. ${t('drive.why')}`}
      onPress={() => runActor.send({ type: 'PAUSE' })}
      style={[hudStyles.panel, styles.panel]}
    >
      {content}
      <Text preset="label" color={COLORS.yellow}>
        {t('drive.why')}
      </Text>
    </TapButton>
  );
}

function WaitRing(): ReactElement {
  const ratio = useHud(({ state }) => state.goalWaitTickCount / GOAL_WAIT_TICK_COUNT);
  return (
    <Svg width={24} height={24} viewBox="-12 -12 24 24">
      <G fill="none" strokeWidth={4} transform="rotate(-90)">
        <Circle r={RING_RADIUS} stroke={COLORS.hudTrack} />
        <Circle
          r={RING_RADIUS}
          stroke={COLORS.goal}
          strokeDasharray={[ratio * RING_LENGTH, RING_LENGTH]}
        />
      </G>
    </Svg>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 10,
    borderRadius: 12,
  },
});
