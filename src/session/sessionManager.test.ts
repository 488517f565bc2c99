import { SAMPLE_CLIENT_ID, SAMPLE_DOMAIN } from '../../dev/fakeTenant/sampleTenant';
import { buildTenantConfig, getCurrentAccount } from '../../dev/prepareInstallation';
import { createTestEnvironment } from '../../test/testEnvironment';

const MANAGED_IDS = { ClientId: SAMPLE_CLIENT_ID, TenantId: SAMPLE_DOMAIN };

async function createManager(options) {
  const environment = await createTestEnvironment(options);
  const { sessionManager } = environment.services;
  const listSessions = () => sessionManager.store.getState().sessions;
  return {
    ...environment,
    sessionManager,
    listSessions,
    organisationId: listSessions()[0].organisation.id,
  };
}

test('removeOrganisation ignores a managed tenant', async () => {
  const { sessionManager, listSessions, organisationId } = await createManager({
    deviceState: { managedConfig: MANAGED_IDS },
  });

  sessionManager.removeOrganisation(organisationId);

  expect(listSessions()).toMatchObject([{ status: 'signedIn' }]);
});

test('addOrganisation is ignored under LockLogin', async () => {
  const managedConfig = { ...MANAGED_IDS, LockLogin: true, LoginHint: `admin@${SAMPLE_DOMAIN}` };
  const { sessionManager, listSessions } = await createManager({ deviceState: { managedConfig } });

  sessionManager.addOrganisation(buildTenantConfig({ domain: 'fabrikam.example' }));

  expect(listSessions()).toHaveLength(1);
});

test('a sign-in that finishes after its organisation was removed stores no tokens', async () => {
  const { device, sessionManager, organisationId } = await createManager({
    installation: 'configured',
    deviceState: { webSignInResult: 'wait' },
  });
  sessionManager.signIn(organisationId);
  await jest.advanceTimersByTimeAsync(0);

  sessionManager.removeOrganisation(organisationId);
  device.setState({ webSignInResult: 'complete' });
  await jest.advanceTimersByTimeAsync(0);

  expect([...device.keychain.keys()].filter((name) => name.startsWith('tokens'))).toEqual([]);
});

test('another account can replace an expired one that holds no role', async () => {
  const { cloud, services, sessionManager, organisationId } = await createManager({});
  cloud.revokeSessions();
  await getCurrentAccount(services).refresher.refreshAll();
  cloud.updateSettings({ signInUserIndex: 1 });

  sessionManager.signIn(organisationId);
  await jest.advanceTimersByTimeAsync(0);

  expect(getCurrentAccount(services).account.userPrincipalName).toBe(`second@${SAMPLE_DOMAIN}`);
});
