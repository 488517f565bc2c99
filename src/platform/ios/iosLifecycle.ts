import type { AppState as NativeAppState } from 'react-native';
import type { CancelTimer, Clock } from '../clock';
import type { AppLifecycle, AppState } from '../device';
import type { Spec } from './NativeDevice';

/** Lets React commit and mount what the other listeners changed, such as the lock screen. */
const COVER_RELEASE_DELAY_MS = 50;

function toAppState(nativeState: string | null | undefined): AppState {
  return nativeState === 'active' || nativeState === 'background' ? nativeState : 'inactive';
}

/** Also releases the privacy cover, which stays up after a return from the background. */
export function createIosLifecycle(
  appState: Pick<typeof NativeAppState, 'currentState' | 'addEventListener'>,
  nativeDevice: Pick<Spec, 'releasePrivacyCover'>,
  clock: Pick<Clock, 'startTimer'>,
): AppLifecycle {
  const scheduleCoverRelease = (): CancelTimer =>
    clock.startTimer(COVER_RELEASE_DELAY_MS, () => nativeDevice.releasePrivacyCover());

  // The app may have left and returned while the bundle was loading.
  let cancelCoverRelease = scheduleCoverRelease();
  appState.addEventListener('change', (state) => {
    cancelCoverRelease();
    if (state === 'active') {
      cancelCoverRelease = scheduleCoverRelease();
    }
  });

  return {
    getState: () => toAppState(appState.currentState),

    subscribe(listener) {
      const subscription = appState.addEventListener('change', (state) =>
        listener(toAppState(state)),
      );
      return () => subscription.remove();
    },
  };
}
