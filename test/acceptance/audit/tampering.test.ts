import { verifyExport } from '../../../scripts/auditVerifier/verifyExport';
import { getEntryKey } from '../../../src/audit/auditLog';
import { GENESIS_HASH } from '../../../src/audit/hashChain';
import {
  appendEvents,
  createLog,
  editStoredEntry,
  exportText,
  formatJsonLines,
  hashEntry,
  launchAuditLog,
  listEntryKeys,
  parseJsonLines,
  verifyLog,
} from './auditFixtures';

const editEntry = (entry) => ({ ...entry, roleName: 'Global Reader' });
const rehashEntry = (entry) => ({ ...entry, hash: hashEntry(entry) });
const forgeNextEntry = (entry) =>
  rehashEntry({ ...editEntry(entry), seq: entry.seq + 1, prevHash: entry.hash });

function rewriteChain(entries) {
  let previousEntry = { ...entries[0], seq: 0, hash: GENESIS_HASH };
  return entries.map(() => (previousEntry = forgeNextEntry(previousEntry)));
}

/** Each change maps five entries to their replacements. undefined leaves a position empty. */
const CHANGES = [
  ['editing an entry', 3, 'edited', (entries) => entries.with(2, editEntry(entries[2]))],
  [
    'editing and rehashing an entry',
    4,
    'unlinked',
    (entries) => entries.with(2, rehashEntry(editEntry(entries[2]))),
  ],
  ['adding a field', 3, 'edited', (entries) => entries.with(2, { ...entries[2], note: 'x' })],
  ['replacing an entry with other JSON', 3, 'unreadable', (entries) => entries.with(2, [])],
  ['deleting an entry', 3, 'missing', (entries) => entries.with(2, undefined)],
  [
    'reordering two entries',
    2,
    'outOfOrder',
    (entries) => entries.with(1, entries[2]).with(2, entries[1]),
  ],
  [
    'inserting an entry',
    4,
    'outOfOrder',
    (entries) => entries.toSpliced(2, 0, forgeNextEntry(entries[1])),
  ],
  [
    'inserting an entry at the end',
    6,
    'inserted',
    (entries) => [...entries, forgeNextEntry(entries[4])],
  ],
  ['cutting the start', 1, 'missing', (entries) => entries.fill(undefined, 0, 2)],
  ['cutting the end', 4, 'missing', (entries) => entries.slice(0, 3)],
  ['wiping the log', 1, 'missing', () => []],
  ['rewriting the log with fresh hashes', 5, 'rewritten', rewriteChain],
];

function changeStoredEntries(device, applyChange) {
  const { values } = device.storageFile;
  const keys = listEntryKeys(device);
  const changedEntries = applyChange(keys.map((key) => JSON.parse(values.get(key))));
  keys.forEach((key) => values.delete(key));
  for (const [index, entry] of changedEntries.entries()) {
    if (entry) {
      values.set(getEntryKey(index + 1), JSON.stringify(entry));
    }
  }
}

describe.each(CHANGES)('%s in storage', (_, seq, cause, applyChange) => {
  let device;
  let auditLog;

  beforeEach(async () => {
    ({ device } = await createLog(5));
    changeStoredEntries(device, applyChange);
    auditLog = await launchAuditLog(device);
  });

  test(`breaks the chain at #${seq}`, async () => {
    expect(await verifyLog(auditLog)).toEqual({ seq, cause });
  });

  test('is still detected after further appends and a relaunch', async () => {
    await appendEvents(auditLog, 7);

    expect(await verifyLog(await launchAuditLog(device))).toBeDefined();
  });

  test(`breaks a later export at #${seq}`, async () => {
    const text = await exportText({ device, auditLog });

    expect(verifyExport(text, hashEntry).firstBreak.seq).toBe(seq);
  });
});

test.each(CHANGES)('%s in an exported file is detected', async (_, _seq, _cause, applyChange) => {
  const entries = parseJsonLines(await exportText(await createLog(5)));
  const changedEntries = [...applyChange(entries.slice(0, 5)).filter(Boolean), entries[5]];

  expect(verifyExport(formatJsonLines(changedEntries), hashEntry).firstBreak).toBeDefined();
});

test('an untouched log verifies', async () => {
  const { auditLog } = await createLog(5);

  expect(await verifyLog(auditLog)).toBeUndefined();
});

test('undoing a detected change does not clear the break', async () => {
  const { device, auditLog } = await createLog(5);
  const { roleName } = auditLog.readEntry(3);
  editStoredEntry(device, 3);
  await verifyLog(auditLog);

  editStoredEntry(device, 3, { roleName });

  expect(await verifyLog(await launchAuditLog(device))).toEqual({ seq: 3, cause: 'edited' });
});

test.each([
  ['a lone surrogate', { roleName: '\ud83d' }],
  ['an invalid timestamp', { timestamp: 'never' }],
  ['an object as a value', { roleName: {} }],
])('a stored entry with %s is unreadable', async (_, changes) => {
  const { device, auditLog } = await createLog(5);

  editStoredEntry(device, 3, changes);

  expect(await verifyLog(auditLog)).toEqual({ seq: 3, cause: 'unreadable' });
});

describe('deleting the checkpoint', () => {
  let auditLog;

  beforeEach(async () => {
    const { device } = await createLog(5);
    device.keychain.delete('auditCheckpoint.a');
    device.keychain.delete('auditCheckpoint.b');
    await appendEvents(await launchAuditLog(device), 1);
    auditLog = await launchAuditLog(device);
  });

  test('breaks the chain', async () => {
    expect(await verifyLog(auditLog)).toEqual({ seq: 1, cause: 'checkpointMissing' });
  });

  test('does not restart seq', () => {
    expect(auditLog.getLastSeq()).toBe(6);
  });
});
