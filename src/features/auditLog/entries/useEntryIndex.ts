import range from 'lodash/range';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import type { AuditEntry } from '../../../audit/auditEntry';
import type { AuditReader } from '../../../audit/auditReader';
import { runInBatches } from '../../../audit/runInBatches';
import { useServices } from '../../../session/serviceHooks';

/** What filtering and grouping need. A row reads its own entry, so the log is never all in memory. */
export interface IndexItem extends Pick<AuditEntry, 'seq' | 'action' | 'result'> {
  timeMs: number;
}

/** Enough to fill the tallest screen several times. */
const INITIAL_ITEM_COUNT = 50;

/** Returns no item for an entry that is absent or unreadable. */
function readIndexItems(reader: AuditReader, seq: number): IndexItem[] {
  const entry = reader.readEntry(seq);
  return entry
    ? [{ seq, action: entry.action, result: entry.result, timeMs: Date.parse(entry.timestamp) }]
    : [];
}

/** Returns the log newest first. Recent entries are read at once, and older ones in batches. */
export function useEntryIndex(reader: AuditReader): { items: IndexItem[]; isComplete: boolean } {
  const { clock } = useServices().platform;
  const { firstSeq, lastSeq } = useStore(reader.checkpointStore);
  const [lastOlderSeq] = useState(Math.max(0, lastSeq - INITIAL_ITEM_COUNT));
  const [olderItems, setOlderItems] = useState<IndexItem[]>();

  useEffect(() => {
    const abortController = new AbortController();
    const { signal } = abortController;
    const scannedItems: IndexItem[] = [];
    void runInBatches({
      clock,
      firstSeq: reader.checkpointStore.getState().firstSeq,
      lastSeq: lastOlderSeq,
      signal,
      visitSeq: (seq) => scannedItems.push(...readIndexItems(reader, seq)),
    }).then(() => {
      if (!signal.aborted) {
        setOlderItems(scannedItems.reverse());
      }
    });
    return () => abortController.abort();
  }, [clock, lastOlderSeq, reader]);

  const items = useMemo(
    () =>
      range(lastSeq, lastOlderSeq, -1)
        .flatMap((seq) => readIndexItems(reader, seq))
        .concat(olderItems ?? [])
        .filter(({ seq }) => seq >= firstSeq),
    [firstSeq, lastOlderSeq, lastSeq, olderItems, reader],
  );
  return { items, isComplete: olderItems !== undefined };
}
