import { createAdaptiveQuality, QUALITY_LEVELS } from './adaptiveQuality';

function getLevelAfter(...periods: { framesPerSec: number; durationSec: number }[]): number {
  const adaptiveQuality = createAdaptiveQuality();
  for (const { framesPerSec, durationSec } of periods) {
    for (let index = 0; index < framesPerSec * durationSec; index++) {
      adaptiveQuality.recordFrame(1 / framesPerSec);
    }
  }
  return QUALITY_LEVELS.indexOf(adaptiveQuality.getQuality());
}

test('keeps the highest level at 30 frames a second', () => {
  expect(getLevelAfter({ framesPerSec: 30, durationSec: 60 })).toBe(0);
});

test('steps down one level at a time below 30 frames a second', () => {
  expect(getLevelAfter({ framesPerSec: 28, durationSec: 3 })).toBe(1);
});

test('stops at the lowest level', () => {
  expect(getLevelAfter({ framesPerSec: 10, durationSec: 60 })).toBe(QUALITY_LEVELS.length - 1);
});

test('stays at the level that restored the frame rate', () => {
  expect(
    getLevelAfter({ framesPerSec: 24, durationSec: 2.5 }, { framesPerSec: 60, durationSec: 60 }),
  ).toBe(1);
});

test('ignores one long stall', () => {
  expect(
    getLevelAfter({ framesPerSec: 0.2, durationSec: 5 }, { framesPerSec: 60, durationSec: 5 }),
  ).toBe(0);
});
