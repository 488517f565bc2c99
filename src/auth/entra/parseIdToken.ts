import Joi from 'joi';
import { jwtDecode } from 'jwt-decode';
import { isGuid, type TenantConfig } from '../../config/tenantConfig';
import type { Account } from '../authClient';
import { AuthError } from '../authError';

interface IdTokenClaims {
  aud: string;
  tid: string;
  oid: string;
  preferred_username: string;
  name?: string;
  iss?: string;
  /** Absent, or equal to iss, for a member of the tenant. */
  idp?: string;
}

const ID_TOKEN_SCHEMA = Joi.object<IdTokenClaims>({
  aud: Joi.string().lowercase().required(),
  tid: Joi.string().lowercase().required(),
  oid: Joi.string().lowercase().required(),
  preferred_username: Joi.string().required(),
  name: Joi.string().empty(''),
  iss: Joi.string(),
  idp: Joi.string(),
}).unknown();

function decodeClaims(idToken: string): IdTokenClaims {
  try {
    return Joi.attempt(jwtDecode(idToken), ID_TOKEN_SCHEMA);
  } catch {
    throw new AuthError({ code: 'malformedResponse' });
  }
}

/**
 * The signature is not checked: the token comes straight from the token endpoint over TLS, which
 * OpenID Connect Core section 3.1.3.7 accepts instead. `oid` is the user's `id` in Graph.
 */
export function parseIdToken(idToken: string, config: TenantConfig): Account {
  const claims = decodeClaims(idToken);
  if (claims.aud !== config.clientId) {
    throw new AuthError({ code: 'malformedResponse' });
  }
  if (isGuid(config.tenantId) && claims.tid !== config.tenantId) {
    throw new AuthError({ code: 'wrongTenant' });
  }

  return {
    key: `${config.cloudId}:${claims.tid}:${claims.oid}`,
    tenantId: claims.tid,
    principalId: claims.oid,
    displayName: claims.name ?? claims.preferred_username,
    userPrincipalName: claims.preferred_username,
    isGuest: claims.idp !== undefined && claims.idp !== claims.iss,
  };
}
