import noop from 'lodash/noop';
import sortBy from 'lodash/sortBy';
import { parseJson } from '../lib/parseJson';
import type { SecureStore } from '../platform/secureStore';
import type { Checkpoint } from './checkpoint';

export interface CheckpointKeychain {
  getSavedCheckpoint(): Checkpoint | undefined;
  /**
   * Writes checkpoint, calls writeLog, and then deletes the previous checkpoint. If it rejects, the
   * previous checkpoint is still in force. Calls must not overlap.
   */
  saveCheckpoint(checkpoint: Checkpoint, writeLog?: () => void): Promise<void>;
}

interface CheckpointItem {
  revision: number;
  checkpoint: Checkpoint;
}

/** A keychain write is not atomic, so revisions alternate between two items. */
function getItemName(revision: number): string {
  return revision % 2 === 0 ? 'auditCheckpoint.a' : 'auditCheckpoint.b';
}

async function readItems(secureStore: SecureStore): Promise<CheckpointItem[]> {
  const texts = await Promise.all(
    [0, 1].map(getItemName).map((name) => secureStore.readItem(name)),
  );
  const items = texts.flatMap(
    (text) => (parseJson(text ?? '') as CheckpointItem | undefined) ?? [],
  );
  return sortBy(items, 'revision');
}

export async function openCheckpointKeychain(
  secureStore: SecureStore,
  hasEntry: (seq: number) => boolean,
): Promise<CheckpointKeychain> {
  const [olderItem, newerItem] = await readItems(secureStore);
  let currentItem = olderItem;

  // If this fails, the next save overwrites the item, or the next launch deletes it.
  const deleteOtherItem = ({ revision }: CheckpointItem): Promise<void> =>
    secureStore.deleteItem(getItemName(revision + 1)).catch(noop);

  // Two items remain after an interrupted save. An append counts only if its entry was written.
  if (olderItem && newerItem) {
    const { lastSeq } = newerItem.checkpoint;
    const isAppendUnfinished = lastSeq > olderItem.checkpoint.lastSeq && !hasEntry(lastSeq);
    currentItem = isAppendUnfinished ? olderItem : newerItem;
    await deleteOtherItem(currentItem);
  }

  return {
    getSavedCheckpoint: () => currentItem?.checkpoint,

    async saveCheckpoint(checkpoint, writeLog) {
      const item = { revision: (currentItem?.revision ?? 0) + 1, checkpoint };
      const itemName = getItemName(item.revision);
      await secureStore.writeItem(itemName, JSON.stringify(item), 'afterFirstUnlock');
      writeLog?.();
      currentItem = item;
      await deleteOtherItem(item);
    },
  };
}
