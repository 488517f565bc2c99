import type { KeyValueStore } from '../platform/keyValueStore';
import type { Platform } from '../platform/platform';
import { StorageFaultError } from './storageFault';

type StoragePlatform = Pick<Platform, 'cryptoProvider' | 'secureStore' | 'storageVolume'>;

export const ENCRYPTION_KEY_ITEM = 'storageKey';
const FORMAT_VERSION_KEY = 'formatVersion';
const FORMAT_VERSION = 1;
/** Encodes to 32 characters, which is as many as MMKV reads for AES-256. */
const ENCRYPTION_KEY_BYTES = 24;

/** A StorageVolume rejects only when the file system does, most often because it is full. */
function throwUnwritableFault(cause: unknown): never {
  throw new StorageFaultError('unwritable', { cause });
}

/** Moves any files aside, so that the next openStorage starts a new installation. */
export async function archiveStorage({ storageVolume }: StoragePlatform): Promise<void> {
  if (await storageVolume.hasFiles().catch(throwUnwritableFault)) {
    await storageVolume.archiveFiles().catch(throwUnwritableFault);
  }
}

async function createStorage(
  platform: StoragePlatform,
  existingKey: string | undefined,
): Promise<KeyValueStore> {
  const { cryptoProvider, secureStore, storageVolume } = platform;
  // An existing key is kept, because archived files need it.
  const encryptionKey = existingKey ?? cryptoProvider.createRandomBase64Url(ENCRYPTION_KEY_BYTES);
  if (existingKey === undefined) {
    await secureStore.writeItem(ENCRYPTION_KEY_ITEM, encryptionKey, 'afterFirstUnlock');
  }
  try {
    const store = await storageVolume.openStore(encryptionKey);
    store.setString(FORMAT_VERSION_KEY, String(FORMAT_VERSION));
    return store;
  } catch (error) {
    // The next launch would report a file without its format version as corrupt.
    await archiveStorage(platform);
    throwUnwritableFault(error);
  }
}

/** Rejects with StorageFaultError, and writes nothing, when existing files cannot be read. */
export async function openStorage(platform: StoragePlatform): Promise<KeyValueStore> {
  const [hasFiles, encryptionKey] = await Promise.all([
    platform.storageVolume.hasFiles().catch(throwUnwritableFault),
    platform.secureStore.readItem(ENCRYPTION_KEY_ITEM),
  ]);
  if (!hasFiles) {
    return createStorage(platform, encryptionKey);
  }
  if (encryptionKey === undefined) {
    throw new StorageFaultError('missingKey');
  }

  const store = await platform.storageVolume.openStore(encryptionKey).catch(throwUnwritableFault);
  // The version is also the sentinel: it is absent when decryption failed.
  const formatVersion = Number(store.getString(FORMAT_VERSION_KEY));
  if (formatVersion !== FORMAT_VERSION) {
    throw new StorageFaultError(formatVersion > FORMAT_VERSION ? 'newerFormat' : 'unreadable');
  }
  return store;
}
