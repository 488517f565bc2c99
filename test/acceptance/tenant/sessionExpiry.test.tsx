import { screen } from '@testing-library/react-native';
import { buildActivatedSeed } from '../../builders';
import { renderApp } from '../../renderApp';
import {
  activateRole,
  advanceTime,
  deactivateAll,
  getButton,
  leaveAppFor,
  openActivateSheet,
  pressButton,
  pullToRefresh,
} from '../../userActions';

const roles = [buildActivatedSeed('User Administrator'), { name: 'Global Reader' }];

let app;

beforeEach(async () => {
  app = await renderApp({ roles });
});

describe('a revoked access token', () => {
  beforeEach(() => app.cloud.revokeAccessTokens());

  test('is replaced by one refresh for all concurrent reads', async () => {
    await pullToRefresh();

    const refreshes = app.cloud.requestLog.filter(({ body }) => body.includes('refresh_token='));
    expect(refreshes).toHaveLength(1);
    expect(screen.getByRole('timer')).toBeVisible();
  });

  test('shows the offline state when the identity service is unreachable', async () => {
    app.cloud.addFault({ urlIncludes: '/token', response: 'disconnect' });

    await pullToRefresh();

    expect(screen.getByText('Offline – showing last refresh at 09:41')).toBeVisible();
  });

  test('needs no sign-in once the identity service is reachable again', async () => {
    app.cloud.addFault({ urlIncludes: '/token', count: 1, response: 'disconnect' });
    await pullToRefresh();

    await advanceTime(30_000);

    expect(getButton('Deactivate all')).toBeEnabled();
  });
});

test('a 401 for the refreshed token leads to Sign-in', async () => {
  app.cloud.addFault({ urlIncludes: '/v1.0/', response: { status: 401 } });

  await pullToRefresh();

  expect(getButton('Sign in')).toBeVisible();
});

describe('a revoked session', () => {
  beforeEach(() => app.cloud.revokeSessions());

  test.each([
    ['Settings', () => pressButton('Settings')],
    ['the audit log', () => pressButton('Audit log')],
    ['the Activate sheet', () => openActivateSheet('Global Reader')],
    ['the Deactivate dialog', () => pressButton('Deactivate all')],
    ['the switcher', () => pressButton(/^Switch organisation/)],
  ])('replaces %s with Sign-in', async (_, openRoute) => {
    await openRoute();

    await leaveAppFor(app.device, 1000);

    expect(screen.getByText('Your session has ended')).toBeVisible();
    expect(getButton('Sign in')).toBeVisible();
  });

  test('never opens the browser without a tap', async () => {
    await pullToRefresh();

    await advanceTime(180_000);

    expect(app.device.webSignInUrls).toEqual([]);
  });

  test('that interrupts a deactivation still reports the active role', async () => {
    await deactivateAll();

    expect(screen.getByText('1 role active in contoso.example')).toBeVisible();
  });

  test('that interrupts an activation keeps the form for after the sign-in', async () => {
    await activateRole('Global Reader', 'Access review');
    await pressButton('Sign in');

    await openActivateSheet('Global Reader');

    expect(screen.getByLabelText('Justification')).toHaveDisplayValue('Access review');
  });

  test('cannot be replaced by another account while it has an active role', async () => {
    await pullToRefresh();
    app.cloud.updateSettings({ signInUserIndex: 1 });

    await pressButton('Sign in');

    expect(screen.getByText('Sign in as admin@contoso.example.')).toBeVisible();
  });

  test('can be signed out, after the warning, to let another account in', async () => {
    await pullToRefresh();
    app.cloud.updateSettings({ signInUserIndex: 1 });
    await pressButton(/1 role active/);
    await pressButton('Edit contoso.example');
    await pressButton('Sign out');
    await pressButton('Sign out anyway');

    await pressButton('Sign in');

    expect(app.readAuditEntries().at(-1)).toMatchObject({
      action: 'signIn',
      result: 'success',
      userPrincipalName: 'second@contoso.example',
    });
  });
});

test('Setup names the roles that stay active if an expired account changes its IDs', async () => {
  app.cloud.revokeSessions();
  await pullToRefresh();

  await pressButton('Change');

  expect(screen.getByText('That doesn’t deactivate User Administrator.')).toBeVisible();
});
