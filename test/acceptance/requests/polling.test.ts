import { getCurrentAccount, submitActivation } from '../../../dev/prepareInstallation';
import { buildActivatedSeed } from '../../builders';
import { createTestEnvironment } from '../../testEnvironment';
import { CONCLUSION_DELAY_MS, failNextWrite, ROLE_NAME } from './requestHelpers';

const THROTTLED = { status: 429, headers: { 'Retry-After': '90' } };
const HOUR_MS = 3_600_000;

async function createEnvironment(options) {
  const environment = await createTestEnvironment(options);
  return { ...environment, account: getCurrentAccount(environment.services) };
}

async function countRequestsDuring({ requestLog }, durationMs) {
  const initialCount = requestLog.length;
  await jest.advanceTimersByTimeAsync(durationMs);
  return requestLog.length - initialCount;
}

describe.each([
  ['read', (account) => account.refresher.refreshLists()],
  ['write', (account) => submitActivation(account, ROLE_NAME)],
])('after a %s gets a Retry-After of 90 s', (_, sendRequest) => {
  let cloud;
  let account;

  beforeEach(async () => {
    ({ cloud, account } = await createEnvironment());
    cloud.addFault({ urlIncludes: '/v1.0/', count: 1, response: THROTTLED });
    await sendRequest(account);
  });

  test('a refresh sends nothing during that time', async () => {
    void account.refresher.refreshAll();

    expect(await countRequestsDuring(cloud, 89_000)).toBe(0);
  });

  test('a refresh reports the remaining time', async () => {
    await jest.advanceTimersByTimeAsync(60_000);

    await account.refresher.refreshAll();

    expect(account.catalog.failureStore.getState().directoryRole).toEqual({
      code: 'throttled',
      retryAfterSeconds: 30,
    });
  });

  test('a refused refresh is repeated when that time ends', async () => {
    await account.refresher.refreshAll();

    await jest.advanceTimersByTimeAsync(90_000);

    expect(account.catalog.failureStore.getState().directoryRole).toBeUndefined();
  });
});

describe('polling stops', () => {
  test('when an unconfirmed request has failed', async () => {
    const { cloud, account } = await createEnvironment();
    failNextWrite({ cloud }, { response: 'disconnect' });
    await submitActivation(account, ROLE_NAME);

    await jest.advanceTimersByTimeAsync(CONCLUSION_DELAY_MS);

    expect(await countRequestsDuring(cloud, HOUR_MS)).toBe(0);
  });

  test('when a read has confirmed an expiry', async () => {
    const { cloud } = await createEnvironment({ roles: [buildActivatedSeed(ROLE_NAME)] });

    await jest.advanceTimersByTimeAsync(HOUR_MS + 3000);

    expect(await countRequestsDuring(cloud, HOUR_MS)).toBe(0);
  });

  test('at sign-out', async () => {
    const { cloud, services } = await createEnvironment({
      roles: [{ name: ROLE_NAME, openRequest: {} }],
    });
    const { store, signOut } = services.sessionManager;

    signOut(store.getState().currentSession.organisation.id);

    expect(await countRequestsDuring(cloud, HOUR_MS)).toBe(0);
  });
});

test('turning groups off removes the Expired card of a group, which no read would clear', async () => {
  const { device, account } = await createEnvironment({
    roles: [{ name: 'Operators', accessId: 'member' }],
  });
  await account.setGroupsEnabled(true);
  await submitActivation(account, 'Operators');
  device.setState({ isOnline: false });
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  await account.setGroupsEnabled(false);

  expect(account.cardStore.getState().activated).toEqual([]);
});
