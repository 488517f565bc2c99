import type * as FileSystemLibrary from '@dr.pogodin/react-native-fs';
import type { createMMKV } from 'react-native-mmkv';
import type { StorageVolume } from '../keyValueStore';

const STORE_ID = 'store';

export function createIosStorageVolume(
  fileSystem: typeof FileSystemLibrary,
  createMmkv: typeof createMMKV,
): StorageVolume {
  const rootDirectory = `${fileSystem.LibraryDirectoryPath ?? ''}/Application Support/Storage`;
  const currentDirectory = `${rootDirectory}/current`;

  return {
    hasFiles: () => fileSystem.exists(`${currentDirectory}/${STORE_ID}`),

    async openStore(encryptionKey) {
      await fileSystem.mkdir(currentDirectory, { NSURLIsExcludedFromBackupKey: true });
      const mmkv = createMmkv({
        id: STORE_ID,
        path: currentDirectory,
        encryptionKey,
        encryptionType: 'AES-256',
      });
      return {
        getString: (key) => mmkv.getString(key),
        setString: (key, value) => mmkv.set(key, value),
        deleteKey: (key) => mmkv.remove(key),
        listKeys: () => mmkv.getAllKeys(),
      };
    },

    archiveFiles: () =>
      fileSystem.moveFile(currentDirectory, `${rootDirectory}/archive-${Date.now()}`),
  };
}
