import { StatusBar } from 'expo-status-bar';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { DrivingView, type ViewFrame } from '../../components/drivingView/DrivingView';
import { KeepAwake } from '../../components/KeepAwake';
import type { Course } from '../../core/course/course';
import { clamp } from '../../core/geometry/scalar';
import { getEndTimeSec, sampleRecording, type Recording } from '../../core/replay/recording';
import { CAMERA_MODES } from '../../core/settings/cameraMode';
import { useSetting } from '../../state/useSetting';
import { IconButton } from '../../ui/IconButton';
import { useMeasuredSize } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { SceneOverlay } from '../../ui/SceneOverlay';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { COLORS, DARK_THEME, RADII } from '../../ui/theme';
import { useTimedFlag } from '../../ui/useTimedFlag';
import { useStackNavigation } from '../routes';
import { findActiveMarkerIndex, type Marker } from './marker';
import { createPlayback } from './playback';
import { PlaybackPanel } from './PlaybackPanel';
import { computeReplayLayout } from './replayLayout';
import { Telemetry } from './Telemetry';

/** After a change in a paused replay, the scene runs this long, so that its camera comes to rest. */
const CAMERA_SETTLE_MS = 1200;
const GHOST_OVERRUN_SEC = 5;

interface ReplayPlayerProps {
  readonly course: Course;
  readonly title: string;
  readonly recording: Recording;
  readonly ghostRecording: Recording | null;
  readonly markers: readonly Marker[];
  readonly renderCaption: (activeMarker: Marker | undefined) => ReactNode;
  /** Takes the controls at `timeSec`. */
  readonly onPractice?: (timeSec: number) => void;
}

export function ReplayPlayer({
  course,
  title,
  recording,
  ghostRecording,
  markers,
  renderCaption,
  onPractice,
}: ReplayPlayerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [cameraMode, setCameraMode] = useState(useSetting('cameraMode'));
  const [playback] = useState(() =>
    createPlayback(recording.startTimeSec, findPlaybackEndSec(recording, ghostRecording)),
  );
  const isPlaying = useStore(playback.store, (state) => state.isPlaying);
  const activeIndex = useStore(playback.store, ({ timeSec }) =>
    findActiveMarkerIndex(markers, timeSec),
  );
  const [isSettling, settleCamera] = useTimedFlag(CAMERA_SETTLE_MS);
  const caption = useMeasuredSize();
  const replayLayout = computeReplayLayout(
    useWindowDimensions(),
    useSafeAreaInsets(),
    caption.size?.height ?? 0,
  );

  useEffect(settleCamera, [settleCamera, cameraMode]);
  useEffect(
    () =>
      playback.store.subscribe((state) => {
        if (!state.isPlaying) settleCamera();
      }),
    [playback, settleCamera],
  );

  const getFrame = useCallback((): ViewFrame => {
    const { timeSec } = playback.store.getState();
    return {
      vehicle: sampleRecording(recording, timeSec),
      runTimeSec: timeSec,
      events: recording.events,
      proximity: null,
      ghostVehicle: ghostRecording && sampleRecording(ghostRecording, timeSec),
    };
  }, [playback, recording, ghostRecording]);

  return (
    <View testID="replay" style={styles.screen}>
      <StatusBar style={cameraMode === 'cockpit' ? 'light' : 'dark'} />
      {isPlaying && <KeepAwake />}
      <View style={replayLayout.sceneSize}>
        <DrivingView
          course={course}
          cameraMode={cameraMode}
          isRunning={isPlaying || isSettling}
          freeArea={replayLayout.freeArea}
          mirrorAnchors={replayLayout.mirrorAnchors}
          showsGhostLines={false}
          guidePath={null}
          drivenRecording={recording}
          onFrame={playback.advanceTime}
          getFrame={getFrame}
          onLook={settleCamera}
        />
        <SceneOverlay style={replayLayout.scenePadding}>
          <Row gap={10} style={styles.toolbar}>
            <IconButton
              icon={ChevronLeftIcon}
              label={t('common.back')}
              onPress={navigation.goBack}
            />
            <SegmentedControl
              label={t('view.camera')}
              options={CAMERA_MODES}
              minSegmentWidth={66}
              value={cameraMode}
              formatOption={(mode) => t(`view.cameras.${mode}`)}
              onChange={setCameraMode}
              style={styles.cameras}
            />
          </Row>
          <View onLayout={caption.onLayout} style={styles.caption}>
            {renderCaption(markers[activeIndex])}
          </View>
          <Telemetry recording={recording} playback={playback} />
        </SceneOverlay>
      </View>
      <SceneOverlay>
        <View style={[styles.panel, replayLayout.panelStyle]}>
          <PlaybackPanel
            title={title}
            playback={playback}
            markers={markers}
            activeIndex={activeIndex}
            showsMarkerList={replayLayout.showsMarkerList || onPractice === undefined}
            onPractice={onPractice}
          />
        </View>
      </SceneOverlay>
    </View>
  );
}

/** The ghost car drives on briefly after a failed run, which shows that it clears the obstacle. */
function findPlaybackEndSec(recording: Recording, ghostRecording: Recording | null): number {
  const endTimeSec = getEndTimeSec(recording);
  return clamp(
    getEndTimeSec(ghostRecording ?? recording),
    endTimeSec,
    endTimeSec + GHOST_OVERRUN_SEC,
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: DARK_THEME.background },
  toolbar: { justifyContent: 'space-between', pointerEvents: 'box-none' },
  cameras: { flexShrink: 1, backgroundColor: COLORS.hudSurface },
  caption: { paddingTop: 8, marginBottom: 'auto', maxWidth: 480, pointerEvents: 'none' },
  panel: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    borderTopLeftRadius: RADII.sheet,
    backgroundColor: DARK_THEME.background,
  },
});
