import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';

import { getRunPhase, useRunActor } from '../../state/run/useRun';
import { useBackButton } from '../useBackButton';

/** Pauses when the app loses the foreground, and on Android's back button. */
export function useSystemPause(): void {
  const runActor = useRunActor();

  useEffect(() => {
    const pauseRun = (): void => runActor.send({ type: 'PAUSE' });
    const subscriptions = [
      AppState.addEventListener('change', (status) => {
        if (status !== 'active') pauseRun();
      }),
    ];
    // Android's notification shade takes the focus and leaves the app active.
    if (Platform.OS === 'android') subscriptions.push(AppState.addEventListener('blur', pauseRun));
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [runActor]);

  useBackButton(() => {
    const phase = getRunPhase(runActor.getSnapshot());
    if (phase === 'tutorial') return false;
    runActor.send({ type: phase === 'paused' ? 'RESUME' : 'PAUSE' });
    return true;
  });
}
