import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import { Stars } from '../../components/Stars';
import type { Attempt } from '../../core/attempt/attempt';
import { MAX_SCORE, THREE_STAR_SCORE, TWO_STAR_SCORE } from '../../core/scoring/score';
import { useMeasuredSize } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { COLORS, useTheme } from '../../ui/theme';

const PLOT_HEIGHT = 120;
/** The chart adds this much space above its maximum value. */
const PLOT_TOP = 10;
const SCORE_MARGIN = 15;
const AXIS_WIDTH = 58;
const EDGE_SPACING = 12;
const MAX_LABEL_COUNT = 8;
const LABEL_WIDTH = 44;
const THRESHOLDS = [
  { score: THREE_STAR_SCORE, stars: 3 },
  { score: TWO_STAR_SCORE, stars: 2 },
];

interface ScoreChartProps {
  /** Oldest first. */
  readonly attempts: readonly Attempt[];
  readonly firstRunNumber: number;
}

export function ScoreChart({ attempts, firstRunNumber }: ScoreChartProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { size, onLayout } = useMeasuredSize();
  const minScore = Math.min(TWO_STAR_SCORE, ...attempts.map(({ score }) => score)) - SCORE_MARGIN;
  return (
    <View
      accessible
      role="img"
      aria-label={t('records.chart', { scores: attempts.map(({ score }) => score).join(', ') })}
      onLayout={onLayout}
      style={styles.chart}
    >
      {THRESHOLDS.map(({ score, stars }) => (
        <Row
          key={score}
          gap={4}
          style={[
            styles.threshold,
            { top: PLOT_TOP + (PLOT_HEIGHT * (MAX_SCORE - score)) / (MAX_SCORE - minScore) },
          ]}
        >
          <Text preset="small" color={theme.muted} allowFontScaling={false}>
            {score}
          </Text>
          <Stars count={stars} size={11} emptyColor="transparent" />
          <View style={styles.thresholdLine} />
        </Row>
      ))}
      {size !== null && (
        <Plot
          attempts={attempts}
          firstRunNumber={firstRunNumber}
          width={size.width - AXIS_WIDTH}
          minScore={minScore}
        />
      )}
    </View>
  );
}

interface PlotProps extends ScoreChartProps {
  readonly width: number;
  /** The score at the lower edge. */
  readonly minScore: number;
}

function Plot({ attempts, firstRunNumber, width, minScore }: PlotProps): ReactElement {
  const theme = useTheme();
  const spacing = (width - 2 * EDGE_SPACING) / Math.max(attempts.length - 1, 1);
  const labelInterval = Math.ceil(attempts.length / MAX_LABEL_COUNT);
  const points = attempts.map(({ score, status }) => ({
    value: score - minScore,
    dataPointColor: status === 'failed' ? theme.errorText : theme.accent,
    dataPointShape: status === 'failed' ? 'rectangular' : 'circular',
  }));
  return (
    <View style={styles.plot}>
      <LineChart
        areaChart
        disableScroll
        hideRules
        hideYAxisText
        data={points}
        width={width}
        parentWidth={width}
        height={PLOT_HEIGHT}
        maxValue={MAX_SCORE - minScore}
        spacing={spacing}
        initialSpacing={EDGE_SPACING}
        endSpacing={0}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisColor={theme.border}
        color={theme.accent}
        thickness={2.5}
        dataPointsRadius={4}
        dataPointsWidth={8}
        dataPointsHeight={8}
        startFillColor={theme.accent}
        endFillColor={theme.accent}
        startOpacity={0.2}
        endOpacity={0}
      />
      {attempts.map(
        ({ id }, index) =>
          index % labelInterval === 0 && (
            <Text
              key={id}
              preset="small"
              color={theme.muted}
              allowFontScaling={false}
              isCentered
              style={[styles.runNumber, { left: EDGE_SPACING + index * spacing - LABEL_WIDTH / 2 }]}
            >
              {firstRunNumber + index}
            </Text>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: PLOT_TOP + PLOT_HEIGHT + 24, overflow: 'hidden' },
  plot: { marginLeft: AXIS_WIDTH },
  threshold: { position: 'absolute', left: 0, right: 0, height: 14, marginTop: -7 },
  thresholdLine: { flex: 1, height: 1, opacity: 0.6, backgroundColor: COLORS.star },
  runNumber: { position: 'absolute', top: PLOT_TOP + PLOT_HEIGHT + 7, width: LABEL_WIDTH },
});
