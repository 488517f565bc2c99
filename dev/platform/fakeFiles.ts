import type { FileSharing } from '../../src/platform/device';
import type { KeyValueStore, StorageVolume } from '../../src/platform/keyValueStore';
import type { AppProcess } from './appProcess';

export function createFakeStorageVolume({
  device,
  callNative,
  isRunning,
}: AppProcess): StorageVolume {
  function openStore(encryptionKey: string): KeyValueStore {
    const emptyFile = { encryptionKey, values: new Map<string, string>() };
    device.storageFile ??= emptyFile;
    // As in MMKV, a wrong key yields an empty store whose first write destroys the file.
    const file =
      device.storageFile.encryptionKey === encryptionKey ? device.storageFile : emptyFile;

    function writeFile(key: string, change: () => void): void {
      if (!isRunning()) {
        return;
      }
      if (device.getState().failsStorageWrites) {
        throw new Error(`Storage write failed: key=${key}`);
      }
      change();
      device.storageFile = file;
      device.onWrite?.();
    }

    return {
      getString: (key) => file.values.get(key),
      setString: (key, value) => writeFile(key, () => file.values.set(key, value)),
      deleteKey: (key) => writeFile(key, () => file.values.delete(key)),
      listKeys: () => [...file.values.keys()],
    };
  }

  return {
    hasFiles: () => callNative(() => device.storageFile !== undefined),
    openStore: (encryptionKey) => callNative(() => openStore(encryptionKey)),
    archiveFiles: () =>
      callNative(() => {
        if (device.storageFile) {
          device.archivedStorageFiles.push(device.storageFile);
          device.storageFile = undefined;
        }
      }),
  };
}

export function createFakeFileSharing({ device, callNative, waitUntil }: AppProcess): FileSharing {
  const { temporaryFiles } = device;

  return {
    appendToFile: (fileName, text) =>
      callNative(() => {
        if (device.getState().failsFileWrites) {
          throw new Error(`File write failed: fileName=${fileName}`);
        }
        temporaryFiles.set(fileName, (temporaryFiles.get(fileName) ?? '') + text);
      }),

    shareFile: (fileName) =>
      callNative(() => {
        device.sharedFiles.push({ fileName, text: temporaryFiles.get(fileName) ?? '' });
        device.setState({ isShareSheetOpen: true });
        return waitUntil(({ isShareSheetOpen }) => !isShareSheetOpen);
      }),

    dismissShareSheet: () => device.setState({ isShareSheetOpen: false }),

    deleteFiles: () => callNative(() => temporaryFiles.clear()),
  };
}
