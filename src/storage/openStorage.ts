import type { KeyValueStore } from '../platform/keyValueStore';
import type { Platform } from '../platform/platform';
import { StorageFaultError } from './storageFault';

type StoragePlatform = Pick<Platform, 'cryptoProvider' | 'secureStore' | 'storageVolume'>;

export const ENCRYPTION_KEY_ITEM = 'storageKey';
const FORMAT_VERSION_KEY = 'formatVersion';
const FORMAT_VERSION = 1;
/** Encodes to 32 characters, which is as many as MMKV reads for AES-256. */
const ENCRYPTION_KEY_BYTES = 24;

async function createStorage(
  { cryptoProvider, secureStore, storageVolume }: StoragePlatform,
  existingKey: string | undefined,
): Promise<KeyValueStore> {
  // An existing key is kept, because archived files need it.
  const encryptionKey = existingKey ?? cryptoProvider.createRandomBase64Url(ENCRYPTION_KEY_BYTES);
  if (existingKey === undefined) {
    await secureStore.writeItem(ENCRYPTION_KEY_ITEM, encryptionKey, 'afterFirstUnlock');
  }
  const store = await storageVolume.openStore(encryptionKey);
  store.setString(FORMAT_VERSION_KEY, String(FORMAT_VERSION));
  return store;
}

/** Rejects with StorageFaultError, and writes nothing, when existing files cannot be read. */
export async function openStorage(platform: StoragePlatform): Promise<KeyValueStore> {
  const [hasFiles, encryptionKey] = await Promise.all([
    platform.storageVolume.hasFiles(),
    platform.secureStore.readItem(ENCRYPTION_KEY_ITEM),
  ]);
  if (!hasFiles) {
    return createStorage(platform, encryptionKey);
  }
  if (encryptionKey === undefined) {
    throw new StorageFaultError('missingKey');
  }

  const store = await platform.storageVolume.openStore(encryptionKey);
  // The version is also the sentinel: it is absent when decryption failed.
  const formatVersion = Number(store.getString(FORMAT_VERSION_KEY));
  if (formatVersion !== FORMAT_VERSION) {
    throw new StorageFaultError(formatVersion > FORMAT_VERSION ? 'newerFormat' : 'unreadable');
  }
  return store;
}
