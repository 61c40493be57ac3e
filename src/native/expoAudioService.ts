import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';

import clearanceWarningSound from '../../assets/sounds/clearanceWarning.wav';
import contactSound from '../../assets/sounds/contact.wav';
import engineSound from '../../assets/sounds/engine.wav';
import gearChangeSound from '../../assets/sounds/gearChange.wav';
import starSound from '../../assets/sounds/star.wav';
import type { AudioService, SoundEffect, SoundLoop } from '../services/audioService';

/** Otherwise iOS deactivates the session after each sound, and reactivates it on the JS thread. */
const PLAYER_OPTIONS = { keepAudioSessionActive: true };

export function createExpoAudioService(): AudioService {
  setAudioModeAsync({
    interruptionMode: 'mixWithOthers',
    // On Android, `false` also blocks playback in vibrate mode.
    playsInSilentMode: Platform.OS === 'android',
  }).catch(console.warn);

  const effectPlayers: Record<SoundEffect, AudioPlayer> = {
    contact: createAudioPlayer(contactSound, PLAYER_OPTIONS),
    gearChange: createAudioPlayer(gearChangeSound, PLAYER_OPTIONS),
    star: createAudioPlayer(starSound, PLAYER_OPTIONS),
  };
  const loopPlayers: Record<SoundLoop, AudioPlayer> = {
    engine: createLoopPlayer(engineSound),
    clearanceWarning: createLoopPlayer(clearanceWarningSound),
  };

  return {
    playEffect(effect, volume) {
      const player = effectPlayers[effect];
      player.volume = volume;
      player
        .seekTo(0)
        .then(() => player.play())
        .catch(console.warn);
    },
    startLoops() {
      try {
        for (const player of Object.values(loopPlayers)) {
          player.volume = 0;
          player.play();
        }
      } catch (error) {
        // iOS refuses the audio session during a phone call. The run continues without sound.
        console.warn('Cannot start the sound loops', error);
      }
    },
    stopLoops() {
      for (const player of Object.values(loopPlayers)) player.pause();
    },
    adjustLoop(loop, volume, playbackRate) {
      loopPlayers[loop].volume = volume;
      loopPlayers[loop].setPlaybackRate(playbackRate);
    },
  };
}

/** The order matters: iOS applies the pitch mode in `setPlaybackRate` and copies it when looping. */
function createLoopPlayer(source: number): AudioPlayer {
  const player = createAudioPlayer(source, PLAYER_OPTIONS);
  player.shouldCorrectPitch = false;
  player.setPlaybackRate(1);
  player.loop = true;
  return player;
}
