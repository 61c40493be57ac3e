import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Gear } from '../core/vehicle/vehicleState';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { COLORS, LIGHT_THEME } from '../ui/theme';

export function GearBadge({ gear, size = 22 }: { gear: Gear; size?: number }): ReactElement {
  const { t } = useTranslation();
  const colors =
    gear === 'R'
      ? { backgroundColor: COLORS.yellow, borderColor: COLORS.yellow }
      : { backgroundColor: COLORS.white, borderColor: LIGHT_THEME.border };
  return (
    <View
      accessible
      role="img"
      aria-label={t(`gears.${gear}`)}
      style={[
        layout.centered,
        colors,
        { width: size, height: size, borderRadius: size * 0.3, borderWidth: 1 },
      ]}
    >
      <Text preset="captionBold" color={COLORS.neutral900} allowFontScaling={false}>
        {gear}
      </Text>
    </View>
  );
}
