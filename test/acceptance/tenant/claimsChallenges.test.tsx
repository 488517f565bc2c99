import { screen } from '@testing-library/react-native';
import { renderApp } from '../../renderApp';
import {
  activateRole,
  advanceTime,
  enterText,
  openActivateSheet,
  pressButton,
  pullToRefresh,
  setDeviceState,
} from '../../userActions';

const ROLE_NAME = 'Security Administrator';

function listRequestedClaims(device) {
  return device.webSignInUrls.map(
    (url) => JSON.parse(new URL(url).searchParams.get('claims')).access_token,
  );
}

describe.each([
  ['MFA', { requiresMfa: true }, { amr: { values: ['mfa'] } }],
  [
    'an authentication context',
    { authenticationContext: 'c1' },
    { acrs: { essential: true, value: 'c1' } },
  ],
])('a role that needs %s', (_, policy, expectedClaims) => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ roles: [{ name: ROLE_NAME, ...policy }] });
  });

  test('starts one sign-in, with the claims and cp1', async () => {
    await activateRole(ROLE_NAME);

    expect(listRequestedClaims(app.device)).toEqual([
      { ...expectedClaims, xms_cc: { values: ['cp1'] } },
    ]);
  });

  test('becomes active after the sign-in', async () => {
    await activateRole(ROLE_NAME);

    expect(screen.getByRole('timer')).toBeVisible();
  });

  test('stops after a second refusal, and shows no encoded text', async () => {
    app.cloud.updateSettings({ ignoresClaims: true });

    await activateRole(ROLE_NAME);

    expect(app.listWrites()).toHaveLength(2);
    expect(screen.getByText('Microsoft needs you to verify your identity')).toBeVisible();
    expect(screen.queryByText(/%7B|claims=/)).toBeNull();
  });
});

describe('the sign-in for a challenge', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ roles: [{ name: ROLE_NAME, requiresMfa: true }] });
  });

  test('is followed by a resend of the same justification and ticket', async () => {
    await openActivateSheet(ROLE_NAME);
    await enterText('Justification', 'Risky sign-ins & “alerts”');
    await enterText('Ticket number', 'INC4471');
    await enterText('Ticket system', 'ServiceDesk');

    await pressButton('Activate');

    const formFields = {
      justification: 'Risky sign-ins & “alerts”',
      ticketInfo: { ticketNumber: 'INC4471', ticketSystem: 'ServiceDesk' },
    };
    expect(app.listWrites()).toMatchObject([formFields, formFields]);
  });

  test('by another principal resends nothing and names the expected account', async () => {
    app.cloud.updateSettings({ signInUserIndex: 1 });

    await activateRole(ROLE_NAME);

    expect(app.listWrites()).toHaveLength(1);
    expect(screen.getByText('Sign in as admin@contoso.example.')).toBeVisible();
  });

  test('can be cancelled without losing the form', async () => {
    await setDeviceState(app.device, { webSignInResult: 'cancel' });
    await activateRole(ROLE_NAME, 'Risky sign-ins');

    await openActivateSheet(ROLE_NAME);

    expect(screen.getByLabelText('Justification')).toHaveDisplayValue('Risky sign-ins');
  });
});

describe('continuous access evaluation', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp();
    app.cloud.challengeAccessTokens();
  });

  test('a challenged write signs in with the claims and succeeds', async () => {
    await activateRole('Global Reader');

    expect(listRequestedClaims(app.device)).toMatchObject([{ nbf: { essential: true } }]);
    expect(screen.getByRole('timer')).toBeVisible();
  });

  test('a challenged read does not open the browser', async () => {
    await pullToRefresh();
    await advanceTime(50_000);

    expect(app.device.webSignInUrls).toEqual([]);
  });

  test('a challenged read recovers through "Sign in again"', async () => {
    await pullToRefresh();

    await pressButton('Sign in again');

    expect(listRequestedClaims(app.device)).toMatchObject([{ nbf: { essential: true } }]);
    expect(screen.queryByText('Microsoft needs you to verify your identity')).toBeNull();
  });
});
