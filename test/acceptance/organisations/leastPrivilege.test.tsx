import { screen } from '@testing-library/react-native';
import {
  NARROW_ROLE_PERMISSIONS,
  SAMPLE_CLIENT_ID,
  SAMPLE_DOMAIN,
} from '../../../dev/fakeTenant/sampleTenant';
import { renderApp } from '../../renderApp';
import { activateRole, enterText, pressButton, pressControl } from '../../userActions';

const DEFAULT_SCOPE = 'https://graph.microsoft.com/.default offline_access openid profile';
const settings = { consentedPermissions: NARROW_ROLE_PERMISSIONS };
const deviceState = { managedConfig: { UseRegisteredPermissions: true } };

function getRequestedScope(device) {
  return new URL(device.webSignInUrls[0]).searchParams.get('scope');
}

test('the Setup choice requests the .default scope', async () => {
  const { device } = await renderApp({ installation: 'fresh', settings });
  await enterText('Client ID', SAMPLE_CLIENT_ID);
  await enterText('Tenant ID or domain', SAMPLE_DOMAIN);
  await pressButton(/^Permissions/);
  await pressControl('radio', /^As registered/);
  await pressButton('Save');

  await pressButton('Sign in');

  expect(getRequestedScope(device)).toBe(DEFAULT_SCOPE);
});

test('UseRegisteredPermissions requests the .default scope', async () => {
  const { device } = await renderApp({ installation: 'configured', settings, deviceState });

  await pressButton('Sign in');

  expect(getRequestedScope(device)).toBe(DEFAULT_SCOPE);
});

test('the narrow permissions are enough to read a policy', async () => {
  await renderApp({ settings, deviceState });

  expect(screen.getByText('Entire directory · up to 8 h')).toBeVisible();
});

test('the narrow permissions are enough to activate, also after a token refresh', async () => {
  const { cloud } = await renderApp({ settings, deviceState });
  cloud.revokeAccessTokens();

  await activateRole('Global Reader');

  expect(cloud.listHeldRoles()).toHaveLength(1);
});

test('the standard scopes are refused by a narrow registration', async () => {
  await renderApp({ installation: 'configured', settings });

  await pressButton('Sign in');

  expect(screen.getByText('Missing role-management permission or admin consent')).toBeVisible();
});
