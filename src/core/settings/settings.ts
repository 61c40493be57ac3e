import { type } from 'arktype';

import { TRAFFIC_SIDES } from '../course/course';
import { DIFFICULTIES } from '../course/difficulty';
import { CAMERA_MODES } from './cameraMode';

export const SPEED_UNITS = ['kmh', 'mph'] as const;
/** `system` follows the language of the device. */
export const LOCALE_SETTINGS = ['system', 'en', 'ja', 'es', 'de'] as const;
export const MIN_STEER_SENSITIVITY = 0.5;
export const MAX_STEER_SENSITIVITY = 1.5;

export const settingsSchema = type({
  disclaimerAccepted: 'boolean',
  units: type.enumerated(...SPEED_UNITS),
  steerSensitivity: type.number.atLeast(MIN_STEER_SENSITIVITY).atMost(MAX_STEER_SENSITIVITY),
  haptics: 'boolean',
  volume: '0 <= number <= 1',
  leftHanded: 'boolean',
  locale: type.enumerated(...LOCALE_SETTINGS),
  difficulty: type.enumerated(...DIFFICULTIES),
  trafficSide: type.enumerated(...TRAFFIC_SIDES),
  ghostLines: 'boolean',
  cameraMode: type.enumerated(...CAMERA_MODES),
  tutorialCompleted: 'boolean',
});

export type Settings = Readonly<typeof settingsSchema.infer>;
