import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDuration } from '../../components/formatting';
import { Stars } from '../../components/Stars';
import type { Difficulty } from '../../core/course/difficulty';
import type { CatalogCourse } from '../../courses/catalog';
import { findBestResult } from '../../guidance/progress/progress';
import { useProgress } from '../../state/useAttempts';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { SPACING, useTheme } from '../../ui/theme';

export function TargetCard({
  course,
  difficulty,
}: {
  course: CatalogCourse;
  difficulty: Difficulty;
}): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const best = findBestResult(useProgress().data?.bestResults ?? [], {
    courseId: course.id,
    difficulty,
  });
  return (
    <Card style={styles.card}>
      <View accessible style={styles.target}>
        <Text preset="caption" color={theme.muted}>
          {t('brief.targetTime')}
        </Text>
        <Text preset="counter">{formatDuration(course.targetTimeSec[difficulty])}</Text>
      </View>
      <View accessible style={[styles.best, { borderColor: theme.border }]}>
        <Text preset="caption" color={theme.muted}>
          {t('brief.bestAttempt')}
          {best && ` • ${formatDuration(best.bestDurationSec)}`}
        </Text>
        <Row gap={8} style={styles.bestValue}>
          {best ? (
            <Text preset="counter">{best.bestScore}</Text>
          ) : (
            <Text preset="bodyBold">{t('brief.noAttempt')}</Text>
          )}
          {best && <Stars count={best.bestStars} size={18} />}
        </Row>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingVertical: 12 },
  target: { flex: 4, gap: 2 },
  best: { flex: 5, gap: 2, paddingLeft: SPACING.cardPadding, borderLeftWidth: 1 },
  bestValue: { minHeight: 26 },
});
