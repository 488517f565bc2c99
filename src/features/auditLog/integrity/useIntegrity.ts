import { useEffect } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { countEntries } from '../../../audit/checkpoint';
import { memoizeByOwner } from '../../../lib/memoizeByOwner';
import type { IconName } from '../../../ui';
import { formatEntryCount } from '../entries/describeEntry';
import { useAuditReader } from '../useAuditReader';
import { describeBreak } from './describeBreak';

interface IntegrityDisplay {
  title: string;
  summary: string;
  /** Set when the chain is broken. */
  explanation?: string;
  icon: IconName;
  /** `neutral` while verification runs. */
  tone: 'neutral' | 'success' | 'danger';
}

const getVerificationStore = memoizeByOwner(() => createStore(() => ({ isFinished: false })));

/** Recomputes the chain each time the calling screen mounts. */
export function useChainVerification(): void {
  const reader = useAuditReader();
  useEffect(() => {
    const store = getVerificationStore(reader);
    const abortController = new AbortController();
    void reader.verifyChain(abortController.signal).then(() => {
      if (!abortController.signal.aborted) {
        store.setState({ isFinished: true });
      }
    });
    return () => {
      abortController.abort();
      store.setState({ isFinished: false });
    };
  }, [reader]);
}

/** Describes the result of useChainVerification. */
export function useIntegrity(): IntegrityDisplay {
  const reader = useAuditReader();
  const checkpoint = useStore(reader.checkpointStore);
  const { isFinished } = useStore(getVerificationStore(reader));
  const entryCount = countEntries(checkpoint);
  const countText = formatEntryCount(entryCount);

  if (checkpoint.firstBreak) {
    return { ...describeBreak(checkpoint.firstBreak), icon: 'shieldErrorFilled', tone: 'danger' };
  }
  if (!isFinished) {
    const summary = `Checking ${countText}`;
    return { title: 'Verifying…', summary, icon: 'shieldFilled', tone: 'neutral' };
  }
  const summary = entryCount === 1 ? 'The only entry is intact' : `All ${countText} are intact`;
  return { title: 'Verified', summary, icon: 'shieldCheckmarkFilled', tone: 'success' };
}
