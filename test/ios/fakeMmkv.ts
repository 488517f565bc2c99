/**
 * Stands in for react-native-mmkv, with MMKV's behaviour on load: one cached instance per path, no
 * error for a wrong key, and a silent rewrite of a file that fails its checksum.
 */
export function createFakeMmkv({ entries }) {
  const instances = new Map();
  const state = { failsWrites: false };

  const readFile = (filePath) => JSON.parse(entries.get(filePath).text);
  const writeFile = (filePath, content) => entries.set(filePath, { text: JSON.stringify(content) });

  function loadValues(filePath, encryptionKey) {
    if (!entries.has(filePath)) {
      writeFile(filePath, { encryptionKey, values: {} });
    }
    const { recoverableValues } = readFile(filePath);
    if (recoverableValues) {
      writeFile(filePath, { encryptionKey, values: recoverableValues });
    }
    const content = readFile(filePath);
    return new Map(content.encryptionKey === encryptionKey ? Object.entries(content.values) : []);
  }

  function createInstance(filePath, encryptionKey) {
    const values = loadValues(filePath, encryptionKey);
    const saveValues = () =>
      writeFile(filePath, { encryptionKey, values: Object.fromEntries(values) });

    return {
      contains: (key) => values.has(key),
      getString: (key) => values.get(key),
      getAllKeys: () => [...values.keys()],
      trim: () => entries.has(filePath) && saveValues(),

      set(key, value) {
        if (state.failsWrites) {
          throw new Error(`Failed to set a value: key=${key}`);
        }
        values.set(key, value);
        saveValues();
      },

      remove(key) {
        const wasRemoved = !state.failsWrites && values.delete(key);
        saveValues();
        return wasRemoved;
      },

      clearAll() {
        values.clear();
        saveValues();
      },
    };
  }

  function corruptFiles(selectRecoverableValues) {
    for (const filePath of instances.keys()) {
      const content = readFile(filePath);
      writeFile(filePath, {
        ...content,
        recoverableValues: selectRecoverableValues(content.values),
      });
    }
  }

  return {
    state,
    /** On load, MMKV keeps the values of its last confirmed state, which may be none. */
    corruptFiles,
    restartProcess: () => instances.clear(),
    sendMemoryWarning: () => instances.forEach((instance) => instance.trim()),

    createMMKV({ id, path, encryptionKey }) {
      const filePath = `${path}/${id}`;
      if (!instances.has(filePath)) {
        instances.set(filePath, createInstance(filePath, encryptionKey));
      }
      return instances.get(filePath);
    },
  };
}
