import VideoOffIcon from 'lucide-react-native/icons/video-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useRunSelector } from '../../state/run/useRun';
import { useStoredReplay } from '../../state/useAttempts';
import { Button } from '../../ui/Button';
import { LoadingState, MessageState, WarningSign } from '../../ui/MessageState';
import { CourseGate } from '../CourseGate';
import { NotFoundScreen } from '../NotFoundScreen';
import { useStackNavigation, type StackRoutes, type StackScreenProps } from '../routes';
import { AttemptReplay } from './AttemptReplay';
import { DemonstrationReplay } from './DemonstrationReplay';

export function ReplayScreen({ route }: StackScreenProps<'Replay'>): ReactElement {
  // On iOS this modal takes the root view out of the window, which freezes the root's insets.
  return (
    <SafeAreaProvider>
      <ReplaySource params={route.params} />
    </SafeAreaProvider>
  );
}

function ReplaySource({ params }: { params: StackRoutes['Replay'] }): ReactElement {
  switch (params.source) {
    case 'result':
      return <ResultReplay />;
    case 'stored':
      return <StoredReplayLoader attemptId={params.attemptId} />;
    case 'demonstration':
      return (
        <CourseGate courseId={params.courseId}>
          {(context) => <DemonstrationReplay context={context} />}
        </CourseGate>
      );
  }
}

/** Plays the latest run from memory, so it also works for one that is not stored. */
function ResultReplay(): ReactElement {
  const result = useRunSelector(({ context }) => context.result);
  return result === null ? (
    <NotFoundScreen />
  ) : (
    <AttemptReplay attempt={result.attempt} recording={result.recording} />
  );
}

function StoredReplayLoader({ attemptId }: { attemptId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const query = useStoredReplay(attemptId);

  if (query.isPending) return <LoadingState />;
  if (query.data) return <AttemptReplay {...query.data} />;
  const problem = query.isError ? 'invalid' : 'pruned';
  return (
    <MessageState
      illustration={<WarningSign icon={VideoOffIcon} />}
      title={t(`replay.${problem}.title`)}
      body={t(`replay.${problem}.body`)}
    >
      <Button label={t('common.back')} onPress={navigation.goBack} />
    </MessageState>
  );
}
