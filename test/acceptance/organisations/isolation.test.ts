import { deriveGuid } from '../../../dev/fakeTenant/tenant';
import { getCurrentAccount, submitActivation } from '../../../dev/prepareInstallation';
import { listTenantAccounts } from '../../../src/session/sessionState';
import { createTestEnvironment } from '../../testEnvironment';
import { buildTwoTenants, CONTOSO } from './organisationActions';

const CLOUDS = ['global', 'gccHigh', 'dod'];

function switchToIndex({ sessionManager }, index) {
  sessionManager.switchOrganisation(
    sessionManager.store.getState().sessions[index].organisation.id,
  );
}

function listRoleNamesByAccount({ sessionManager }, cardType) {
  return listTenantAccounts(sessionManager.store.getState()).map(({ cardStore }) =>
    cardStore.getState()[cardType].map(({ role }) => role.displayName),
  );
}

describe('25 tenants in three clouds', () => {
  const tenants = Array.from({ length: 25 }, (_, index) => ({
    domain: `customer${index}.example`,
    clientId: deriveGuid(`client ${index}`),
    cloud: CLOUDS[index % CLOUDS.length],
    roles: [{ name: `Role ${index}` }],
  }));
  let cloud;
  let services;

  async function activateEveryRole() {
    tenants.forEach(({ domain }) => cloud.revokeAccessTokens(domain));
    cloud.setLatency(300);
    for (const [index, { domain, roles }] of tenants.entries()) {
      switchToIndex(services, index);
      void submitActivation(getCurrentAccount(services), roles[0].name, { justification: domain });
      await jest.advanceTimersByTimeAsync(50);
    }
    await jest.advanceTimersByTimeAsync(5000);
  }

  beforeEach(async () => {
    ({ cloud, services } = await createTestEnvironment({ tenants }));
  });

  test("each account's reads carry only its own token, whichever account is current", async () => {
    const tokenDomainsByAccount = [];
    for (const { refresher } of listTenantAccounts(services.sessionManager.store.getState())) {
      cloud.requestLog.length = 0;
      await refresher.refreshAll();
      await jest.advanceTimersByTimeAsync(0);
      tokenDomainsByAccount.push(new Set(cloud.requestLog.map(({ tokenDomain }) => tokenDomain)));
    }

    expect(tokenDomainsByAccount).toEqual(tenants.map(({ domain }) => new Set([domain])));
  });

  test('writes that overlap switches and token refreshes carry their own token', async () => {
    await activateEveryRole();

    const domainPairs = cloud.requestLog
      .filter(({ method, tokenDomain }) => method === 'POST' && tokenDomain !== undefined)
      .map(({ body, tokenDomain }) => [JSON.parse(body).justification, tokenDomain]);
    expect(domainPairs).toEqual(tenants.map(({ domain }) => [domain, domain]));
  });

  test('each response lands in the account that sent the request', async () => {
    await activateEveryRole();

    expect(listRoleNamesByAccount(services, 'activated')).toEqual(
      tenants.map(({ roles }) => [roles[0].name]),
    );
  });
});

describe('an activation that is answered after a switch to a tenant with the same role', () => {
  let environment;

  beforeEach(async () => {
    const roles = [{ name: 'Global Reader' }];
    environment = await createTestEnvironment({ tenants: buildTwoTenants(roles, roles) });
    environment.cloud.setLatency(3000);
    void submitActivation(getCurrentAccount(environment.services), 'Global Reader');
    await jest.advanceTimersByTimeAsync(1000);
    switchToIndex(environment.services, 1);
    await jest.advanceTimersByTimeAsync(10_000);
  });

  test('is active only in its own account', () => {
    expect(listRoleNamesByAccount(environment.services, 'activated')).toEqual([
      ['Global Reader'],
      [],
    ]);
  });

  test('is audited under its own tenant', () => {
    expect(environment.readAuditEntries().at(-1)).toMatchObject({
      action: 'activate',
      tenantId: deriveGuid(CONTOSO),
    });
  });
});
