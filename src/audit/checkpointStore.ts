import maxBy from 'lodash/maxBy';
import type { SecureStore } from '../platform/secureStore';

/** The ends of the chain. The keychain holds it, so rewriting the log's file cannot update it. */
export interface Checkpoint {
  chainId: string;
  firstSeq: number;
  /** prevHash of the entry at firstSeq. */
  anchorHash: string;
  lastSeq: number;
  lastHash: string;
}

export interface CheckpointStore {
  getCheckpoint(): Checkpoint | undefined;
  /** Writes checkpoint, calls writeLog, and then deletes the previous checkpoint. */
  commitCheckpoint(checkpoint: Checkpoint, writeLog: () => void): Promise<void>;
}

/** A keychain write is not atomic, so writes alternate between two items. */
const CHECKPOINT_ITEMS = ['auditCheckpoint.a', 'auditCheckpoint.b'] as const;

export async function openCheckpointStore(
  secureStore: SecureStore,
  hasEntry: (seq: number) => boolean,
): Promise<CheckpointStore> {
  const items = await Promise.all(
    CHECKPOINT_ITEMS.map(async (itemName) => {
      const json = await secureStore.readItem(itemName);
      return json === undefined ? [] : [{ itemName, checkpoint: JSON.parse(json) as Checkpoint }];
    }),
  );
  // Two items remain after an interrupted append. The newer counts only if its entry was written.
  let current = maxBy(items.flat(), ({ checkpoint: { lastSeq } }) =>
    hasEntry(lastSeq) ? lastSeq : -lastSeq,
  );

  return {
    getCheckpoint: () => current?.checkpoint,

    async commitCheckpoint(checkpoint, writeLog) {
      const [firstItem, secondItem] = CHECKPOINT_ITEMS;
      const [itemName, obsoleteItemName] =
        current?.itemName === firstItem ? [secondItem, firstItem] : [firstItem, secondItem];
      await secureStore.writeItem(itemName, JSON.stringify(checkpoint), 'afterFirstUnlock');
      writeLog();
      current = { itemName, checkpoint };
      await secureStore.deleteItem(obsoleteItemName);
    },
  };
}
