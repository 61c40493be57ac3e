import { useNavigationState } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DrivingView } from '../../components/drivingView/DrivingView';
import { KeepAwake } from '../../components/KeepAwake';
import { DIFFICULTY_RULES } from '../../core/course/difficulty';
import { hasCarMoved } from '../../core/simulation/simulationState';
import { useAppModel } from '../../state/appModel';
import type { Run } from '../../state/run/run';
import { getRunPhase, useRunSelector } from '../../state/run/useRun';
import { useSetting } from '../../state/useSetting';
import { DARK_THEME } from '../../ui/theme';
import { Countdown } from './Countdown';
import { computeDriveLayout } from './driveLayout';
import { Hud } from './hud/Hud';
import { PauseSheet } from './PauseSheet';
import { Tutorial } from './Tutorial';
import { DriveSessionContext, useCreateDriveSession } from './useDriveSession';
import { useSystemPause } from './useSystemPause';

export function DriveView({ run }: { run: Run }): ReactElement {
  const { runActor, services } = useAppModel();
  const session = useCreateDriveSession(run);
  const phase = useRunSelector(getRunPhase);
  const isCockpitOnly = useRunSelector(({ context }) => context.isCockpitOnly);
  const cameraMode = useSetting('cameraMode');
  const ghostLines = useSetting('ghostLines');
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const driveLayout = useMemo(() => computeDriveLayout(windowSize, insets), [windowSize, insets]);
  // The canvas stays under Result, so that Retry compiles no shader. Replay has its own.
  const hasCanvas = useNavigationState(({ routes }) => routes.at(-1)?.name !== 'Replay');
  const isRunning = phase === 'tutorial' || phase === 'countdown' || phase === 'driving';

  useSystemPause();
  useEffect(() => session.touchInput.releaseAll(), [session, isRunning]);
  useEffect(() => {
    if (!isRunning) return;
    services.audioService.startLoops();
    return () => services.audioService.stopLoops();
  }, [services, isRunning]);

  function handleFrame(deltaSec: number): void {
    if (!isRunning) return;
    session.advanceFrame(deltaSec, phase === 'driving');
    const state = run.loop.getState();
    if (isCockpitOnly && cameraMode !== 'cockpit' && hasCarMoved(state))
      runActor.send({ type: 'USE_OUTSIDE_CAMERA' });
    if (state.outcome !== null) runActor.send({ type: 'FINISH' });
  }

  return (
    <DriveSessionContext value={session}>
      <View style={styles.screen}>
        {hasCanvas && (
          <DrivingView
            course={run.context.course}
            cameraMode={cameraMode}
            isRunning={isRunning}
            freeArea={driveLayout.freeArea}
            mirrorAnchors={driveLayout.mirrorAnchors}
            showsGhostLines={ghostLines && DIFFICULTY_RULES[run.context.difficulty].hasGuidance}
            guidePath={run.practice?.recoveryPath ?? null}
            drivenRecording={null}
            onFrame={handleFrame}
            getFrame={session.getFrame}
          />
        )}
        <Hud driveLayout={driveLayout} isCovered={!isRunning} />
        {isRunning && <KeepAwake />}
        {(isRunning || phase === 'paused') && (
          <StatusBar style={cameraMode === 'cockpit' ? 'light' : 'dark'} />
        )}
        {phase === 'tutorial' && <Tutorial driveLayout={driveLayout} />}
        {phase === 'countdown' && <Countdown area={driveLayout.freeArea} />}
        {phase === 'paused' && <PauseSheet />}
      </View>
    </DriveSessionContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: DARK_THEME.background },
});
