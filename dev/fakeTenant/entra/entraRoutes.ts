import { createHash } from 'node:crypto';
import { Hono } from 'hono';
import { REGISTERED_REDIRECT_URI } from '../sampleTenant';
import { deriveGuid, type Tenant } from '../tenant';
import { issueSecret, type Grant, type GrantRegistry } from './grants';
import {
  buildErrorFields,
  CONSENT_DESCRIPTION,
  createOAuthError,
  parseClaims,
  resolvePermissions,
  type OAuthParameters,
} from './oauthParameters';

export type FindTenant = (idOrDomain: string, clientId: string) => Tenant | undefined;

const ACCESS_TOKEN_LIFETIME_SECONDS = 3600;

function encodeIdToken({ tenant, user, clientId }: Grant): string {
  const payload = {
    aud: clientId,
    iss: `https://${tenant.loginHost}/${tenant.id}/v2.0`,
    idp: user.homeDomain && `https://sts.windows.net/${deriveGuid(user.homeDomain)}/`,
    tid: tenant.id,
    oid: user.id,
    name: user.displayName,
    preferred_username: user.userPrincipalName,
  };
  const parts = [{ alg: 'none' }, payload].map((part) => Buffer.from(JSON.stringify(part)));
  return `${parts.map((part) => part.toString('base64url')).join('.')}.`;
}

/** Returns the query fields of the redirect. */
function authorizeUser(
  registry: GrantRegistry,
  tenant: Tenant,
  query: OAuthParameters,
): Record<string, string> {
  const { signInError, signInUserIndex, ignoresClaims } = tenant.settings;
  const { client_id: clientId = '', code_challenge: codeChallenge } = query;
  const user = tenant.users[signInUserIndex];
  if (query.redirect_uri !== REGISTERED_REDIRECT_URI) {
    throw createOAuthError('invalid_client', 'AADSTS50011: The redirect URI does not match.');
  }
  const usesPkce = query.response_type === 'code' && query.code_challenge_method === 'S256';
  if (!usesPkce || !codeChallenge || !user) {
    throw createOAuthError('invalid_request', 'AADSTS900144: A required parameter is missing.');
  }

  const permissions = resolvePermissions(tenant, query);
  if (signInError || !permissions) {
    return buildErrorFields(
      signInError ?? { error: 'consent_required', description: CONSENT_DESCRIPTION },
    );
  }
  const claims = ignoresClaims ? {} : parseClaims(query);
  const code = issueSecret(registry.codes, {
    tenant,
    user,
    clientId,
    permissions,
    codeChallenge,
    hasMfa: claims.amr?.values?.includes('mfa') ?? false,
    authenticationContext: claims.acrs?.value,
    handlesChallenges: false,
  });
  return { code };
}

function redeemCode({ codes }: GrantRegistry, form: OAuthParameters): Grant | undefined {
  const { code = '', code_verifier: codeVerifier = '' } = form;
  const grant = codes.get(code);
  codes.delete(code);
  if (grant?.codeChallenge !== createHash('sha256').update(codeVerifier).digest('base64url')) {
    throw createOAuthError('invalid_grant', 'AADSTS501481: The code verifier does not match.');
  }
  return form.redirect_uri === REGISTERED_REDIRECT_URI ? grant : undefined;
}

function issueTokens(registry: GrantRegistry, tenant: Tenant, form: OAuthParameters): object {
  const previousGrant =
    form.grant_type === 'authorization_code'
      ? redeemCode(registry, form)
      : registry.refreshTokens.get(form.refresh_token ?? '');
  if (previousGrant?.tenant !== tenant || previousGrant.clientId !== form.client_id) {
    throw createOAuthError('invalid_grant', 'AADSTS50173: The provided grant has expired.');
  }
  const permissions = resolvePermissions(tenant, form);
  if (!permissions) {
    throw createOAuthError('invalid_grant', CONSENT_DESCRIPTION);
  }

  const handlesChallenges = parseClaims(form).xms_cc?.values?.includes('cp1') ?? false;
  const grant = { ...previousGrant, permissions, handlesChallenges };
  const expiryTimeMs = tenant.getTimeMs() + ACCESS_TOKEN_LIFETIME_SECONDS * 1000;
  const scopes = form.scope?.split(' ') ?? [];
  return {
    token_type: 'Bearer',
    expires_in: ACCESS_TOKEN_LIFETIME_SECONDS,
    access_token: issueSecret(registry.accessTokens, {
      ...grant,
      expiryTimeMs,
      isChallenged: false,
    }),
    refresh_token: scopes.includes('offline_access')
      ? issueSecret(registry.refreshTokens, grant)
      : undefined,
    id_token: scopes.includes('openid') ? encodeIdToken(grant) : undefined,
  };
}

export function createEntraRoutes(registry: GrantRegistry, findTenant: FindTenant): Hono {
  function requireTenant(url: string, { client_id: clientId = '' }: OAuthParameters): Tenant {
    const { host, pathname } = new URL(url);
    const tenant = findTenant(pathname.split('/')[1] ?? '', clientId);
    if (tenant?.loginHost !== host) {
      throw createOAuthError('invalid_request', 'AADSTS90002: The tenant was not found.');
    }
    if (!tenant.clientIds.has(clientId)) {
      throw createOAuthError('unauthorized_client', 'AADSTS700016: The app was not found.');
    }
    return tenant;
  }

  const routes = new Hono();

  // Stands for the whole interactive sign-in: 200 carries the final redirect, and 400 is an error
  // that stays on Microsoft's page.
  routes.get('/:tenant/oauth2/v2.0/authorize', ({ req, json }) => {
    const query = req.query();
    const fields = authorizeUser(registry, requireTenant(req.url, query), query);
    const callbackQuery = new URLSearchParams({ ...fields, state: query.state ?? '' }).toString();
    return json({ redirectUrl: `${REGISTERED_REDIRECT_URI}/?${callbackQuery}` });
  });

  routes.post('/:tenant/oauth2/v2.0/token', async ({ req, json }) => {
    const form = Object.fromEntries(new URLSearchParams(await req.text()));
    return json(issueTokens(registry, requireTenant(req.url, form), form));
  });

  return routes;
}
