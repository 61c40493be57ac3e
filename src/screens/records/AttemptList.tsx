import CarFrontIcon from 'lucide-react-native/icons/car-front';
import DatabaseIcon from 'lucide-react-native/icons/database';
import Trash2Icon from 'lucide-react-native/icons/trash-2';
import VideoOffIcon from 'lucide-react-native/icons/video-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { useUpdateSettings } from '../../components/useUpdateSettings';
import type { Attempt, AttemptFilter, BestResult } from '../../core/attempt/attempt';
import type { Difficulty } from '../../core/course/difficulty';
import type { CatalogEntry } from '../../courses/catalog';
import { useAttemptHistory, useDeleteAttempts, type DeletionTarget } from '../../state/useAttempts';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { layout, useScreenMargin } from '../../ui/layout';
import { LoadErrorState, LoadingState, MessageState } from '../../ui/MessageState';
import { PressableScale } from '../../ui/PressableScale';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, useTheme } from '../../ui/theme';
import { useShowToast } from '../../ui/Toast';
import { useTimedFlag } from '../../ui/useTimedFlag';
import { useStackNavigation } from '../routes';
import { AttemptRow } from './AttemptRow';
import { DeletionSheet } from './DeletionSheet';
import { EmptyIllustration } from './EmptyIllustration';
import { HistorySummary } from './HistorySummary';
import { SwipeToDelete } from './SwipeToDelete';
import { useStartTimeFormatter } from './useStartTimeFormatter';

/** After a deletion the next row moves under the finger, and must ignore a second tap. */
const DOUBLE_TAP_INTERVAL_MS = 400;

interface AttemptListProps {
  readonly course: CatalogEntry;
  readonly difficulty: Difficulty;
  readonly bestResult: BestResult | undefined;
  readonly onDelete: () => void;
}

export function AttemptList({
  course,
  difficulty,
  bestResult,
  onDelete,
}: AttemptListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const margin = useScreenMargin();
  const showToast = useShowToast();
  const formatStartTime = useStartTimeFormatter();
  const query = useAttemptHistory({ courseId: course.id, difficulty });
  const [unconfirmedTarget, setUnconfirmedTarget] = useState<DeletionTarget | null>(null);
  const [hasJustDeleted, markDeleted] = useTimedFlag(DOUBLE_TAP_INTERVAL_MS);
  const deletion = useDeleteAttempts(() =>
    showToast({
      color: 'red',
      icon: DatabaseIcon,
      title: t('errors.delete.title'),
      body: t('errors.delete.body'),
    }),
  );

  function deleteAttempts(target: DeletionTarget): void {
    onDelete();
    markDeleted();
    deletion.mutate(target);
    setUnconfirmedTarget(null);
  }

  function openReplay({ id, replayId }: Attempt): void {
    if (hasJustDeleted) return;
    if (replayId !== null) navigation.navigate('Replay', { source: 'stored', attemptId: id });
    else
      showToast({
        color: 'blue',
        icon: VideoOffIcon,
        title: t('replay.pruned.title'),
        body: t('replay.pruned.body'),
      });
  }

  if (query.isPending) return <LoadingState />;
  if (query.isError) return <LoadErrorState onRetry={query.refetch} />;
  const { attempts, totalCount } = query.data;
  if (totalCount === 0) return <EmptyFilterState courseId={course.id} difficulty={difficulty} />;

  return (
    <>
      <FlatList
        data={attempts}
        keyExtractor={(attempt) => attempt.id}
        contentContainerStyle={{ paddingHorizontal: margin }}
        windowSize={5}
        onEndReached={() => query.fetchNextPage({ cancelRefetch: false })}
        ListHeaderComponent={
          <HistorySummary
            history={query.data}
            bestResult={bestResult}
            isScored={!course.freeDrive}
          />
        }
        ListFooterComponent={
          <ClearButton onPress={() => setUnconfirmedTarget({ courseId: course.id })} />
        }
        renderItem={({ item: attempt, index }) => (
          <SwipeToDelete
            isFirst={index === 0}
            isLast={index === attempts.length - 1}
            onDelete={() => deleteAttempts({ attemptId: attempt.id })}
          >
            <AttemptRow
              attempt={attempt}
              startTime={formatStartTime(attempt.startedAt)}
              isScored={!course.freeDrive}
              isBest={attempt.id === bestResult?.bestAttemptId}
              onPress={() => openReplay(attempt)}
              onRequestDelete={() => setUnconfirmedTarget({ attemptId: attempt.id })}
            />
          </SwipeToDelete>
        )}
      />
      {unconfirmedTarget !== null && (
        <DeletionSheet
          scope={'attemptId' in unconfirmedTarget ? 'attempt' : 'course'}
          courseId={course.id}
          onConfirm={() => deleteAttempts(unconfirmedTarget)}
          onClose={() => setUnconfirmedTarget(null)}
        />
      )}
    </>
  );
}

function EmptyFilterState({ courseId, difficulty }: AttemptFilter): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const updateSettings = useUpdateSettings();

  function openCourse(): void {
    updateSettings({ difficulty });
    navigation.navigate('Brief', { courseId });
  }

  return (
    <MessageState
      illustration={<EmptyIllustration />}
      title={t('records.emptyFilter', { difficulty: t(`difficulties.${difficulty}.name`) })}
    >
      <Button label={t('records.driveCourse')} icon={CarFrontIcon} onPress={openCourse} />
    </MessageState>
  );
}

function ClearButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <PressableScale
      aria-label={t('records.clear')}
      onPress={onPress}
      style={[layout.centered, styles.clearButton]}
    >
      <Icon glyph={Trash2Icon} color={theme.errorText} size={18} />
      <Text preset="label" color={theme.errorText} style={layout.shrink}>
        {t('records.clear')}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  clearButton: { flexDirection: 'row', gap: 6, minHeight: MIN_TOUCH_SIZE, marginVertical: 12 },
});
