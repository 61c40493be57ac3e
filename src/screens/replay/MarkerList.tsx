import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { formatDuration } from '../../components/formatting';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { PressableRow } from '../../ui/ListRow';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, RADII, useTheme } from '../../ui/theme';
import type { Marker } from './marker';
import type { Playback } from './playback';

const ROW_HEIGHT = MIN_TOUCH_SIZE;

export interface MarkerListProps {
  readonly playback: Playback;
  readonly markers: readonly Marker[];
  /** −1 before the first marker. */
  readonly activeIndex: number;
}

export function MarkerList({ playback, markers, activeIndex }: MarkerListProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const listRef = useRef<FlatList<Marker>>(null);

  useEffect(
    () => listRef.current?.scrollToOffset({ offset: Math.max(activeIndex, 0) * ROW_HEIGHT }),
    [activeIndex],
  );

  if (markers.length === 0) {
    return (
      <Row gap={8} style={[styles.list, layout.centered, { backgroundColor: theme.card }]}>
        <Icon glyph={CircleCheckIcon} color={theme.successText} />
        <Text preset="label">{t('replay.noEvents')}</Text>
      </Row>
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={markers}
      getItemLayout={(_, index) => ({ index, length: ROW_HEIGHT, offset: index * ROW_HEIGHT })}
      style={[styles.list, { backgroundColor: theme.card }]}
      renderItem={({ item: marker, index }) => (
        <PressableRow
          aria-label={[marker.title, marker.detail, formatDuration(marker.timeSec)]
            .filter(Boolean)
            .join(', ')}
          onPress={() => playback.seekTo(marker.timeSec)}
        >
          <Row
            gap={10}
            style={[styles.row, index === activeIndex && { backgroundColor: theme.border }]}
          >
            {marker.badge}
            <View style={layout.fill}>
              <Text preset="label" numberOfLines={1}>
                {marker.title}
              </Text>
              {marker.detail !== null && (
                <Text preset="small" color={theme.muted} numberOfLines={1}>
                  {marker.detail}
                </Text>
              )}
            </View>
            <Text preset="label" color={theme.muted}>
              {formatDuration(marker.timeSec)}
            </Text>
          </Row>
        </PressableRow>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, borderRadius: RADII.button },
  row: { height: ROW_HEIGHT, paddingHorizontal: 12 },
});
