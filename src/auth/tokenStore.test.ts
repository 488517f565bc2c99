import noop from 'lodash/noop';
import { createFakePlatform } from '../../dev/platform/createFakePlatform';
import { createFakeDevice, removePasscode } from '../../dev/platform/fakeDevice';
import { reinstallApp } from '../../dev/platform/storageFaults';
import { createJsonStorage } from '../storage/jsonStorage';
import { openStorage } from '../storage/openStorage';
import { openTokenStore } from './tokenStore';

const ACCOUNT_KEYS = ['first', 'second'];

let device;
let store;

const buildTokens = (refreshToken) => ({ accessToken: 'access', refreshToken, expiryTimeMs: 0 });
const flushWrites = () => jest.advanceTimersByTimeAsync(0);
const readKeychainText = () => JSON.stringify([...device.keychain]);

async function launchStore() {
  const platform = createFakePlatform(device);
  store = await openTokenStore(platform, createJsonStorage(await openStorage(platform), noop));
  await flushWrites();
}

async function saveRefreshToken(refreshToken, accountKey = 'first') {
  store.setTokens(accountKey, buildTokens(refreshToken));
  await flushWrites();
}

async function readRefreshTokenAfterRelaunch() {
  await launchStore();
  await store.unlock('Unlock', ACCOUNT_KEYS);
  return store.getTokens('first')?.refreshToken;
}

beforeEach(async () => {
  device = createFakeDevice(jest.fn());
  await launchStore();
  await saveRefreshToken('original');
  await saveRefreshToken('other', 'second');
});

test('a launch holds no tokens until it is unlocked', async () => {
  await launchStore();

  expect(store.isLocked()).toBe(true);
  expect(store.getTokens('first')).toBeUndefined();
});

test('a rotation replaces the previous token without a prompt', async () => {
  await saveRefreshToken('rotated');

  expect(readKeychainText()).not.toContain('original');
  expect(device.promptReasons).toEqual([]);
});

test.each([
  ['adding the new item', 1, 'original', 'rotated'],
  ['storing its name', 2, 'rotated', 'original'],
  ['deleting the old item', 3, 'rotated', 'original'],
])('a crash after %s leaves exactly one token', async (_, crashWriteCount, expected, obsolete) => {
  let writeCount = 0;
  device.onWrite = () => {
    writeCount += 1;
    if (writeCount === crashWriteCount) {
      device.killApp();
    }
  };
  await saveRefreshToken('rotated');

  expect(await readRefreshTokenAfterRelaunch()).toBe(expected);
  expect(readKeychainText()).not.toContain(obsolete);
});

describe.each([
  ['in the background', { appState: 'background' }],
  ['whose keychain write fails', { failsKeychainWrites: true }],
])('a rotation %s', (_, deviceState) => {
  beforeEach(async () => {
    device.setState(deviceState);
    await saveRefreshToken('rotated');
    device.setState({ appState: 'background', failsKeychainWrites: false });
  });

  test('keeps the previous token if the app is killed', async () => {
    device.killApp();
    device.setState({ appState: 'active' });

    expect(await readRefreshTokenAfterRelaunch()).toBe('original');
  });

  test('is saved when the app is next active', async () => {
    device.setState({ appState: 'active' });
    await flushWrites();

    expect(await readRefreshTokenAfterRelaunch()).toBe('rotated');
  });
});

describe('a sign-out while storage writes fail', () => {
  beforeEach(async () => {
    device.setState({ failsStorageWrites: true });
    store.deleteTokens('second');
    await flushWrites();
  });

  test('deletes the tokens of that account', () => {
    expect(readKeychainText()).not.toContain('other');
  });

  test('keeps those of the remaining account', async () => {
    expect(await readRefreshTokenAfterRelaunch()).toBe('original');
  });
});

test('the last sign-out deletes the item even in the background', async () => {
  device.setState({ appState: 'background' });
  ACCOUNT_KEYS.forEach(store.deleteTokens);
  await flushWrites();

  expect(readKeychainText()).not.toContain('tokens.');
});

test('a sign-out during the unlock prompt is not undone by the unlock', async () => {
  await launchStore();
  device.setState({ promptResult: 'wait' });
  void store.unlock('Unlock', ACCOUNT_KEYS);
  await flushWrites();

  store.deleteTokens('second');
  device.setState({ promptResult: 'pass' });
  await flushWrites();

  expect(readKeychainText()).not.toContain('other');
});

test('an unlock deletes the tokens of unknown accounts', async () => {
  await launchStore();
  await store.unlock('Unlock', ['first']);
  await flushWrites();

  expect(readKeychainText()).not.toContain('other');
});

test('a corrupt item unlocks without tokens, so that the user can sign in again', async () => {
  device.keychain.get('tokens.b').value = '{"first';

  expect(await readRefreshTokenAfterRelaunch()).toBeUndefined();
  expect(store.isLocked()).toBe(false);
});

test('an unlock after the passcode was removed does not pass', async () => {
  await launchStore();
  removePasscode(device);

  expect(await store.unlock('Unlock', ACCOUNT_KEYS)).toBe('itemMissing');
});

test('a reinstall deletes the leftover item', async () => {
  reinstallApp(device);
  await launchStore();

  expect(readKeychainText()).not.toContain('tokens.');
});
