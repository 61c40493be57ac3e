import { findRecurringFault } from './recurringFault';

const createAttempts = (...faults) => faults.map((fault) => ({ diagnosis: fault && { fault } }));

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
