import range from 'lodash/range';
import {
  appendEvents,
  copyLog,
  createLog,
  launchAuditLog,
  listEntryKeys,
  SAMPLE_EVENT,
  verifyLog,
} from './auditFixtures';

/** Starts operation, and kills the app after its writeCount-th write. Returns the next launch's log. */
async function crashAfterWrite(device, writeCount, operation) {
  let remainingWriteCount = writeCount;
  device.onWrite = () => {
    remainingWriteCount -= 1;
    if (remainingWriteCount === 0) {
      device.killApp();
    }
  };
  void operation();
  await jest.runAllTimersAsync();
  expect(remainingWriteCount).toBe(0);
  device.onWrite = undefined;
  return launchAuditLog(device);
}

describe.each([
  ['the first append', 0, 5],
  ['a later append', 5, 3],
  ['an append that trims', 10_000, 4],
])('%s', (_, entryCount, totalWriteCount) => {
  const writeCounts = range(1, totalWriteCount + 1);
  let sourceLog;
  let device;
  let appendEvent;

  beforeAll(async () => {
    sourceLog = await createLog(entryCount);
  });

  beforeEach(async () => {
    const log = await copyLog(sourceLog.device);
    device = log.device;
    appendEvent = () => log.auditLog.appendEvent(SAMPLE_EVENT);
  });

  test(`takes ${totalWriteCount} writes`, async () => {
    device.onWrite = jest.fn();

    await appendEvent();

    expect(device.onWrite).toHaveBeenCalledTimes(totalWriteCount);
  });

  test.each(writeCounts)('stopped after write %i leaves a chain that verifies', async (count) => {
    const auditLog = await crashAfterWrite(device, count, appendEvent);

    expect(await verifyLog(auditLog)).toBeUndefined();
  });

  test.each(writeCounts)('stopped after write %i still verifies after appends', async (count) => {
    await appendEvents(await crashAfterWrite(device, count, appendEvent), 2);

    expect(await verifyLog(await launchAuditLog(device))).toBeUndefined();
  });

  test.each(writeCounts)('stopped after write %i leaves no surplus entry', async (count) => {
    await appendEvents(await crashAfterWrite(device, count, appendEvent), 1);

    expect(listEntryKeys(device).length).toBeLessThanOrEqual(Math.min(entryCount + 2, 10_000));
  });

  test.each(writeCounts)('stopped after write %i is not taken for a reset', async (count) => {
    const auditLog = await crashAfterWrite(device, count, appendEvent);

    expect(auditLog.checkpointStore.getState().previousChain).toBeUndefined();
  });
});

test.each(range(1, 8))('a reset stopped after write %i is recorded once', async (count) => {
  const { device, auditLog: previousLog } = await createLog(5);
  const previousLastHash = previousLog.readEntry(5).hash;
  device.storageFile = undefined;

  const auditLog = await crashAfterWrite(device, count, () => launchAuditLog(device));

  expect(auditLog.readEntry(auditLog.getLastSeq())).toMatchObject({ seq: 1, previousLastHash });
  expect(await verifyLog(auditLog)).toBeUndefined();
});
