import RulerIcon from 'lucide-react-native/icons/ruler';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { CourseMap, type MapLine } from '../../components/map/CourseMap';
import {
  listRoutePoints,
  toScreenPosition,
  type MapViewport,
} from '../../components/map/mapViewport';
import { useFormatters } from '../../components/useFormatters';
import { listBoxCorners } from '../../core/geometry/box';
import type { Point } from '../../core/geometry/point';
import type { Pose } from '../../core/geometry/pose';
import { lerp } from '../../core/geometry/scalar';
import { positionSegments, sampleSegment } from '../../core/path/drivePath';
import {
  countReplayFrames,
  getEndTimeSec,
  sampleRecording,
  type Recording,
} from '../../core/replay/recording';
import type { CurbHitEvent } from '../../core/simulation/runEvent';
import type { SimulationContext } from '../../core/simulation/simulationState';
import { measureParking } from '../../guidance/parkingQuality';
import type { RunResult } from '../../state/run/run';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { COLORS, MAP_COLORS, RADII, useTheme } from '../../ui/theme';

const MAX_PATH_POINT_COUNT = 400;
/** After a contact, the map shows this much ground on each side of it. */
const CONTACT_FOCUS_RADIUS_M = 3.5;
const CALLOUT_WIDTH = 160;

export const RunMapCard = memo(function RunMapCard({
  result,
}: {
  result: RunResult;
}): ReactElement {
  const { t } = useTranslation();
  const { run, recording, attempt } = result;
  const { course } = run.context;
  const idealPath = run.practice?.recoveryPath ?? course.referencePath;
  const firstHit = recording.events.find((event) => event.type === 'curbHit');
  const finalPose = run.loop.getState().vehicle.pose;

  const drivenLine = { points: sampleDrivenPath(recording), color: COLORS.yellow, isDashed: false };
  const idealLine = idealPath && {
    points: positionSegments(idealPath).flatMap((segment) => sampleSegment(segment, 0.5)),
    color: COLORS.goal,
    isDashed: true,
  };
  const focusPoints =
    firstHit && !course.freeDrive
      ? listBoxCorners({
          ...firstHit.point,
          heading: 0,
          w: 2 * CONTACT_FOCUS_RADIUS_M,
          l: 2 * CONTACT_FOCUS_RADIUS_M,
        })
      : [...listRoutePoints(course), ...drivenLine.points];

  return (
    <Card style={styles.card}>
      {attempt.status === 'completed' && <ParkingReport context={run.context} pose={finalPose} />}
      <View style={firstHit ? styles.contactMap : styles.routeMap}>
        <CourseMap
          course={course}
          label={t('result.map')}
          focusPoints={focusPoints}
          lines={idealLine ? [idealLine, drivenLine] : [drivenLine]}
          carPose={firstHit ? sampleRecording(recording, firstHit.t).pose : finalPose}
          renderOverlay={(viewport) =>
            firstHit && <ContactCallout hit={firstHit} viewport={viewport} />
          }
        />
      </View>
      <Row style={styles.legend}>
        <LegendEntry line={drivenLine} label={t('result.yourPath')} />
        {idealLine && <LegendEntry line={idealLine} label={t('result.idealPath')} />}
      </Row>
    </Card>
  );
});

function sampleDrivenPath(recording: Recording): Point[] {
  const intervalCount = Math.min(countReplayFrames(recording), MAX_PATH_POINT_COUNT);
  return Array.from({ length: intervalCount + 1 }, (_, index) => {
    const timeSec = lerp(recording.startTimeSec, getEndTimeSec(recording), index / intervalCount);
    return sampleRecording(recording, timeSec).pose;
  });
}

function ContactCallout({
  hit,
  viewport,
}: {
  hit: CurbHitEvent;
  viewport: MapViewport;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.callout, toScreenPosition(viewport, hit.point)]}>
      <View style={[layout.centered, styles.contactRing]}>
        <View style={styles.contactDot} />
      </View>
      <View style={styles.calloutLine} />
      <View style={styles.calloutLabel}>
        <Text preset="captionBold" color={COLORS.white} isCentered>
          {t(`bodyParts.${hit.bodyPart}.name`)}
        </Text>
      </View>
    </View>
  );
}

function LegendEntry({ line, label }: { line: MapLine; label: string }): ReactElement {
  const theme = useTheme();
  return (
    <Row gap={6}>
      <Svg width={28} height={14}>
        <Rect width={28} height={14} rx={5} fill={MAP_COLORS.road} />
        <Path
          d="M6 7H22"
          stroke={line.color}
          strokeWidth={2.4}
          strokeLinecap="round"
          strokeDasharray={line.isDashed ? [5, 6] : undefined}
        />
      </Svg>
      <Text preset="caption" color={theme.muted}>
        {label}
      </Text>
    </Row>
  );
}

function ParkingReport({
  context,
  pose,
}: {
  context: SimulationContext;
  pose: Pose;
}): ReactElement | null {
  const { t } = useTranslation();
  const theme = useTheme();
  const { formatLength } = useFormatters();
  const parking = measureParking(context, pose);
  if (parking === null) return null;
  const parts = [
    parking.curbGapM !== null && t('result.curbGap', { length: formatLength(parking.curbGapM) }),
    t('result.headingError', { degrees: Math.round(parking.headingErrorDeg) }),
  ];
  return (
    <Row gap={6} style={styles.parkingReport}>
      <Icon glyph={RulerIcon} color={theme.successText} size={16} />
      <Text preset="captionBold" style={layout.shrink}>
        {parts.filter(Boolean).join(' • ')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0, overflow: 'hidden' },
  routeMap: { flexGrow: 1, minHeight: 130 },
  contactMap: { flexGrow: 1, minHeight: 170 },
  legend: { flexWrap: 'wrap', justifyContent: 'center', columnGap: 18, rowGap: 4, padding: 9 },
  parkingReport: { justifyContent: 'center', padding: 8 },
  callout: {
    position: 'absolute',
    width: CALLOUT_WIDTH,
    marginLeft: -CALLOUT_WIDTH / 2,
    marginTop: -16,
    alignItems: 'center',
  },
  contactRing: {
    width: 32,
    height: 32,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: COLORS.red,
    backgroundColor: 'rgba(217, 45, 32, 0.25)',
  },
  contactDot: {
    width: 14,
    height: 14,
    borderRadius: 7,
    borderWidth: 2.5,
    borderColor: COLORS.white,
    backgroundColor: COLORS.red,
  },
  calloutLine: { width: 2, height: 34, marginTop: -8, backgroundColor: COLORS.neutral900 },
  calloutLabel: {
    paddingHorizontal: 9,
    paddingVertical: 5,
    borderRadius: RADII.chip,
    backgroundColor: COLORS.neutral900,
  },
});
