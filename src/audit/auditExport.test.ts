import fc from 'fast-check';
import { verifyExport } from '../../scripts/auditVerifier/verifyExport';
import {
  createLog,
  exportText,
  hashEntry,
  launchAuditLog,
  SAMPLE_EVENT,
  startExport,
} from '../../test/acceptance/audit/auditFixtures';

const ANY_LINE_BREAK = /[\n\v\f\r\u0085\u2028\u2029]/;
const TEXT_FRAGMENTS = [...'a"\\:{}\n\r\t\v\0\u0085\u2028\u2029\ufeffé🔑', '\ud83d', '\udd11'];

test('any justification stays text on one line, and verifies', async () => {
  const justifications = fc.string({ unit: fc.constantFrom(...TEXT_FRAGMENTS) });

  await fc.assert(
    fc.asyncProperty(justifications, async (justification) => {
      const log = await createLog(0);
      await log.auditLog.appendEvent({ ...SAMPLE_EVENT, justification });

      const text = await exportText(log);

      expect(text.trimEnd().split(ANY_LINE_BREAK)).toHaveLength(2);
      expect(verifyExport(text, hashEntry)).toMatchObject({
        entries: [{ justification: justification.toWellFormed() }, { detail: 'verified' }],
        firstBreak: undefined,
      });
    }),
    { seed: 1, numRuns: 100 },
  );
});

test('a launch deletes the file of an interrupted export', async () => {
  const { device, auditLog } = await createLog(1);
  void startExport(auditLog);
  await jest.runAllTimersAsync();
  expect(device.temporaryFiles.size).toBe(1);

  await launchAuditLog(device);
  await jest.runAllTimersAsync();

  expect(device.temporaryFiles.size).toBe(0);
});

test('an abort closes an open share sheet', async () => {
  const { device, auditLog } = await createLog(1);
  const abortController = new AbortController();
  const result = startExport(auditLog, { signal: abortController.signal });
  await jest.runAllTimersAsync();

  abortController.abort();

  expect(await result).toBeUndefined();
  expect(device.getState().isShareSheetOpen).toBe(false);
});

test('nothing is shared when confirmShare refuses', async () => {
  const { device, auditLog } = await createLog(1);

  expect(await startExport(auditLog, { confirmShare: () => false })).toBe('cancelled');
  expect(device.sharedFiles).toEqual([]);
});

test('nothing is shared when the export entry cannot be written', async () => {
  const { device, auditLog } = await createLog(1);
  device.setState({ failsStorageWrites: true });

  expect(await startExport(auditLog)).toBe('notRecorded');
  expect(device.sharedFiles).toEqual([]);
});
