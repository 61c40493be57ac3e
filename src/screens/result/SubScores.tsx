import type { TFunction } from 'i18next';
import ArrowLeftRightIcon from 'lucide-react-native/icons/arrow-left-right';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import SplineIcon from 'lucide-react-native/icons/spline';
import TimerIcon from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDuration } from '../../components/formatting';
import type { Attempt } from '../../core/attempt/attempt';
import { MAX_SCORE, MAX_SUB_SCORE } from '../../core/scoring/score';
import { countEvents } from '../../core/simulation/runEvent';
import { countRequiredCorrections } from '../../guidance/corrections';
import type { RunResult } from '../../state/run/run';
import { Card, ListCard } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useTheme, type Theme } from '../../ui/theme';
import { useCountUpFactor } from '../../ui/useCountUpFactor';

const SUB_SCORES = [
  { name: 'scoreTime', icon: TimerIcon },
  { name: 'scoreSmooth', icon: SplineIcon },
  { name: 'scoreCorrections', icon: ArrowLeftRightIcon },
  { name: 'scoreBraking', icon: CircleAlertIcon },
] as const;

type SubScoreName = (typeof SUB_SCORES)[number]['name'];

/** The sub-scores of a completed run, each with its reason. */
export function SubScoreList({ result }: { result: RunResult }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const explanations = explainSubScores(t, result);
  return (
    <ListCard>
      {SUB_SCORES.map(({ name, icon }) => (
        <ListRow
          key={name}
          title={t(`result.subScores.${name}`)}
          subtitle={explanations[name]}
          leading={
            <View style={styles.icon}>
              <Icon glyph={icon} color={getScoreColor(theme, result.attempt[name])} size={24} />
            </View>
          }
        >
          <View style={styles.listValue}>
            <SubScoreValue value={result.attempt[name]} />
          </View>
        </ListRow>
      ))}
    </ListCard>
  );
}

/** The total and sub-scores of a failed run, in one compact card. */
export function SubScoreSummary({ attempt }: { attempt: Attempt }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <Card style={styles.summary}>
      <Row accessible>
        <Text preset="bodyBold" style={layout.fill}>
          {t('result.total')}
        </Text>
        <Fraction value={attempt.score} max={MAX_SCORE} />
      </Row>
      <Row gap={10} style={styles.summaryColumns}>
        {SUB_SCORES.map(({ name }) => (
          <View key={name} accessible style={styles.summaryColumn}>
            <Text preset="small" color={theme.muted}>
              {t(`result.subScores.${name}`)}
            </Text>
            <SubScoreValue value={attempt[name]} />
          </View>
        ))}
      </Row>
    </Card>
  );
}

function SubScoreValue({ value }: { value: number }): ReactElement {
  const theme = useTheme();
  const displayedValue = value * useCountUpFactor();
  return (
    <>
      <Fraction value={Math.round(displayedValue)} max={MAX_SUB_SCORE} />
      <ProgressBar
        ratio={displayedValue / MAX_SUB_SCORE}
        color={getScoreColor(theme, value)}
        style={styles.bar}
      />
    </>
  );
}

function Fraction({ value, max }: { value: number; max: number }): ReactElement {
  const theme = useTheme();
  return (
    <View style={styles.fraction}>
      <Text preset="button">{value}</Text>
      <Text preset="caption" color={theme.muted}>
        /{max}
      </Text>
    </View>
  );
}

function getScoreColor(theme: Theme, value: number): string {
  return value === MAX_SUB_SCORE ? theme.successText : theme.accent;
}

function explainSubScores(
  t: TFunction,
  { attempt, run, recording }: RunResult,
): Record<SubScoreName, string> {
  const { course, difficulty } = run.context;
  const { corrections, harshBrakes, curbHits } = attempt;
  const jerkCount = countEvents(recording.events, 'steeringJerk');
  const requiredCorrections = countRequiredCorrections(course);

  let scoreCorrections: string = t('counts.corrections', { count: corrections });
  if (corrections === 0) scoreCorrections = t('result.noCorrections');
  else if (corrections <= requiredCorrections)
    scoreCorrections = t('result.fewestCorrections', { corrections });
  else if (requiredCorrections > 0)
    scoreCorrections = t('result.extraCorrections', { corrections, required: requiredCorrections });

  const brakingFaults = [
    harshBrakes > 0 && t('counts.harshBrakes', { count: harshBrakes }),
    curbHits > 0 && t('counts.curbHits', { count: curbHits }),
  ].filter(Boolean);

  return {
    scoreTime: t('result.time', {
      time: formatDuration(attempt.durationSec),
      target: formatDuration(course.targetTimeSec[difficulty]),
    }),
    scoreSmooth:
      jerkCount === 0 ? t('result.noJerks') : t('counts.steeringJerks', { count: jerkCount }),
    scoreCorrections,
    scoreBraking:
      brakingFaults.length === 0 ? t('result.gentleBraking') : brakingFaults.join(' • '),
  };
}

const styles = StyleSheet.create({
  icon: { paddingHorizontal: 4 },
  listValue: { minWidth: 52, alignItems: 'flex-end' },
  summary: { gap: 8, paddingVertical: 12 },
  summaryColumns: { flexWrap: 'wrap' },
  summaryColumn: { flexGrow: 1, minWidth: 48 },
  fraction: { flexDirection: 'row', alignItems: 'baseline' },
  bar: { alignSelf: 'stretch', marginTop: 2 },
});
