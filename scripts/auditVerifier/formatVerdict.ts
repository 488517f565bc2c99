import { formatCount } from '../../src/ui/format';
import type { Verdict } from './verifyExport';

/** Text from a file must not start a line of its own or move the terminal's cursor. */
const CONTROL_CHARACTER_PATTERN = /[\p{Cc}\p{Cf}\p{Zl}\p{Zp}]/gu;

function describeVerdict(verdict: Verdict): string {
  if ('refusal' in verdict) {
    return `Refused (${verdict.refusal})`;
  }
  const { entries, lastEntry, firstBreak } = verdict;
  const accountNames = new Set(entries.flatMap((entry) => entry.userPrincipalName ?? []));
  return [
    firstBreak ? `Broken at #${firstBreak.seq} (${firstBreak.reason})` : 'Verified',
    `last seq ${lastEntry.seq} at ${lastEntry.timestamp}`,
    formatCount(entries.length, 'entry', 'entries'),
    entries[0]?.action === 'chainReset' && 'starts with a chain reset',
    [...accountNames].join(', '),
  ]
    .filter(Boolean)
    .join('; ');
}

/** Returns exactly one line. */
export function formatVerdict(fileName: string, verdict: Verdict): string {
  return `${fileName}: ${describeVerdict(verdict)}`.replace(CONTROL_CHARACTER_PATTERN, '?');
}
