import { screen } from '@testing-library/react-native';
import { SAMPLE_CLIENT_ID, SAMPLE_DOMAIN } from '../../dev/fakeTenant/sampleTenant';
import { renderApp } from '../renderApp';
import { enterText, getButton, pressButton, pressControl } from '../userActions';

async function saveIds(clientId, tenantId = SAMPLE_DOMAIN) {
  await enterText('Client ID', clientId);
  await enterText('Tenant ID or domain', tenantId);
  await pressButton('Save');
}

describe('an invalid client ID', () => {
  beforeEach(async () => {
    await renderApp({ installation: 'fresh' });
    await saveIds('3f2a9c1e-77b0');
  });

  test('gets an inline error that names the cause', () => {
    expect(screen.getByText('This ID is too short. A client ID has 36 characters.')).toBeVisible();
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

test('the registration help shows the redirect URI', async () => {
  await renderApp({ installation: 'fresh' });

  await pressButton('How to register the app');

  expect(screen.getByText('msauth.app.roleactivation.ios://auth')).toBeVisible();
});
