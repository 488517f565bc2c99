import { parseJson } from '../lib/parseJson';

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
  /** On `export`: the seq of the file's first line. */
  firstSeq?: number;
  /** On `export`: the number of lines that the file should have, this entry included. */
  entryCount?: number;
  /** On `export`, when the chain was broken on the phone. */
  firstBrokenSeq?: number;
  /** These three are on `chainReset`, and name the end of the chain that was replaced. */
  previousChainId?: string;
  previousLastSeq?: number;
  previousLastHash?: string;
}

export interface AuditEntry extends AuditEvent {
  chainId: string;
  seq: number;
  /** ISO 8601, UTC. */
  timestamp: string;
  prevHash: string;
  hash: string;
}

const REQUIRED_TEXT_FIELDS = ['action', 'result', 'detail', 'chainId', 'prevHash', 'hash'];

function isFieldValue(value: unknown): boolean {
  return typeof value === 'string' ? value.isWellFormed() : Number.isFinite(value);
}

function isEntry(value: unknown): value is AuditEntry {
  if (typeof value !== 'object' || value === null) {
    return false;
  }
  const fields = value as Record<string, unknown>;
  return (
    Number.isSafeInteger(fields.seq) &&
    typeof fields.timestamp === 'string' &&
    !Number.isNaN(Date.parse(fields.timestamp)) &&
    REQUIRED_TEXT_FIELDS.every((name) => typeof fields[name] === 'string') &&
    Object.values(fields).every(isFieldValue)
  );
}

/**
 * Returns undefined unless json is safe to hash and to display. It may still have been altered, so
 * `action` and `result` can hold any string.
 */
export function parseEntry(json: string): AuditEntry | undefined {
  const value = parseJson(json);
  return isEntry(value) ? value : undefined;
}

/** Copies only the identifying fields of an account, which is absent while signed out. */
export function toAuditActor(account: AuditActor = {}): AuditActor {
  const { tenantId, principalId, userPrincipalName } = account;
  return { tenantId, principalId, userPrincipalName };
}
