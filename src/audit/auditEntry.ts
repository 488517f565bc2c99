import canonicalize from 'canonicalize';

export type AuditAction =
  | 'signIn'
  | 'signOut'
  | 'activate'
  | 'deactivate'
  | 'deactivateAll'
  | 'cancelRequest'
  | 'unlockFail'
  | 'securityWarning'
  | 'screenshot'
  | 'recording'
  | 'export'
  | 'chainReset';

/** A `pending` entry is followed by one final entry with the same localId. */
export type AuditResult = 'success' | 'failure' | 'pending';

export interface AuditActor {
  tenantId?: string;
  principalId?: string;
  userPrincipalName?: string;
}

/** What a caller records. It must never hold a token. */
export interface AuditEvent extends AuditActor {
  action: AuditAction;
  result: AuditResult;
  detail: string;
  /** Identifies the stored request. */
  localId?: string;
  /** The schedule request's ID, which joins the entry to Entra's own audit log. */
  requestId?: string;
  roleName?: string;
  roleDefinitionId?: string;
  directoryScopeId?: string;
  appScopeId?: string;
  groupId?: string;
  accessId?: string;
  durationMinutes?: number;
  justification?: string;
  ticketNumber?: string;
  ticketSystem?: string;
}

export interface AuditEntry extends AuditEvent {
  chainId: string;
  seq: number;
  /** ISO 8601, UTC. */
  timestamp: string;
  prevHash: string;
  hash: string;
}

export type ComputeSha256Hex = (text: string) => string;

export const GENESIS_HASH = '0'.repeat(64);

/** Returns SHA-256 of prevHash followed by the RFC 8785 JSON of the entry. */
export function computeEntryHash(
  entry: Omit<AuditEntry, 'hash'>,
  computeSha256Hex: ComputeSha256Hex,
): string {
  return computeSha256Hex(entry.prevHash + String(canonicalize(entry)));
}

/** Copies only the identifying fields of an account, which is absent while signed out. */
export function toAuditActor(account: AuditActor = {}): AuditActor {
  const { tenantId, principalId, userPrincipalName } = account;
  return { tenantId, principalId, userPrincipalName };
}
