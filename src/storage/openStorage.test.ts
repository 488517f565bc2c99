import { createFakePlatform } from '../../dev/platform/createFakePlatform';
import { createFakeDevice } from '../../dev/platform/fakeDevice';
import { archiveStorage, ENCRYPTION_KEY_ITEM, openStorage } from './openStorage';

let device;
let platform;

beforeEach(async () => {
  device = createFakeDevice();
  platform = createFakePlatform(device);
  await openStorage(platform);
});

test('the keychain holds the encryption key', () => {
  expect(device.keychain.get(ENCRYPTION_KEY_ITEM).value).toBe(device.storageFile.encryptionKey);
});

test('the encryption key has the 32 characters that MMKV reads', () => {
  expect(device.storageFile.encryptionKey).toMatch(/^[\w-]{32}$/);
});

test('a reset keeps the key of the archived files', async () => {
  await archiveStorage(platform);
  await openStorage(platform);

  expect(device.storageFile.encryptionKey).toBe(device.archivedStorageFiles[0].encryptionKey);
});

describe.each(['hasFiles', 'openStore'])('a file system error in %s', (methodName) => {
  let error;

  beforeEach(async () => {
    jest.spyOn(platform.storageVolume, methodName).mockRejectedValueOnce(new Error('ENOSPC'));
    error = await openStorage(platform).catch((rejection) => rejection);
  });

  test('is reported as unwritable, not as corruption', () => {
    expect(error.fault).toBe('unwritable');
  });

  test('does not archive the existing files', () => {
    expect(device.archivedStorageFiles).toEqual([]);
  });
});
