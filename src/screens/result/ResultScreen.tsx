import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DiagnosisCard } from '../../components/DiagnosisCard';
import type { RunResult } from '../../state/run/run';
import { useRunSelector } from '../../state/run/useRun';
import { Footer, FOOTER_FADE_HEIGHT } from '../../ui/Footer';
import { layout, useIsLandscape, useScreenMargin } from '../../ui/layout';
import { SPACING, useTheme } from '../../ui/theme';
import { TwoColumns } from '../../ui/TwoColumns';
import { NotFoundScreen } from '../NotFoundScreen';
import { useReturnToCourses } from '../routes';
import { useBackButton } from '../useBackButton';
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
  const paddingHorizontal = useScreenMargin();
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
  const actions = <ResultActions result={result} />;

  return (
    <View testID="result" style={[layout.fill, { backgroundColor: theme.background }]}>
      {isLandscape ? (
        <TwoColumns footer={actions} details={details}>
          {header}
        </TwoColumns>
      ) : (
        <>
          <ScrollView
            style={{ marginTop: insets.top }}
            contentContainerStyle={[styles.content, { paddingHorizontal }]}
          >
            {header}
            {details}
          </ScrollView>
          <Footer style={{ paddingHorizontal }}>{actions}</Footer>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.cardGap, paddingTop: 12, paddingBottom: FOOTER_FADE_HEIGHT },
});
