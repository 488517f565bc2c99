import { randomUUID } from 'node:crypto';
import type { Tenant } from '../tenant';

/** What an authorization code, a refresh token or an access token stands for. */
export interface Grant {
  tenant: Tenant;
  user: Tenant['users'][number];
  clientId: string;
  permissions: readonly string[];
  hasMfa: boolean;
  authenticationContext?: string;
  /** The client declared the `cp1` capability. */
  handlesChallenges: boolean;
}

export interface AccessGrant extends Grant {
  expiryTimeMs: number;
  /** Continuous access evaluation has revoked the token. */
  isChallenged: boolean;
}

export interface GrantRegistry {
  codes: Map<string, Grant & { codeChallenge: string }>;
  refreshTokens: Map<string, Grant>;
  accessTokens: Map<string, AccessGrant>;
}

/** Every code and token starts with this, so that a test can search for leaks. */
export const SECRET_PREFIX = 'fake-secret.';

export function createGrantRegistry(): GrantRegistry {
  return { codes: new Map(), refreshTokens: new Map(), accessTokens: new Map() };
}

export function issueSecret<Value>(grantsBySecret: Map<string, Value>, grant: Value): string {
  // The suffix needs percent-encoding, which exposes a client that misparses a query or a form.
  const secret = `${SECRET_PREFIX}${randomUUID()}+/==`;
  grantsBySecret.set(secret, grant);
  return secret;
}
