import { screen } from '@testing-library/react-native';
import { launchApp, renderApp } from '../../renderApp';
import { createTestEnvironment } from '../../testEnvironment';
import {
  activateRole,
  enterText,
  getButton,
  openActivateSheet,
  pressButton,
  pressControl,
} from '../../userActions';

const ROLE_NAME = 'Security Administrator';

function renderRole(policy) {
  return renderApp({ roles: [{ name: ROLE_NAME, ...policy }] });
}

test.each([
  [{ maximumDuration: 'PT12H30M' }, 'Entire directory · up to 12 h 30 min'],
  [{ requiresMfa: true, requiresTicket: true }, 'Needs MFA and a ticket'],
  [{ requiresApproval: true }, 'Needs approval'],
  [{ authenticationContext: 'c1' }, 'Needs extra sign-in'],
  [{ eligibilityEndsInDays: 6 }, 'Eligibility ends 17 Jan 2027'],
])('the card of a role with %j says "%s"', async (policy, expectedText) => {
  await renderRole(policy);

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('the card omits a distant end of eligibility', async () => {
  await renderRole({ eligibilityEndsInDays: 90 });

  expect(screen.queryByText(/Eligibility ends/)).toBeNull();
});

test.each([
  [{ maximumDuration: 'PT3H' }, /^Up to 3 h$/],
  [{ requiresMfa: true }, /Needs MFA\. You may be asked to sign in/],
  [{ requiresApproval: true }, /Needs approval\. Access starts/],
  [{ requiresTicket: true }, /^Ticket number \(required\)$/],
])('the form of a role with %j says %s', async (policy, expectedText) => {
  await renderRole(policy);

  await openActivateSheet(ROLE_NAME);

  expect(screen.getByText(expectedText, { includeHiddenElements: true })).toBeOnTheScreen();
});

test('the default duration is capped by a 30-minute maximum', async () => {
  const { listWrites } = await renderRole({ maximumDuration: 'PT30M' });

  await activateRole(ROLE_NAME);

  expect(listWrites()[0].scheduleInfo.expiration.duration).toBe('PT30M');
});

test('the last step is the exact maximum', async () => {
  await renderRole({ maximumDuration: 'PT1H45M' });
  await openActivateSheet(ROLE_NAME);

  await pressButton('Increase duration');
  await pressButton('Increase duration');

  expect(screen.getByTestId('duration')).toHaveTextContent('1 h 45 min');
  expect(getButton('Increase duration')).toBeDisabled();
});

test('a missing ticket is reported before the biometric prompt', async () => {
  const { device } = await renderRole({ requiresTicket: true });

  await activateRole(ROLE_NAME);

  expect(screen.getByText('Enter a ticket number.')).toBeVisible();
  expect(device.promptReasons).toEqual([]);
});

describe('a maximum that was lowered after it was read', () => {
  beforeEach(async () => {
    const { cloud } = await renderRole({});
    cloud.getTenant().roles[0].policy.maximumDuration = 'PT3H';
    await openActivateSheet(ROLE_NAME);
    await pressControl('radio', '8 h');
    await enterText('Justification', 'Patch rollout');
    await pressButton('Activate');
  });

  test('is reported as the cause of the refusal', () => {
    expect(screen.getByText('The duration is too long')).toBeVisible();
  });

  test('is marked on the duration field of the retry', async () => {
    await pressButton('Try again');

    expect(screen.getByText('Microsoft refused 8 h. The limit is 3 h.')).toBeVisible();
  });

  test('limits the form when it opens again', async () => {
    await openActivateSheet(ROLE_NAME);

    expect(screen.getByText('Up to 3 h')).toBeVisible();
    expect(screen.getByTestId('duration')).toHaveTextContent('3 h');
  });
});

describe.each([
  ['is refused', { status: 403 }],
  ['never finishes', 'stall'],
])('when the policy read %s', (_, response) => {
  beforeEach(async () => {
    const { cloud, device } = await createTestEnvironment({ installation: 'configured' });
    cloud.addFault({ urlIncludes: 'roleManagementPolicyAssignments', response });
    await launchApp(device);
    await pressButton('Sign in');
    await pressButton('Continue');
  });

  test('the role is listed without a maximum', () => {
    expect(screen.getByText('Entire directory')).toBeVisible();
  });

  test('the form does not present 8 h as the limit', async () => {
    await openActivateSheet('Global Reader');

    expect(screen.getByText(/The policy couldn’t be read/)).toBeVisible();
    expect(screen.queryByText(/up to 8 h/i)).toBeNull();
  });
});
