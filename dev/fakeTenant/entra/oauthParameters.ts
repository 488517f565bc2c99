import { randomUUID } from 'node:crypto';
import { HTTPException } from 'hono/http-exception';
import type { Tenant } from '../tenant';
import type { OAuthError } from '../tenantSeed';

export type OAuthParameters = Readonly<Record<string, string | undefined>>;

interface RequestedClaims {
  xms_cc?: { values?: string[] };
  amr?: { values?: string[] };
  acrs?: { value?: string };
}

const OPENID_SCOPES = ['offline_access', 'openid', 'profile'];

export const CONSENT_DESCRIPTION =
  'AADSTS65001: The user or administrator has not consented to use the application.';

export function buildErrorFields({ error, description }: OAuthError): Record<string, string> {
  const trace = `Trace ID: ${randomUUID()}\r\nCorrelation ID: ${randomUUID()}`;
  return { error, error_description: `${description}\r\n${trace}` };
}

export function createOAuthError(error: string, description: string): HTTPException {
  const res = Response.json(buildErrorFields({ error, description }), { status: 400 });
  return new HTTPException(400, { res });
}

export function parseClaims({ claims = '{}' }: OAuthParameters): RequestedClaims {
  return (JSON.parse(claims) as { access_token?: RequestedClaims }).access_token ?? {};
}

/** Returns the Graph permissions that `scope` asks for, or undefined if one lacks consent. */
export function resolvePermissions(
  tenant: Tenant,
  { scope = '' }: OAuthParameters,
): readonly string[] | undefined {
  const resourcePrefix = `https://${tenant.graphHost}/`;
  const graphScopes = scope.split(' ').filter((name) => !OPENID_SCOPES.includes(name));
  if (!graphScopes.every((name) => name.startsWith(resourcePrefix))) {
    throw createOAuthError('invalid_resource', 'AADSTS500011: The resource was not found.');
  }

  const { consentedPermissions } = tenant.settings;
  const permissions = graphScopes.map((name) => name.slice(resourcePrefix.length));
  if (!permissions.includes('.default')) {
    return permissions.every((name) => consentedPermissions.includes(name))
      ? permissions
      : undefined;
  }
  if (permissions.length > 1) {
    throw createOAuthError('invalid_scope', 'AADSTS70011: .default cannot be combined.');
  }
  return consentedPermissions;
}
