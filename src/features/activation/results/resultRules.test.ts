import { buildRetryIntent, isResultStale } from './resultRules';

const FAILED = { state: 'failed', effectiveTimeMs: 1000, failure: { code: 'rejected' } };
const SUCCEEDED = { state: 'succeeded', effectiveTimeMs: 1000 };

function buildResult(key, progress, details = {}) {
  return {
    role: { key },
    isRenewal: false,
    progress,
    details: { durationMinutes: 60, ...details },
  };
}

test.each([
  ['a success whose role is active', SUCCEEDED, { state: 'active' }, false],
  ['a success whose role has expired', SUCCEEDED, { state: 'expired' }, true],
  ['a failure after the role started', FAILED, { state: 'active', startTimeMs: 500 }, false],
  ['a failure before the role started', FAILED, { state: 'active', startTimeMs: 1500 }, true],
])('isResultStale for %s', (_, progress, card, expected) => {
  const result = buildResult('reader', progress);

  expect(isResultStale(result, { activated: [{ role: result.role, ...card }] })).toBe(expected);
});

describe('buildRetryIntent', () => {
  test('restores the longest of the capped durations', () => {
    const intent = buildRetryIntent([
      buildResult('reader', FAILED),
      buildResult('security', FAILED, { durationMinutes: 240 }),
    ]);

    expect(intent.initialValues.durationMinutes).toBe(240);
  });

  test('omits the ticket number when the failures come from different forms', () => {
    const intent = buildRetryIntent([
      buildResult('reader', FAILED, { ticketNumber: 'INC4471' }),
      buildResult('security', FAILED),
    ]);

    expect(intent.initialValues.ticketNumber).toBeUndefined();
  });

  test('marks a duration that the policy refused', () => {
    const failure = { code: 'policyViolation', ruleNames: ['ExpirationRule'] };

    const intent = buildRetryIntent([buildResult('reader', { ...FAILED, failure })]);

    expect(intent.refusedDurationMinutes).toBe(60);
  });
});
