import { createStore } from 'zustand/vanilla';
import type { Account } from '../auth/authClient';
import type { AuthFailure } from '../auth/authError';
import type { StepUpResult, VerifyUser } from '../auth/stepUp';
import type { ManagedPolicy } from '../config/managedPolicy';
import type { TenantConfig } from '../config/tenantConfig';
import type { ReadonlyStore } from '../lib/store';
import { createWritePath } from '../roleRequests/writing/writePath';
import {
  applyManagedPolicy,
  findManagedController,
  getProvisionedConfig,
} from './applyManagedPolicy';
import { createDemoSession } from './demoSession';
import { canRemoveOrganisation, findLoginLockFailure, isSignInBlocked } from './managedRules';
import { isSameRegistration, type Organisation } from './organisation';
import {
  createSessionController,
  type SessionController,
  type SessionDependencies,
} from './sessionController';
import { listTenantAccounts, selectCurrentAccount, type SessionState } from './sessionState';
import { getAccountKeyPrefix } from './tenantAccount';

/** Owns the organisations and their sessions. A call that the managed policy forbids is ignored. */
export interface SessionManager {
  store: ReadonlyStore<SessionState>;
  /** Also makes the organisation current. */
  addOrganisation(config: TenantConfig): void;
  /** Signs out if the tenant, client or cloud changes. */
  updateConfig(organisationId: string, config: TenantConfig): void;
  renameOrganisation(organisationId: string, name: string | undefined): void;
  removeOrganisation(organisationId: string): void;
  switchOrganisation(organisationId: string): void;
  signIn(organisationId: string): void;
  signOut(organisationId: string): void;
  /**
   * Serves the lock and every step-up. After a cold start, its prompt also reads the tokens. When
   * iOS has deleted the keychain item, it signs every account out.
   */
  verifyUser: VerifyUser;
  enterDemo(): void;
  exitDemo(): void;
}

interface SessionManagerOptions extends Pick<
  SessionDependencies,
  'platform' | 'auditWriter' | 'serverClock' | 'storage' | 'stepUp' | 'tokenStore'
> {
  managedPolicyStore: ReadonlyStore<ManagedPolicy>;
}

interface StoredOrganisations {
  organisations?: readonly Organisation[];
  currentId?: string;
}

const ORGANISATIONS_KEY = 'organisations';

export function createSessionManager(options: SessionManagerOptions): SessionManager {
  const { platform, storage, stepUp, tokenStore, managedPolicyStore } = options;
  const getPolicy = managedPolicyStore.getState;
  const store = createStore<SessionState>(() => ({ sessions: [] }));
  const controllersById = new Map<string, SessionController>();
  const stored = (storage.readValue(ORGANISATIONS_KEY) ?? {}) as StoredOrganisations;
  let currentId = stored.currentId;

  const dependencies: SessionDependencies = {
    ...options,
    writePath: createWritePath(verifyUser, platform.haptics),
    getLoginHint: ({ isManaged, account }) =>
      account?.userPrincipalName ?? (isManaged ? getPolicy().loginHint : undefined),
    validateAccount,
    onChange: publishSessions,
  };

  function validateAccount({ id }: Organisation, account: Account): AuthFailure | undefined {
    const isDuplicate = store
      .getState()
      .sessions.some(
        ({ organisation }) => organisation.id !== id && organisation.account?.key === account.key,
      );
    return isDuplicate ? { code: 'duplicateAccount' } : findLoginLockFailure(getPolicy(), account);
  }

  function publishSessions(): void {
    const allSessions = [...controllersById.values()].map((controller) => controller.getSession());
    // LockLogin hides the other organisations. They return if the key is withdrawn.
    const sessions = allSessions.filter(
      ({ organisation }) => organisation.isManaged || !getPolicy().isLoginLocked,
    );
    const currentSession =
      sessions.find(({ organisation }) => organisation.id === currentId) ?? sessions[0];
    const organisations = allSessions.map(({ organisation }) => organisation);
    storage.writeValue(ORGANISATIONS_KEY, { organisations, currentId });

    // Tokens that no account owns are never unlocked, and would block saving new ones.
    if (tokenStore.isLocked() && organisations.every(({ account }) => !account)) {
      tokenStore.deleteAllTokens();
    }
    store.setState({ sessions, currentSession });
  }

  function updateRefreshModes(state: SessionState): void {
    const currentAccount = selectCurrentAccount(state);
    state.demoSession?.accountServices.refresher.setMode('visible');
    for (const { status, accountServices } of state.sessions) {
      const signedInMode = accountServices === currentAccount ? 'visible' : 'hidden';
      accountServices?.refresher.setMode(status === 'signedIn' ? signedInMode : 'paused');
    }
  }

  function addController(organisation: Organisation): void {
    controllersById.set(organisation.id, createSessionController(organisation, dependencies));
  }

  function createOrganisation(config: TenantConfig): string {
    const id = platform.cryptoProvider.createUuid();
    addController({ id, config, isManaged: false, accountKeys: [] });
    return id;
  }

  function enforcePolicy(): void {
    const provisionedConfig = getProvisionedConfig(getPolicy());
    if (provisionedConfig && !findManagedController([...controllersById.values()], getPolicy())) {
      createOrganisation(provisionedConfig);
    }
    applyManagedPolicy([...controllersById.values()], getPolicy());
    publishSessions();
  }

  async function unlockTokens(promptReason: string): Promise<StepUpResult> {
    const accountKeys = listTenantAccounts(store.getState()).map(({ account }) => account.key);
    const result = await tokenStore.unlock(promptReason, accountKeys);
    if (result === 'passed') {
      controllersById.forEach((controller) => controller.restoreTokens());
    }
    return result;
  }

  async function verifyUser(promptReason: string): Promise<StepUpResult> {
    const result = await (tokenStore.isLocked() ? unlockTokens : stepUp.verifyUser)(promptReason);
    if (result === 'itemMissing') {
      controllersById.forEach((controller) => controller.signOut('credentialsRemoved'));
    }
    return result;
  }

  function getController(organisationId: string): SessionController {
    const controller = controllersById.get(organisationId);
    if (!controller) {
      throw new RangeError(`Unknown organisation: organisationId=${organisationId}`);
    }
    return controller;
  }

  stored.organisations?.forEach(addController);
  store.subscribe(updateRefreshModes);
  managedPolicyStore.subscribe(enforcePolicy);
  enforcePolicy();
  if (!tokenStore.isLocked() && listTenantAccounts(store.getState()).length > 0) {
    controllersById.forEach((controller) => controller.signOut('credentialsRemoved'));
  }

  return {
    store,
    verifyUser,

    addOrganisation(config) {
      if (controllersById.size === 0 || !getPolicy().isLoginLocked) {
        currentId = createOrganisation(config);
        enforcePolicy();
      }
    },

    updateConfig(organisationId, config) {
      const controller = getController(organisationId);
      if (!isSameRegistration(controller.getSession().organisation, config)) {
        controller.signOut('configurationChanged');
      }
      controller.updateOrganisation({ config });
      enforcePolicy();
    },

    renameOrganisation: (organisationId, name) =>
      getController(organisationId).updateOrganisation({ name }),

    removeOrganisation(organisationId) {
      const controller = getController(organisationId);
      const { organisation } = controller.getSession();
      if (!canRemoveOrganisation(getPolicy(), organisation)) {
        return;
      }
      controllersById.delete(organisationId);
      controller.signOut('user');
      const { sessions } = store.getState();
      const keysInUse = sessions.flatMap((session) => session.organisation.accountKeys);
      organisation.accountKeys
        .filter((accountKey) => !keysInUse.includes(accountKey))
        .forEach((accountKey) => storage.deleteValues(getAccountKeyPrefix(accountKey)));
    },

    switchOrganisation(organisationId) {
      currentId = organisationId;
      publishSessions();
    },

    signIn(organisationId) {
      const controller = getController(organisationId);
      if (!isSignInBlocked(getPolicy(), controller.getSession().organisation)) {
        controller.signIn();
      }
    },

    signOut: (organisationId) => getController(organisationId).signOut('user'),

    enterDemo: () => store.setState({ demoSession: createDemoSession(platform) }),

    exitDemo() {
      store.getState().demoSession?.accountServices.dispose();
      store.setState({ demoSession: undefined });
    },
  };
}
