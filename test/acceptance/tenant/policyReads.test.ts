import { getCurrentAccount, submitActivation } from '../../../dev/prepareInstallation';
import { MAX_POLICY_AGE_MS } from '../../../src/roleRequests/catalog/roleRefresher';
import { createTestEnvironment } from '../../testEnvironment';

let cloud;
let device;
let account;

const listPolicyReads = () => cloud.requestLog.filter(({ url }) => url.includes('/policies/'));
const getMaxMinutes = () => account.cardStore.getState().eligible[0].policy.maxDurationMinutes;

async function returnFromBackground(durationMs) {
  device.setState({ appState: 'background' });
  await jest.advanceTimersByTimeAsync(durationMs);
  device.setState({ appState: 'active' });
  await jest.advanceTimersByTimeAsync(0);
}

describe('in a tenant of 130 roles, after a maximum was lowered to 2 h', () => {
  beforeEach(async () => {
    const environment = await createTestEnvironment({ settings: { ineligibleRoleCount: 129 } });
    ({ cloud, device } = environment);
    account = getCurrentAccount(environment.services);
    cloud.getTenant().roles[0].policy.maximumDuration = 'PT2H';
    cloud.requestLog.length = 0;
  });

  test('a foreground within the maximum age reads no policy', async () => {
    await returnFromBackground(MAX_POLICY_AGE_MS - 1);

    expect(listPolicyReads()).toEqual([]);
  });

  test('a later foreground reads the new maximum', async () => {
    await returnFromBackground(MAX_POLICY_AGE_MS);

    expect(getMaxMinutes()).toBe(120);
  });

  test('a failed read is repeated at the next foreground', async () => {
    cloud.addFault({ urlIncludes: '/policies/', count: 1, response: { status: 500 } });
    await returnFromBackground(MAX_POLICY_AGE_MS);

    await returnFromBackground(1000);

    expect(getMaxMinutes()).toBe(120);
  });

  test('a manual refresh reads the new maximum at once', async () => {
    await account.refresher.refreshAll();
    await jest.advanceTimersByTimeAsync(0);

    expect(getMaxMinutes()).toBe(120);
  });

  test('a refused activation reads the policy of its role alone', async () => {
    await submitActivation(account, 'Global Reader', { durationMinutes: 180 });
    await jest.advanceTimersByTimeAsync(0);

    expect(listPolicyReads()).toMatchObject([
      { url: expect.stringContaining('roleDefinitionId eq') },
    ]);
  });
});
