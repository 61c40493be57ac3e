import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDuration } from '../../../components/formatting';
import { GearBadge } from '../../../components/GearBadge';
import { useFormatters } from '../../../components/useFormatters';
import { countEvents } from '../../../core/simulation/runEvent';
import { getRunTimeSec } from '../../../core/simulation/simulationState';
import { getSpeedKmh } from '../../../core/vehicle/vehicleState';
import { hudStyles } from '../../../ui/hudStyles';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Row } from '../../../ui/Row';
import { Text } from '../../../ui/Text';
import { COLORS, RADII } from '../../../ui/theme';
import { INSTRUMENTS_HEIGHT } from '../driveLayout';
import { useDriveSession, useHud } from '../useDriveSession';

export function Instruments(): ReactElement {
  const { t } = useTranslation();
  const { speedUnit } = useFormatters();
  const { course, difficulty } = useDriveSession().run.context;
  const targetTimeSec = course.targetTimeSec[difficulty];
  return (
    <View style={[hudStyles.panel, styles.panel]}>
      <Row>
        <Readout
          isFirst
          label={
            course.freeDrive
              ? t('drive.time')
              : t('drive.target', { time: formatDuration(targetTimeSec) })
          }
        >
          <TimerValue />
        </Readout>
        <Readout label={speedUnit}>
          <SpeedValue />
          <GearValue />
        </Readout>
        <EventReadout type="correction" />
        <EventReadout type="curbHit" />
      </Row>
      {!course.freeDrive && <TimeBar targetTimeSec={targetTimeSec} />}
    </View>
  );
}

function Readout({
  label,
  isFirst = false,
  children,
}: PropsWithChildren<{ label: string; isFirst?: boolean }>): ReactElement {
  return (
    <View accessible style={[styles.readout, !isFirst && styles.divider]}>
      <Row gap={4}>{children}</Row>
      <Text preset="small" color={COLORS.hudLabel} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </View>
  );
}

function useElapsedSec(): number {
  return useHud(({ state }) => Math.floor(getRunTimeSec(state)));
}

function TimerValue(): ReactElement {
  return (
    <Text testID="hud-timer" preset="counter">
      {formatDuration(useElapsedSec())}
    </Text>
  );
}

function SpeedValue(): ReactElement {
  const { formatSpeed } = useFormatters();
  return (
    <Text testID="hud-speed" preset="counter" style={styles.speed}>
      {useHud(({ state }) => formatSpeed(getSpeedKmh(state.vehicle)))}
    </Text>
  );
}

function GearValue(): ReactElement {
  return <GearBadge gear={useHud(({ state }) => state.vehicle.gear)} size={20} />;
}

function EventReadout({ type }: { type: 'correction' | 'curbHit' }): ReactElement {
  const { t } = useTranslation();
  const count = useHud(({ state }) => countEvents(state.events, type));
  return (
    <Readout label={t(`drive.${type}`, { count })}>
      <Text testID={`hud-${type}-count`} preset="counter">
        {count}
      </Text>
    </Readout>
  );
}

function TimeBar({ targetTimeSec }: { targetTimeSec: number }): ReactElement {
  const ratio = useElapsedSec() / targetTimeSec;
  return (
    <ProgressBar
      ratio={Math.min(ratio, 1)}
      color={ratio > 1 ? COLORS.yellow : COLORS.goal}
      style={styles.timeBar}
    />
  );
}

const styles = StyleSheet.create({
  panel: {
    height: INSTRUMENTS_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: RADII.card,
  },
  readout: { flexGrow: 1, flexShrink: 1, alignItems: 'center', paddingHorizontal: 1 },
  // Two digits wide, so that the other readouts stay where they are.
  speed: { minWidth: 28, textAlign: 'right' },
  divider: { borderLeftWidth: 1, borderColor: COLORS.hudBorder },
  timeBar: { height: 3, marginTop: 4, marginHorizontal: 14 },
});
