import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { COURSE_CATALOG } from '../../courses/catalog';
import { getBestStars, type Progress } from '../../guidance/progress/progress';
import { isCourseLocked, useOwnsMasterPack } from '../../state/usePurchases';
import { useSetting } from '../../state/useSetting';
import { useScreenMargin } from '../../ui/layout';
import { useStackNavigation } from '../routes';
import { CourseTile } from './CourseTile';

const MIN_COLUMN_COUNT = 3;
const PHONE_SIGN_SIZE = 102;
const TABLET_SIGN_SIZE = 132;
const MIN_TABLET_SIDE = 600;
/** Each column is this much wider than its sign on both sides, which leaves room for the name. */
const COLUMN_PADDING = 10;

export const CourseGrid = memo(function CourseGrid({
  progress,
}: {
  progress: Progress;
}): ReactElement {
  const navigation = useStackNavigation();
  const difficulty = useSetting('difficulty');
  const ownsMasterPack = useOwnsMasterPack();
  const { width, height } = useWindowDimensions();
  const maxSignSize =
    Math.min(width, height) < MIN_TABLET_SIDE ? PHONE_SIGN_SIZE : TABLET_SIGN_SIZE;
  const gridWidth = width - 2 * (useScreenMargin() - COLUMN_PADDING);
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.floor(gridWidth / (maxSignSize + 2 * COLUMN_PADDING)),
  );
  const columnWidth = Math.floor(gridWidth / columnCount);

  return (
    <View style={styles.grid}>
      {COURSE_CATALOG.map((course) => {
        const isLocked = isCourseLocked(course, ownsMasterPack);
        return (
          <View key={course.id} style={{ width: columnWidth }}>
            <CourseTile
              course={course}
              signSize={Math.min(maxSignSize, columnWidth - 2 * COLUMN_PADDING)}
              stars={getBestStars(progress, { courseId: course.id, difficulty })}
              isLocked={isLocked}
              isMastered={progress.masteredCourseIds.includes(course.id)}
              onPress={() =>
                navigation.navigate(isLocked ? 'Unlock' : 'Brief', { courseId: course.id })
              }
            />
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 16, marginHorizontal: -COLUMN_PADDING },
});
