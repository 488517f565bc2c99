import { MFA_CLAIMS } from '../policyClaims';
import { parseGraphFailure } from './parseGraphFailure';

const POLICY_CODE = 'RoleAssignmentRequestPolicyValidationFailed';
const CONTEXT_CODE = 'RoleAssignmentRequestAcrsValidationFailed';
const CONTEXT_CLAIMS = '{"access_token":{"acrs":{"essential":true,"value":"c1"}}}';

function parseError(status, code, message = '', headers = {}) {
  return parseGraphFailure({ status, headers, body: JSON.stringify({ error: { code, message } }) });
}

test.each([
  [400, 'RoleAssignmentExists', 'alreadyActive'],
  [400, 'roleassignmentexists', 'alreadyActive'],
  [400, 'ActiveDurationTooShort', 'activeDurationTooShort'],
  [400, 'RoleAssignmentDoesNotExist', 'notActive'],
  [400, 'PendingRoleAssignmentRequest', 'alreadyRequested'],
  [409, 'OverlapsPendingRoleAssignmentRequests', 'alreadyRequested'],
  [400, 'AadPremiumLicenseRequired', 'missingLicence'],
  [400, 'BadRequest', 'rejected'],
  [401, 'InvalidAuthenticationToken', 'signInRequired'],
  [403, 'Authorization_RequestDenied', 'missingConsent'],
  [408, 'RequestTimeout', 'serviceUnavailable'],
  [500, 'RoleAssignmentExists', 'serviceUnavailable'],
])('status %i with %s is %s', (status, serviceCode, expectedCode) => {
  expect(parseError(status, serviceCode).code).toBe(expectedCode);
});

test.each([
  ['The tenant has no premium license.', 'missingLicence'],
  ['Access has been blocked by Conditional Access policies.', 'conditionalAccess'],
])('a 403 that says "%s" is %s', (message, expectedCode) => {
  expect(parseError(403, 'Forbidden', message).code).toBe(expectedCode);
});

test.each([
  ['Rules failed: ["ExpirationRule"]', ['ExpirationRule']],
  ['JustificationRule - A reason is needed', ['JustificationRule']],
  ['Rules failed: ["TicketingRule","MfaRule"]', ['TicketingRule', 'MfaRule']],
])('reads the rule names in %s', (message, ruleNames) => {
  expect(parseError(400, POLICY_CODE, message)).toMatchObject({
    code: 'policyViolation',
    ruleNames,
  });
});

describe('claims challenges', () => {
  test('MfaRule alone asks for the MFA claim', () => {
    const failure = parseError(400, POLICY_CODE, 'Rules failed: ["MfaRule"]');

    expect(failure).toMatchObject({ code: 'claimsChallenge', claims: MFA_CLAIMS });
  });

  test.each([
    ['percent-encoded', encodeURIComponent(CONTEXT_CLAIMS)],
    ['encoded with white space', encodeURIComponent(CONTEXT_CLAIMS.replace(',', ', '))],
    ['followed by a sentence', `${encodeURIComponent(CONTEXT_CLAIMS)}. Sign in again.`],
    ['not encoded', CONTEXT_CLAIMS],
  ])('reads claims that are %s in the message', (_, claimsText) => {
    const failure = parseError(400, CONTEXT_CODE, `&claims=${claimsText}`);

    expect(failure).toMatchObject({ code: 'claimsChallenge', claims: CONTEXT_CLAIMS });
  });

  test('the service message omits the encoded claims', () => {
    const message = `Context required.&claims=${encodeURIComponent(CONTEXT_CLAIMS)}`;

    expect(parseError(400, CONTEXT_CODE, message).serviceMessage).toBe('Context required.');
  });

  test.each([401, 403])('reads base64 claims from the header of a %i', (status) => {
    const header = `Bearer realm="", error="insufficient_claims", claims="${btoa(CONTEXT_CLAIMS)}"`;

    const failure = parseError(status, 'InvalidToken', '', { 'www-authenticate': header });

    expect(failure).toMatchObject({ code: 'claimsChallenge', claims: CONTEXT_CLAIMS });
  });

  test('a 401 with undecodable claims is an ordinary 401', () => {
    const failure = parseError(401, 'InvalidToken', '', {
      'www-authenticate': 'Bearer claims="%"',
    });

    expect(failure.code).toBe('signInRequired');
  });
});

describe('error envelopes', () => {
  const camelCaseError = JSON.stringify({ errorCode: 'InnerCode', message: 'Inner text' });
  const pascalCaseError = JSON.stringify({ ErrorCode: 'InnerCode', Message: 'Inner text' });
  const expectedFields = { serviceCode: 'InnerCode', serviceMessage: 'Inner text' };

  test.each([camelCaseError, pascalCaseError])('unwraps %s from UnknownError', (nestedError) => {
    expect(parseError(400, 'UnknownError', nestedError)).toMatchObject(expectedFields);
  });

  test('reads a PascalCase error that has no envelope', () => {
    const failure = parseGraphFailure({ status: 400, headers: {}, body: pascalCaseError });

    expect(failure).toMatchObject(expectedFields);
  });

  test.each(['', 'null', '<html>Bad gateway</html>', '{"error":7}'])(
    'the status alone classifies the body "%s"',
    (body) => {
      const failure = parseGraphFailure({ status: 502, headers: {}, body });

      expect(failure).toEqual({ code: 'serviceUnavailable', httpStatus: 502 });
    },
  );
});
