import GraduationCapIcon from 'lucide-react-native/icons/graduation-cap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeroBanner } from '../../components/HeroImage';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { HeroLayout } from '../../ui/HeroLayout';
import { layout } from '../../ui/layout';
import { WarningSign } from '../../ui/MessageState';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { TrafficSidePicker } from './TrafficSidePicker';

export function DisclaimerScreen({ onAccept }: { onAccept: () => void }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <HeroLayout
      minHeroRatio={0.17}
      renderHero={() => <HeroBanner />}
      footer={<Button label={t('disclaimer.accept')} onPress={onAccept} />}
    >
      <View style={styles.titles}>
        <Text preset="overline" color={theme.accent}>
          {t('common.appName')}
        </Text>
        <Text role="heading" preset="display">
          {t('disclaimer.headline')}
        </Text>
      </View>
      <Card style={styles.notice}>
        <WarningSign icon={GraduationCapIcon} size={36} />
        <View style={layout.fill}>
          <Text preset="bodyBold">{t('disclaimer.title')}</Text>
          <Text preset="bodySmall" color={theme.muted}>
            {t('disclaimer.body')}
          </Text>
        </View>
      </Card>
      <SectionHeader
        title={t('disclaimer.sideTitle')}
        note={t('disclaimer.sideNote')}
        preset="bodyBold"
      />
      <TrafficSidePicker />
    </HeroLayout>
  );
}

const styles = StyleSheet.create({
  titles: { gap: 6 },
  notice: { flexDirection: 'row', gap: 12, padding: 14 },
});
