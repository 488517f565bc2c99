import { createStore } from 'zustand/vanilla';
import type { VerifyUser } from '../auth/stepUp';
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
import { findAccountConflict } from './findAccountConflict';
import { canRemoveOrganisation, findLoginLockFailure, isSignInBlocked } from './managedRules';
import { isSameRegistration } from './organisation';
import { openOrganisationRegistry } from './organisationRegistry';
import { createSessionController, type SessionDependencies } from './sessionController';
import { listTenantAccounts, selectCurrentAccount, type SessionState } from './sessionState';
import { createUserVerification } from './userVerification';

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
  /** Serves the lock and every step-up. */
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

function updateRefreshModes(state: SessionState): void {
  const currentAccount = selectCurrentAccount(state);
  state.demoSession?.accountServices.refresher.setMode('visible');
  for (const { status, accountServices } of state.sessions) {
    const signedInMode = accountServices === currentAccount ? 'visible' : 'hidden';
    accountServices?.refresher.setMode(status === 'signedIn' ? signedInMode : 'paused');
  }
}

export function createSessionManager(options: SessionManagerOptions): SessionManager {
  const { platform, storage, tokenStore, managedPolicyStore } = options;
  const getPolicy = managedPolicyStore.getState;
  const store = createStore<SessionState>(() => ({ sessions: [] }));
  const verifyUser = createUserVerification(options, () => listControllers());
  const dependencies: SessionDependencies = {
    ...options,
    writePath: createWritePath(verifyUser, platform.haptics),
    getLoginHint: ({ isManaged, account }) =>
      account?.userPrincipalName ?? (isManaged ? getPolicy().loginHint : undefined),
    validateAccount: ({ id }, account) =>
      findAccountConflict(listSessions(), id, account) ??
      findLoginLockFailure(getPolicy(), account),
    onChange: publishSessions,
  };
  const registry = openOrganisationRegistry(storage, (organisation) =>
    createSessionController(organisation, dependencies),
  );
  const { getController, listControllers, listSessions } = registry;

  function publishSessions(): void {
    registry.saveOrganisations();
    const allSessions = listSessions();
    // Tokens that no account owns are never unlocked, and would block saving new ones.
    if (tokenStore.isLocked() && allSessions.every(({ organisation }) => !organisation.account)) {
      tokenStore.deleteAllTokens();
    }

    // LockLogin hides the other organisations. They return if the key is withdrawn.
    const sessions = allSessions.filter(
      ({ organisation }) => organisation.isManaged || !getPolicy().isLoginLocked,
    );
    const currentId = registry.getCurrentId();
    const currentSession =
      sessions.find(({ organisation }) => organisation.id === currentId) ?? sessions[0];
    store.setState({ sessions, currentSession });
  }

  function createOrganisation(config: TenantConfig): string {
    const id = platform.cryptoProvider.createUuid();
    registry.addOrganisation({ id, config, isManaged: false, accountKeys: [] });
    return id;
  }

  function enforcePolicy(): void {
    const provisionedConfig = getProvisionedConfig(getPolicy());
    if (provisionedConfig && !findManagedController(listControllers(), getPolicy())) {
      createOrganisation(provisionedConfig);
    }
    applyManagedPolicy(listControllers(), getPolicy());
    publishSessions();
  }

  store.subscribe(updateRefreshModes);
  managedPolicyStore.subscribe(enforcePolicy);
  enforcePolicy();
  if (!tokenStore.isLocked() && listTenantAccounts(store.getState()).length > 0) {
    listControllers().forEach((controller) => controller.signOut('credentialsRemoved'));
  }

  return {
    store,
    verifyUser,

    addOrganisation(config) {
      if (listControllers().length === 0 || !getPolicy().isLoginLocked) {
        registry.setCurrentId(createOrganisation(config));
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
      const { organisation } = getController(organisationId).getSession();
      if (canRemoveOrganisation(getPolicy(), organisation)) {
        registry.removeOrganisation(organisationId);
      }
    },

    switchOrganisation(organisationId) {
      registry.setCurrentId(organisationId);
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
