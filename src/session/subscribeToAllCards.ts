import type { ReadonlyStore } from '../lib/store';
import type { Unsubscribe } from '../platform/device';
import type { SessionState } from './sessionState';

/** Calls listener when a session changes, and when the cards of any account, demo included, do. */
export function subscribeToAllCards(
  sessionStore: ReadonlyStore<SessionState>,
  listener: () => void,
): Unsubscribe {
  function subscribeToAccounts(): Unsubscribe {
    const { sessions, demoSession } = sessionStore.getState();
    const subscriptions = [...sessions, demoSession].map((session) =>
      session?.accountServices?.cardStore.subscribe(listener),
    );
    return () => subscriptions.forEach((unsubscribe) => unsubscribe?.());
  }

  let unsubscribeFromAccounts = subscribeToAccounts();
  const unsubscribeFromSessions = sessionStore.subscribe(() => {
    unsubscribeFromAccounts();
    unsubscribeFromAccounts = subscribeToAccounts();
    listener();
  });

  return () => {
    unsubscribeFromSessions();
    unsubscribeFromAccounts();
  };
}
