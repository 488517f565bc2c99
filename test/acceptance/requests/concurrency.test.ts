import { getCurrentAccount, submitActivation } from '../../../dev/prepareInstallation';
import { createTestEnvironment } from '../../testEnvironment';
import { CONCLUSION_DELAY_MS, failNextWrite, listAuditResults, ROLE_NAME } from './requestHelpers';

const LATENCY_MS = 5000;

let environment;
let account;

beforeEach(async () => {
  environment = await createTestEnvironment({
    roles: [{ name: ROLE_NAME }, { name: 'User Administrator' }],
  });
  account = getCurrentAccount(environment.services);
  environment.device.promptReasons.length = 0;
});

describe('a double tap', () => {
  beforeEach(() =>
    Promise.all([submitActivation(account, ROLE_NAME), submitActivation(account, ROLE_NAME)]),
  );

  test('prompts once', () => {
    expect(environment.device.promptReasons).toHaveLength(1);
  });

  test('sends one request', () => {
    expect(environment.listWrites()).toHaveLength(1);
  });
});

test('simultaneous taps on two roles do not share a prompt', async () => {
  await Promise.all([
    submitActivation(account, ROLE_NAME),
    submitActivation(account, 'User Administrator'),
  ]);

  expect(environment.device.promptReasons).toEqual([
    'Activate Global Reader',
    'Activate User Administrator',
  ]);
});

describe('an older response that arrives after a newer one', () => {
  /** The tenant answers at once, so the responses are out of date when they arrive. */
  async function startDelayedRefresh({ device }) {
    const { fetchUrl } = device;
    device.fetchUrl = async (url, init) => {
      const response = await fetchUrl(url, init);
      await new Promise((resolve) => setTimeout(resolve, LATENCY_MS));
      return response;
    };
    void account.refresher.refreshAll();
    await jest.advanceTimersByTimeAsync(0);
    device.fetchUrl = fetchUrl;
  }

  beforeEach(async () => {
    await startDelayedRefresh(environment);
    const [tenantRole] = environment.cloud.getTenant().roles;
    Object.assign(tenantRole, { name: 'Renamed Reader', policy: { maximumDuration: 'PT2H' } });
    await account.refresher.refreshAll();
    await jest.advanceTimersByTimeAsync(LATENCY_MS);
  });

  test('does not replace the lists', () => {
    expect(account.cardStore.getState().eligible[0].role.displayName).toBe('Renamed Reader');
  });

  test('does not replace the policies', () => {
    expect(account.cardStore.getState().eligible[0].policy.maxDurationMinutes).toBe(120);
  });
});

describe('responses that arrive after sign-out', () => {
  let organisationId;
  let valuesAtSignOut;

  function readValuesOutsideAuditLog() {
    return [...environment.device.storageFile.values].filter(([key]) => !key.startsWith('audit/'));
  }

  beforeEach(async () => {
    const { cloud, services } = environment;
    cloud.setLatency(LATENCY_MS);
    void submitActivation(account, ROLE_NAME);
    void account.refresher.refreshAll();
    await jest.advanceTimersByTimeAsync(0);

    organisationId = services.sessionManager.store.getState().currentSession.organisation.id;
    services.sessionManager.signOut(organisationId);
    await jest.advanceTimersByTimeAsync(0);
    valuesAtSignOut = readValuesOutsideAuditLog();
    await jest.advanceTimersByTimeAsync(LATENCY_MS);
  });

  test('write the audit entry', () => {
    expect(listAuditResults(environment, 'activate')).toEqual(['success']);
  });

  test('write nothing else', () => {
    expect(readValuesOutsideAuditLog()).toEqual(valuesAtSignOut);
  });

  test('are not audited again after the next sign-in', async () => {
    environment.services.sessionManager.signIn(organisationId);

    await jest.advanceTimersByTimeAsync(CONCLUSION_DELAY_MS);

    expect(listAuditResults(environment, 'activate')).toEqual(['success']);
  });
});

test('a throttled write is not repeated with the tokens of the next sign-in', async () => {
  const { store, signIn, signOut } = environment.services.sessionManager;
  const organisationId = store.getState().currentSession.organisation.id;
  failNextWrite(environment, { response: { status: 429, headers: { 'Retry-After': '5' } } });
  void submitActivation(account, ROLE_NAME);
  await jest.advanceTimersByTimeAsync(0);

  signOut(organisationId);
  signIn(organisationId);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(environment.listWrites()).toHaveLength(1);
});

test('a retry that is refused after sign-out does not take the success of the first attempt', async () => {
  const { store, signIn, signOut } = environment.services.sessionManager;
  const organisationId = store.getState().currentSession.organisation.id;
  failNextWrite(environment, { response: 'disconnect', isProcessed: true });
  await submitActivation(account, ROLE_NAME);
  environment.cloud.setLatency(LATENCY_MS);
  void submitActivation(account, ROLE_NAME);
  await jest.advanceTimersByTimeAsync(0);

  signOut(organisationId);
  signIn(organisationId);
  await jest.advanceTimersByTimeAsync(CONCLUSION_DELAY_MS);

  expect(listAuditResults(environment, 'activate')).toEqual(['pending', 'failure', 'success']);
});

test('a history read that fails for its token is not taken for an empty history', async () => {
  failNextWrite(environment, { response: 'disconnect' });
  await submitActivation(account, ROLE_NAME);
  await account.refresher.refreshAll();
  environment.device.setState({ appState: 'background' });
  await jest.advanceTimersByTimeAsync(CONCLUSION_DELAY_MS);
  environment.cloud.addFault({ urlIncludes: 'roleDefinitionId eq', response: { status: 401 } });

  environment.device.setState({ appState: 'active' });
  await jest.advanceTimersByTimeAsync(0);

  expect(listAuditResults(environment, 'activate')).toEqual(['pending']);
});
