import { createStore } from 'zustand/vanilla';
import type { RecoveryActions } from '../features/recovery/recoveryActions';
import type { ReadonlyStore } from '../lib/store';
import type { Platform } from '../platform/platform';
import { createPlatformScope, type PlatformScope } from '../platform/platformScope';
import { archiveStorage } from '../storage/openStorage';
import { createServices, type Services } from './createServices';

type LaunchState =
  | { status: 'starting' }
  | { status: 'running'; services: Services }
  | { status: 'failed'; error: unknown };

/** Runs at most one generation of services. One that has been replaced has no further effect. */
export interface Launcher extends RecoveryActions {
  store: ReadonlyStore<LaunchState>;
  stopApp(): void;
  failApp(error: unknown): void;
}

export function createLauncher(platform: Platform): Launcher {
  const store = createStore<LaunchState>(() => ({ status: 'starting' }));
  let currentScope: PlatformScope | undefined;
  let pendingWrites: Promise<unknown> = Promise.resolve();

  function stopApp(): void {
    pendingWrites = Promise.all([pendingWrites, currentScope?.closeScope()]);
    currentScope = undefined;
  }

  function failApp(error: unknown): void {
    stopApp();
    platform.fileSharing.dismissShareSheet();
    store.setState({ status: 'failed', error }, true);
  }

  async function startApp({ resetsStorage }: { resetsStorage: boolean }): Promise<void> {
    stopApp();
    const scope = createPlatformScope(platform);
    currentScope = scope;
    store.setState({ status: 'starting' }, true);

    await pendingWrites;
    if (resetsStorage) {
      await archiveStorage(scope.platform);
    }
    const services = await createServices(scope.platform);
    store.setState({ status: 'running', services }, true);
  }

  return {
    store,
    stopApp,
    failApp,
    restartApp: () => void startApp({ resetsStorage: false }).catch(failApp),
    resetApp: () => void startApp({ resetsStorage: true }).catch(failApp),
  };
}
