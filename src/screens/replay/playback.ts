import { createStore, type StoreApi } from 'zustand';

import { clamp } from '../../core/geometry/scalar';
import { MAX_FRAME_DELTA_SEC } from '../../core/simulation/runLoop';

export const PLAYBACK_RATES = [0.5, 1, 2] as const;

interface PlaybackState {
  readonly timeSec: number;
  readonly rate: (typeof PLAYBACK_RATES)[number];
  readonly isPlaying: boolean;
}

export interface Playback {
  readonly store: StoreApi<PlaybackState>;
  readonly startTimeSec: number;
  readonly endTimeSec: number;
  advanceTime(deltaSec: number): void;
  /** Moves to `timeSec` and pauses there. */
  seekTo(timeSec: number): void;
  /** At the end, playing starts again from the beginning. */
  togglePlaying(): void;
}

export function createPlayback(startTimeSec: number, endTimeSec: number): Playback {
  const store = createStore<PlaybackState>(() => ({
    timeSec: startTimeSec,
    rate: 1,
    isPlaying: true,
  }));
  return {
    store,
    startTimeSec,
    endTimeSec,
    advanceTime(deltaSec) {
      const { timeSec, rate, isPlaying } = store.getState();
      if (!isPlaying) return;
      const nextTimeSec = Math.min(
        timeSec + rate * Math.min(deltaSec, MAX_FRAME_DELTA_SEC),
        endTimeSec,
      );
      store.setState({ timeSec: nextTimeSec, isPlaying: nextTimeSec < endTimeSec });
    },
    seekTo: (timeSec) =>
      store.setState({ timeSec: clamp(timeSec, startTimeSec, endTimeSec), isPlaying: false }),
    togglePlaying: () =>
      store.setState(({ timeSec, isPlaying }) => ({
        timeSec: timeSec < endTimeSec ? timeSec : startTimeSec,
        isPlaying: !isPlaying,
      })),
  };
}
