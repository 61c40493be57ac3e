import { type } from 'arktype';

import { OBSTACLE_KINDS } from '../course/course';
import { BODY_PARTS } from '../vehicle/bodyPart';

/** The faults that can have a `correctionM`. Their advice must also read well without one. */
export const MEASURED_FAULTS = [
  /** Start turning `correctionM` later. */
  'turnedEarly',
  /** Start turning `correctionM` sooner. */
  'turnedLate',
  /** Before the turn, keep `correctionM` further from its inside: the corner, bay or parked car. */
  'startedClose',
  /** Before the turn, keep `correctionM` nearer to its inside: the corner, bay or parked car. */
  'startedFar',
  /** Start the U-turn `correctionM` nearer to the curb on your own side. */
  'startedWide',
  /** Go `correctionM` further before steering the other way (parallel parking, pulling over). */
  'counterSteeredEarly',
  /** Steer the other way `correctionM` sooner (parallel parking, pulling over). */
  'counterSteeredLate',
  /** Go `correctionM` further before stopping to change gear. */
  'changedGearEarly',
  /** Crawl, and stop `correctionM` sooner. */
  'stoppedLate',
  /** Go `correctionM` further, until the whole car is in the box. */
  'stoppedEarly',
] as const;

const FAULTS = [
  ...MEASURED_FAULTS,

  /** Turn the wheel further, and hold it there through the turn. */
  'insufficientLock',
  /** Turn the wheel less: the bend is gentler than that. */
  'excessiveLock',
  /** The wheel was turned the wrong way. In reverse, steer to the side where the rear should go. */
  'oppositeLock',
  /** Hold the lock longer, until the car points where it has to go next. */
  'unwoundEarly',
  /** Unwind sooner, just before the car points where it has to go next. */
  'unwoundLate',
  /** Slow down before the turn, so that there is time to steer. */
  'tooFast',

  /** The inner side touched, because the rear wheels cut inside. Keep wide and steer later. */
  'cutCorner',
  /** The outer front corner touched in a forward turn. Slow down and steer sooner. */
  'ranWide',
  /** The outer front corner touched in a reverse turn. Leave room for the front to swing out. */
  'frontSwungOut',
  /** The front met a curb or obstacle at a steep angle. Look ahead, and come in shallower. */
  'steepApproach',
  /** The car drifted into something beside it. Look far ahead and keep the side gaps equal. */
  'drifted',
  /** The rear touched while reversing. Crawl, check both mirrors, and stop while there is room. */
  'reversedIntoObstacle',

  /** The car ended at an angle in the goal. Straighten when it is parallel to the curb or lines. */
  'endedSkewed',
  /** The car ended too far from the curb. Get closer to it before straightening. */
  'endedFarFromCurb',
  /** The car ended to one side of the goal. Aim for equal gaps on both sides. */
  'endedOffCenter',
  /** The car drove into the space forward. Drive past it, then reverse in. */
  'enteredForward',
  /** The car left the route or skipped a part of it. Follow the arrow, or watch the demonstration. */
  'leftRoute',

  /** Ease off before a light, stop on amber if that is safe, and wait behind the line. */
  'ranRedLight',
  /** Brake earlier and more gently. */
  'harshBraking',
  /** Turn the wheel in one smooth movement, and look further ahead. */
  'jerkySteering',
  /** The run had more corrections than the manoeuvre needs. Set the car up before turning. */
  'extraCorrections',
  /** The run was accurate but slow, or ran out of time on the route. Keep the car rolling. */
  'tooSlow',
] as const;
export type Fault = (typeof FAULTS)[number];

/**
 * The change that turns a recording into its counterfactual run. The car is displaced by
 * `forwardM` (along an arc of `curvaturePerM`) and `leftM` between `shiftStartSec` and
 * `shiftEndSec`, repeats the recorded steering until `handoverSec`, and then follows the reference
 * path.
 */
const counterfactualSchema = type({
  forwardM: 'number',
  leftM: 'number',
  curvaturePerM: 'number',
  shiftStartSec: 'number',
  shiftEndSec: 'number',
  handoverSec: 'number',
});
export type Counterfactual = typeof counterfactualSchema.infer;

export const diagnosisSchema = type({
  fault: type.enumerated(...FAULTS),
  /** The size of the advised change, or `null` when no counterfactual run confirms one. */
  correctionM: 'number | null',
  /** Run time of the input that caused the fault; `null` when no single moment did. */
  causeTimeSec: 'number | null',
  /** The contact that the fault led to. */
  contact: type({
    obstacleKind: type.enumerated(...OBSTACLE_KINDS),
    bodyPart: type.enumerated(...BODY_PARTS),
  }).or('null'),
  /** Present when a counterfactual run reaches the goal without contact. */
  'counterfactual?': counterfactualSchema,
});

/** The one change that matters most after a run. It is stored with the attempt. */
export type Diagnosis = typeof diagnosisSchema.infer;
