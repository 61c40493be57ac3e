import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DEG_PER_QUARTER_TURN } from '../../../components/formatting';
import { useFormatters } from '../../../components/useFormatters';
import { MAX_STEERING_WHEEL_ANGLE_DEG } from '../../../core/vehicle/steering';
import type { CueAction } from '../../../guidance/cues/cue';
import { useRunActor } from '../../../state/run/useRun';
import { useAnnouncement } from '../../../ui/accessibility';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/Row';
import { TapButton } from '../../../ui/TapButton';
import { Text } from '../../../ui/Text';
import { COLORS, FLOATING_SHADOW, PLATE_COLORS, RADII } from '../../../ui/theme';
import { GUIDANCE_HEIGHT } from '../driveLayout';
import { useHud } from '../useDriveSession';

/** A wheel within this angle of the mark counts as on it. */
const MARK_TOLERANCE_DEG = 35;

/** The present instruction of the step cues or of a recovery path. */
export function CueCard({ leading }: { leading?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const runActor = useRunActor();
  const action = useHud(({ cue }) => cue?.action ?? 'go');

  if (action === 'offPath') {
    return (
      <TapButton
        testID="recovery-button"
        label={`${t('cues.offPath')}. ${t('pause.recovery.title')}`}
        onPress={() => runActor.send({ type: 'REQUEST_RECOVERY' })}
        style={[styles.card, styles.urgentCard]}
      >
        {leading}
        <View style={styles.text}>
          <Text preset="small" color={COLORS.neutral900}>
            {t('cues.offPath')}
          </Text>
          <Text preset="label" color={COLORS.neutral900}>
            {t('pause.recovery.title')}
          </Text>
        </View>
        <Icon glyph={ChevronRightIcon} color={COLORS.neutral900} />
      </TapButton>
    );
  }

  return (
    <View style={[styles.card, action === 'stop' && styles.urgentCard]}>
      {leading}
      <View style={styles.text}>
        <Row style={styles.captions}>
          <StepCaption />
          <RemainingCaption />
        </Row>
        <Instruction action={action} />
      </View>
    </View>
  );
}

function StepCaption(): ReactElement {
  const { t } = useTranslation();
  const stepIndex = useHud(({ cue }) => cue?.stepIndex ?? 0);
  const stepCount = useHud(({ cue }) => cue?.stepCount ?? 0);
  return (
    <Text preset="small" color={PLATE_COLORS.blue.edge}>
      {t('cues.step', { step: stepIndex + 1, total: stepCount })}
    </Text>
  );
}

function RemainingCaption(): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const target = useHud(({ cue }) => cue?.target ?? 'goal');
  const remainingM = useHud(({ cue }) => Math.round(cue?.remainingM ?? 0));
  if (remainingM === 0) return null;
  return (
    <Text preset="small" color={COLORS.neutral900}>
      {t(`cues.targets.${target}`, { distance: formatDistance(remainingM) })}
    </Text>
  );
}

function Instruction({ action }: { action: Exclude<CueAction, 'offPath'> }): ReactElement {
  const { t } = useTranslation();
  const { formatSteering } = useFormatters();
  const gear = useHud(({ cue }) => cue?.gear ?? 'D');
  const pendingMarkDeg = useHud(({ cue, state }) => {
    if (cue === null) return null;
    const isOffMark =
      Math.abs(cue.steeringMarkDeg - state.vehicle.steeringWheelAngleDeg) > MARK_TOLERANCE_DEG;
    const isRolling = cue.action === 'go' || cue.action === 'slow';
    return cue.action === 'steer' || (isRolling && isOffMark) ? cue.steeringMarkDeg : null;
  });

  const turnsLeft = useHud(
    ({ state }) => (pendingMarkDeg ?? 0) > state.vehicle.steeringWheelAngleDeg,
  );

  function describeMark(markDeg: number): string {
    const side = t(turnsLeft ? 'sides.left' : 'sides.right');
    if (markDeg === 0) return t('cues.straighten');
    if (Math.abs(markDeg) === MAX_STEERING_WHEEL_ANGLE_DEG)
      return t('cues.fullLock', { side: t(markDeg > 0 ? 'sides.left' : 'sides.right') });
    // The gauge counts quarter turns, so it has no name for a mark between two of them.
    if (markDeg % DEG_PER_QUARTER_TURN !== 0) return t('cues.steerToMark', { side });
    return t('cues.steerTo', { position: formatSteering(markDeg) });
  }

  const actionKey = action === 'go' && gear === 'R' ? 'reverse' : action;
  const text =
    pendingMarkDeg === null
      ? t(`cues.actions.${actionKey}`, { gear })
      : describeMark(pendingMarkDeg);
  useAnnouncement(text);
  return (
    <Text testID="cue-instruction" preset="bodyBold" color={COLORS.neutral900}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: GUIDANCE_HEIGHT,
    padding: 6,
    borderRadius: RADII.button,
    backgroundColor: COLORS.white,
    boxShadow: FLOATING_SHADOW,
  },
  urgentCard: { backgroundColor: COLORS.yellow },
  text: { flex: 1, paddingHorizontal: 8 },
  captions: { flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
});
