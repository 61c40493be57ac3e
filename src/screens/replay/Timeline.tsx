import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';
import { useStore } from 'zustand';

import { formatDuration } from '../../components/formatting';
import { createAdjustableProps } from '../../ui/accessibility';
import { useMeasuredSize } from '../../ui/layout';
import { PressableScale } from '../../ui/PressableScale';
import { COLORS, DARK_THEME, FLOATING_SHADOW, MIN_TOUCH_SIZE, PLATE_COLORS } from '../../ui/theme';
import type { Marker } from './marker';
import type { Playback } from './playback';

const THUMB_SIZE = 24;
const MIN_MARKER_SPACING = 28;
const ACCESSIBILITY_STEP_SEC = 2;

interface TimelineProps {
  readonly playback: Playback;
  readonly markers: readonly Marker[];
}

export function Timeline({ playback, markers }: TimelineProps): ReactElement {
  const { size, onLayout } = useMeasuredSize();
  const trackWidth = (size?.width ?? THUMB_SIZE) - THUMB_SIZE;
  const pointsPerSec = trackWidth / (playback.endTimeSec - playback.startTimeSec);
  return (
    <View testID="timeline" onLayout={onLayout} style={markers.length > 0 && styles.withMarkers}>
      <Scrubber playback={playback} pointsPerSec={pointsPerSec} />
      {selectSpacedMarkers(markers, MIN_MARKER_SPACING / pointsPerSec).map(
        ({ timeSec, title, badge }) => (
          <PressableScale
            key={timeSec}
            testID="timeline-marker"
            aria-label={`${title}, ${formatDuration(timeSec)}`}
            onPress={() => playback.seekTo(timeSec)}
            style={[styles.marker, { left: (timeSec - playback.startTimeSec) * pointsPerSec }]}
          >
            {badge}
            <View style={styles.markerStem} />
          </PressableScale>
        ),
      )}
    </View>
  );
}

/** Leaves out markers that would overlap, minor ones first. The list below has them all. */
function selectSpacedMarkers(markers: readonly Marker[], minIntervalSec: number): Marker[] {
  const selected: Marker[] = [];
  for (const marker of [...markers.filter(({ isMajor }) => isMajor), ...markers]) {
    if (selected.every(({ timeSec }) => Math.abs(timeSec - marker.timeSec) >= minIntervalSec))
      selected.push(marker);
  }
  return selected;
}

function Scrubber({
  playback,
  pointsPerSec,
}: {
  playback: Playback;
  pointsPerSec: number;
}): ReactElement {
  const { t } = useTranslation();
  const { store, startTimeSec, seekTo } = playback;
  const time = useStore(store, ({ timeSec }) => formatDuration(timeSec));
  const elapsedSec = useSharedValue(0);
  useEffect(
    () => store.subscribe(({ timeSec }) => elapsedSec.set(timeSec - startTimeSec)),
    [store, startTimeSec, elapsedSec],
  );

  const seekToFinger = ({ x }: { x: number }): void =>
    seekTo(startTimeSec + (x - THUMB_SIZE / 2) / pointsPerSec);
  const gesture = Gesture.Pan()
    .withTestId('scrubber')
    .runOnJS(true)
    .minDistance(0)
    .onBegin(seekToFinger)
    .onUpdate(seekToFinger);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: elapsedSec.get() * pointsPerSec }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        testID="scrubber"
        aria-valuetext={time}
        {...createAdjustableProps(t('replay.position'), (direction) =>
          seekTo(store.getState().timeSec + direction * ACCESSIBILITY_STEP_SEC),
        )}
        style={styles.scrubber}
      >
        <View style={styles.track}>
          <Animated.View style={[styles.progress, offsetStyle]} />
          <Svg width="100%" height="100%" style={styles.centerLine}>
            <Line
              x1={8}
              x2="100%"
              y1="50%"
              y2="50%"
              stroke={COLORS.white}
              strokeOpacity={0.55}
              strokeWidth={1.5}
              strokeDasharray={[6, 6]}
            />
          </Svg>
        </View>
        <Animated.View style={[styles.thumb, offsetStyle]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  withMarkers: { paddingTop: 28, marginTop: -6 },
  scrubber: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: { height: 14, borderRadius: 7, overflow: 'hidden', backgroundColor: DARK_THEME.border },
  progress: {
    position: 'absolute',
    left: '-100%',
    width: '100%',
    height: '100%',
    marginLeft: THUMB_SIZE / 2,
    backgroundColor: PLATE_COLORS.blue.highlight,
  },
  centerLine: { position: 'absolute' },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: COLORS.white,
    boxShadow: FLOATING_SHADOW,
  },
  marker: {
    position: 'absolute',
    top: -3,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginLeft: (THUMB_SIZE - MIN_TOUCH_SIZE) / 2,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  markerStem: { width: 2, height: 7, backgroundColor: COLORS.hudLabel },
});
