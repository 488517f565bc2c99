import { createFakeCloud } from '../../../dev/fakeTenant/fakeCloud';
import {
  GROUP_PERMISSIONS,
  ROLE_PERMISSIONS,
  SAMPLE_TENANT,
} from '../../../dev/fakeTenant/sampleTenant';
import { createFakePlatform } from '../../../dev/platform/createFakePlatform';
import { createFakeDevice } from '../../../dev/platform/fakeDevice';
import { buildTenantConfig } from '../../../dev/prepareInstallation';
import { MFA_CLAIMS } from '../../directory/policyClaims';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../lib/time';
import { createJsonStorage } from '../../storage/jsonStorage';
import { createMemoryKeyValueStore } from '../../storage/memoryKeyValueStore';
import { openTokenStore } from '../tokenStore';
import { createEntraAuthClient } from './entraAuthClient';

async function createSignedInClient(seedOverrides = {}) {
  const tenant = { ...SAMPLE_TENANT, ...seedOverrides };
  const cloud = createFakeCloud();
  cloud.addTenant(tenant);
  const device = createFakeDevice((url, init) => cloud.handleRequest(new Request(url, init)));
  const platform = createFakePlatform(device);
  const storage = createJsonStorage(createMemoryKeyValueStore(), jest.fn());
  const tokenStore = await openTokenStore(platform, storage);
  const client = createEntraAuthClient(platform, tokenStore, () => buildTenantConfig(tenant));
  const account = await client.signIn({});

  return {
    account,
    client,
    cloud,
    device,
    getTokens: () => tokenStore.getTokens(account.key),
    acquireToken: (options = {}) =>
      client.acquireTokenSilent(account, { prefersGroupScopes: false, ...options }),
    countRefreshes: () =>
      cloud.requestLog.filter(({ body }) => body.includes('grant_type=refresh_token')).length,
  };
}

test.each([
  ['global', 'login.microsoftonline.com', 'https://graph.microsoft.com'],
  ['gccHigh', 'login.microsoftonline.us', 'https://graph.microsoft.us'],
  ['dod', 'login.microsoftonline.us', 'https://dod-graph.microsoft.us'],
])('the %s cloud asks %s for scopes on %s', async (cloud, loginHost, graphOrigin) => {
  const { device } = await createSignedInClient({ cloud });

  const { host, searchParams } = new URL(device.webSignInUrls[0]);

  expect(host).toBe(loginHost);
  expect(searchParams.get('scope')).toBe(
    `${graphOrigin}/User.Read ${graphOrigin}/RoleManagement.ReadWrite.Directory offline_access openid profile`,
  );
});

test('the authorization, the redemption and the refresh all declare cp1', async () => {
  const { cloud, acquireToken } = await createSignedInClient();

  await acquireToken({ rejectedToken: await acquireToken() });

  expect(cloud.requestLog.map(({ url, body }) => url + decodeURIComponent(body))).toEqual(
    Array(3).fill(expect.stringContaining('"xms_cc":{"values":["cp1"]}')),
  );
});

describe('token refresh', () => {
  test.each([
    [58, 0],
    [59, 1],
  ])(
    'after %i minutes of an hour, the refresh count is %i',
    async (elapsedMinutes, expectedCount) => {
      const { acquireToken, countRefreshes } = await createSignedInClient();
      await jest.advanceTimersByTimeAsync(elapsedMinutes * MS_PER_MINUTE);

      await acquireToken();

      expect(countRefreshes()).toBe(expectedCount);
    },
  );

  test('concurrent callers share one refresh', async () => {
    const { acquireToken, countRefreshes } = await createSignedInClient();
    await jest.advanceTimersByTimeAsync(MS_PER_HOUR);

    await Promise.all([acquireToken(), acquireToken(), acquireToken()]);

    expect(countRefreshes()).toBe(1);
  });

  test('a late 401 for a replaced token causes no second refresh', async () => {
    const { acquireToken, countRefreshes } = await createSignedInClient();
    const rejectedToken = await acquireToken();
    await acquireToken({ rejectedToken });

    await acquireToken({ rejectedToken });

    expect(countRefreshes()).toBe(1);
  });

  test.each([
    ['disconnect', 'offline'],
    [{ status: 503 }, 'serviceUnavailable'],
    [{ status: 200, body: '<html>' }, 'malformedResponse'],
  ])('the response %j fails with %s and keeps the tokens', async (response, expectedCode) => {
    const { cloud, acquireToken, getTokens } = await createSignedInClient();
    const tokens = getTokens();
    cloud.addFault({ urlIncludes: '/token', response });

    await expect(acquireToken({ rejectedToken: tokens.accessToken })).rejects.toThrow(expectedCode);
    expect(getTokens()).toBe(tokens);
  });

  test('a refresh that finishes after sign-out stores no tokens', async () => {
    const { account, client, acquireToken, getTokens } = await createSignedInClient();
    const refresh = acquireToken({ rejectedToken: await acquireToken() });

    client.signOut(account);

    await expect(refresh).rejects.toThrow('code=sessionExpired');
    expect(getTokens()).toBeUndefined();
  });

  test('a refresh that fails after an interactive sign-in returns the new token', async () => {
    const { client, cloud, acquireToken, getTokens } = await createSignedInClient();
    const response = { status: 400, body: { error: 'invalid_grant' } };
    cloud.addFault({ bodyIncludes: 'grant_type=refresh_token', response });
    cloud.setLatency(5000);
    const refresh = acquireToken({ rejectedToken: await acquireToken() });
    await jest.advanceTimersByTimeAsync(0);

    cloud.setLatency(0);
    await client.signIn({});
    await jest.advanceTimersByTimeAsync(5000);

    expect(await refresh).toBe(getTokens().accessToken);
  });
});

describe('signing in again', () => {
  test("another principal's tokens are refused", async () => {
    const { account, client, cloud, getTokens } = await createSignedInClient();
    const tokens = getTokens();
    cloud.updateSettings({ signInUserIndex: 1 });

    await expect(client.signIn({ expectedAccount: account })).rejects.toThrow('code=wrongAccount');
    expect(getTokens()).toBe(tokens);
  });

  test('a sign-out while the browser is open stores no tokens', async () => {
    const { account, client, getTokens } = await createSignedInClient();
    const signIn = client.signIn({ expectedAccount: account });

    client.signOut(account);

    await expect(signIn).rejects.toThrow('code=sessionExpired');
    expect(getTokens()).toBeUndefined();
  });
});

describe('after the group scopes have been refused', () => {
  let context;

  beforeEach(async () => {
    context = await createSignedInClient({ settings: { consentedPermissions: ROLE_PERMISSIONS } });
    await context.acquireToken({ prefersGroupScopes: true });
  });

  test('later calls use the token without them', async () => {
    const { accessToken } = context.getTokens();

    expect(await context.acquireToken({ prefersGroupScopes: true })).toBe(accessToken);
  });

  test('signing in again finds a consent that was granted since', async () => {
    const { account, client, cloud, acquireToken, getTokens } = context;
    cloud.updateSettings({ consentedPermissions: [...ROLE_PERMISSIONS, ...GROUP_PERMISSIONS] });

    await client.signIn({ expectedAccount: account });
    await acquireToken({ prefersGroupScopes: true });

    expect(getTokens().groupConsent).toBe('granted');
  });

  test('the token from a claims challenge is not replaced before the resend', async () => {
    const { account, client, acquireToken, getTokens } = context;
    await client.signIn({ expectedAccount: account, claims: MFA_CLAIMS });
    const { accessToken } = getTokens();

    expect(await acquireToken({ prefersGroupScopes: true })).toBe(accessToken);
  });
});
