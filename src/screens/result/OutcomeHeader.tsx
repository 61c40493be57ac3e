import HistoryIcon from 'lucide-react-native/icons/history';
import TimerIcon from 'lucide-react-native/icons/timer';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatEventName } from '../../components/formatEventName';
import { formatRunTitle } from '../../components/formatRunTitle';
import { formatDuration } from '../../components/formatting';
import { Stars } from '../../components/Stars';
import type { FailReason } from '../../core/simulation/simulationState';
import type { RunResult } from '../../state/run/run';
import { Icon, type IconGlyph } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { COLORS, PLATE_COLORS, RADII, useTheme, type PlateColor } from '../../ui/theme';

interface OutcomeHeaderProps {
  readonly result: RunResult;
  readonly isScored: boolean;
}

/** The header of a run that earns no stars: a failed run, a practice run or a free drive. */
export function OutcomeHeader({ result, isScored }: OutcomeHeaderProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { attempt, run } = result;
  const { freeDrive } = run.context.course;
  const completedTitle = t(freeDrive ? 'result.titles.freeDrive' : 'result.titles.practice');

  return (
    <View style={styles.header}>
      <Row gap={8}>
        <View style={layout.fill}>
          <Text preset="overline" color={theme.muted}>
            {formatRunTitle(t, run.context)}
          </Text>
          <Text role="heading" preset="display">
            {attempt.failReason === null ? completedTitle : t('result.titles.failed')}
          </Text>
        </View>
        {isScored && <Stars count={0} size={30} />}
      </Row>
      {attempt.failReason !== null && (
        <FailureLine result={result} failReason={attempt.failReason} />
      )}
      {run.practice !== null && (
        <TagLine
          color="blue"
          icon={HistoryIcon}
          tag={t('result.practiceTag')}
          note={t('result.practiceNote')}
        />
      )}
      {freeDrive && (
        <TagLine
          color="green"
          icon={TimerIcon}
          tag={formatDuration(attempt.durationSec)}
          note={(['curbHits', 'harshBrakes', 'corrections'] as const)
            .map((name) => t(`counts.${name}`, { count: attempt[name] }))
            .join(' • ')}
        />
      )}
    </View>
  );
}

function FailureLine({
  result,
  failReason,
}: {
  result: RunResult;
  failReason: FailReason;
}): ReactElement {
  const { t } = useTranslation();
  const lastHit = result.recording.events.findLast((event) => event.type === 'curbHit');
  const tag =
    failReason === 'curb contact' && lastHit
      ? formatEventName(t, lastHit)
      : t(`failReasons.${failReason}`);
  const notes: Record<FailReason, string> = {
    'curb contact': t(
      result.attempt.difficulty === 'hard'
        ? 'result.failRules.firstHit'
        : 'result.failRules.thirdHit',
    ),
    'red light': t('result.failRules.redLight'),
    'time limit': t('result.failRules.timeLimit'),
  };
  return <TagLine color="red" icon={TriangleAlertIcon} tag={tag} note={notes[failReason]} />;
}

interface TagLineProps {
  readonly color: PlateColor;
  readonly icon: IconGlyph;
  readonly tag: string;
  readonly note: string;
}

function TagLine({ color, icon, tag, note }: TagLineProps): ReactElement {
  const theme = useTheme();
  return (
    <Row accessible gap={8} style={styles.tagLine}>
      <Row gap={6} style={[styles.tag, { backgroundColor: PLATE_COLORS[color].base }]}>
        <Icon glyph={icon} color={COLORS.white} size={16} />
        <Text preset="label" color={COLORS.white}>
          {tag}
        </Text>
      </Row>
      <Text preset="caption" color={theme.muted} style={layout.shrink}>
        {note}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { gap: 6 },
  tagLine: { flexWrap: 'wrap' },
  tag: { paddingHorizontal: 10, paddingVertical: 6, borderRadius: RADII.chip },
});
