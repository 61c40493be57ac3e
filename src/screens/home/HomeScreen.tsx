import StarIcon from 'lucide-react-native/icons/star';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { useDifficultyChoice } from '../../components/useDifficultyChoice';
import type { Difficulty } from '../../core/course/difficulty';
import { MAX_STARS } from '../../core/scoring/score';
import { COURSE_CATALOG, SCORED_COURSES } from '../../courses/catalog';
import { getBestStars, type Progress } from '../../guidance/progress/progress';
import { useProgress } from '../../state/useAttempts';
import { isCourseLocked, useOwnsMasterPack } from '../../state/usePurchases';
import { Card } from '../../ui/Card';
import { Dropdown } from '../../ui/Dropdown';
import { Icon } from '../../ui/Icon';
import { useScreenMargin } from '../../ui/layout';
import { LoadErrorState, LoadingState } from '../../ui/MessageState';
import { SectionHeader } from '../../ui/SectionHeader';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { TabScreen } from '../../ui/TabScreen';
import { Text } from '../../ui/Text';
import { COLORS, useTheme } from '../../ui/theme';
import { CourseGrid } from './CourseGrid';
import { RecommendationCard } from './RecommendationCard';

/** The scroll offset at which the difficulty selector has moved under the header. */
const COLLAPSE_OFFSET = 44;
/** A narrower header has no room for both the difficulty and the star total. */
const MIN_FULL_HEADER_WIDTH = 360;

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const margin = useScreenMargin();
  const { width, fontScale } = useWindowDimensions();
  const hasRoomForBoth = width >= MIN_FULL_HEADER_WIDTH * fontScale;
  const difficultyChoice = useDifficultyChoice();
  const ownsMasterPack = useOwnsMasterPack();
  const query = useProgress();
  const [isCollapsed, setIsCollapsed] = useState(false);

  if (query.isPending) return <LoadingState />;
  if (query.isError) return <LoadErrorState onRetry={query.refetch} />;

  const lockedCount = COURSE_CATALOG.filter((course) =>
    isCourseLocked(course, ownsMasterPack),
  ).length;
  return (
    <TabScreen
      title={t('tabs.Courses')}
      isCollapsed={isCollapsed}
      accessory={
        <>
          {isCollapsed && <Dropdown {...difficultyChoice} />}
          {(!isCollapsed || hasRoomForBoth) && (
            <StarTotal progress={query.data} difficulty={difficultyChoice.value} />
          )}
        </>
      }
    >
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsCollapsed(nativeEvent.contentOffset.y > COLLAPSE_OFFSET)
        }
        contentContainerStyle={[styles.content, { paddingHorizontal: margin }]}
      >
        <SegmentedControl {...difficultyChoice} />
        <RecommendationCard progress={query.data} />
        <SectionHeader
          title={t('home.allCourses')}
          note={lockedCount > 0 ? t('home.lockedNote', { total: lockedCount }) : undefined}
        />
        <CourseGrid progress={query.data} />
      </ScrollView>
    </TabScreen>
  );
}

function StarTotal({
  progress,
  difficulty,
}: {
  progress: Progress;
  difficulty: Difficulty;
}): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();

  const stars = SCORED_COURSES.reduce(
    (sum, { id }) => sum + getBestStars(progress, { courseId: id, difficulty }),
    0,
  );
  const total = SCORED_COURSES.length * MAX_STARS;
  return (
    <Card
      accessible
      role="img"
      aria-label={t('home.starTotal', { stars, total })}
      style={styles.starTotal}
    >
      <Icon glyph={StarIcon} color={COLORS.star} size={18} isFilled />
      <Text preset="bodyBold">{stars}</Text>
      <Text preset="caption" color={theme.muted}>
        / {total}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14, paddingBottom: 24 },
  starTotal: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 11,
    paddingVertical: 7,
  },
});
