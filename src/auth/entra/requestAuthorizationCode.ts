import queryString from 'query-string';
import type { TenantConfig } from '../../config/tenantConfig';
import type { Platform } from '../../platform/platform';
import { AuthError } from '../authError';
import { parseEntraError } from './parseEntraError';
import { getCallbackScheme, getEndpointUrl, getRedirectUri } from './registration';

interface AuthorizeParameters {
  scope: string;
  claims: string;
  loginHint: string | undefined;
}

/** The token request parameters that redeem an authorization code. */
type CodeGrant = Record<'grant_type' | 'code' | 'code_verifier' | 'redirect_uri', string>;

/** Encodes to 43 characters, the shortest code verifier that RFC 7636 allows. */
const RANDOM_VALUE_BYTES = 32;

function parseCallbackUrl(callbackUrl: string, redirectUri: string, expectedState: string): string {
  const { url, query } = queryString.parseUrl(callbackUrl);
  const { code, error, state } = query;
  // Entra appends a slash to a redirect URI that has no path. Schemes are case-insensitive.
  const isExpectedUri = url.replace(/\/$/, '').toLowerCase() === redirectUri.toLowerCase();

  if (!isExpectedUri || state !== expectedState) {
    throw new AuthError({ code: 'malformedResponse' });
  }
  if (typeof error === 'string') {
    throw new AuthError(
      parseEntraError({
        error,
        error_description: query.error_description?.toString(),
        error_subcode: query.error_subcode?.toString(),
      }),
    );
  }
  if (typeof code !== 'string') {
    throw new AuthError({ code: 'malformedResponse' });
  }
  return code;
}

/** Runs the browser half of the authorization code flow with PKCE. */
export async function requestAuthorizationCode(
  platform: Pick<Platform, 'appInfo' | 'cryptoProvider' | 'webAuthSession'>,
  config: TenantConfig,
  { scope, claims, loginHint }: AuthorizeParameters,
): Promise<CodeGrant> {
  const { appInfo, cryptoProvider, webAuthSession } = platform;
  const redirectUri = getRedirectUri(appInfo.bundleId);
  const codeVerifier = cryptoProvider.createRandomBase64Url(RANDOM_VALUE_BYTES);
  const state = cryptoProvider.createRandomBase64Url(RANDOM_VALUE_BYTES);

  const query = queryString.stringify({
    client_id: config.clientId,
    response_type: 'code',
    response_mode: 'query',
    redirect_uri: redirectUri,
    scope,
    claims,
    state,
    code_challenge: cryptoProvider.computeSha256Base64Url(codeVerifier),
    code_challenge_method: 'S256',
    login_hint: loginHint,
    // Browser cookies outlive a sign-out, and would otherwise select the previous account.
    prompt: loginHint === undefined ? 'select_account' : undefined,
  });
  const callbackUrl = await webAuthSession.openUrl(
    `${getEndpointUrl(config, 'authorize')}?${query}`,
    getCallbackScheme(appInfo.bundleId),
  );
  if (callbackUrl === undefined) {
    throw new AuthError({ code: 'cancelled' });
  }

  return {
    grant_type: 'authorization_code',
    code: parseCallbackUrl(callbackUrl, redirectUri, state),
    code_verifier: codeVerifier,
    redirect_uri: redirectUri,
  };
}
