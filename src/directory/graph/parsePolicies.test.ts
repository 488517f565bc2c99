import { parsePolicies } from './parsePolicies';

const DIRECTORY_ASSIGNMENT = { scopeId: '/', scopeType: 'DirectoryRole', roleDefinitionId: 'A1' };

function parseRules(...rules) {
  return parsePolicies([{ ...DIRECTORY_ASSIGNMENT, policy: { rules } }])['role:a1'];
}

function buildExpirationRule(maximumDuration) {
  return { id: 'Expiration_EndUser_Assignment', maximumDuration };
}

test.each([
  ['PT30M', 30],
  ['PT1H45M', 105],
  ['PT8H', 480],
  ['PT12H30M', 750],
  ['P1D', 1440],
  ['PT0S', undefined],
  [null, undefined],
])('a maximum of %s is %s minutes', (maximumDuration, expectedMinutes) => {
  expect(parseRules(buildExpirationRule(maximumDuration)).maxDurationMinutes).toBe(expectedMinutes);
});

test('ignores the rules for administrators, and unknown rules', () => {
  const policy = parseRules(
    { id: 'Expiration_Admin_Eligibility', maximumDuration: 'P365D' },
    { id: 'Enablement_Admin_Assignment', enabledRules: ['Ticketing'] },
    { id: 'Future_EndUser_Assignment', setting: 7 },
    buildExpirationRule('PT2H'),
  );

  expect(policy).toEqual({
    maxDurationMinutes: 120,
    requiresTicket: false,
    requiresMfa: false,
    requiresApproval: false,
  });
});

test('reads the ticket and MFA requirements', () => {
  const enabledRules = ['MultiFactorAuthentication', 'Justification', 'Ticketing'];

  const policy = parseRules({ id: 'Enablement_EndUser_Assignment', enabledRules });

  expect(policy).toMatchObject({ requiresTicket: true, requiresMfa: true });
});

test.each([true, false])(
  'isApprovalRequired=%s decides, not approvalMode',
  (isApprovalRequired) => {
    const setting = { isApprovalRequired, approvalMode: 'SingleStage' };

    const policy = parseRules({ id: 'Approval_EndUser_Assignment', setting });

    expect(policy.requiresApproval).toBe(isApprovalRequired);
  },
);

test.each([
  [true, 'c1', 'c1'],
  [false, 'c1', undefined],
  [true, null, undefined],
])('a context with isEnabled=%s and claimValue=%s is %s', (isEnabled, claimValue, expectedId) => {
  const rule = { id: 'AuthenticationContext_EndUser_Assignment', isEnabled, claimValue };

  expect(parseRules(rule).authenticationContextId).toBe(expectedId);
});

test('an assignment without rules leaves the policy unknown', () => {
  expect(parsePolicies([DIRECTORY_ASSIGNMENT])).toEqual({});
});

test.each([
  [
    'an invalid maximum',
    { ...DIRECTORY_ASSIGNMENT, policy: { rules: [buildExpirationRule('8')] } },
  ],
  ['no role', { ...DIRECTORY_ASSIGNMENT, roleDefinitionId: null }],
])('an assignment with %s is omitted, and the others are kept', (_, malformedRow) => {
  const policy = { rules: [buildExpirationRule('PT2H')] };
  const validRow = { ...DIRECTORY_ASSIGNMENT, roleDefinitionId: 'B2', policy };

  expect(Object.keys(parsePolicies([malformedRow, validRow]))).toEqual(['role:b2']);
});

test('membership and ownership of a group have their own policies', () => {
  const buildAssignment = (roleDefinitionId, maximumDuration) => ({
    scopeId: 'G1',
    scopeType: 'Group',
    roleDefinitionId,
    policy: { rules: [buildExpirationRule(maximumDuration)] },
  });

  const policies = parsePolicies([
    buildAssignment('member', 'PT4H'),
    buildAssignment('Owner', 'PT1H'),
  ]);

  expect(policies).toMatchObject({
    'group:g1:member': { maxDurationMinutes: 240 },
    'group:g1:owner': { maxDurationMinutes: 60 },
  });
});
