import { verifyExport } from '../../../scripts/auditVerifier/verifyExport';
import {
  appendEvents,
  copyLog,
  createLog,
  editStoredEntry,
  exportText,
  hashEntry,
  launchAuditLog,
  listEntryKeys,
  startExport,
  verifyLog,
} from './auditFixtures';

let fullLog;
let device;
let auditLog;

beforeAll(async () => {
  fullLog = await createLog(10_000);
});

beforeEach(async () => {
  ({ device, auditLog } = await copyLog(fullLog.device));
});

test('keeps the newest 10,000 entries', async () => {
  await appendEvents(auditLog, 3);

  expect(listEntryKeys(device)).toHaveLength(10_000);
  expect(auditLog.checkpointStore.getState()).toMatchObject({ firstSeq: 4, lastSeq: 10_003 });
});

test('a trimmed chain verifies', async () => {
  await appendEvents(auditLog, 3);

  expect(await verifyLog(auditLog)).toBeUndefined();
});

test('verification yields to timers before it finishes', async () => {
  const onFinished = jest.fn();

  void auditLog.verifyChain().then(onFinished);
  await jest.advanceTimersToNextTimerAsync();

  expect(onFinished).not.toHaveBeenCalled();
});

test('trimming that overtakes a verification raises no false alarm', async () => {
  const verification = auditLog.verifyChain();

  await appendEvents(auditLog, 600);
  await jest.runAllTimersAsync();

  expect(await verification).toBeUndefined();
});

test('the append after a verification deletes the entries that were kept for it', async () => {
  void auditLog.verifyChain();
  await appendEvents(auditLog, 3);
  await jest.runAllTimersAsync();

  await appendEvents(auditLog, 1);

  expect(listEntryKeys(device)).toHaveLength(10_000);
});

test('trimming that overtakes an export leaves its file complete', async () => {
  void startExport(auditLog);
  while (device.temporaryFiles.size === 0) {
    await jest.advanceTimersToNextTimerAsync();
  }

  await appendEvents(auditLog, 1500);
  await jest.runAllTimersAsync();

  const { entries, firstBreak } = verifyExport(device.sharedFiles[0].text, hashEntry);
  expect({ entryCount: entries.length, firstBreak }).toEqual({ entryCount: 10_000 });
});

describe('an altered entry that is trimmed before any verification', () => {
  beforeEach(async () => {
    editStoredEntry(device, 2);
    await appendEvents(auditLog, 5);
    auditLog = await launchAuditLog(device);
  });

  test('still breaks the chain', async () => {
    expect(await verifyLog(auditLog)).toEqual({ seq: 2, cause: 'edited' });
  });

  test('still breaks an export', async () => {
    const text = await exportText({ device, auditLog });

    expect(verifyExport(text, hashEntry).firstBreak).toEqual({
      seq: 2,
      reason: 'the phone reported "broken: edited"',
    });
  });
});
