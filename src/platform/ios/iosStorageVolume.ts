import type * as FileSystemLibrary from '@dr.pogodin/react-native-fs';
import type { createMMKV, MMKV } from 'react-native-mmkv';
import type { CryptoProvider } from '../device';
import type { KeyValueStore, StorageVolume } from '../keyValueStore';

const STORE_ID = 'store';
/** Present only when decryption worked. A wrong key yields no keys or garbled ones. */
const SENTINEL_KEY = 'storageVolume.sentinel';

function throwWriteError(key: string): never {
  throw new Error(`Storage write failed: key=${key}`);
}

const UNREADABLE_STORE: KeyValueStore = {
  getString: () => undefined,
  setString: throwWriteError,
  deleteKey: throwWriteError,
  listKeys: () => [],
};

function toKeyValueStore(mmkv: MMKV): KeyValueStore {
  return {
    getString: (key) => mmkv.getString(key),
    setString: (key, value) => mmkv.set(key, value),
    deleteKey(key) {
      // set throws on failure. remove returns false, as it does for an absent key.
      if (mmkv.contains(key) && !mmkv.remove(key)) {
        throwWriteError(key);
      }
    },
    listKeys: () => mmkv.getAllKeys().filter((key) => key !== SENTINEL_KEY),
  };
}

/**
 * Each generation of the store is a numbered directory. The highest is current and the others are
 * archives. No path is reused, because MMKV caches an instance per path until the process ends.
 */
export function createIosStorageVolume(
  fileSystem: typeof FileSystemLibrary,
  createMmkv: typeof createMMKV,
  cryptoProvider: Pick<CryptoProvider, 'createUuid'>,
): StorageVolume {
  const rootDirectory = `${fileSystem.LibraryDirectoryPath ?? ''}/Application Support/Storage`;

  const getDirectory = (generation: number): string => `${rootDirectory}/${generation}`;
  const hasStoreFile = (directory: string): Promise<boolean> =>
    fileSystem.exists(`${directory}/${STORE_ID}`);
  const openMmkv = (path: string, encryptionKey: string): MMKV =>
    createMmkv({ id: STORE_ID, path, encryptionKey, encryptionType: 'AES-256' });

  async function readCurrentGeneration(): Promise<number> {
    // The exclusion covers everything below the directory.
    await fileSystem.mkdir(rootDirectory, { NSURLIsExcludedFromBackupKey: true });
    const names = await fileSystem.readdir(rootDirectory);
    return Math.max(1, ...names.map(Number).filter(Number.isInteger));
  }

  async function hashDirectory(directory: string): Promise<string> {
    const names = await fileSystem.readdir(directory);
    const hashes = names.sort().map((name) => fileSystem.hash(`${directory}/${name}`, 'sha256'));
    return (await Promise.all(hashes)).join();
  }

  /**
   * Opens a copy, because MMKV reports no failure and destroys what it cannot read. It discards or
   * rolls back a corrupt file while loading, and compacts a wrong-key file on a memory warning.
   */
  async function isReadable(directory: string, encryptionKey: string): Promise<boolean> {
    const copyDirectory = `${fileSystem.TemporaryDirectoryPath}/${cryptoProvider.createUuid()}`;
    await fileSystem.mkdir(copyDirectory);
    try {
      for (const name of await fileSystem.readdir(directory)) {
        await fileSystem.copyFile(`${directory}/${name}`, `${copyDirectory}/${name}`);
      }
      const copy = openMmkv(copyDirectory, encryptionKey);
      const isDecrypted = copy.contains(SENTINEL_KEY);
      const isUnchanged = (await hashDirectory(copyDirectory)) === (await hashDirectory(directory));
      // The instance cannot be closed, so this is what frees its memory.
      copy.clearAll();
      return isDecrypted && isUnchanged;
    } finally {
      await fileSystem.unlink(copyDirectory);
    }
  }

  return {
    hasFiles: async () => hasStoreFile(getDirectory(await readCurrentGeneration())),

    async openStore(encryptionKey) {
      const directory = getDirectory(await readCurrentGeneration());
      if (await hasStoreFile(directory)) {
        return (await isReadable(directory, encryptionKey))
          ? toKeyValueStore(openMmkv(directory, encryptionKey))
          : UNREADABLE_STORE;
      }

      await fileSystem.mkdir(directory);
      const mmkv = openMmkv(directory, encryptionKey);
      mmkv.set(SENTINEL_KEY, true);
      return toKeyValueStore(mmkv);
    },

    archiveFiles: async () => fileSystem.mkdir(getDirectory((await readCurrentGeneration()) + 1)),
  };
}
