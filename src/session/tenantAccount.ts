import { toAuditActor } from '../audit/auditEntry';
import type { Account, AuthClient } from '../auth/authClient';
import { toAuthFailure, type AuthFailure } from '../auth/authError';
import { CLOUDS, type CloudId } from '../config/clouds';
import { DirectoryError } from '../directory/directoryError';
import { createGraphClient } from '../directory/graph/graphClient';
import { createGraphDirectoryApi } from '../directory/graph/graphDirectoryApi';
import type { ServerClock } from '../directory/serverClock';
import type { Platform } from '../platform/platform';
import { MIN_ACTIVE_DURATION_MS } from '../roleRequests/cards/roleCards';
import type { RequestAuditLog } from '../roleRequests/tracking/readLateResponse';
import type { WritePath } from '../roleRequests/writing/writePath';
import { createScopedStorage, type JsonStorage } from '../storage/jsonStorage';
import { createAccountServices, type AccountServices } from './accountServices';

export interface TenantAccountOptions {
  platform: Platform;
  auditWriter: RequestAuditLog;
  serverClock: ServerClock;
  storage: JsonStorage;
  writePath: WritePath;
  account: Account;
  authClient: AuthClient;
  cloudId: CloudId;
  /** Called when only an interactive sign-in can yield a usable token. */
  onSessionExpired: (failure: AuthFailure) => void;
}

export function getAccountKeyPrefix(accountKey: string): string {
  return `accounts/${accountKey}/`;
}

function createAccountAuditWriter(auditWriter: RequestAuditLog, account: Account): RequestAuditLog {
  const actor = toAuditActor(account);
  return {
    getLastSeq: auditWriter.getLastSeq,
    readEntry: auditWriter.readEntry,
    appendEvent: (event) => auditWriter.appendEvent({ ...event, ...actor }),
    appendRequestEvent: (event, afterSeq) =>
      auditWriter.appendRequestEvent({ ...event, ...actor }, afterSeq),
  };
}

/** Connects an account's services to Entra, Graph and the encrypted store. */
export function openTenantAccount(options: TenantAccountOptions): AccountServices {
  const { platform, serverClock, account, authClient, onSessionExpired } = options;
  const storage = createScopedStorage(options.storage, getAccountKeyPrefix(account.key));
  let isDisposed = false;

  async function getAccessToken(rejectedToken?: string): Promise<string> {
    // After a sign-out, a retry must not continue with the tokens of the account's next sign-in.
    if (isDisposed) {
      throw new DirectoryError({ code: 'signInRequired' });
    }
    const prefersGroupScopes = services.groupSettingStore.getState().areGroupsEnabled;
    try {
      return await authClient.acquireTokenSilent(account, { prefersGroupScopes, rejectedToken });
    } catch (error) {
      const failure = toAuthFailure(error);
      switch (failure.code) {
        case 'offline':
        case 'untrustedNetwork':
        case 'serviceUnavailable':
        case 'malformedResponse':
          throw new DirectoryError({ code: failure.code }, { cause: error });
        default:
          onSessionExpired(failure);
          throw new DirectoryError({ code: 'signInRequired' }, { cause: error });
      }
    }
  }

  const graphClient = createGraphClient({
    graphHost: CLOUDS[options.cloudId].graphHost,
    clock: platform.clock,
    httpClient: platform.httpClient,
    serverClock,
    getAccessToken,
    onUnauthorized: () => onSessionExpired({ code: 'sessionExpired' }),
  });
  const services = createAccountServices({
    platform,
    serverClock,
    storage,
    account,
    isDemo: false,
    minActiveDurationMs: MIN_ACTIVE_DURATION_MS,
    writePath: options.writePath,
    auditWriter: createAccountAuditWriter(options.auditWriter, account),
    directoryApi: createGraphDirectoryApi(graphClient, serverClock, account.principalId),
    async signInAgain(signInOptions) {
      await authClient.signIn({ ...signInOptions, expectedAccount: account });
    },
  });

  return {
    ...services,
    dispose() {
      isDisposed = true;
      services.dispose();
      storage.close();
    },
  };
}
