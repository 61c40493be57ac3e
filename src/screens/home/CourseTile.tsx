import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CourseSign } from '../../components/CourseSign';
import { Stars } from '../../components/Stars';
import type { CatalogEntry } from '../../courses/catalog';
import { layout } from '../../ui/layout';
import { PressableScale } from '../../ui/PressableScale';
import { Text } from '../../ui/Text';
import { FLOATING_SHADOW, useTheme } from '../../ui/theme';
import { LockBadge, MasteryBadge } from './TileBadges';

interface CourseTileProps {
  readonly course: CatalogEntry;
  readonly signSize: number;
  readonly stars: number;
  readonly isLocked: boolean;
  readonly isMastered: boolean;
  readonly onPress: () => void;
}

export function CourseTile({
  course,
  signSize,
  stars,
  isLocked,
  isMastered,
  onPress,
}: CourseTileProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const name = t(`courses.${course.id}.name`);
  const labelParts = [
    name,
    !course.freeDrive && t('common.starRating', { stars }),
    isMastered && t('mastery.mastered'),
    isLocked && t('home.locked'),
  ];

  return (
    <PressableScale
      testID={`course-tile-${course.id}`}
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={{ borderRadius: signSize * 0.22, boxShadow: FLOATING_SHADOW }}>
        <CourseSign course={course} size={signSize} />
        {isMastered && <MasteryBadge />}
        <LockBadge isLocked={isLocked} unlockDelayMs={course.order * 50} />
      </View>
      <View style={[layout.centered, styles.rating]}>
        {course.freeDrive ? (
          <Text preset="small" color={theme.muted}>
            {t('common.noScore')}
          </Text>
        ) : (
          <Stars count={stars} />
        )}
      </View>
      <Text preset="captionBold" isCentered>
        {name}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', paddingHorizontal: 2 },
  rating: { minHeight: 18, marginTop: 6, marginBottom: 3 },
});
