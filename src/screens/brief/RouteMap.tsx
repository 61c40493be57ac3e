import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';

import { CourseMap } from '../../components/map/CourseMap';
import { listRoutePoints, toScreenPosition } from '../../components/map/mapViewport';
import { STEP_NUMBER_SIZE, StepNumber } from '../../components/StepNumber';
import type { Course } from '../../core/course/course';
import { measureDistanceM, type Point } from '../../core/geometry/point';
import { advancePose, toWorldPoint } from '../../core/geometry/pose';
import { positionSegments, sampleSegment, type PositionedSegment } from '../../core/path/drivePath';
import { FRONT_BUMPER_FORWARD_M } from '../../core/vehicle/dimensions';
import { COLORS } from '../../ui/theme';

interface RouteMapProps extends EdgeInsets {
  readonly course: Course;
}

/** The reference path with its steps numbered. Its reverse parts are yellow. */
export const RouteMap = memo(function RouteMap({ course, ...insets }: RouteMapProps): ReactElement {
  const { t } = useTranslation();
  const segments = course.referencePath === null ? [] : positionSegments(course.referencePath);
  const lines = segments.map((segment) => ({
    points: sampleSegment(segment, 0.5),
    color: segment.gear === 'R' ? COLORS.yellow : COLORS.white,
    isDashed: true,
  }));
  return (
    <CourseMap
      course={course}
      label={t('brief.map')}
      focusPoints={listRoutePoints(course)}
      lines={lines}
      carPose={course.spawn}
      insets={insets}
      renderOverlay={(viewport) =>
        listStepNumberPoints(segments, STEP_NUMBER_SIZE * viewport.metersPerPoint).map(
          (point, stepIndex) => (
            <StepNumber
              key={stepIndex}
              stepIndex={stepIndex}
              style={[styles.stepNumber, toScreenPosition(viewport, point)]}
            />
          ),
        )
      }
    />
  );
});

/** Returns a point on each step's last segment, moved aside if another is within `spacingM`. */
function listStepNumberPoints(segments: readonly PositionedSegment[], spacingM: number): Point[] {
  const points: Point[] = [];
  const lastSegments = segments.filter(
    (segment, index) => segment.stepIndex !== segments.at(index + 1)?.stepIndex,
  );
  for (const { start, lengthM, curvaturePerM } of lastSegments) {
    // The car covers the start of the first segment.
    const distanceM =
      start === segments[0].start
        ? Math.max(lengthM / 2, FRONT_BUMPER_FORWARD_M + spacingM / 2)
        : lengthM / 2;
    const anchor = advancePose(start, distanceM, curvaturePerM);
    const candidates = [0, 0.5, -0.5, 1, -1].map((factor) =>
      toWorldPoint(anchor, { forwardM: 0, leftM: factor * spacingM }),
    );
    const isFree = (candidate: Point): boolean =>
      points.every((point) => measureDistanceM(point, candidate) >= 0.85 * spacingM);
    points.push(candidates.find(isFree) ?? anchor);
  }
  return points;
}

const styles = StyleSheet.create({
  stepNumber: {
    position: 'absolute',
    margin: -STEP_NUMBER_SIZE / 2,
    borderWidth: 2,
    borderColor: COLORS.white,
    transform: [{ scale: 0.85 }],
  },
});
