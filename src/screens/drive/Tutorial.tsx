import ChevronsUpIcon from 'lucide-react-native/icons/chevrons-up';
import HandIcon from 'lucide-react-native/icons/hand';
import RotateCwIcon from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useUpdateSettings } from '../../components/useUpdateSettings';
import { useRunActor } from '../../state/run/useRun';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { PlateBadge } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { useEntranceStyle } from '../../ui/motion';
import { Text } from '../../ui/Text';
import { FLOATING_SHADOW, useTheme } from '../../ui/theme';
import { HUD_GAP, STEERING_GAUGE_HEIGHT, type DriveLayout } from './driveLayout';

const TOPICS = [
  { name: 'wheel', icon: RotateCwIcon, color: 'blue' },
  { name: 'accelerator', icon: ChevronsUpIcon, color: 'green' },
  { name: 'brake', icon: HandIcon, color: 'red' },
] as const;

/** Explains the controls before the first run. They stay live below it, so the learner can try them. */
export function Tutorial({ driveLayout }: { driveLayout: DriveLayout }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const runActor = useRunActor();
  const updateSettings = useUpdateSettings();
  const { isLandscape, freeArea, padding, wheelSize } = driveLayout;
  const areaStyle = isLandscape
    ? { ...padding, paddingHorizontal: freeArea.left + HUD_GAP }
    : {
        ...padding,
        paddingBottom: padding.paddingBottom + wheelSize + STEERING_GAUGE_HEIGHT + 2 * HUD_GAP,
      };

  function endTutorial(): void {
    updateSettings({ tutorialCompleted: true });
    runActor.send({ type: 'END_TUTORIAL' });
  }

  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.area, areaStyle, useEntranceStyle(20)]}>
      <Card style={styles.card}>
        <ScrollView>
          <View style={styles.titles}>
            <Text role="heading" preset="heading">
              {t('tutorial.title')}
            </Text>
            <Text preset="bodySmall" color={theme.muted}>
              {t('tutorial.note')}
            </Text>
          </View>
          {TOPICS.map(({ name, ...badge }) => (
            <ListRow
              key={name}
              leading={<PlateBadge {...badge} />}
              title={t(`tutorial.${name}.title`)}
              subtitle={t(`tutorial.${name}.body`)}
            />
          ))}
        </ScrollView>
        <View style={styles.footer}>
          <Button label={t('tutorial.start')} onPress={endTutorial} />
        </View>
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  area: { alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  card: { flexShrink: 1, width: '100%', maxWidth: 440, padding: 0, boxShadow: FLOATING_SHADOW },
  titles: { padding: 14, paddingBottom: 2 },
  footer: { padding: 14, paddingTop: 6 },
});
