import { randomUUID } from 'node:crypto';
import omit from 'lodash/omit';
import { createFakeFileSystem } from '../../../test/ios/fakeFileSystem';
import { createFakeMmkv } from '../../../test/ios/fakeMmkv';
import { createIosStorageVolume } from './iosStorageVolume';

const ENCRYPTION_KEY = 'right-key';

let fileSystem;
let mmkv;
let createMmkv;
let volume;

function listFiles() {
  return [...fileSystem.entries]
    .filter(([, { text }]) => text !== undefined)
    .map(([path, { text }]) => ({ path, text }));
}

async function openPopulatedStore() {
  const store = await volume.openStore(ENCRYPTION_KEY);
  store.setString('older', '1');
  store.setString('newer', '2');
  return store;
}

beforeEach(() => {
  fileSystem = createFakeFileSystem();
  mmkv = createFakeMmkv(fileSystem);
  createMmkv = jest.fn(mmkv.createMMKV);
  volume = createIosStorageVolume(fileSystem, createMmkv, { createUuid: randomUUID });
});

test('has no files before the first open', async () => {
  await expect(volume.hasFiles()).resolves.toBe(false);
});

test('has files after the first open', async () => {
  await volume.openStore(ENCRYPTION_KEY);

  await expect(volume.hasFiles()).resolves.toBe(true);
});

test('encrypts with AES-256', async () => {
  await volume.openStore(ENCRYPTION_KEY);

  expect(createMmkv).toHaveBeenCalledWith(
    expect.objectContaining({ encryptionKey: ENCRYPTION_KEY, encryptionType: 'AES-256' }),
  );
});

test('reads a value after a restart', async () => {
  await openPopulatedStore();
  mmkv.restartProcess();

  const store = await volume.openStore(ENCRYPTION_KEY);

  expect(store.getString('newer')).toBe('2');
});

test('leaves no copy of the store after opening it', async () => {
  await openPopulatedStore();
  const expectedFiles = listFiles();
  mmkv.restartProcess();

  await volume.openStore(ENCRYPTION_KEY);

  expect(listFiles()).toEqual(expectedFiles);
});

test('lists only the keys that were written and not deleted', async () => {
  const store = await openPopulatedStore();

  store.deleteKey('older');

  expect(store.listKeys()).toEqual(['newer']);
});

test('accepts the deletion of an absent key', async () => {
  const store = await openPopulatedStore();

  expect(() => store.deleteKey('absent')).not.toThrow();
});

test.each(['setString', 'deleteKey'])('throws when %s fails', async (methodName) => {
  const store = await openPopulatedStore();
  mmkv.state.failsWrites = true;

  expect(() => store[methodName]('older', '3')).toThrow('key=older');
});

describe.each([
  { fault: 'a wrong key', encryptionKey: 'wrong-key' },
  { fault: 'a corrupt file that MMKV would discard', selectRecoverableValues: () => ({}) },
  {
    fault: 'a corrupt file that MMKV would roll back',
    selectRecoverableValues: (values) => omit(values, 'newer'),
  },
])('with $fault', ({ encryptionKey = ENCRYPTION_KEY, selectRecoverableValues }) => {
  let expectedFiles;
  let store;

  beforeEach(async () => {
    await openPopulatedStore();
    if (selectRecoverableValues) {
      mmkv.corruptFiles(selectRecoverableValues);
    }
    expectedFiles = listFiles();
    mmkv.restartProcess();
    store = await volume.openStore(encryptionKey);
  });

  test('the store appears empty', () => {
    expect(store.listKeys()).toEqual([]);
  });

  test('a write throws', () => {
    expect(() => store.setString('older', '3')).toThrow('key=older');
  });

  test('the files are unchanged, even after a memory warning', () => {
    mmkv.sendMemoryWarning();

    expect(listFiles()).toEqual(expectedFiles);
  });
});

describe('after archiveFiles', () => {
  let archivedFiles;

  beforeEach(async () => {
    await openPopulatedStore();
    archivedFiles = listFiles();
    await volume.archiveFiles();
  });

  test('the volume has no files', async () => {
    await expect(volume.hasFiles()).resolves.toBe(false);
  });

  test('the store starts empty within the same process', async () => {
    const store = await volume.openStore(ENCRYPTION_KEY);

    expect(store.listKeys()).toEqual([]);
  });

  test('the new store is the one that opens after a restart', async () => {
    (await volume.openStore(ENCRYPTION_KEY)).setString('afterReset', '1');
    mmkv.restartProcess();

    const store = await volume.openStore(ENCRYPTION_KEY);

    expect(store.listKeys()).toEqual(['afterReset']);
  });

  test('a write leaves the archive unchanged', async () => {
    (await volume.openStore(ENCRYPTION_KEY)).setString('older', '3');

    expect(listFiles()).toEqual(expect.arrayContaining(archivedFiles));
  });

  test('the archive and the new store are excluded from backup', async () => {
    await volume.openStore(ENCRYPTION_KEY);

    const [excludedDirectory] = [...fileSystem.entries].find(
      ([, { options }]) => options?.NSURLIsExcludedFromBackupKey,
    );

    expect(listFiles().map(({ path }) => path.startsWith(`${excludedDirectory}/`))).toEqual([
      true,
      true,
    ]);
  });
});
