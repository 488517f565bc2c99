import noop from 'lodash/noop';
import { createActor, type ActorRefFrom } from 'xstate';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { toAuditActor } from '../../audit/auditEntry';
import type { StepUpResult } from '../../auth/stepUp';
import type { ReadonlyStore } from '../../lib/store';
import { MS_PER_MINUTE } from '../../lib/time';
import type { AppState, UnlockMethod } from '../../platform/device';
import type { CoreServices } from '../../session/coreServices';
import { listTenantAccounts, type SessionState } from '../../session/sessionState';
import { createPersistedStore } from '../../storage/jsonStorage';
import { createInactivityTimer } from './inactivityTimer';
import { lockMachine } from './lockMachine';
import { DEFAULT_LOCK_SETTINGS, getEffectiveLockSettings, type LockSettings } from './lockSettings';

export interface LockService {
  actor: ActorRefFrom<typeof lockMachine>;
  /** The user's choices, before the managed policy restricts them. */
  choiceStore: StoreApi<LockSettings>;
  /** Whether a signed-out user may see the audit log. Inactivity or the background revokes it. */
  auditAccessStore: ReadonlyStore<{ hasAuditAccess: boolean }>;
  isLocked(): boolean;
  unlockApp(): void;
  recordActivity(): void;
  /** Prompts, and grants access if the user passes. */
  requestAuditAccess(): Promise<StepUpResult>;
}

export function createLockService(services: CoreServices): LockService {
  const { auditLog, managedPolicyStore, platform, sessionManager, stepUp, storage } = services;
  const choiceStore = createPersistedStore(storage, 'lockSettings', DEFAULT_LOCK_SETTINGS);
  const auditAccessStore = createStore(() => ({ hasAuditAccess: false }));
  const actor = createActor(lockMachine, {
    input: { verifyUser: () => verifyUser('Unlock to see your roles', 'unlock') },
  });
  const inactivityTimer = createInactivityTimer(
    platform.clock,
    () => getSettings().timeoutMinutes * MS_PER_MINUTE,
    handleTimeout,
  );
  /** The prompt makes the app inactive and then active, so `active` alone must not prompt. */
  let promptsWhenActive = true;

  const getSettings = (): LockSettings =>
    getEffectiveLockSettings(choiceStore.getState(), managedPolicyStore.getState());
  const hasAccount = (): boolean => listTenantAccounts(sessionManager.store.getState()).length > 0;
  const unlockApp = (): void => actor.send({ type: 'UNLOCK' });

  /** Sign-in creates the step-up item, so it can be absent while signed out. */
  async function verifySignedOutUser(promptReason: string): Promise<StepUpResult> {
    // Without a passcode the item cannot be created, which verifyUser reports as itemMissing.
    await stepUp.ensureItem().catch(noop);
    return stepUp.verifyUser(promptReason);
  }

  async function verifyUser(promptReason: string, purpose: string): Promise<StepUpResult> {
    const account = sessionManager.store.getState().currentSession?.organisation.account;
    const result = await (hasAccount() ? sessionManager.verifyUser : verifySignedOutUser)(
      promptReason,
    );
    if (result === 'passed') {
      inactivityTimer.restartTimer();
    } else {
      const detail = `${result}: ${purpose}`;
      const event = { action: 'unlockFail', result: 'failure', detail } as const;
      void auditLog.appendEvent({ ...event, ...toAuditActor(account) });
    }
    return result;
  }

  function lockApp(): void {
    actor.send({ type: 'LOCK' });
    platform.fileSharing.dismissShareSheet();
  }

  function revokeAuditAccess(): void {
    if (auditAccessStore.getState().hasAuditAccess) {
      auditAccessStore.setState({ hasAuditAccess: false });
      platform.fileSharing.dismissShareSheet();
    }
  }

  function handleTimeout(): void {
    revokeAuditAccess();
    if (getSettings().isLockEnabled && hasAccount()) {
      lockApp();
    }
  }

  function handleAppState(appState: AppState): void {
    inactivityTimer.checkTimeout();
    if (appState === 'background') {
      promptsWhenActive = true;
      revokeAuditAccess();
    } else if (appState === 'active' && promptsWhenActive) {
      promptsWhenActive = false;
      unlockApp();
    }
  }

  function handleUnlockMethod(unlockMethod: UnlockMethod): void {
    if (unlockMethod === 'none' && hasAccount()) {
      // iOS deleted the keychain items with the passcode, so this attempt signs every account out.
      lockApp();
      unlockApp();
    }
  }

  function handleSessionChange(
    { currentSession }: SessionState,
    previousState: SessionState,
  ): void {
    if (!hasAccount()) {
      actor.send({ type: 'RELEASE' });
    }
    // The app sees no touches while the user works in the sign-in page.
    if (
      previousState.currentSession?.status === 'signingIn' &&
      currentSession?.status === 'signedIn'
    ) {
      inactivityTimer.restartTimer();
      revokeAuditAccess();
    }
  }

  actor.start();
  choiceStore.subscribe(inactivityTimer.restartTimer);
  managedPolicyStore.subscribe(inactivityTimer.checkTimeout);
  sessionManager.store.subscribe(handleSessionChange);
  services.unlockMethodStore.subscribe(handleUnlockMethod);
  platform.lifecycle.subscribe(handleAppState);
  if (!hasAccount()) {
    actor.send({ type: 'RELEASE' });
  }
  handleAppState(platform.lifecycle.getState());

  return {
    actor,
    choiceStore,
    auditAccessStore,
    unlockApp,
    isLocked: () => !actor.getSnapshot().matches('unlocked'),

    recordActivity() {
      // A touch that arrives after the timeout must not cancel it.
      inactivityTimer.checkTimeout();
      inactivityTimer.restartTimer();
    },

    async requestAuditAccess() {
      const result = await verifyUser('Open the audit log', 'auditLog');
      auditAccessStore.setState({ hasAuditAccess: result === 'passed' });
      return result;
    },
  };
}
