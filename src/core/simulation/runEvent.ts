import type { ObstacleKind } from '../course/course';
import type { Point } from '../geometry/point';
import type { BodyPart } from '../vehicle/bodyPart';

export interface CurbHitEvent {
  readonly t: number;
  readonly type: 'curbHit';
  readonly obstacleKind: ObstacleKind;
  readonly bodyPart: BodyPart;
  readonly point: Point;
}

export type CorrectionCause = 'gearChange' | 'steeringReversal';

/** `t` is the run time in seconds. */
export type RunEvent =
  | CurbHitEvent
  | { readonly t: number; readonly type: 'correction'; readonly cause: CorrectionCause }
  | { readonly t: number; readonly type: 'harshBrake'; readonly speedKmh: number }
  | { readonly t: number; readonly type: 'steeringJerk' }
  | { readonly t: number; readonly type: 'redLight' };

export function countEvents(events: readonly RunEvent[], type: RunEvent['type']): number {
  return events.filter((event) => event.type === type).length;
}
