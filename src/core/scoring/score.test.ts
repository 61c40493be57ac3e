import { computeScore } from './score';

const CLEAN_RUN = {
  isCompleted: true,
  durationSec: 30,
  targetTimeSec: 40,
  steeringJerks: 0,
  corrections: 0,
  harshBrakes: 0,
  curbHits: 0,
};

test.each([
  [{}, { scoreTime: 25, scoreSmooth: 25, scoreCorrections: 25, scoreBraking: 25, score: 100 }],
  [{ durationSec: 50 }, { scoreTime: 20 }],
  [{ steeringJerks: 3 }, { scoreSmooth: 19 }],
  [{ corrections: 2 }, { scoreCorrections: 15 }],
  [{ harshBrakes: 1, curbHits: 2 }, { scoreBraking: 10 }],
  [
    { steeringJerks: 13, corrections: 6, curbHits: 6 },
    { scoreSmooth: 0, scoreCorrections: 0, scoreBraking: 0 },
  ],
])('a completed run with %j scores %j', (changes, expectedScore) => {
  expect(computeScore({ ...CLEAN_RUN, ...changes })).toMatchObject(expectedScore);
});

test.each([
  { changes: { corrections: 3 }, score: 85, stars: 3 },
  { changes: { corrections: 2, steeringJerks: 3 }, score: 84, stars: 2 },
  { changes: { corrections: 5, curbHits: 2 }, score: 65, stars: 2 },
  { changes: { corrections: 5, curbHits: 1, steeringJerks: 3 }, score: 64, stars: 1 },
])('a score of $score earns $stars stars', ({ changes, score, stars }) => {
  expect(computeScore({ ...CLEAN_RUN, ...changes })).toMatchObject({ score, stars });
});

test('a failed run has no time score and no stars', () => {
  expect(computeScore({ ...CLEAN_RUN, isCompleted: false })).toMatchObject({
    scoreTime: 0,
    stars: 0,
  });
});
