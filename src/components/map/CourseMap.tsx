import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import type { Course } from '../../core/course/course';
import type { Point } from '../../core/geometry/point';
import { advancePose, type Pose } from '../../core/geometry/pose';
import { BODY_CENTER_FORWARD_M } from '../../core/vehicle/dimensions';
import { useMeasuredSize } from '../../ui/layout';
import { MAP_COLORS } from '../../ui/theme';
import { CarShape } from './CarShape';
import { MapGround } from './MapGround';
import { fitViewport, type MapViewport } from './mapViewport';
import { toPolylinePath } from './svgGeometry';

const NO_INSETS: EdgeInsets = { top: 0, right: 0, bottom: 0, left: 0 };

export interface MapLine {
  readonly points: readonly Point[];
  readonly color: string;
  readonly isDashed: boolean;
}

interface CourseMapProps {
  readonly course: Course;
  readonly label: string;
  /** The map zooms to fit these. */
  readonly focusPoints: readonly Point[];
  readonly lines: readonly MapLine[];
  readonly carPose: Pose;
  /** The part of the map that other views cover. */
  readonly insets?: EdgeInsets;
  /** Returns views to place over the map with `toScreenPosition`. */
  readonly renderOverlay?: (viewport: MapViewport) => ReactNode;
}

/** An overhead map that fills its parent. */
export function CourseMap({
  course,
  label,
  focusPoints,
  lines,
  carPose,
  insets = NO_INSETS,
  renderOverlay,
}: CourseMapProps): ReactElement {
  const { size, onLayout } = useMeasuredSize();
  const viewport = size && fitViewport(focusPoints, size, insets);
  return (
    <View accessible role="img" aria-label={label} onLayout={onLayout} style={styles.map}>
      {viewport !== null && (
        <>
          <Svg
            {...size}
            viewBox={`${viewport.minX} ${viewport.minZ} ${viewport.widthM} ${viewport.heightM}`}
            style={styles.canvas}
          >
            <MapGround course={course} viewport={viewport} />
            {lines.map(({ points, color, isDashed }, index) => (
              <Path
                key={index}
                d={toPolylinePath(points)}
                fill="none"
                stroke={color}
                strokeWidth={2.4 * viewport.metersPerPoint}
                strokeDasharray={
                  isDashed
                    ? [4.5 * viewport.metersPerPoint, 6 * viewport.metersPerPoint]
                    : undefined
                }
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            ))}
            <CarShape center={advancePose(carPose, BODY_CENTER_FORWARD_M, 0)} />
          </Svg>
          {renderOverlay?.(viewport)}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', backgroundColor: MAP_COLORS.grass },
  canvas: { position: 'absolute' },
});
