import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../ui/accessibility';
import { layout } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { COLORS, FLOATING_SHADOW, LIGHT_THEME, RADII } from '../../ui/theme';
import type { Marker } from './marker';

export function Caption({
  badge,
  title,
  detail,
}: Pick<Marker, 'badge' | 'title' | 'detail'>): ReactElement {
  useAnnouncement(title);
  return (
    <Row testID="replay-caption" gap={10} style={styles.caption}>
      {badge}
      <View style={layout.shrink}>
        <Text preset="label" color={COLORS.neutral900}>
          {title}
        </Text>
        <Text preset="caption" color={LIGHT_THEME.muted}>
          {detail}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  caption: {
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.button,
    backgroundColor: COLORS.white,
    boxShadow: FLOATING_SHADOW,
  },
});
