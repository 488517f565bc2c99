import { parseEntry, type AuditEntry } from '../../src/audit/auditEntry';
import {
  findEntryFault,
  GENESIS_HASH,
  MAX_ENTRY_COUNT,
  selectFirstBreak,
  type EntryFault,
  type HashEntry,
} from '../../src/audit/hashChain';

interface ExportBreak {
  seq: number;
  reason: string;
}

export type Verdict =
  | { refusal: string }
  | { entries: readonly AuditEntry[]; lastEntry: AuditEntry; firstBreak?: ExportBreak };

interface Line {
  lineNumber: number;
  text: string;
  entry?: AuditEntry;
}

/** Allows for blank lines. */
const MAX_LINE_COUNT = 10 * MAX_ENTRY_COUNT;

const FAULT_REASONS: Record<EntryFault | 'duplicateKey', string> = {
  edited: 'the entry does not match its hash',
  unreadable: 'the line is not an audit entry',
  outOfOrder: 'an entry was moved, repeated or inserted',
  unlinked: 'the entry does not follow from the one before it',
  duplicateKey: 'the entry repeats a field',
};

function parseLines(lineTexts: readonly string[]): Line[] {
  return lineTexts
    .map((text, index) => ({ lineNumber: index + 1, text: text.trim() }))
    .filter(({ text }) => text !== '')
    .map((line) => ({ ...line, entry: parseEntry(line.text) }));
}

/** JSON.parse keeps the last of two equal keys, but a SIEM may show the first, unhashed one. */
function hasDuplicateKey({ text, entry }: Line): boolean {
  const textWithoutStrings = text.replace(/\\./g, '').replace(/"[^"]*"/g, '');
  const colonCount = textWithoutStrings.split(':').length - 1;
  return colonCount > Object.keys(entry ?? {}).length;
}

function findFaultyLine(
  lines: readonly Line[],
  firstSeq: number,
  hashEntry: HashEntry,
): ExportBreak | undefined {
  // After a trim, the first entry's own prevHash is the anchor.
  let prevHash = firstSeq === 1 ? GENESIS_HASH : (lines[0]?.entry?.prevHash ?? '');

  for (const [index, line] of lines.entries()) {
    const seq = firstSeq + index;
    const fault = findEntryFault(line.entry, { seq, prevHash }, hashEntry);
    if (fault === 'outOfOrder' && isSkipped(lines, line, seq)) {
      return { seq, reason: `the entry is missing before line ${line.lineNumber}` };
    }
    if (fault || hasDuplicateKey(line)) {
      return { seq, reason: `${FAULT_REASONS[fault ?? 'duplicateKey']}, line ${line.lineNumber}` };
    }
    prevHash = line.entry?.hash ?? '';
  }
  return undefined;
}

function isSkipped(lines: readonly Line[], line: Line, expectedSeq: number): boolean {
  return (
    (line.entry?.seq ?? 0) > expectedSeq && !lines.some(({ entry }) => entry?.seq === expectedSeq)
  );
}

/** lastEntry is the last readable entry. In a complete file, it is the export's own. */
function findFirstBreak(
  lines: readonly Line[],
  lastEntry: AuditEntry,
  hashEntry: HashEntry,
): ExportBreak | undefined {
  const { action, detail, hash, seq, firstSeq, entryCount, firstBrokenSeq } = lastEntry;

  if (action !== 'export' || typeof firstSeq !== 'number' || hash !== hashEntry(lastEntry)) {
    const assumedFirstSeq = lines[0]?.entry?.seq ?? Math.max(1, seq - lines.length + 1);
    const reason = 'the end is missing: the last line is not an export entry';
    return findFaultyLine(lines, assumedFirstSeq, hashEntry) ?? { seq: seq + 1, reason };
  }

  // Derived from seq, because editing firstSeq would otherwise hide the removal of older entries.
  const expectedFirstSeq = Math.max(1, seq - MAX_ENTRY_COUNT + 1);
  return selectFirstBreak(
    findFaultyLine(lines, expectedFirstSeq, hashEntry),
    firstBrokenSeq === undefined
      ? undefined
      : { seq: firstBrokenSeq, reason: `the phone reported "${detail}"` },
    firstSeq === expectedFirstSeq && entryCount === seq - firstSeq + 1
      ? undefined
      : { seq, reason: 'firstSeq or entryCount does not match the entries' },
  );
}

export function verifyExport(fileText: string, hashEntry: HashEntry): Verdict {
  const lineTexts = fileText.split(/\r\n|\r|\n/, MAX_LINE_COUNT + 1);
  if (lineTexts.length > MAX_LINE_COUNT) {
    return { refusal: `not an audit log export: it has more than ${MAX_LINE_COUNT} lines` };
  }
  // The search spares an unrelated file the cost of a failed parse on every line.
  const lines = fileText.includes('"prevHash"') ? parseLines(lineTexts) : [];
  const entries = lines.flatMap(({ entry }) => entry ?? []);
  const lastEntry = entries.at(-1);
  if (!lastEntry) {
    return { refusal: 'not an audit log export: expected JSON Lines, one audit entry a line' };
  }
  return { entries, lastEntry, firstBreak: findFirstBreak(lines, lastEntry, hashEntry) };
}
