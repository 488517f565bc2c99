import { screen } from '@testing-library/react-native';
import { SECRET_PREFIX } from '../../../dev/fakeTenant/entra/grants';
import { buildActivatedSeed } from '../../builders';
import { renderApp } from '../../renderApp';
import {
  activateRole,
  advanceTime,
  getButton,
  pressButton,
  setDeviceState,
} from '../../userActions';

async function openSignOutDialog() {
  await pressButton('Settings');
  await pressButton('Sign out');
}

function listCacheKeys(device) {
  return [...device.storageFile.values.keys()].filter((key) => key.includes('/cache/'));
}

describe('with an active role', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({
      roles: [buildActivatedSeed('User Administrator')],
      deviceState: { notificationPermission: 'granted' },
    });
    await openSignOutDialog();
  });

  test('the dialog names the role that would stay active', () => {
    expect(screen.getByText('These roles stay active unless deactivated.')).toBeVisible();
    expect(screen.getByText('User Administrator')).toBeVisible();
  });

  test('"Deactivate, then sign out" does both', async () => {
    await pressButton('Deactivate, then sign out');

    expect(app.cloud.listHeldRoles()).toEqual([]);
    expect(getButton('Sign in')).toBeVisible();
  });

  test('a failed deactivation stops the sign-out', async () => {
    app.cloud.addFault({ bodyIncludes: 'selfDeactivate', response: { status: 403 } });

    await pressButton('Deactivate, then sign out');

    expect(screen.getByText('Still active')).toBeVisible();
  });

  test('offline, only "Sign out anyway" is available', async () => {
    await setDeviceState(app.device, { isOnline: false });

    expect(getButton('Deactivate, then sign out')).toBeDisabled();
    expect(getButton('Sign out anyway')).toBeEnabled();
  });

  test.each([
    [
      'tokens',
      ({ keychain }) => [...keychain.values()].filter(({ value }) => value.includes(SECRET_PREFIX)),
    ],
    ['cache', listCacheKeys],
    ['reminders', ({ notifications }) => [...notifications.keys()]],
  ])('"Sign out anyway" clears the %s', async (_, listItems) => {
    expect(listItems(app.device)).not.toEqual([]);

    await pressButton('Sign out anyway');

    expect(listItems(app.device)).toEqual([]);
  });

  test('"Sign out anyway" keeps the audit log', async () => {
    await pressButton('Sign out anyway');

    expect(app.readAuditEntries().map(({ action }) => action)).toEqual(['signIn', 'signOut']);
  });
});

test('a response that arrives after sign-out writes only its audit entry', async () => {
  const { cloud, device, readAuditEntries } = await renderApp();
  const listAccountValues = () =>
    [...device.storageFile.values].filter(([key]) => key.startsWith('accounts/'));
  cloud.setLatency(5000);
  await activateRole('Global Reader');
  await openSignOutDialog();
  await pressButton('Sign out anyway');
  const valuesAtSignOut = listAccountValues();

  await advanceTime(15_000);

  expect(readAuditEntries().at(-1)).toMatchObject({ action: 'activate', result: 'success' });
  expect(listAccountValues()).toEqual(valuesAtSignOut);
});
