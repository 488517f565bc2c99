import { planActivation } from './planActivation';

const ROLE = { key: 'reader' };
const OTHER_ROLE = { key: 'security' };
const NO_CARDS = { eligible: [], activated: [], requests: [], assigned: [] };

test.each([
  ['an active role', { activated: [{ role: ROLE, state: 'active' }] }, 'alreadyActive'],
  ['an assigned role', { assigned: [{ role: ROLE }] }, 'alreadyActive'],
  ['a requested role', { requests: [{ role: ROLE }] }, 'alreadyRequested'],
  ['an unknown role', {}, 'notEligible'],
  [
    'an expired role without eligibility',
    { activated: [{ role: ROLE, state: 'expired' }] },
    'notEligible',
  ],
])('skips %s', (_, cards, reason) => {
  const plan = planActivation({ roles: [ROLE] }, { ...NO_CARDS, ...cards });

  expect(plan.skippedRoles).toEqual([{ role: ROLE, reason }]);
});

describe('limits', () => {
  function planWithPolicies(policy, otherPolicy) {
    const eligible = [
      { role: ROLE, policy },
      { role: OTHER_ROLE, policy: otherPolicy },
    ];
    return planActivation({ roles: [ROLE, OTHER_ROLE] }, { ...NO_CARDS, eligible });
  }

  test('are the longest maximum and the strictest ticket rule', () => {
    const plan = planWithPolicies(
      { maxDurationMinutes: 240 },
      { maxDurationMinutes: 60, requiresTicket: true },
    );

    expect(plan.limits).toEqual({ maxDurationMinutes: 240, requiresTicket: true });
  });

  test('are unknown when one policy is', () => {
    expect(planWithPolicies({ maxDurationMinutes: 240 }, undefined).isLimitKnown).toBe(false);
  });
});

describe('a renewal', () => {
  const intent = { roles: [ROLE], isRenewal: true };

  test('skips a role that is not renewable', () => {
    const activated = [{ role: ROLE, state: 'active', isRenewable: false }];

    expect(planActivation(intent, { ...NO_CARDS, activated }).targets).toEqual([]);
  });

  test('becomes an activation once the role has expired', () => {
    const cards = {
      ...NO_CARDS,
      eligible: [{ role: ROLE }],
      activated: [{ role: ROLE, state: 'expired' }],
    };

    expect(planActivation(intent, cards).targets).toMatchObject([{ action: 'activate' }]);
  });
});
