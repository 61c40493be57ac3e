import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { layout } from './layout';
import { ICON_STROKE_WIDTH, PLATE_COLORS, useTheme, type PlateColor } from './theme';

export type IconGlyph = LucideIcon;

interface IconProps {
  readonly glyph: IconGlyph;
  readonly color: string;
  readonly size?: number;
  readonly isFilled?: boolean;
}

/** A decorative icon: the control or text beside it carries the accessibility label. */
export function Icon({
  glyph: Glyph,
  color,
  size = 20,
  isFilled = false,
}: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Glyph
        color={color}
        size={size}
        fill={isFilled ? color : 'none'}
        strokeWidth={ICON_STROKE_WIDTH}
      />
    </View>
  );
}

interface IconBadgeProps extends IconProps {
  readonly backgroundColor: string;
}

/** An icon on a rounded square of `size` points. */
function IconBadge({ backgroundColor, size = 32, ...props }: IconBadgeProps): ReactElement {
  return (
    <View
      style={[
        layout.centered,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}
    >
      <Icon size={size * 0.56} {...props} />
    </View>
  );
}

/** An `IconBadge` in the colors of a road sign. */
export function PlateBadge({
  icon,
  color,
  size,
}: {
  icon: IconGlyph;
  color: PlateColor;
  size?: number;
}): ReactElement {
  const { symbol, base } = PLATE_COLORS[color];
  return <IconBadge glyph={icon} color={symbol} backgroundColor={base} size={size} />;
}

/** An `IconBadge` in the theme's accent color. */
export function TintBadge({ icon }: { icon: IconGlyph }): ReactElement {
  const theme = useTheme();
  return <IconBadge glyph={icon} color={theme.accent} backgroundColor={theme.accentTint} />;
}
