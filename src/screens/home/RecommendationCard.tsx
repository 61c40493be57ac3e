import PlayIcon from 'lucide-react-native/icons/play';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { HeroImage } from '../../components/HeroImage';
import { useUpdateSettings } from '../../components/useUpdateSettings';
import { COURSE_CATALOG } from '../../courses/catalog';
import type { Progress } from '../../guidance/progress/progress';
import { recommendCourse } from '../../guidance/progress/recommendCourse';
import { isCourseLocked, useOwnsMasterPack } from '../../state/usePurchases';
import { useSetting } from '../../state/useSetting';
import { Icon } from '../../ui/Icon';
import { Plate } from '../../ui/Plate';
import { PressableScale } from '../../ui/PressableScale';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { COLORS, FLOATING_SHADOW, RADII } from '../../ui/theme';
import { useStackNavigation } from '../routes';

export const RecommendationCard = memo(function RecommendationCard({
  progress,
}: {
  progress: Progress;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const updateSettings = useUpdateSettings();
  const ownsMasterPack = useOwnsMasterPack();
  const unlockedCourses = COURSE_CATALOG.filter(
    (course) => !isCourseLocked(course, ownsMasterPack),
  );
  const { course, difficulty, reason } = recommendCourse(
    unlockedCourses,
    useSetting('difficulty'),
    progress,
  );
  const name = t(`courses.${course.id}.name`);
  const explanation = t(`home.reasons.${reason}`, {
    difficulty: t(`difficulties.${difficulty}.name`),
  });

  function openCourse(): void {
    updateSettings({ difficulty });
    navigation.navigate('Brief', { courseId: course.id });
  }

  return (
    <PressableScale
      testID="recommended-course"
      aria-label={`${t('home.upNext')}: ${name}. ${explanation}`}
      onPress={openCourse}
      style={styles.card}
    >
      <Plate color="green" radius={RADII.card} keylineInset={5}>
        <View style={styles.picture}>
          <HeroImage />
        </View>
        <View style={styles.arrow}>
          <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
            <Path d="M0 0H88L100 50L88 100H0Z" fill={COLORS.white} />
            <Path d="M0 0H87L99 50L87 100H0Z" fill={COLORS.green} />
          </Svg>
        </View>
        <View style={styles.content}>
          <Text preset="overline" color={COLORS.white}>
            {t('home.upNext')}
          </Text>
          <Text preset="heading" color={COLORS.white}>
            {name}
          </Text>
          <Text preset="caption" color={COLORS.white}>
            {explanation}
          </Text>
          <Row gap={6} style={styles.start}>
            <Icon glyph={PlayIcon} color={COLORS.green} size={13} isFilled />
            <Text preset="label" color={COLORS.green}>
              {t('home.start')}
            </Text>
          </Row>
        </View>
      </Plate>
    </PressableScale>
  );
});

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, boxShadow: FLOATING_SHADOW, marginBottom: 4 },
  picture: { position: 'absolute', top: 0, bottom: 0, right: 0, width: '48%' },
  arrow: { position: 'absolute', top: 0, bottom: 0, width: '63%' },
  content: { width: '56%', paddingLeft: 20, paddingVertical: 18, gap: 3 },
  start: {
    alignSelf: 'flex-start',
    marginTop: 6,
    paddingHorizontal: 13,
    paddingVertical: 7,
    borderRadius: RADII.chip,
    backgroundColor: COLORS.white,
  },
});
