import { memo, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { roundToQuarterTurnDeg } from '../../components/formatting';
import { GearBadge } from '../../components/GearBadge';
import { RotatingWheel } from '../../components/RotatingWheel';
import { useFormatters } from '../../components/useFormatters';
import { sampleRecording, type Recording } from '../../core/replay/recording';
import { getSpeedKmh } from '../../core/vehicle/vehicleState';
import { hudStyles } from '../../ui/hudStyles';
import { layout } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { COLORS, RADII } from '../../ui/theme';
import type { Playback } from './playback';
import { TELEMETRY_HEIGHT } from './replayLayout';

const PEDAL_STEP_COUNT = 20;

interface TelemetryProps {
  readonly recording: Recording;
  readonly playback: Playback;
}

/** The wheel, pedals, speed and gear at the present moment of the replay. */
export function Telemetry({ recording, playback }: TelemetryProps): ReactElement {
  const { t } = useTranslation();
  const { formatSpeed, formatSteering, speedUnit } = useFormatters();
  const readings = useStore(
    playback.store,
    useShallow(({ timeSec }) => {
      const vehicle = sampleRecording(recording, timeSec);
      return {
        angleDeg: roundToQuarterTurnDeg(vehicle.steeringWheelAngleDeg),
        throttle: Math.ceil(vehicle.throttle * PEDAL_STEP_COUNT) / PEDAL_STEP_COUNT,
        brake: Math.ceil(vehicle.brake * PEDAL_STEP_COUNT) / PEDAL_STEP_COUNT,
        speed: formatSpeed(getSpeedKmh(vehicle)),
        gear: vehicle.gear,
      };
    }),
  );

  return (
    <Row gap={10} style={[hudStyles.panel, styles.panel]}>
      <Row gap={7} style={styles.steering}>
        <WheelIcon recording={recording} playback={playback} />
        <Text testID="replay-steering" preset="label" numberOfLines={1} style={layout.shrink}>
          {formatSteering(readings.angleDeg)}
        </Text>
      </Row>
      <View style={styles.pedals}>
        {(['throttle', 'brake'] as const).map((pedal) => (
          <Row key={pedal} gap={4}>
            <Text preset="small" color={COLORS.hudLabel} style={styles.pedalLabel}>
              {t(`drive.pedals.${pedal}.label`)}
            </Text>
            <ProgressBar
              ratio={readings[pedal]}
              color={pedal === 'brake' ? COLORS.signalRed : COLORS.goal}
              style={layout.fill}
            />
          </Row>
        ))}
      </View>
      <Row gap={4} style={styles.speed}>
        <Text testID="replay-speed" preset="counter">
          {readings.speed}
        </Text>
        <Text preset="small" color={COLORS.hudLabel}>
          {speedUnit}
        </Text>
        <GearBadge gear={readings.gear} />
      </Row>
    </Row>
  );
}

const WheelIcon = memo(function WheelIcon({ recording, playback }: TelemetryProps): ReactElement {
  const angleDeg = useSharedValue(0);
  useEffect(
    () =>
      playback.store.subscribe(({ timeSec }) =>
        angleDeg.set(sampleRecording(recording, timeSec).steeringWheelAngleDeg),
      ),
    [playback, recording, angleDeg],
  );
  return <RotatingWheel size={38} angleDeg={angleDeg} />;
});

const styles = StyleSheet.create({
  panel: {
    height: TELEMETRY_HEIGHT,
    maxWidth: 480,
    paddingLeft: 7,
    paddingRight: 12,
    borderRadius: RADII.card,
  },
  steering: { flexBasis: 116, flexShrink: 1 },
  pedals: { flex: 1, minWidth: 72, gap: 3 },
  pedalLabel: { minWidth: 42 },
  speed: { minWidth: 72, justifyContent: 'flex-end' },
});
