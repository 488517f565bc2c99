import type { AccountServices } from './accountServices';
import type { DemoSession } from './demoSession';
import type { Session } from './sessionController';

export interface SessionState {
  sessions: readonly Session[];
  /** The organisation on screen. Undefined until one has been added. */
  currentSession?: Session;
  demoSession?: DemoSession;
}

/** Returns the account whose roles are on screen. */
export function selectCurrentAccount(state: SessionState): AccountServices | undefined {
  const { demoSession, currentSession } = state;
  const isSignedIn =
    currentSession?.status === 'signedIn' || currentSession?.status === 'restoring';
  return demoSession?.accountServices ?? (isSignedIn ? currentSession.accountServices : undefined);
}

/** Returns every real account, whether or not it needs to sign in again. */
export function listTenantAccounts({ sessions }: SessionState): AccountServices[] {
  return sessions.flatMap((session) => session.accountServices ?? []);
}
