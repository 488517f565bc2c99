import { fireEvent, screen } from '@testing-library/react-native';
import {
  NARROW_ROLE_PERMISSIONS,
  SAMPLE_CLIENT_ID,
  SAMPLE_DOMAIN,
} from '../../../dev/fakeTenant/sampleTenant';
import { relaunchApp, renderApp } from '../../renderApp';
import { enterText, getButton, pressButton } from '../../userActions';
import { MANAGED_IDS, pushManagedConfig } from './managedDevice';

function installApp(managedConfig, options = {}) {
  return renderApp({ installation: 'fresh', deviceState: { managedConfig }, ...options });
}

async function completeFirstSignIn() {
  await pressButton('Sign in');
  await pressButton('Continue');
}

function getSignInParameter(device, name) {
  return new URL(device.webSignInUrls[0]).searchParams.get(name);
}

describe('a configuration with both IDs', () => {
  beforeEach(() =>
    installApp({
      ...MANAGED_IDS,
      AppTitle: 'Contoso Admin',
      Tagline: 'For Contoso IT.',
      BrandColor: '0B6A58',
    }),
  );

  test('skips Setup', () => {
    expect(getButton('Sign in')).toBeEnabled();
    expect(screen.queryByLabelText('Client ID')).toBeNull();
  });

  test('offers no link back to Setup', () => {
    expect(screen.queryByText('Change')).toBeNull();
  });

  test('shows the managed title and tagline on Sign-in', () => {
    expect(screen.getByRole('heading', { name: 'Contoso Admin' })).toBeVisible();
    expect(screen.getByText('For Contoso IT.')).toBeVisible();
  });

  test('shows the managed colour on Sign-in', () => {
    expect(getButton('Sign in')).toHaveStyle({ backgroundColor: '#0b6a58' });
  });

  test('shows the IDs read-only in Settings', async () => {
    await completeFirstSignIn();
    await pressButton('Settings');

    expect(screen.getByText(SAMPLE_CLIENT_ID)).toBeVisible();
    expect(screen.getByText(SAMPLE_DOMAIN)).toBeVisible();
    expect(screen.getAllByText('Set by your organisation')).toHaveLength(2);
    expect(screen.queryByDisplayValue(/./)).toBeNull();
  });
});

describe('a configuration with only TenantId', () => {
  beforeEach(() => installApp({ TenantId: SAMPLE_DOMAIN }));

  test('makes that field of Setup read-only', async () => {
    await enterText('Tenant ID or domain', 'fabrikam.example');

    expect(screen.getByLabelText('Tenant ID or domain')).toHaveDisplayValue(SAMPLE_DOMAIN);
  });

  test('saves with the return key of the client ID', async () => {
    await enterText('Client ID', SAMPLE_CLIENT_ID);

    await fireEvent(screen.getByLabelText('Client ID'), 'submitEditing');

    expect(getButton('Sign in')).toBeVisible();
  });

  test('signs in once the user supplies the client ID', async () => {
    await enterText('Client ID', SAMPLE_CLIENT_ID);
    await pressButton('Save');
    await completeFirstSignIn();

    expect(screen.getByText('Global Reader')).toBeVisible();
  });
});

describe('an invalid managed ID', () => {
  const invalidConfig = { ...MANAGED_IDS, ClientId: '3f2a9c1e' };

  test('blocks sign-in with the cause', async () => {
    await installApp(invalidConfig);

    expect(screen.getByText(/ClientId: This ID is too short/)).toBeVisible();
    expect(getButton('Sign in')).toBeDisabled();
  });

  test('cannot be replaced by the user', async () => {
    const { device } = await installApp(MANAGED_IDS);

    await pushManagedConfig(device, invalidConfig);

    expect(screen.queryByText('Change')).toBeNull();
  });

  test('stops blocking sign-in once it is corrected', async () => {
    const { device } = await installApp(invalidConfig);

    await pushManagedConfig(device, MANAGED_IDS);
    await completeFirstSignIn();

    expect(screen.getByText('Global Reader')).toBeVisible();
  });
});

test('a configuration that arrives after the first launch replaces Setup', async () => {
  const { device } = await installApp({});

  await pushManagedConfig(device, MANAGED_IDS);

  expect(getButton('Sign in')).toBeEnabled();
});

test('a tenant that changed between launches opens on Sign-in', async () => {
  const { device } = await renderApp({ deviceState: { managedConfig: MANAGED_IDS } });

  device.setState({ managedConfig: { ...MANAGED_IDS, TenantId: 'fabrikam.example' } });
  await relaunchApp(device);

  expect(getButton('Sign in')).toBeEnabled();
  expect(screen.getByText('fabrikam.example')).toBeVisible();
});

test('Cloud selects the sign-in host', async () => {
  const tenants = [{ domain: SAMPLE_DOMAIN, cloud: 'gccHigh', roles: [] }];
  const { device } = await installApp({ ...MANAGED_IDS, Cloud: 'GCC High' }, { tenants });

  await pressButton('Sign in');

  expect(new URL(device.webSignInUrls[0]).host).toBe('login.microsoftonline.us');
});

describe('UseRegisteredPermissions', () => {
  const managedConfig = { ...MANAGED_IDS, UseRegisteredPermissions: 'True' };

  test('requests .default as the only Graph scope', async () => {
    const { device } = await installApp(managedConfig);

    await pressButton('Sign in');

    expect(getSignInParameter(device, 'scope')).toBe(
      'https://graph.microsoft.com/.default offline_access openid profile',
    );
  });

  test('lists roles with only the least-privilege permissions', async () => {
    await installApp(managedConfig, {
      settings: { consentedPermissions: NARROW_ROLE_PERMISSIONS },
    });

    await completeFirstSignIn();

    expect(screen.getByText('Global Reader')).toBeVisible();
  });

  test('removes the choice from Setup', async () => {
    await installApp({ UseRegisteredPermissions: true });

    expect(screen.getByText('As registered')).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Permissions/ })).toBeNull();
  });
});

test('LoginHint prefills the sign-in page', async () => {
  const { device } = await installApp({ ...MANAGED_IDS, LoginHint: 'admin@contoso.example' });

  await pressButton('Sign in');

  expect(getSignInParameter(device, 'login_hint')).toBe('admin@contoso.example');
});

describe('LockLogin', () => {
  const managedConfig = { ...MANAGED_IDS, LockLogin: 1, LoginHint: 'Admin@Contoso.Example' };

  test('admits the LoginHint account', async () => {
    await installApp(managedConfig);

    await completeFirstSignIn();

    expect(screen.getByText('Global Reader')).toBeVisible();
  });

  test('refuses another account, and names the expected one', async () => {
    await installApp(managedConfig, { settings: { signInUserIndex: 1 } });

    await pressButton('Sign in');

    expect(screen.getByText('Sign in as admin@contoso.example.')).toBeVisible();
  });

  test('removes "Add organisation"', async () => {
    await renderApp({ deviceState: { managedConfig } });

    await pressButton(/^Switch organisation/);

    expect(screen.getByText(/doesn’t allow others to be added/)).toBeVisible();
    expect(screen.queryByText('Add organisation')).toBeNull();
  });
});

test('Sign-in says why a changed tenant signed the user out', async () => {
  const { device } = await renderApp({ deviceState: { managedConfig: MANAGED_IDS } });

  await pushManagedConfig(device, { ...MANAGED_IDS, TenantId: 'fabrikam.example' });

  expect(screen.getByText('New settings signed you out')).toBeVisible();
});
