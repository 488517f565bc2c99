import { useEffect, useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { ErrorBoundary } from '../features/recovery/ErrorBoundary';
import { RecoveryContext } from '../features/recovery/recoveryActions';
import type { Platform } from '../platform/platform';
import { App } from './App';
import { FailedApp } from './FailedApp';
import { createLauncher } from './launcher';
import { LaunchView } from './LaunchView';

export function AppLauncher({ platform }: { platform: Platform }): ReactElement {
  const launcher = useMemo(() => createLauncher(platform), [platform]);
  const state = useStore(launcher.store);
  useEffect(() => {
    launcher.restartApp();
    return launcher.stopApp;
  }, [launcher]);

  return (
    <RecoveryContext value={launcher}>
      {state.status === 'starting' && <LaunchView />}
      {state.status === 'running' && (
        <ErrorBoundary onError={launcher.failApp}>
          <App services={state.services} />
        </ErrorBoundary>
      )}
      {state.status === 'failed' && <FailedApp platform={platform} error={state.error} />}
    </RecoveryContext>
  );
}
