import HistoryIcon from 'lucide-react-native/icons/history';
import PauseIcon from 'lucide-react-native/icons/pause';
import PlayIcon from 'lucide-react-native/icons/play';
import SkipBackIcon from 'lucide-react-native/icons/skip-back';
import SkipForwardIcon from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { formatDuration } from '../../components/formatting';
import { useFormatters } from '../../components/useFormatters';
import { Button } from '../../ui/Button';
import { Icon, type IconGlyph } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { PressableScale } from '../../ui/PressableScale';
import { Row } from '../../ui/Row';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { COLORS, MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, useTheme } from '../../ui/theme';
import { findActiveMarkerIndex } from './marker';
import { MarkerList, type MarkerListProps } from './MarkerList';
import { PLAYBACK_RATES, type Playback } from './playback';
import { Timeline } from './Timeline';

/** Within this time after a marker, "previous" goes to the marker before it. */
const PREVIOUS_MARKER_MARGIN_SEC = 0.5;

interface PlaybackPanelProps extends MarkerListProps {
  readonly title: string;
  readonly showsMarkerList: boolean;
  readonly onPractice?: (timeSec: number) => void;
}

export function PlaybackPanel({
  title,
  playback,
  markers,
  activeIndex,
  showsMarkerList,
  onPractice,
}: PlaybackPanelProps): ReactElement {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatters();
  const isPlaying = useStore(playback.store, (state) => state.isPlaying);
  const rate = useStore(playback.store, (state) => state.rate);
  const getTimeSec = (): number => playback.store.getState().timeSec;

  function seekPreviousMarker(): void {
    const index = findActiveMarkerIndex(markers, getTimeSec() - PREVIOUS_MARKER_MARGIN_SEC);
    playback.seekTo(index < 0 ? playback.startTimeSec : markers[index].timeSec);
  }

  return (
    <View style={styles.panel}>
      <Row gap={8}>
        <Text role="heading" preset="bodyBold" numberOfLines={1} style={layout.fill}>
          {title}
        </Text>
        <Clock playback={playback} />
      </Row>
      <Timeline playback={playback} markers={markers} />
      <Row style={styles.transport}>
        <Row>
          <SkipButton
            icon={SkipBackIcon}
            label={t('replay.previous')}
            onPress={seekPreviousMarker}
          />
          <PressableScale
            aria-label={t(isPlaying ? 'drive.pause' : 'replay.play')}
            onPress={playback.togglePlaying}
            style={[layout.centered, styles.playButton]}
          >
            <Icon
              glyph={isPlaying ? PauseIcon : PlayIcon}
              color={COLORS.neutral900}
              size={22}
              isFilled
            />
          </PressableScale>
          <SkipButton
            icon={SkipForwardIcon}
            label={t('replay.next')}
            onPress={() =>
              playback.seekTo(markers.at(activeIndex + 1)?.timeSec ?? playback.endTimeSec)
            }
          />
        </Row>
        <SegmentedControl
          label={t('replay.rate')}
          options={PLAYBACK_RATES}
          minSegmentWidth={MIN_TOUCH_SIZE}
          value={rate}
          formatOption={(option) => `${formatDecimal(option)}×`}
          onChange={(value) => playback.store.setState({ rate: value })}
        />
      </Row>
      {showsMarkerList && (
        <MarkerList playback={playback} markers={markers} activeIndex={activeIndex} />
      )}
      {onPractice && (
        <View>
          <Button
            variant="tinted"
            label={t('replay.practice')}
            icon={HistoryIcon}
            onPress={() => onPractice(getTimeSec())}
          />
        </View>
      )}
    </View>
  );
}

function Clock({ playback }: { playback: Playback }): ReactElement {
  const theme = useTheme();
  const time = useStore(playback.store, ({ timeSec }) => formatDuration(timeSec));
  return (
    <Row accessible gap={4}>
      <Text testID="replay-time" preset="label">
        {time}
      </Text>
      <Text preset="label" color={theme.muted}>
        / {formatDuration(playback.endTimeSec)}
      </Text>
    </Row>
  );
}

function SkipButton({
  icon,
  label,
  onPress,
}: {
  icon: IconGlyph;
  label: string;
  onPress: () => void;
}): ReactElement {
  return (
    <PressableScale
      aria-label={label}
      onPress={onPress}
      style={[layout.centered, styles.skipButton]}
    >
      <Icon glyph={icon} color={COLORS.white} isFilled />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: 6,
    paddingHorizontal: 16,
    paddingTop: 14,
  },
  transport: { justifyContent: 'space-between', marginLeft: -10, marginTop: -8 },
  playButton: { width: 50, height: 50, borderRadius: 25, backgroundColor: COLORS.white },
  skipButton: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
