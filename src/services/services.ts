import type { AudioService } from './audioService';
import type { PurchaseService } from './purchaseService';
import type { SqlDatabase } from './sqlDatabase';

export type HapticPulse = 'curbHit' | 'harshBrake' | 'gearChange' | 'refusal';

interface HapticsService {
  triggerPulse(pulse: HapticPulse): void;
}

/** Everything that the app needs from the device. An entry point hands these to `App`. */
export interface Services {
  readonly openDatabase: () => Promise<SqlDatabase>;
  readonly purchaseService: PurchaseService;
  readonly audioService: AudioService;
  readonly hapticsService: HapticsService;
  readonly generateId: () => string;
}
