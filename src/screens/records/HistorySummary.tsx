import TrendingUpIcon from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CoachCard } from '../../components/CoachCard';
import { Stars } from '../../components/Stars';
import type { BestResult } from '../../core/attempt/attempt';
import { findRecurringFault } from '../../guidance/progress/recurringFault';
import type { AttemptHistory } from '../../state/useAttempts';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { RADII, useTheme } from '../../ui/theme';
import { ScoreChart } from './ScoreChart';

const MAX_CHART_POINT_COUNT = 20;

interface HistorySummaryProps {
  readonly history: AttemptHistory;
  readonly bestResult: BestResult | undefined;
  readonly isScored: boolean;
}

export function HistorySummary({
  history,
  bestResult,
  isScored,
}: HistorySummaryProps): ReactElement {
  const { t } = useTranslation();
  const recurringFault = findRecurringFault(history.attempts);
  return (
    <View style={styles.summary}>
      {isScored && <ScoreCard history={history} bestResult={bestResult} />}
      {recurringFault !== null && (
        <CoachCard
          finding={t('records.recurringFault', {
            fault: t(`faults.${recurringFault.fault}.name`),
            occurrences: recurringFault.occurrenceCount,
            runs: recurringFault.runCount,
          })}
          advice={t(`faults.${recurringFault.fault}.advice`)}
        />
      )}
      <SectionHeader
        title={t('counts.runs', { count: history.totalCount })}
        note={t('records.order')}
      />
    </View>
  );
}

function ScoreCard({ history, bestResult }: Omit<HistorySummaryProps, 'isScored'>): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const attempts = history.attempts.slice(0, MAX_CHART_POINT_COUNT).reverse();
  const firstRunNumber = history.totalCount - attempts.length + 1;
  const scoreGain = history.attempts[0].score - attempts[0].score;
  return (
    <Card style={styles.card}>
      <View style={styles.cardHeader}>
        <View accessible>
          <Text preset="caption" color={theme.muted}>
            {t('records.bestScore')}
          </Text>
          <Row gap={8}>
            <Text preset="display">{bestResult?.bestScore ?? '–'}</Text>
            <Stars count={bestResult?.bestStars ?? 0} size={20} />
          </Row>
        </View>
        {scoreGain > 0 && (
          <Row gap={5} style={[styles.trend, { backgroundColor: theme.successTint }]}>
            <Icon glyph={TrendingUpIcon} color={theme.successText} size={16} />
            <Text preset="captionBold" color={theme.successText}>
              {t('records.trend', { points: scoreGain, run: firstRunNumber })}
            </Text>
          </Row>
        )}
      </View>
      <ScoreChart attempts={attempts} firstRunNumber={firstRunNumber} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 14, paddingTop: 4, paddingBottom: 10 },
  card: { paddingBottom: 10 },
  cardHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
  },
  trend: { paddingHorizontal: 10, paddingVertical: 6, borderRadius: RADII.chip },
});
