import XIcon from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CourseSign } from '../../components/CourseSign';
import { HeroBanner } from '../../components/HeroImage';
import { COURSE_CATALOG } from '../../courses/catalog';
import { useOwnsMasterPack } from '../../state/usePurchases';
import { HeroLayout } from '../../ui/HeroLayout';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import type { StackScreenProps } from '../routes';
import { OwnedActions, PurchaseActions } from './PurchaseActions';

const MASTER_COURSES = COURSE_CATALOG.filter((course) => course.pack === 'master');

export function UnlockScreen({ navigation, route }: StackScreenProps<'Unlock'>): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const ownsMasterPack = useOwnsMasterPack();
  return (
    <HeroLayout
      minHeroRatio={0.17}
      renderHero={() => <HeroBanner />}
      toolbar={<IconButton icon={XIcon} label={t('common.close')} onPress={navigation.goBack} />}
      footer={
        ownsMasterPack ? (
          <OwnedActions onContinue={() => navigation.replace('Brief', route.params)} />
        ) : (
          <PurchaseActions />
        )
      }
    >
      <View>
        <Text role="heading" preset="display" isCentered>
          {t('unlock.title')}
        </Text>
        <Text color={theme.muted} isCentered>
          {t('unlock.subtitle', { total: MASTER_COURSES.length })}
        </Text>
      </View>
      <View style={styles.grid}>
        {MASTER_COURSES.map((course) => (
          <View key={course.id} style={styles.course}>
            <CourseSign course={course} size={58} />
            <Text preset="small" isCentered>
              {t(`courses.${course.id}.name`)}
            </Text>
          </View>
        ))}
      </View>
    </HeroLayout>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: 6,
    marginHorizontal: -8,
  },
  course: { width: '25%', alignItems: 'center', gap: 4, paddingHorizontal: 2 },
});
