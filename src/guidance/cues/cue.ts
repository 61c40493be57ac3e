import type { Gear } from '../../core/vehicle/vehicleState';

export type CueAction =
  /** Drive on in `gear`, with the wheel at the mark. The mark can move while the car rolls. */
  | 'go'
  /** Like `go`, but slowly: there is little room, a stop or a turn is near, or the car is fast. */
  | 'slow'
  /** Brake to a standstill now. */
  | 'stop'
  /** The car stands: turn the wheel to the mark before moving off. */
  | 'steer'
  /** The car stands: select `gear`. */
  | 'changeGear'
  /** The car stands at an amber or red light: wait for green. */
  | 'waitAtLight'
  /** The car stands in the goal: keep still until the run completes. */
  | 'waitInGoal'
  /** The car touches something or cannot steer back to the path: stop; offer a recovery path. */
  | 'offPath';

/** What happens when `remainingM` reaches 0. */
export type CueTarget = 'steeringChange' | 'gearChange' | 'stopLine' | 'goal';

/** The one instruction that applies now. */
export interface Cue {
  readonly action: CueAction;
  /** The gear that the path needs here. */
  readonly gear: Gear;
  /** The target of the steering wheel: a multiple of 45° up to ±540°, positive to the left. */
  readonly steeringMarkDeg: number;
  readonly target: CueTarget;
  /** Distance along the path to `target`; never negative. */
  readonly remainingM: number;
  /** Zero-based index of the path's instruction step. */
  readonly stepIndex: number;
  readonly stepCount: number;
}
