import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import CarFrontIcon from 'lucide-react-native/icons/car-front';
import ChartLineIcon from 'lucide-react-native/icons/chart-line';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import CirclePlayIcon from 'lucide-react-native/icons/circle-play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CourseSign } from '../../components/CourseSign';
import { useDifficultyChoice } from '../../components/useDifficultyChoice';
import { COURSE_CATALOG, type CatalogCourse } from '../../courses/catalog';
import { Button } from '../../ui/Button';
import { Dropdown } from '../../ui/Dropdown';
import { ButtonRow } from '../../ui/Footer';
import { HeroLayout } from '../../ui/HeroLayout';
import { IconButton } from '../../ui/IconButton';
import { useIsLandscape } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, useTheme } from '../../ui/theme';
import { CourseGate } from '../CourseGate';
import { useStackNavigation, type StackScreenProps } from '../routes';
import { RouteMap } from './RouteMap';
import { RulesCard } from './RulesCard';
import { StepList } from './StepList';
import { TargetCard } from './TargetCard';

export function BriefScreen({ route }: StackScreenProps<'Brief'>): ReactElement {
  return (
    <CourseGate courseId={route.params.courseId}>
      {({ course }) => <Brief course={course} />}
    </CourseGate>
  );
}

function Brief({ course }: { course: CatalogCourse }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const navigation = useStackNavigation();
  const isLandscape = useIsLandscape();
  const isFocused = useIsFocused();
  const difficultyChoice = useDifficultyChoice();
  const difficulty = difficultyChoice.value;
  const courseId = course.id;

  const footer = (
    <>
      <Button
        label={t('brief.drive')}
        icon={CarFrontIcon}
        onPress={() => navigation.navigate('Drive', { courseId })}
      />
      <ButtonRow>
        {!course.freeDrive && (
          <Button
            variant="secondary"
            label={t('brief.showMe')}
            icon={CirclePlayIcon}
            onPress={() => navigation.navigate('Replay', { source: 'demonstration', courseId })}
          />
        )}
        <Button
          variant="secondary"
          label={t('tabs.Records')}
          icon={ChartLineIcon}
          onPress={() =>
            navigation.popTo('Tabs', { screen: 'Records', params: { courseId, difficulty } })
          }
        />
      </ButtonRow>
    </>
  );

  return (
    <HeroLayout
      minHeroRatio={0.33}
      renderHero={(insets) => <RouteMap course={course} {...insets} />}
      toolbar={
        <>
          <IconButton icon={ChevronLeftIcon} label={t('common.back')} onPress={navigation.goBack} />
          <Dropdown {...difficultyChoice} style={styles.difficulty} />
        </>
      }
      footer={footer}
    >
      {isFocused && !isLandscape && <StatusBar style="dark" />}
      <Row gap={14}>
        <CourseSign course={course} size={54} />
        <View style={styles.titles}>
          <Text preset="overline" color={theme.muted}>
            {t('brief.position', { order: course.order, total: COURSE_CATALOG.length })}
          </Text>
          <Text role="heading" preset="title">
            {t(`courses.${courseId}.name`)}
          </Text>
        </View>
      </Row>
      <Text color={theme.muted}>{t(`courses.${courseId}.goal`)}</Text>
      {!course.freeDrive && <TargetCard course={course} difficulty={difficulty} />}
      <StepList course={course} />
      {!course.freeDrive && <RulesCard courseId={courseId} difficulty={difficulty} />}
    </HeroLayout>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1, gap: 2 },
  difficulty: { borderRadius: MIN_TOUCH_SIZE / 2, paddingLeft: 16, boxShadow: FLOATING_SHADOW },
});
