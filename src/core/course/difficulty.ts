export const DIFFICULTIES = ['easy', 'normal', 'hard'] as const;
export type Difficulty = (typeof DIFFICULTIES)[number];

interface DifficultyRules {
  readonly targetTimeFactor: number;
  /** The run fails when its curb hit count reaches this value. */
  readonly curbHitLimit: number;
  readonly failsOnRedLight: boolean;
  /** Step cues and rear-wheel ghost lines. */
  readonly hasGuidance: boolean;
  readonly hasClearanceWarning: boolean;
}

export const DIFFICULTY_RULES: Record<Difficulty, DifficultyRules> = {
  easy: {
    targetTimeFactor: 1.3,
    curbHitLimit: Infinity,
    failsOnRedLight: false,
    hasGuidance: true,
    hasClearanceWarning: true,
  },
  normal: {
    targetTimeFactor: 1,
    curbHitLimit: 3,
    failsOnRedLight: true,
    hasGuidance: false,
    hasClearanceWarning: true,
  },
  hard: {
    targetTimeFactor: 0.8,
    curbHitLimit: 1,
    failsOnRedLight: true,
    hasGuidance: false,
    hasClearanceWarning: false,
  },
};
