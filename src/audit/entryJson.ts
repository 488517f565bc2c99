import type { AuditEntry } from './auditEntry';

const HASH_FIELD_PREFIX = ',"hash":"';

/** Returns the text that was hashed, which has its keys sorted, with `hash` added as the last key. */
export function serializeEntry(entry: AuditEntry): string {
  const hashedKeys = Object.keys(entry).filter((key) => key !== 'hash');
  return JSON.stringify(entry, [...hashedKeys.sort(), 'hash']);
}

/**
 * Checks the output of serializeEntry without parsing or canonicalizing it. Returns its hash if it
 * is unchanged and follows prevHash. undefined means that json needs the full check.
 *
 * Any text that was rehashed also passes, so the caller must compare the chain's last hash with the
 * checkpoint's.
 */
export function getHashIfUnchanged(
  json: string,
  prevHash: string,
  computeSha256Hex: (text: string) => string,
): string | undefined {
  const hashFieldIndex = json.lastIndexOf(HASH_FIELD_PREFIX);
  const hash = computeSha256Hex(`${prevHash}${json.slice(0, hashFieldIndex)}}`);
  return json.endsWith(`${HASH_FIELD_PREFIX}${hash}"}`) ? hash : undefined;
}
