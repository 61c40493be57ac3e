import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { RunResult } from '../../state/run/run';
import { useRunSelector } from '../../state/run/useRun';
import { Footer, FOOTER_FADE_HEIGHT } from '../../ui/Footer';
import { layout, useIsLandscape, useScreenMargin } from '../../ui/layout';
import { SPACING, useTheme } from '../../ui/theme';
import { NotFoundScreen } from '../NotFoundScreen';
import { useReturnToCourses } from '../routes';
import { useBackButton } from '../useBackButton';
import { DiagnosisCard } from './DiagnosisCard';
import { OutcomeHeader } from './OutcomeHeader';
import { ResultActions } from './ResultActions';
import { RunMapCard } from './RunMapCard';
import { SaveFailureCard } from './SaveFailureCard';
import { ScorePlate } from './ScorePlate';
import { SubScoreList, SubScoreSummary } from './SubScores';

export function ResultScreen(): ReactElement {
  const result = useRunSelector(({ context }) => context.result);
  return result === null ? <NotFoundScreen /> : <Result result={result} />;
}

function Result({ result }: { result: RunResult }): ReactElement {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const portraitMargin = useScreenMargin();
  const returnToCourses = useReturnToCourses();
  const { attempt, run } = result;
  const isScored = run.practice === null && !run.context.course.freeDrive;
  const isCompleted = attempt.status === 'completed';

  // The screen below is a run that has ended, so Android's back button leaves both.
  useBackButton(() => {
    returnToCourses();
    return true;
  });

  const header =
    isScored && isCompleted ? (
      <ScorePlate result={result} />
    ) : (
      <OutcomeHeader result={result} isScored={isScored} />
    );
  const details = (
    <>
      <SaveFailureCard />
      {attempt.diagnosis !== null && <DiagnosisCard diagnosis={attempt.diagnosis} />}
      {isScored && isCompleted && <SubScoreList result={result} />}
      <RunMapCard result={result} />
      {isScored && !isCompleted && <SubScoreSummary attempt={attempt} />}
    </>
  );
  const screenStyle = { backgroundColor: theme.background, paddingTop: insets.top };

  if (isLandscape) {
    return (
      <View
        testID="result"
        style={[
          styles.columns,
          screenStyle,
          { paddingHorizontal: Math.max(insets.left, insets.right, 12) },
        ]}
      >
        <View style={styles.column}>
          <ScrollView contentContainerStyle={[styles.content, styles.columnPadding]}>
            {header}
          </ScrollView>
          <Footer style={styles.columnPadding}>
            <ResultActions result={result} />
          </Footer>
        </View>
        <ScrollView
          style={styles.column}
          contentContainerStyle={[
            styles.content,
            styles.columnPadding,
            { paddingBottom: insets.bottom + 14 },
          ]}
        >
          {details}
        </ScrollView>
      </View>
    );
  }

  return (
    <View testID="result" style={[layout.fill, screenStyle]}>
      <ScrollView contentContainerStyle={[styles.content, { paddingHorizontal: portraitMargin }]}>
        {header}
        {details}
      </ScrollView>
      <Footer style={{ paddingHorizontal: portraitMargin }}>
        <ResultActions result={result} />
      </Footer>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.cardGap, paddingTop: 12, paddingBottom: FOOTER_FADE_HEIGHT },
  columns: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  column: { flex: 1, maxWidth: 480 },
  columnPadding: { paddingHorizontal: 8 },
});
