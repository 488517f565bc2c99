import type { AppLifecycle, Unsubscribe } from './device';

/** Calls listener on each return from the background, but not when a system prompt closes. */
export function subscribeToForeground(lifecycle: AppLifecycle, listener: () => void): Unsubscribe {
  let wasInBackground = lifecycle.getState() === 'background';

  return lifecycle.subscribe((state) => {
    if (state === 'background') {
      wasInBackground = true;
    } else if (state === 'active' && wasInBackground) {
      wasInBackground = false;
      listener();
    }
  });
}
