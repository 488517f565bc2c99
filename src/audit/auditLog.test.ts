import {
  appendEvents,
  createLog,
  launchAuditLog,
  SAMPLE_EVENT,
  verifyLog,
} from '../../test/acceptance/audit/auditFixtures';
import { getEntryKey } from './auditLog';

test('the first entry has seq 1 and a prevHash of 64 zeros', async () => {
  const { auditLog } = await createLog(1);

  expect(auditLog.readEntry(1)).toMatchObject({ seq: 1, prevHash: '0'.repeat(64) });
});

test('an undefined field is omitted', async () => {
  const { device, auditLog } = await createLog(0);

  await auditLog.appendEvent({ ...SAMPLE_EVENT, ticketNumber: undefined });

  expect(device.storageFile.values.get(getEntryKey(1))).not.toContain('ticketNumber');
});

test('concurrent appends are chained in call order', async () => {
  const { auditLog } = await createLog(0);

  await Promise.all(
    ['a', 'b', 'c'].map((detail) => auditLog.appendEvent({ ...SAMPLE_EVENT, detail })),
  );

  expect([1, 2, 3].map((seq) => auditLog.readEntry(seq).detail)).toEqual(['a', 'b', 'c']);
  expect(await verifyLog(auditLog)).toBeUndefined();
});

describe.each(['failsStorageWrites', 'failsKeychainWrites'])('an append while %s', (faultName) => {
  let device;
  let auditLog;
  let onWriteFailure;
  let isWritten;

  beforeEach(async () => {
    ({ device } = await createLog(2));
    onWriteFailure = jest.fn();
    auditLog = await launchAuditLog(device, onWriteFailure);
    device.setState({ [faultName]: true });
    isWritten = await auditLog.appendEvent(SAMPLE_EVENT);
    device.setState({ [faultName]: false });
  });

  test('reports the failure', () => {
    expect(isWritten).toBe(false);
    expect(onWriteFailure).toHaveBeenCalledTimes(1);
  });

  test('leaves a chain that verifies after a relaunch', async () => {
    expect(await verifyLog(await launchAuditLog(device))).toBeUndefined();
  });

  test('leaves no gap before the next entry', async () => {
    await appendEvents(auditLog, 1);

    expect(auditLog.readEntry(3).prevHash).toBe(auditLog.readEntry(2).hash);
  });
});

describe('a new storage file with the old keychain', () => {
  let device;
  let previousEntry;

  beforeEach(async () => {
    const log = await createLog(5);
    device = log.device;
    previousEntry = log.auditLog.readEntry(5);
    device.storageFile = undefined;
  });

  test('starts with a chainReset entry that names the end of the previous chain', async () => {
    expect((await launchAuditLog(device)).readEntry(1)).toMatchObject({
      action: 'chainReset',
      previousChainId: previousEntry.chainId,
      previousLastSeq: 5,
      previousLastHash: previousEntry.hash,
    });
  });

  test('gets a new chainId', async () => {
    expect((await launchAuditLog(device)).readEntry(1).chainId).not.toBe(previousEntry.chainId);
  });

  test('writes chainReset with the next append if the launch could not', async () => {
    device.setState({ failsKeychainWrites: true });
    const auditLog = await launchAuditLog(device);
    device.setState({ failsKeychainWrites: false });

    await appendEvents(auditLog, 1);

    expect([1, 2].map((seq) => auditLog.readEntry(seq).action)).toEqual(['chainReset', 'activate']);
  });
});

test.each([
  [['pending', 'pending'], 1],
  [['pending', 'success'], 2],
  [['pending', 'success', 'failure'], 2],
  [['success', 'success'], 1],
  [['success', 'pending'], 1],
])('appendRequestEvent with the results %j writes %i entries', async (results, expectedCount) => {
  const { auditLog } = await createLog(0);

  for (const result of results) {
    await auditLog.appendRequestEvent({ ...SAMPLE_EVENT, localId: 'request-1', result }, 0);
  }

  expect(auditLog.getLastSeq()).toBe(expectedCount);
});
