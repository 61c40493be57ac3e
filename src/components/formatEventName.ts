import type { TFunction } from 'i18next';

import type { RunEvent } from '../core/simulation/runEvent';

/** A contact is named after what was touched. */
export function formatEventName(t: TFunction, event: RunEvent): string {
  return event.type === 'curbHit'
    ? t(`obstacles.${event.obstacleKind}.contact`)
    : t(`events.${event.type}`);
}
