import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { roundToQuarterTurnDeg } from '../../../components/formatting';
import { useFormatters } from '../../../components/useFormatters';
import { MAX_STEERING_WHEEL_ANGLE_DEG } from '../../../core/vehicle/steering';
import { useAnnouncement } from '../../../ui/accessibility';
import { hudStyles } from '../../../ui/hudStyles';
import { layout } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { COLORS } from '../../../ui/theme';
import { STEERING_GAUGE_HEIGHT } from '../driveLayout';
import { getSteeringMarkDeg, useHud } from '../useDriveSession';

const TRACK_WIDTH = 88;

function toTrackPosition(steeringWheelAngleDeg: number): number {
  return ((1 - steeringWheelAngleDeg / MAX_STEERING_WHEEL_ANGLE_DEG) * TRACK_WIDTH) / 2;
}

/** Counts the turns of the wheel, which looks the same at 0° and at 360°. */
export function SteeringGauge(): ReactElement {
  const { formatSteering } = useFormatters();
  const angleDeg = useHud(({ state }) =>
    roundToQuarterTurnDeg(state.vehicle.steeringWheelAngleDeg),
  );
  useAnnouncement(formatSteering(angleDeg));
  const markDeg = useHud(getSteeringMarkDeg);
  const fill = {
    left: toTrackPosition(Math.max(angleDeg, 0)),
    right: TRACK_WIDTH - toTrackPosition(Math.min(angleDeg, 0)),
  };
  return (
    <View style={[hudStyles.panel, layout.centered, styles.gauge]}>
      <Text testID="hud-steering" preset="label">
        {formatSteering(angleDeg)}
      </Text>
      <View style={styles.track}>
        <View style={[styles.fill, fill]} />
        <View style={[styles.tick, { left: toTrackPosition(0) }]} />
        {markDeg !== null && (
          <View style={[styles.tick, styles.mark, { left: toTrackPosition(markDeg) }]} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: {
    height: STEERING_GAUGE_HEIGHT,
    paddingHorizontal: 10,
    gap: 3,
    paddingBottom: 2,
    borderRadius: 12,
  },
  track: { width: TRACK_WIDTH, height: 4, borderRadius: 2, backgroundColor: COLORS.hudTrack },
  fill: { position: 'absolute', height: 4, borderRadius: 2, backgroundColor: COLORS.yellow },
  tick: {
    position: 'absolute',
    top: -2,
    width: 2,
    height: 8,
    marginLeft: -1,
    borderRadius: 2,
    backgroundColor: COLORS.white,
  },
  mark: { width: 4, marginLeft: -2, backgroundColor: COLORS.goal },
});
