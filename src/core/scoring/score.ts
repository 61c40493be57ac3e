import { clamp } from '../geometry/scalar';

export const MAX_SUB_SCORE = 25;
export const MAX_SCORE = 100;
export const MAX_STARS = 3;
export const THREE_STAR_SCORE = 85;
export const TWO_STAR_SCORE = 65;
const PENALTIES = { steeringJerk: 2, correction: 5, harshBrake: 5, curbHit: 5 };

interface ScoreInput {
  readonly isCompleted: boolean;
  readonly durationSec: number;
  readonly targetTimeSec: number;
  readonly steeringJerks: number;
  readonly corrections: number;
  readonly harshBrakes: number;
  readonly curbHits: number;
}

export interface Score {
  readonly scoreTime: number;
  readonly scoreSmooth: number;
  readonly scoreCorrections: number;
  readonly scoreBraking: number;
  readonly score: number;
  readonly stars: number;
}

/** The score of a free drive or an abandoned run. */
export const ZERO_SCORE: Score = {
  scoreTime: 0,
  scoreSmooth: 0,
  scoreCorrections: 0,
  scoreBraking: 0,
  score: 0,
  stars: 0,
};

/** A run that is not completed has no completion time, so its time score is 0. */
export function computeScore(input: ScoreInput): Score {
  const timeRatio = input.isCompleted ? clamp(input.targetTimeSec / input.durationSec, 0, 1) : 0;
  const scoreTime = Math.round(MAX_SUB_SCORE * timeRatio);
  const scoreSmooth = applyPenalty(PENALTIES.steeringJerk * input.steeringJerks);
  const scoreCorrections = applyPenalty(PENALTIES.correction * input.corrections);
  const scoreBraking = applyPenalty(
    PENALTIES.harshBrake * input.harshBrakes + PENALTIES.curbHit * input.curbHits,
  );
  const score = scoreTime + scoreSmooth + scoreCorrections + scoreBraking;
  const stars = input.isCompleted ? countStars(score) : 0;
  return { scoreTime, scoreSmooth, scoreCorrections, scoreBraking, score, stars };
}

function applyPenalty(penalty: number): number {
  return Math.max(0, MAX_SUB_SCORE - penalty);
}

function countStars(score: number): number {
  if (score >= THREE_STAR_SCORE) return 3;
  return score >= TWO_STAR_SCORE ? 2 : 1;
}
