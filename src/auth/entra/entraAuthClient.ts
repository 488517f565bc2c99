import type { TenantConfig } from '../../config/tenantConfig';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../../lib/time';
import type { Platform } from '../../platform/platform';
import type { Account, AuthClient, SignInOptions } from '../authClient';
import { AuthError, toAuthFailure, type AuthFailure } from '../authError';
import type { AccountTokens, TokenStore } from '../tokenStore';
import { buildClaimsParameter, EMPTY_CLAIMS } from './claimsParameter';
import { parseIdToken } from './parseIdToken';
import { buildScopeParameter } from './registration';
import { requestAuthorizationCode } from './requestAuthorizationCode';
import { requestTokens, type TokenResponse } from './requestTokens';

const EXPIRY_MARGIN_MS = MS_PER_MINUTE;

function findAccountFailure(account: Account, options: SignInOptions): AuthFailure | undefined {
  const { expectedAccount, validateAccount } = options;
  return expectedAccount && expectedAccount.key !== account.key
    ? { code: 'wrongAccount', expectedUserPrincipalName: expectedAccount.userPrincipalName }
    : validateAccount?.(account);
}

/**
 * Forgetting a refusal makes the next silent call ask again, which finds a consent granted since.
 * After a claims challenge it is kept, because that call would replace the token with the claims.
 */
function selectGroupConsent(
  previousConsent: AccountTokens['groupConsent'],
  { claims = EMPTY_CLAIMS, requestsGroupScopes }: SignInOptions,
): AccountTokens['groupConsent'] {
  if (requestsGroupScopes) {
    return 'granted';
  }
  return previousConsent === 'refused' && claims === EMPTY_CLAIMS ? undefined : previousConsent;
}

export function createEntraAuthClient(
  platform: Pick<
    Platform,
    'appInfo' | 'clock' | 'cryptoProvider' | 'httpClient' | 'webAuthSession'
  >,
  tokenStore: TokenStore,
  getConfig: () => TenantConfig,
): AuthClient {
  const { clock, httpClient } = platform;
  /** Keyed by the tokens being replaced, so that concurrent callers share one refresh. */
  const pendingRefreshes = new Map<AccountTokens, Promise<AccountTokens>>();

  function toAccountTokens(response: TokenResponse, refreshToken: string): AccountTokens {
    return {
      accessToken: response.access_token,
      refreshToken,
      expiryTimeMs: clock.getWallTimeMs() + response.expires_in * MS_PER_SECOND,
    };
  }

  /** Throws when the account has signed out. */
  function requireTokens(account: Account): AccountTokens {
    const tokens = tokenStore.getTokens(account.key);
    if (!tokens) {
      throw new AuthError({ code: 'sessionExpired' });
    }
    return tokens;
  }

  async function redeemRefreshToken(
    refreshToken: string,
    includesGroups: boolean,
  ): Promise<AccountTokens> {
    try {
      const response = await requestTokens(httpClient, getConfig(), {
        grant_type: 'refresh_token',
        refresh_token: refreshToken,
        scope: buildScopeParameter(getConfig(), includesGroups),
        claims: buildClaimsParameter(),
      });
      const tokens = toAccountTokens(response, response.refresh_token ?? refreshToken);
      return includesGroups ? { ...tokens, groupConsent: 'granted' } : tokens;
    } catch (error) {
      if (includesGroups && toAuthFailure(error).code === 'missingConsent') {
        return { ...(await redeemRefreshToken(refreshToken, false)), groupConsent: 'refused' };
      }
      throw error;
    }
  }

  async function refreshTokens(account: Account, includesGroups: boolean): Promise<AccountTokens> {
    const previousTokens = requireTokens(account);
    // A sign-out or an interactive sign-in during the request supersedes its result or failure.
    const isSuperseded = (): boolean => tokenStore.getTokens(account.key) !== previousTokens;
    try {
      const tokens = await redeemRefreshToken(previousTokens.refreshToken, includesGroups);
      if (!isSuperseded()) {
        tokenStore.setTokens(account.key, tokens);
      }
    } catch (error) {
      if (!isSuperseded()) {
        throw error;
      }
    }
    return requireTokens(account);
  }

  return {
    async signIn(options) {
      const { expectedAccount } = options;
      const config = getConfig();
      const previousTokens = expectedAccount && requireTokens(expectedAccount);
      const groupConsent = selectGroupConsent(previousTokens?.groupConsent, options);
      const scope = buildScopeParameter(config, groupConsent === 'granted');
      const claims = buildClaimsParameter(options.claims);
      const loginHint = expectedAccount?.userPrincipalName ?? options.loginHint;

      const grant = await requestAuthorizationCode(platform, config, { scope, claims, loginHint });
      const response = await requestTokens(httpClient, config, { ...grant, scope, claims });
      if (response.id_token === undefined || response.refresh_token === undefined) {
        throw new AuthError({ code: 'malformedResponse' });
      }

      const account = parseIdToken(response.id_token, config);
      const failure = findAccountFailure(account, options);
      if (failure) {
        throw new AuthError(failure);
      }
      if (expectedAccount) {
        // The account may have signed out while the browser was open.
        requireTokens(expectedAccount);
      }
      const tokens = toAccountTokens(response, response.refresh_token);
      tokenStore.setTokens(account.key, { ...tokens, groupConsent });
      return account;
    },

    async acquireTokenSilent(account, { prefersGroupScopes, rejectedToken }) {
      const tokens = requireTokens(account);
      const needsRefresh =
        tokens.accessToken === rejectedToken ||
        tokens.expiryTimeMs - EXPIRY_MARGIN_MS <= clock.getWallTimeMs() ||
        (prefersGroupScopes && tokens.groupConsent === undefined);
      if (!needsRefresh) {
        return tokens.accessToken;
      }

      const refresh =
        pendingRefreshes.get(tokens) ??
        refreshTokens(account, prefersGroupScopes).finally(() => pendingRefreshes.delete(tokens));
      pendingRefreshes.set(tokens, refresh);
      return (await refresh).accessToken;
    },

    signOut: (account) => tokenStore.deleteTokens(account.key),
  };
}
