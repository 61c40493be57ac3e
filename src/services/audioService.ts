export type SoundEffect = 'contact' | 'gearChange' | 'star';
export type SoundLoop = 'engine' | 'clearanceWarning';

/** Every `volume` is from 0 to 1. */
export interface AudioService {
  playEffect(effect: SoundEffect, volume: number): void;
  /** Starts every loop at volume 0. */
  startLoops(): void;
  stopLoops(): void;
  /** Safe to call in the frame loop. `playbackRate` is from 0.1 to 2, and changes the pitch. */
  adjustLoop(loop: SoundLoop, volume: number, playbackRate: number): void;
}
