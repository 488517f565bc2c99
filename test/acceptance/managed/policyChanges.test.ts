import { SAMPLE_CLIENT_ID, SAMPLE_DOMAIN } from '../../../dev/fakeTenant/sampleTenant';
import { createFakePlatform } from '../../../dev/platform/createFakePlatform';
import { buildTenantConfig } from '../../../dev/prepareInstallation';
import { createServices } from '../../../src/app/createServices';
import { createTestEnvironment } from '../../testEnvironment';
import { MANAGED_IDS, pushManagedConfig } from './managedDevice';

const OTHER_DOMAIN = 'fabrikam.example';
const OTHER_CLIENT_ID = '11111111-2222-4333-8444-555555555555';

/** Signs in to each domain. */
async function createEnvironment(managedConfig, domains = [SAMPLE_DOMAIN]) {
  const tenants = domains.map((domain) => ({ domain, roles: [] }));
  const environment = await createTestEnvironment({ tenants, deviceState: { managedConfig } });
  const { sessionManager } = environment.services;
  const listOrganisations = () =>
    sessionManager.store.getState().sessions.map(({ organisation, status }) => ({
      ...organisation,
      ...organisation.config,
      status,
    }));
  return { ...environment, sessionManager, listOrganisations };
}

describe('the managed account', () => {
  test.each([
    ['another tenant', { TenantId: OTHER_DOMAIN }],
    ['another client', { ClientId: OTHER_CLIENT_ID }],
    ['another cloud', { Cloud: 'DoD' }],
    ['LockLogin for another account', { LockLogin: true, LoginHint: 'second@contoso.example' }],
  ])('is signed out by %s', async (_change, changedKeys) => {
    const { device, listOrganisations } = await createEnvironment(MANAGED_IDS);

    await pushManagedConfig(device, { ...MANAGED_IDS, ...changedKeys });

    expect(listOrganisations()).toMatchObject([{ status: 'signedOut', account: undefined }]);
  });

  test.each([
    ['letter case and braces', { ClientId: `{${SAMPLE_CLIENT_ID.toUpperCase()}}` }],
    ['white space', { TenantId: ` ${SAMPLE_DOMAIN}\n` }],
    ['the default cloud', { Cloud: 'Global' }],
    ['branding', { AppTitle: 'Contoso Admin', BrandColor: '#0B6A58', Classification: 'CUI' }],
    ['UseRegisteredPermissions', { UseRegisteredPermissions: true }],
    ['a LoginHint without LockLogin', { LoginHint: 'second@contoso.example' }],
    ['LockLogin for that account', { LockLogin: true, LoginHint: 'admin@contoso.example' }],
    ['a rejected ID', { ClientId: 'invalid' }],
  ])('stays signed in after adding %s', async (_change, changedKeys) => {
    const { device, listOrganisations } = await createEnvironment(MANAGED_IDS);

    await pushManagedConfig(device, { ...MANAGED_IDS, ...changedKeys });

    expect(listOrganisations()).toMatchObject([{ status: 'signedIn' }]);
  });

  test('stays signed in when the GUID of its tenant replaces the domain', async () => {
    const { cloud, device, listOrganisations } = await createEnvironment(MANAGED_IDS);
    const tenantId = cloud.getTenant().id;

    await pushManagedConfig(device, { ...MANAGED_IDS, TenantId: tenantId });

    expect(listOrganisations()).toMatchObject([{ tenantId, status: 'signedIn' }]);
  });

  test('has its sign-out recorded in the audit log', async () => {
    const { device, readAuditEntries } = await createEnvironment(MANAGED_IDS);

    await pushManagedConfig(device, { ...MANAGED_IDS, TenantId: OTHER_DOMAIN });

    expect(readAuditEntries().at(-1)).toMatchObject({
      action: 'signOut',
      detail: 'configurationChanged',
    });
  });
});

describe('the managed organisation', () => {
  test('keeps its cloud when Cloud is rejected', async () => {
    const { device, listOrganisations } = await createEnvironment(
      { ...MANAGED_IDS, Cloud: 'DoD' },
      [],
    );

    await pushManagedConfig(device, { ...MANAGED_IDS, Cloud: 'invalid' });

    expect(listOrganisations()).toMatchObject([{ cloudId: 'usGovernmentDod' }]);
  });

  test('loses the name that the user gave to its previous tenant', async () => {
    const { device, listOrganisations, sessionManager } = await createEnvironment({}, [
      OTHER_DOMAIN,
    ]);
    sessionManager.renameOrganisation(listOrganisations()[0].id, 'Fabrikam');

    await pushManagedConfig(device, MANAGED_IDS);

    expect(listOrganisations()).toMatchObject([{ tenantId: SAMPLE_DOMAIN, name: undefined }]);
  });

  test.each([SAMPLE_DOMAIN, 'invalid'])('cannot be removed while TenantId=%s', async (tenantId) => {
    const { device, listOrganisations, sessionManager } = await createEnvironment(MANAGED_IDS);
    await pushManagedConfig(device, { ...MANAGED_IDS, TenantId: tenantId });

    sessionManager.removeOrganisation(listOrganisations()[0].id);

    expect(listOrganisations()).toMatchObject([{ status: 'signedIn' }]);
  });

  test('stays signed in, unmanaged, when the configuration is withdrawn', async () => {
    const { device, listOrganisations } = await createEnvironment(MANAGED_IDS);

    await pushManagedConfig(device, {});

    expect(listOrganisations()).toMatchObject([
      { tenantId: SAMPLE_DOMAIN, isManaged: false, status: 'signedIn' },
    ]);
  });
});

describe('with several organisations', () => {
  const domains = [OTHER_DOMAIN, SAMPLE_DOMAIN];
  const lockedConfig = { ...MANAGED_IDS, LockLogin: true };

  test('the one of the managed tenant becomes managed', async () => {
    const { device, listOrganisations } = await createEnvironment({}, domains);

    await pushManagedConfig(device, MANAGED_IDS);

    expect(listOrganisations()).toMatchObject([
      { tenantId: OTHER_DOMAIN, isManaged: false, status: 'signedIn' },
      { tenantId: SAMPLE_DOMAIN, isManaged: true, status: 'signedIn' },
    ]);
  });

  test('a new managed tenant is added beside them', async () => {
    const { device, listOrganisations } = await createEnvironment({}, domains);

    await pushManagedConfig(device, { ...MANAGED_IDS, TenantId: 'northwind.example' });

    expect(listOrganisations()).toMatchObject([
      { status: 'signedIn' },
      { status: 'signedIn' },
      { tenantId: 'northwind.example', isManaged: true, status: 'signedOut' },
    ]);
  });

  test('a change to a tenant that the user has added does not duplicate it', async () => {
    const { device, listOrganisations } = await createEnvironment({}, domains);
    await pushManagedConfig(device, MANAGED_IDS);

    await pushManagedConfig(device, { ...MANAGED_IDS, TenantId: OTHER_DOMAIN });

    expect(listOrganisations()).toMatchObject([
      { tenantId: OTHER_DOMAIN, isManaged: true, status: 'signedIn' },
      { tenantId: SAMPLE_DOMAIN, isManaged: false, status: 'signedOut' },
    ]);
  });

  test('LockLogin hides the unmanaged ones', async () => {
    const { device, listOrganisations } = await createEnvironment({}, domains);

    await pushManagedConfig(device, lockedConfig);

    expect(listOrganisations()).toMatchObject([{ tenantId: SAMPLE_DOMAIN, status: 'signedIn' }]);
  });

  test('withdrawing LockLogin restores the unmanaged ones, signed out', async () => {
    const { device, listOrganisations } = await createEnvironment({}, domains);
    await pushManagedConfig(device, lockedConfig);

    await pushManagedConfig(device, MANAGED_IDS);

    expect(listOrganisations()[0]).toMatchObject({ tenantId: OTHER_DOMAIN, status: 'signedOut' });
  });

  test('the arrival of LockLogin does not release the cold-start lock', async () => {
    const { device } = await createEnvironment({}, domains);
    device.setState({ promptResult: 'cancel' });
    const services = await createServices(createFakePlatform(device));

    await pushManagedConfig(device, lockedConfig);

    expect(services.lockService.isLocked()).toBe(true);
  });
});

test('LockLogin discards a request to add an organisation', async () => {
  const { device, listOrganisations, sessionManager } = await createEnvironment({
    ...MANAGED_IDS,
    LockLogin: true,
  });

  sessionManager.addOrganisation(buildTenantConfig({ domain: OTHER_DOMAIN, roles: [] }));
  await pushManagedConfig(device, MANAGED_IDS);

  expect(listOrganisations()).toHaveLength(1);
});
