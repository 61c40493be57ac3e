import { type } from 'arktype';

import { OBSTACLE_KINDS } from '../course/course';
import { BODY_PARTS } from '../vehicle/bodyPart';

export const FAULTS = [
  'turnedEarly',
  'turnedLate',
  'startedClose',
  'startedFar',
  'insufficientLock',
] as const;
export type Fault = (typeof FAULTS)[number];

export const diagnosisSchema = type({
  fault: type.enumerated(...FAULTS),
  /** The size of the advised change, or `null` when no counterfactual run confirms one. */
  correctionM: 'number | null',
  /** Run time of the input that caused the fault. */
  causeTimeSec: 'number | null',
  contact: type({
    obstacleKind: type.enumerated(...OBSTACLE_KINDS),
    bodyPart: type.enumerated(...BODY_PARTS),
  }).or('null'),
});

/** The one change that matters most after a run. It is stored with the attempt. */
export type Diagnosis = typeof diagnosisSchema.infer;
