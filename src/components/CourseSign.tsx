import { memo, useId, type ReactElement } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { measureHeading } from '../core/geometry/polyline';
import type { CatalogEntry } from '../courses/catalog';
import type { SignDetail } from '../courses/courseDefinition';
import { useSetting } from '../state/useSetting';
import { COLORS, PLATE_COLORS } from '../ui/theme';
import { toPolylinePath, toPoseTransform } from './map/svgGeometry';

const LAMP_COLORS = [COLORS.signalRed, COLORS.yellow, COLORS.goal];

/** The road sign of a course: its outline as an arrow, mirrored for left-hand traffic. */
export const CourseSign = memo(function CourseSign({
  course,
  size,
}: {
  course: CatalogEntry;
  size: number;
}): ReactElement {
  const gradientId = useId();
  const mirrorSign = useSetting('trafficSide') === 'left' ? -1 : 1;
  const { highlight, base, edge, symbol } = PLATE_COLORS[course.sign.color];
  const points = course.outline.map(([x, z]) => ({ x, z }));
  const [previous, tip] = points.slice(-2);

  return (
    <Svg width={size} height={size * 1.03} viewBox="0 0 100 103">
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={highlight} />
          <Stop offset={0.7} stopColor={base} />
        </LinearGradient>
      </Defs>
      <Rect y={3} width={100} height={100} rx={22} fill={edge} />
      <Rect width={100} height={100} rx={22} fill={`url(#${gradientId})`} />
      <Rect
        x={5.5}
        y={5.5}
        width={89}
        height={89}
        rx={17}
        fill="none"
        stroke={symbol}
        strokeWidth={2.2}
      />
      <G
        transform={`translate(50 50) scale(${0.94 * mirrorSign} 0.94) translate(-50 -50)`}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {course.sign.details.map((detail, index) => (
          <SignDetailShape key={index} detail={detail} color={symbol} mirrorSign={mirrorSign} />
        ))}
        <Path d={toPolylinePath(points)} stroke={symbol} strokeWidth={8.5} />
        <Path
          d="M-1 -9.5L12 0L-1 9.5Z"
          transform={toPoseTransform({ ...tip, heading: measureHeading(previous, tip) })}
          fill={symbol}
          stroke={symbol}
          strokeWidth={3.5}
        />
      </G>
    </Svg>
  );
});

interface SignDetailShapeProps {
  readonly detail: SignDetail;
  readonly color: string;
  readonly mirrorSign: number;
}

function SignDetailShape({ detail, color, mirrorSign }: SignDetailShapeProps): ReactElement {
  if (detail.kind === 'line')
    return <Path d={detail.svgPath} stroke={color} strokeWidth={4} opacity={0.6} />;
  // The second reflection keeps lettering readable on a mirrored sign.
  return (
    <G transform={`translate(${detail.x} ${detail.z}) scale(${mirrorSign} 1)`}>
      {detail.kind === 'car' && (
        <Rect x={-8} y={-13} width={16} height={26} rx={4} fill={color} opacity={0.55} />
      )}
      {detail.kind === 'dot' && <Circle r={3.6} fill={color} />}
      {detail.kind === 'letterP' && (
        <Path d="M-6 10V-10H1A5.5 5.5 0 0 1 1 1.5H-6" stroke={color} strokeWidth={4.6} />
      )}
      {detail.kind === 'trafficLight' && (
        <G>
          <Rect
            x={-12}
            y={-30}
            width={24}
            height={60}
            rx={10}
            fill={COLORS.neutral900}
            stroke={color}
            strokeWidth={2.5}
          />
          {LAMP_COLORS.map((lampColor, index) => (
            <Circle key={lampColor} cy={(index - 1) * 17} r={6.3} fill={lampColor} />
          ))}
        </G>
      )}
    </G>
  );
}
