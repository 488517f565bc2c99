import { parseEntraError } from './parseEntraError';

test.each([
  ['invalid_grant', 65001, 'missingConsent'],
  ['access_denied', 90094, 'missingConsent'],
  ['invalid_request', 90002, 'wrongTenant'],
  ['invalid_grant', 50020, 'wrongTenant'],
  ['unauthorized_client', 700016, 'wrongRegistration'],
  ['invalid_client', 7000218, 'wrongRegistration'],
  ['invalid_grant', 50105, 'userNotAssigned'],
  ['interaction_required', 530003, 'conditionalAccess'],
  ['invalid_grant', 53003, 'conditionalAccess'],
  ['interaction_required', 50076, 'sessionExpired'],
  ['invalid_grant', 700082, 'sessionExpired'],
  ['temporarily_unavailable', 90033, 'serviceUnavailable'],
  ['invalid_request', 1, 'rejected'],
])('%s with AADSTS%i is %s', (error, aadstsNumber, expectedCode) => {
  const failure = parseEntraError({ error, error_description: `AADSTS${aadstsNumber}: Text.` });

  expect(failure.code).toBe(expectedCode);
});

test('separates the message from the code and the trace lines', () => {
  const description =
    'AADSTS50057: The account is disabled.\r\nTrace ID: t1\r\nCorrelation ID: c1\r\n';

  expect(parseEntraError({ error: 'invalid_grant', error_description: description })).toMatchObject(
    {
      serviceMessage: 'The account is disabled.',
      serviceCode: 'AADSTS50057',
      correlationId: 'c1',
    },
  );
});
