import { addActivation } from '../../../dev/fakeTenant/pim/roleState';
import { findRole, getCurrentAccount } from '../../../dev/prepareInstallation';
import { createTestEnvironment } from '../../testEnvironment';

const roles = Array.from({ length: 12 }, (_, index) => ({
  name: `Group ${index}`,
  accessId: 'member',
}));

let account;
let cloud;

beforeEach(async () => {
  const environment = await createTestEnvironment({ roles });
  cloud = environment.cloud;
  account = getCurrentAccount(environment.services);
});

test('every group gets its policy', async () => {
  await account.setGroupsEnabled(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(account.cardStore.getState().eligible.filter(({ policy }) => policy)).toHaveLength(12);
});

describe('while the group policy reads stall', () => {
  const urlIncludes = "scopeType eq 'Group'";

  beforeEach(async () => {
    cloud.addFault({ urlIncludes, response: 'stall' });
    await account.setGroupsEnabled(true);
    await jest.advanceTimersByTimeAsync(1000);
  });

  test('the groups are already listed', () => {
    expect(account.cardStore.getState().eligible).toHaveLength(12);
  });

  test('four reads are in flight', () => {
    expect(cloud.requestLog.filter(({ url }) => url.includes(urlIncludes))).toHaveLength(4);
  });
});

test('a tenant that refuses to expand groups still lists them, by short ID', async () => {
  cloud.updateSettings({ unsupportedExpansions: ['group'] });

  await account.setGroupsEnabled(true);

  const names = account.cardStore.getState().eligible.map(({ role }) => role.displayName);
  expect(names).toEqual(Array(12).fill(expect.stringMatching(/^Group [0-9a-f]{8}$/)));
});

test('a group that is already active does not stop the rest of a selection', async () => {
  await account.setGroupsEnabled(true);
  const tenant = cloud.getTenant();
  addActivation(tenant, { role: tenant.roles[0] }, Date.now());
  const details = { durationMinutes: 60, justification: 'Patch rollout' };
  const commands = ['Group 0', 'Group 1'].map((name) => ({
    writer: account.writer,
    command: { action: 'activate', role: findRole(account, name), details },
  }));

  const { outcomes } = await account.writePath.submitCommands({ commands });

  expect(outcomes.map(({ progress }) => progress)).toMatchObject([
    { failure: { code: 'alreadyActive' } },
    { state: 'succeeded' },
  ]);
});
