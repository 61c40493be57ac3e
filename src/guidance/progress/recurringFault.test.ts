import { createTestAttempt } from '../../../test/records';
import type { Attempt } from '../../core/attempt/attempt';
import type { Fault } from '../../core/attempt/diagnosis';
import { findRecurringFault } from './recurringFault';

function createAttempts(...faults: (Fault | null)[]): Attempt[] {
  return faults.map((fault, index) =>
    createTestAttempt({
      id: String(index),
      diagnosis: fault && { fault, correctionM: null, causeTimeSec: null, contact: null },
    }),
  );
}

test('counts the most frequent fault of the last five runs', () => {
  const attempts = createAttempts(
    'turnedLate',
    'turnedEarly',
    null,
    'turnedEarly',
    'turnedEarly',
    'turnedEarly',
  );

  expect(findRecurringFault(attempts)).toEqual({
    fault: 'turnedEarly',
    occurrenceCount: 3,
    runCount: 5,
  });
});

test('ignores a fault that occurred once', () => {
  expect(findRecurringFault(createAttempts('turnedLate', 'turnedEarly', null))).toBeNull();
});
