import { open } from '@op-engineering/op-sqlite';
import { randomUUID } from 'expo-crypto';
import * as expoIap from 'expo-iap';
import { Platform } from 'react-native';
import { trigger, type HapticFeedbackTypes } from 'react-native-haptic-feedback';

import type { HapticPulse, Services } from '../services/services';
import { createExpoAudioService } from './expoAudioService';
import { createExpoIapPurchaseService } from './expoIapPurchaseService';
import { createOpSqliteDatabase } from './opSqliteDatabase';

const DATABASE_NAME = 'driving-practice.sqlite';

const FEEDBACK_TYPES: Record<HapticPulse, keyof typeof HapticFeedbackTypes> = {
  curbHit: 'impactHeavy',
  harshBrake: 'impactMedium',
  gearChange: 'impactLight',
  refusal: 'notificationWarning',
};

export function createNativeServices(): Services {
  return {
    openDatabase: async () => createOpSqliteDatabase(open({ name: DATABASE_NAME })),
    purchaseService: createExpoIapPurchaseService(expoIap, Platform.OS === 'ios'),
    audioService: createExpoAudioService(),
    hapticsService: { triggerPulse: (pulse) => trigger(FEEDBACK_TYPES[pulse]) },
    generateId: randomUUID,
  };
}
