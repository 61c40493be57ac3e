import SignpostIcon from 'lucide-react-native/icons/signpost';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DIFFICULTIES } from '../../core/course/difficulty';
import { COURSE_CATALOG, getCatalogEntry } from '../../courses/catalog';
import { findBestResult } from '../../guidance/progress/progress';
import { useProgress } from '../../state/useAttempts';
import { Button } from '../../ui/Button';
import { LoadErrorState, LoadingState, MessageState } from '../../ui/MessageState';
import { TabScreen } from '../../ui/TabScreen';
import type { TabRouteProps } from '../routes';
import { AttemptList } from './AttemptList';
import { EmptyIllustration } from './EmptyIllustration';
import { RecordFilters } from './RecordFilters';

export function RecordsScreen({ navigation, route }: TabRouteProps<'Records'>): ReactElement {
  const { t } = useTranslation();
  const query = useProgress();

  if (query.isPending) return <LoadingState />;
  if (query.isError) return <LoadErrorState onRetry={query.refetch} />;
  const { latestAttempt, bestResults } = query.data;

  if (latestAttempt === null) {
    return (
      <TabScreen title={t('tabs.Records')}>
        <MessageState illustration={<EmptyIllustration />} title={t('records.empty')}>
          <Button
            label={t('records.chooseCourse')}
            icon={SignpostIcon}
            onPress={() => navigation.navigate('Courses')}
          />
        </MessageState>
      </TabScreen>
    );
  }

  const course =
    COURSE_CATALOG.find(({ id }) => id === route.params?.courseId) ??
    getCatalogEntry(latestAttempt.courseId);
  const difficulty =
    DIFFICULTIES.find((level) => level === route.params?.difficulty) ?? latestAttempt.difficulty;
  const filter = { courseId: course.id, difficulty };
  return (
    <TabScreen title={t('tabs.Records')}>
      <RecordFilters
        {...filter}
        onChange={(changes) => navigation.setParams({ ...filter, ...changes })}
      />
      <AttemptList
        key={`${course.id}/${difficulty}`}
        course={course}
        difficulty={difficulty}
        bestResult={findBestResult(bestResults, filter)}
        // Fixes the filter, which would otherwise follow the latest attempt that remains.
        onDelete={() => navigation.setParams(filter)}
      />
    </TabScreen>
  );
}
