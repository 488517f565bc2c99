import type { KeyValueStore } from '../platform/keyValueStore';
import { parseEntry, type AuditEntry } from './auditEntry';
import { serializeEntry } from './entryJson';

/** One key for each entry, so that an append never rewrites the log. */
export interface EntryStore {
  readJson(seq: number): string | undefined;
  /** Returns undefined when the entry is absent or unreadable. */
  readEntry(seq: number): AuditEntry | undefined;
  hasEntry(seq: number): boolean;
  writeEntry(entry: AuditEntry): void;
  deleteEntry(seq: number): void;
  /** Unordered. */
  listSeqs(): number[];
  /** False for the new storage file of a reinstall or a reset. True after a wipe of the entries. */
  hasHeldEntries(): boolean;
}

const ENTRY_KEY_PREFIX = 'audit/entry/';
const HAS_HELD_ENTRIES_KEY = 'auditLogStarted';

export function getEntryKey(seq: number): string {
  return `${ENTRY_KEY_PREFIX}${seq}`;
}

export function createEntryStore(keyValueStore: KeyValueStore): EntryStore {
  const readJson = (seq: number): string | undefined => keyValueStore.getString(getEntryKey(seq));
  const hasMarker = (): boolean => keyValueStore.getString(HAS_HELD_ENTRIES_KEY) !== undefined;

  const listSeqs = (): number[] =>
    keyValueStore
      .listKeys()
      .filter((key) => key.startsWith(ENTRY_KEY_PREFIX))
      .map((key) => Number(key.slice(ENTRY_KEY_PREFIX.length)))
      .filter(Number.isSafeInteger);

  return {
    readJson,
    listSeqs,
    hasEntry: (seq) => readJson(seq) !== undefined,
    deleteEntry: (seq) => keyValueStore.deleteKey(getEntryKey(seq)),
    hasHeldEntries: () => hasMarker() || listSeqs().length > 0,

    readEntry(seq) {
      const json = readJson(seq);
      return json === undefined ? undefined : parseEntry(json);
    },

    writeEntry(entry) {
      if (!hasMarker()) {
        keyValueStore.setString(HAS_HELD_ENTRIES_KEY, 'true');
      }
      keyValueStore.setString(getEntryKey(entry.seq), serializeEntry(entry));
    },
  };
}
