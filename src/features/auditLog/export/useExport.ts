import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { toAuditActor } from '../../../audit/auditEntry';
import type { ExportFailure } from '../../../audit/auditExport';
import { defineRouteStore } from '../../../navigation/routeStore';
import { useServices, useSessionState } from '../../../session/serviceHooks';
import { useToaster } from '../../../ui';
import { useLockService } from '../../lock/lockHooks';

interface ExportControls {
  /** True until the share sheet opens, because its closing is not always reported. */
  isPreparing: boolean;
  failure?: ExportFailure;
  startExport: () => void;
  dismissFailure: () => void;
}

const useFailureStore = defineRouteStore<{ failure?: ExportFailure }>({});

export function useExport(): ExportControls {
  const { auditLog, platform } = useServices();
  const { currentSession, demoSession } = useSessionState();
  const { isLocked } = useLockService();
  const { showToast } = useToaster();
  const failureStore = useFailureStore();
  const [isPreparing, setIsPreparing] = useState(false);
  const abortControllerRef = useRef<AbortController>(undefined);

  // The lock, a screen recording and going back all unmount the screen.
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const dismissFailure = (): void => failureStore.setState({ failure: undefined });

  async function exportLog(): Promise<void> {
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    dismissFailure();
    setIsPreparing(true);

    const failure = await auditLog.exportLog({
      actor: toAuditActor(currentSession?.organisation.account),
      signal: abortControllerRef.current.signal,
      confirmShare() {
        setIsPreparing(false);
        return !isLocked() && platform.lifecycle.getState() === 'active';
      },
    });
    if (failure) {
      setIsPreparing(false);
      failureStore.setState({ failure });
    }
    if (failure && failure !== 'cancelled') {
      platform.haptics.playFeedback('error');
    }
  }

  function startExport(): void {
    if (demoSession) {
      const message = 'Sign in to your organisation to export a real log.';
      showToast({ tone: 'brand', icon: 'infoFilled', title: 'This is a sample log', message });
    } else {
      void exportLog();
    }
  }

  return { isPreparing, failure: useStore(failureStore).failure, startExport, dismissFailure };
}
