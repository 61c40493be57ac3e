interface Quality {
  readonly drawDistanceM: number;
  /** Cars and other obstacles keep their shadows at every level. */
  readonly showsSceneryShadows: boolean;
}

export const QUALITY_LEVELS: readonly Quality[] = [
  { drawDistanceM: 180, showsSceneryShadows: true },
  { drawDistanceM: 150, showsSceneryShadows: true },
  { drawDistanceM: 120, showsSceneryShadows: false },
];

/** Just under 30, so that a display limited to 30 Hz keeps its quality. */
const MIN_FRAMES_PER_SEC = 29.5;
const SAMPLE_DURATION_SEC = 2;
/** A longer frame counts as this long, so that one stall does not lower the quality. */
const MAX_FRAME_DURATION_SEC = 0.2;

interface AdaptiveQuality {
  recordFrame(deltaSec: number): void;
  getQuality(): Quality;
}

/** Steps down one level after each slow sample. It never steps up, so it cannot oscillate. */
export function createAdaptiveQuality(): AdaptiveQuality {
  let levelIndex = 0;
  let frameCount = 0;
  let elapsedSec = 0;

  return {
    recordFrame(deltaSec) {
      frameCount++;
      elapsedSec += Math.min(deltaSec, MAX_FRAME_DURATION_SEC);
      if (elapsedSec < SAMPLE_DURATION_SEC) return;
      if (frameCount / elapsedSec < MIN_FRAMES_PER_SEC) {
        levelIndex = Math.min(levelIndex + 1, QUALITY_LEVELS.length - 1);
      }
      frameCount = 0;
      elapsedSec = 0;
    },
    getQuality: () => QUALITY_LEVELS[levelIndex],
  };
}
