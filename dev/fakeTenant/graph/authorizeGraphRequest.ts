import type { HonoRequest } from 'hono';
import type { Grant, GrantRegistry } from '../entra/grants';
import { createGraphError, createNestedError } from './graphError';

function createClaimsChallenge(nowMs: number): Error {
  const notBefore = { essential: true, value: String(Math.floor(nowMs / 1000)) };
  const claims = btoa(JSON.stringify({ access_token: { nbf: notBefore } }));
  return createGraphError(
    401,
    'InvalidAuthenticationToken',
    'Continuous access evaluation resulted in a challenge.',
    { 'WWW-Authenticate': `Bearer realm="", error="insufficient_claims", claims="${claims}"` },
  );
}

/** Returns the bearer token's grant if it has one of acceptedPermissions. Otherwise it throws. */
export function authorizeGraphRequest(
  registry: GrantRegistry,
  request: HonoRequest,
  acceptedPermissions: readonly string[],
): Grant {
  const accessToken = request.header('Authorization')?.replace(/^Bearer /, '');
  const grant = registry.accessTokens.get(accessToken ?? '');
  if (
    grant?.tenant.graphHost !== new URL(request.url).host ||
    grant.expiryTimeMs <= grant.tenant.getTimeMs()
  ) {
    throw createGraphError(401, 'InvalidAuthenticationToken', 'The token is invalid or expired.');
  }
  if (grant.isChallenged && grant.handlesChallenges) {
    throw createClaimsChallenge(grant.tenant.getTimeMs());
  }
  if (!/^[a-z]{2}\b/.test(request.header('Accept-Language') ?? '*')) {
    throw createNestedError(400, {
      ErrorCode: 'CultureNotFoundException',
      Message: 'Culture is not supported.',
    });
  }
  if (!acceptedPermissions.some((permission) => grant.permissions.includes(permission))) {
    throw createNestedError(403, {
      errorCode: 'PermissionScopeNotGranted',
      message: `Authorization failed due to missing permission scope ${acceptedPermissions.join()}.`,
    });
  }
  if (!grant.tenant.settings.hasLicence) {
    const message = 'The tenant needs a Microsoft Entra ID P2 or ID Governance license.';
    throw createGraphError(400, 'AadPremiumLicenseRequired', message);
  }
  return grant;
}
