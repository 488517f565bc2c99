import { describeRequestFailure } from './describeRequestFailure';

test.each([
  [1, 'Try again in 1 second.'],
  [45, 'Try again in 45 seconds.'],
  [61, 'Try again in 2 minutes.'],
  [3600, 'Try again in 60 minutes.'],
])('a Retry-After of %i seconds says "%s"', (retryAfterSeconds, expectedMessage) => {
  expect(describeRequestFailure({ code: 'throttled', retryAfterSeconds }).message).toBe(
    expectedMessage,
  );
});

test.each([
  [['ExpirationRule'], 'Choose a shorter duration.'],
  [['MfaRule', 'TicketingRule'], 'Enter a ticket number.'],
  [['JustificationRule'], 'Reword it and try again.'],
  [['EligibilityRule'], 'Ask an administrator to renew your eligibility.'],
  [['FutureRule'], 'Try again, or use the Microsoft Entra admin centre.'],
])('a violation of %j says "%s"', (ruleNames, expectedMessage) => {
  expect(describeRequestFailure({ code: 'policyViolation', ruleNames }).message).toBe(
    expectedMessage,
  );
});

test('codes and IDs go in the details', () => {
  const failure = {
    code: 'rejected',
    serviceCode: 'BadRequest',
    httpStatus: 400,
    correlationId: 'c1',
  };

  expect(describeRequestFailure(failure).details).toBe(
    'Code: BadRequest\nHTTP status: 400\nRequest ID: c1',
  );
});

test("the service's message about a missing licence goes in the details", () => {
  const failure = { code: 'missingLicence', httpStatus: 400, serviceMessage: 'P2 is required.' };

  expect(describeRequestFailure(failure)).toMatchObject({
    message: 'Ask an administrator for Microsoft Entra ID P2 or ID Governance.',
    details: 'Message: P2 is required.\nHTTP status: 400',
  });
});

test("a failed sign-in for claims shows the identity service's cause", () => {
  const authFailure = { code: 'conditionalAccess', serviceMessage: 'The device is unmanaged.' };

  expect(describeRequestFailure({ code: 'signInFailed', authFailure })).toMatchObject({
    title: 'Blocked by Conditional Access',
    message: expect.stringContaining('Microsoft says: The device is unmanaged.'),
  });
});
