import union from 'lodash/union';
import { createActor } from 'xstate';
import { toAuditActor } from '../audit/auditEntry';
import type { Account } from '../auth/authClient';
import { AuthError, toAuthFailure, type AuthFailure } from '../auth/authError';
import { createEntraAuthClient } from '../auth/entra/entraAuthClient';
import type { StepUp } from '../auth/stepUp';
import type { TokenStore } from '../auth/tokenStore';
import { CACHE_KEY_PREFIX } from '../roleRequests/catalog/roleLists';
import type { AccountServices } from './accountServices';
import type { Organisation } from './organisation';
import { sessionMachine, type SessionStatus } from './sessionMachine';
import { openTenantAccount, type TenantAccountOptions } from './tenantAccount';

export interface Session {
  organisation: Organisation;
  status: SessionStatus;
  failure?: AuthFailure;
  /** Also present while the account needs to sign in again, so that its roles stay known. */
  accountServices?: AccountServices;
}

export type SignOutReason = 'user' | 'configurationChanged' | 'credentialsRemoved';

/** Runs one organisation's session machine, and creates and disposes its account's services. */
export interface SessionController {
  getSession(): Session;
  updateOrganisation(changes: Partial<Organisation>): void;
  /** Call it after the token store has been unlocked. */
  restoreTokens(): void;
  signIn(): void;
  signOut(reason: SignOutReason): void;
}

export interface SessionDependencies extends Pick<
  TenantAccountOptions,
  'platform' | 'auditWriter' | 'serverClock' | 'storage' | 'writePath'
> {
  stepUp: StepUp;
  tokenStore: TokenStore;
  getLoginHint: (organisation: Organisation) => string | undefined;
  validateAccount: (organisation: Organisation, account: Account) => AuthFailure | undefined;
  onChange: () => void;
}

export function createSessionController(
  initialOrganisation: Organisation,
  dependencies: SessionDependencies,
): SessionController {
  const { platform, auditWriter, stepUp, tokenStore, onChange } = dependencies;
  let organisation = initialOrganisation;
  const authClient = createEntraAuthClient(platform, tokenStore, () => organisation.config);
  let accountServices = organisation.account && openAccount(organisation.account);

  const actor = createActor(sessionMachine, {
    input: { hasAccount: accountServices !== undefined, runSignIn },
  }).start();
  actor.subscribe(onChange);

  function openAccount(account: Account): AccountServices {
    const services = openTenantAccount({
      ...dependencies,
      account,
      authClient,
      cloudId: organisation.config.cloudId,
      onSessionExpired(failure) {
        // A late response for a closed account must not end its successor's session.
        if (services === accountServices) {
          actor.send({ type: 'EXPIRE', failure });
        }
      },
    });
    return services;
  }

  function closeAccount(reason: SignOutReason | 'accountChanged'): void {
    if (!accountServices) {
      return;
    }
    const { account, storage } = accountServices;
    accountServices.dispose();
    storage.deleteValues(CACHE_KEY_PREFIX);
    authClient.signOut(account);
    accountServices = undefined;
    organisation = { ...organisation, account: undefined };
    const event = { action: 'signOut', result: 'success', detail: reason } as const;
    void auditWriter.appendEvent({ ...event, ...toAuditActor(account) });
  }

  async function authenticateAccount(signal: AbortSignal): Promise<Account> {
    if ((await platform.biometrics.getUnlockMethod()) === 'none') {
      throw new AuthError({ code: 'passcodeRequired' });
    }
    if (!platform.networkMonitor.isOnline()) {
      throw new AuthError({ code: 'offline' });
    }
    await stepUp.ensureItem();
    return authClient.signIn({
      loginHint: dependencies.getLoginHint(organisation),
      validateAccount: (account) =>
        signal.aborted
          ? { code: 'cancelled' }
          : dependencies.validateAccount(organisation, account),
    });
  }

  async function runSignIn(signal: AbortSignal): Promise<void> {
    const account = await authenticateAccount(signal).catch((error: unknown) => {
      const { tenantId } = organisation.config;
      const detail = toAuthFailure(error).code;
      void auditWriter.appendEvent({ action: 'signIn', result: 'failure', detail, tenantId });
      throw error;
    });

    if (accountServices?.account.key !== account.key) {
      closeAccount('accountChanged');
      accountServices = openAccount(account);
    }
    const accountKeys = union(organisation.accountKeys, [account.key]);
    organisation = { ...organisation, account, accountKeys };
    const event = { action: 'signIn', result: 'success', detail: 'interactive' } as const;
    void auditWriter.appendEvent({ ...event, ...toAuditActor(account) });
  }

  return {
    getSession() {
      const { value: status, context } = actor.getSnapshot();
      return { organisation, status, failure: context.failure, accountServices };
    },

    updateOrganisation(changes) {
      organisation = { ...organisation, ...changes };
      onChange();
    },

    restoreTokens() {
      const hasTokens = accountServices && tokenStore.getTokens(accountServices.account.key);
      actor.send(
        hasTokens
          ? { type: 'TOKENS_RESTORED' }
          : { type: 'EXPIRE', failure: { code: 'sessionExpired' } },
      );
    },

    signIn: () => actor.send({ type: 'SIGN_IN' }),

    signOut(reason) {
      const failure = accountServices && reason !== 'user' ? { code: reason } : undefined;
      closeAccount(reason);
      actor.send({ type: 'SIGN_OUT', failure });
    },
  };
}
