import { basename, dirname } from 'node:path';

/** Stands in for react-native-fs. Like its iOS module, it rejects a path without a parent. */
export function createFakeFileSystem() {
  /** By path. A directory has no text. */
  const entries = new Map();

  function getEntry(path) {
    if (!entries.has(path)) {
      throw new Error(`ENOENT: path=${path}`);
    }
    return entries.get(path);
  }

  function createFile(path, text, options) {
    getEntry(dirname(path));
    entries.set(path, { text, options });
  }

  const listPaths = (directory) =>
    [...entries.keys()].filter((path) => dirname(path) === directory);

  return {
    entries,
    LibraryDirectoryPath: '/app/Library',
    TemporaryDirectoryPath: '/app/tmp',
    exists: async (path) => entries.has(path),
    mkdir: async (path, options) => void entries.set(path, { options }),
    readdir: async (directory) => listPaths(directory).map((path) => basename(path)),
    hash: async (path) => `hash(${getEntry(path).text})`,
    writeFile: async (path, text, options) => createFile(path, text, options),
    copyFile: async (sourcePath, targetPath) => createFile(targetPath, getEntry(sourcePath).text),

    async appendFile(path, text) {
      getEntry(path).text += text;
    },

    async unlink(path) {
      getEntry(path);
      [path, ...listPaths(path)].forEach((removedPath) => entries.delete(removedPath));
    },
  };
}
