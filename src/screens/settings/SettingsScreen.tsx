import ArrowDownUpIcon from 'lucide-react-native/icons/arrow-down-up';
import GaugeIcon from 'lucide-react-native/icons/gauge';
import HandIcon from 'lucide-react-native/icons/hand';
import InfoIcon from 'lucide-react-native/icons/info';
import RefreshCwIcon from 'lucide-react-native/icons/refresh-cw';
import RotateCwIcon from 'lucide-react-native/icons/rotate-cw';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import SplineIcon from 'lucide-react-native/icons/spline';
import VibrateIcon from 'lucide-react-native/icons/vibrate';
import Volume2Icon from 'lucide-react-native/icons/volume-2';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useFormatters } from '../../components/useFormatters';
import { useStoreActions } from '../../components/useStoreActions';
import { useUpdateSettings } from '../../components/useUpdateSettings';
import { TRAFFIC_SIDES } from '../../core/course/course';
import {
  MAX_STEER_SENSITIVITY,
  MIN_STEER_SENSITIVITY,
  SPEED_UNITS,
} from '../../core/settings/settings';
import { useAppModel } from '../../state/appModel';
import { useSetting } from '../../state/useSetting';
import { ListCard } from '../../ui/Card';
import { Icon, PlateBadge } from '../../ui/Icon';
import { layout, useScreenMargin } from '../../ui/layout';
import { ActionRow } from '../../ui/ListRow';
import { Row } from '../../ui/Row';
import { TabScreen } from '../../ui/TabScreen';
import { Text } from '../../ui/Text';
import { SPACING, useTheme } from '../../ui/theme';
import type { TabRouteProps } from '../routes';
import { ChoiceRow, LanguageRow, SliderRow, ToggleRow } from './SettingRows';

export function SettingsScreen({ navigation }: TabRouteProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const margin = useScreenMargin();
  const updateSettings = useUpdateSettings();
  const { formatDecimal } = useFormatters();
  const { audioService } = useAppModel().services;
  const { activeAction, startAction } = useStoreActions();
  const units = useSetting('units');
  const trafficSide = useSetting('trafficSide');

  return (
    <TabScreen title={t('tabs.Settings')}>
      <ScrollView contentContainerStyle={[styles.content, { paddingHorizontal: margin }]}>
        <Section title={t('settings.driving')}>
          <ChoiceRow
            icon={GaugeIcon}
            label={t('settings.units')}
            options={SPEED_UNITS}
            value={units}
            formatOption={(option) => t(`units.${option}`)}
            onChange={(value) => updateSettings({ units: value })}
          />
          <ChoiceRow
            icon={ArrowDownUpIcon}
            label={t('settings.trafficSide')}
            options={TRAFFIC_SIDES}
            value={trafficSide}
            formatOption={(option) => t(`settings.sides.${option}`)}
            onChange={(value) => updateSettings({ trafficSide: value })}
          />
          <SliderRow
            name="steerSensitivity"
            icon={RotateCwIcon}
            color="blue"
            min={MIN_STEER_SENSITIVITY}
            max={MAX_STEER_SENSITIVITY}
            formatValue={(value) => `${formatDecimal(value)}×`}
          />
          <ToggleRow name="leftHanded" icon={HandIcon} color="blue" />
          <ToggleRow
            name="ghostLines"
            icon={SplineIcon}
            color="blue"
            subtitle={t('settings.ghostLinesNote')}
          />
        </Section>

        <Section title={t('settings.feedback')}>
          <ToggleRow name="haptics" icon={VibrateIcon} color="yellow" />
          <SliderRow
            name="volume"
            icon={Volume2Icon}
            color="yellow"
            min={0}
            max={1}
            formatValue={(value) => t('units.percent', { value: Math.round(value * 100) })}
            onCommit={(volume) => audioService.playEffect('star', volume)}
          />
        </Section>

        <Section title={t('settings.general')}>
          <LanguageRow />
          <ActionRow
            leading={<PlateBadge icon={InfoIcon} color="green" />}
            title={t('settings.disclaimer')}
            onPress={() => navigation.navigate('Disclaimer')}
          />
          <ActionRow
            leading={<PlateBadge icon={RefreshCwIcon} color="green" />}
            title={t('unlock.restore')}
            isBusy={activeAction !== null}
            onPress={() => startAction('restore')}
          />
        </Section>

        <Row gap={10} style={styles.privacy}>
          <Icon glyph={ShieldCheckIcon} color={theme.successText} />
          <Text preset="caption" color={theme.muted} style={layout.fill}>
            {t('settings.privacy')}
          </Text>
        </Row>
      </ScrollView>
    </TabScreen>
  );
}

function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  const theme = useTheme();
  return (
    <View>
      <Text role="heading" preset="overline" color={theme.muted} style={styles.sectionTitle}>
        {title}
      </Text>
      <ListCard>{children}</ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16, paddingTop: 4, paddingBottom: 24 },
  sectionTitle: { marginLeft: SPACING.cardPadding, marginBottom: 8 },
  privacy: { paddingHorizontal: SPACING.cardPadding },
});
