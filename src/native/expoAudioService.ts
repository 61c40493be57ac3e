import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';

import clearanceWarningSound from '../../assets/sounds/clearanceWarning.wav';
import contactSound from '../../assets/sounds/contact.wav';
import engineSound from '../../assets/sounds/engine.wav';
import gearChangeSound from '../../assets/sounds/gearChange.wav';
import starSound from '../../assets/sounds/star.wav';
import type { AudioService, SoundEffect, SoundLoop } from '../services/audioService';

export function createExpoAudioService(): AudioService {
  setAudioModeAsync({
    interruptionMode: 'mixWithOthers',
    // On Android, `false` also blocks playback in vibrate mode.
    playsInSilentMode: Platform.OS === 'android',
  }).catch(console.warn);

  const effectPlayers: Record<SoundEffect, AudioPlayer> = {
    contact: createAudioPlayer(contactSound),
    gearChange: createAudioPlayer(gearChangeSound),
    star: createAudioPlayer(starSound),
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
      for (const player of Object.values(loopPlayers)) {
        player.volume = 0;
        player.play();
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
  const player = createAudioPlayer(source);
  player.shouldCorrectPitch = false;
  player.setPlaybackRate(1);
  player.loop = true;
  return player;
}
