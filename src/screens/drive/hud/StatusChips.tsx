import HistoryIcon from 'lucide-react-native/icons/history';
import SignpostIcon from 'lucide-react-native/icons/signpost';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getRunTimeSec } from '../../../core/simulation/simulationState';
import { findNextLight, getLightPhase } from '../../../core/simulation/trafficLights';
import { useAnnouncement } from '../../../ui/accessibility';
import { hudStyles } from '../../../ui/hudStyles';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/Row';
import { Text } from '../../../ui/Text';
import { COLORS } from '../../../ui/theme';
import { useDriveSession, useHud } from '../useDriveSession';

const LAMPS = [
  { phase: 'red', color: COLORS.signalRed },
  { phase: 'amber', color: COLORS.yellow },
  { phase: 'green', color: COLORS.goal },
] as const;

/** The next traffic light, the next task of a route, and the mark of a practice run. */
export function StatusChips(): ReactElement | null {
  const { t } = useTranslation();
  const { context, practice } = useDriveSession().run;
  const { lights, checkpoints } = context.course;
  const task = useHud(
    ({ state }) => (checkpoints.at(state.progress.nextCheckpointIndex) ?? checkpoints.at(-1))?.task,
  );
  const lightPhase = useHud(({ state }) => {
    const approach = findNextLight(lights, state.vehicle.pose);
    return approach && getLightPhase(approach.light, getRunTimeSec(state));
  });

  if (lightPhase === null && task === undefined && practice === null) return null;
  return (
    <View style={styles.chips}>
      {lightPhase !== null && (
        <Chip testID="hud-light" label={t(`drive.lights.${lightPhase}`)}>
          <Row gap={3}>
            {LAMPS.map(({ phase, color }) => (
              <View
                key={phase}
                style={[styles.lamp, phase === lightPhase && { backgroundColor: color }]}
              />
            ))}
          </Row>
        </Chip>
      )}
      {task !== undefined && (
        <Chip testID="hud-task" label={t('drive.nextTask', { task: t(`drive.tasks.${task}`) })}>
          <Icon glyph={SignpostIcon} color={COLORS.goal} size={16} />
        </Chip>
      )}
      {practice !== null && (
        <Chip testID="hud-practice" label={t('drive.practice')}>
          <Icon glyph={HistoryIcon} color={COLORS.yellow} size={16} />
        </Chip>
      )}
    </View>
  );
}

function Chip({
  testID,
  label,
  children,
}: PropsWithChildren<{ testID: string; label: string }>): ReactElement {
  useAnnouncement(label);
  return (
    <Row gap={7} style={[hudStyles.panel, styles.chip]}>
      {children}
      <Text testID={testID} preset="label">
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6, pointerEvents: 'none' },
  chip: { height: 32, paddingHorizontal: 10 },
  lamp: { width: 14, height: 14, borderRadius: 7, backgroundColor: COLORS.hudTrack },
});
