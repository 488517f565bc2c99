import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { SAMPLE_CLIENT_ID, SAMPLE_DOMAIN } from '../../dev/fakeTenant/sampleTenant';
import { renderApp } from '../renderApp';
import { enterText, getButton, pressButton, pressControl } from '../userActions';
import { openSwitcher } from './organisations/organisationActions';

async function saveIds(clientId, tenantId = SAMPLE_DOMAIN) {
  await enterText('Client ID', clientId);
  await enterText('Tenant ID or domain', tenantId);
  await pressButton('Save');
}

describe('an invalid client ID', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ installation: 'fresh' });
    await saveIds('3f2a9c1e-77b0');
  });

  test('gets an inline error that names the cause', () => {
    expect(screen.getByText('This ID is too short. A client ID has 36 characters.')).toBeVisible();
  });

  test('plays the error haptic', () => {
    expect(app.device.hapticFeedbacks).toEqual(['error']);
  });

  test('blocks Save', () => {
    expect(getButton('Save')).toBeDisabled();
  });

  test('unblocks Save once it is corrected', async () => {
    await enterText('Client ID', SAMPLE_CLIENT_ID);

    expect(getButton('Save')).toBeEnabled();
  });
});

test('pasted IDs sign in like clean ones', async () => {
  await renderApp({ installation: 'fresh' });

  await saveIds(` {${SAMPLE_CLIENT_ID.toUpperCase()}}\n`, ' Contoso.Example ');
  await pressButton('Sign in');
  await pressButton('Continue');

  expect(screen.getByText('Global Reader')).toBeVisible();
});

test.each([
  ['gccHigh', /GCC High/, 'graph.microsoft.us'],
  ['dod', /DoD/, 'dod-graph.microsoft.us'],
])('the %s cloud uses only its own hosts', async (cloudName, choiceName, graphHost) => {
  const tenants = [{ domain: SAMPLE_DOMAIN, cloud: cloudName, roles: [] }];
  const { cloud } = await renderApp({ installation: 'fresh', tenants });

  await pressButton(/^Cloud/);
  await pressControl('radio', choiceName);
  await saveIds(SAMPLE_CLIENT_ID);
  await pressButton('Sign in');

  const hosts = new Set(cloud.requestLog.map(({ url }) => new URL(url).host));
  expect(hosts).toEqual(new Set(['login.microsoftonline.us', graphHost]));
});

test('Sign-in links back to Setup with the saved IDs', async () => {
  await renderApp({ installation: 'configured' });

  await pressButton('Change');

  expect(screen.getByLabelText('Client ID')).toHaveDisplayValue(SAMPLE_CLIENT_ID);
});

describe('an unsaved change to the IDs', () => {
  beforeEach(async () => {
    await renderApp({ installation: 'configured' });
    await pressButton('Change');
    await enterText('Tenant ID or domain', 'fabrikam.example');
    await pressButton('Back');
  });

  test('does not change the organisation', () => {
    expect(screen.getByText(SAMPLE_DOMAIN)).toBeVisible();
  });

  test('is restored when the form reopens', async () => {
    await pressButton('Change');

    expect(screen.getByLabelText('Tenant ID or domain')).toHaveDisplayValue('fabrikam.example');
  });

  test('can be discarded', async () => {
    await pressButton('Change');

    await pressButton('Discard changes');

    expect(screen.getByLabelText('Tenant ID or domain')).toHaveDisplayValue(SAMPLE_DOMAIN);
  });
});

describe('the unsaved IDs of a new organisation', () => {
  beforeEach(async () => {
    await renderApp();
    await openSwitcher();
    await pressButton('Add organisation');
    await enterText('Tenant ID or domain', 'fabrikam.example');
    await pressButton('Close');
  });

  test('are restored when the sheet reopens', async () => {
    await pressButton('Add organisation');

    expect(screen.getByLabelText('Tenant ID or domain')).toHaveDisplayValue('fabrikam.example');
  });

  test('stay out of the form of an existing organisation', async () => {
    await pressButton('Close');
    await pressButton('Settings');
    await pressButton('Sign out');
    await pressButton('Sign out');

    await pressButton('Change');

    expect(screen.getByLabelText('Tenant ID or domain')).toHaveDisplayValue(SAMPLE_DOMAIN);
  });
});

test('the cloud of an existing organisation can be changed', async () => {
  await renderApp({ installation: 'configured' });
  await pressButton('Change');

  await pressButton(/^Cloud/);
  await pressControl('radio', /DoD/);

  expect(getButton(/^Cloud/)).toHaveTextContent(/DoD/);
});

test('VoiceOver announces a cancelled sign-in', async () => {
  await renderApp({ installation: 'configured', deviceState: { webSignInResult: 'cancel' } });

  await pressButton('Sign in');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
    'Sign-in cancelled',
    { queue: true },
  );
});

test('the registration help shows the redirect URI', async () => {
  await renderApp({ installation: 'fresh' });

  await pressButton('How to register the app');

  expect(screen.getByText('msauth.app.roleactivation.ios://auth')).toBeVisible();
});
