import type * as FileSystemLibrary from '@dr.pogodin/react-native-fs';
import type { Share } from 'react-native';
import type { FileSharing } from '../device';
import type { Spec } from './NativeDevice';

export function createIosFileSharing(
  fileSystem: typeof FileSystemLibrary,
  shareSheet: Pick<typeof Share, 'share'>,
  nativeDevice: Pick<Spec, 'dismissShareSheet'>,
): FileSharing {
  const directory = `${fileSystem.TemporaryDirectoryPath}/exports`;

  return {
    async appendToFile(fileName, text) {
      const path = `${directory}/${fileName}`;
      if (await fileSystem.exists(path)) {
        await fileSystem.appendFile(path, text, 'utf8');
        return;
      }
      await fileSystem.mkdir(directory);
      await fileSystem.writeFile(path, text, {
        encoding: 'utf8',
        NSFileProtectionKey: 'NSFileProtectionComplete',
      });
    },

    async shareFile(fileName) {
      await shareSheet.share({ url: encodeURI(`file://${directory}/${fileName}`) });
    },

    dismissShareSheet: () => nativeDevice.dismissShareSheet(),

    async deleteFiles() {
      if (await fileSystem.exists(directory)) {
        await fileSystem.unlink(directory);
      }
    },
  };
}
