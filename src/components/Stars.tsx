import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { MAX_STARS } from '../core/scoring/score';
import { COLORS, useTheme } from '../ui/theme';

/** A star in a 24 × 24 square. */
const STAR_PATH =
  'M12 2.8L15 8.67L21.51 9.71L16.85 14.38L17.88 20.89L12 17.9L6.12 20.89L7.15 14.38L2.49 9.71L9 8.67Z';
const STAR_PITCH = 25;

export function StarRowShape({ colors }: { colors: readonly string[] }): ReactElement {
  return (
    <G strokeWidth={2.6} strokeLinejoin="round">
      {colors.map((color, index) => (
        <Path
          key={index}
          d={STAR_PATH}
          transform={`translate(${index * STAR_PITCH} 0)`}
          fill={color}
          stroke={color}
        />
      ))}
    </G>
  );
}

interface StarsProps {
  readonly count: number;
  readonly size?: number;
  readonly emptyColor?: string;
}

export function Stars({ count, size = 16, emptyColor }: StarsProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const colors = Array.from({ length: MAX_STARS }, (_, index) =>
    index < count ? COLORS.star : (emptyColor ?? theme.starEmpty),
  );
  return (
    <View accessible role="img" aria-label={t('common.starRating', { stars: count })}>
      <Svg width={size * MAX_STARS} height={size} viewBox={`0 0 ${MAX_STARS * STAR_PITCH - 1} 24`}>
        <StarRowShape colors={colors} />
      </Svg>
    </View>
  );
}
