import { screen } from '@testing-library/react-native';
import { verifyExport } from '../../../scripts/auditVerifier/verifyExport';
import { MS_PER_HOUR } from '../../../src/lib/time';
import { launchApp, renderApp } from '../../renderApp';
import { createTestEnvironment } from '../../testEnvironment';
import {
  activateRole,
  advanceTime,
  getButton,
  pressButton,
  setDeviceState,
} from '../../userActions';
import { appendEvents, editStoredEntry, hashEntry, parseJsonLines } from './auditFixtures';

let app;

const lockApp = () => setDeviceState(app.device, { clockOffsetMs: MS_PER_HOUR });

describe('exporting a non-empty log', () => {
  beforeEach(async () => {
    app = await renderApp();
    await activateRole('Global Reader', 'Fix "mail"\nfor 👩‍💻 \ud83d now');
    await pressButton('Audit log');
    await pressButton('Export');
  });

  test('opens the share sheet with a .jsonl file', () => {
    expect(app.device.getState().isShareSheetOpen).toBe(true);
    expect(app.device.sharedFiles[0].fileName).toMatch(/^audit-log-[0-9a-f]{8}-3\.jsonl$/);
  });

  test('writes every entry on a line of its own, with its hashes', () => {
    expect(parseJsonLines(app.device.sharedFiles[0].text)).toEqual(app.readAuditEntries());
  });

  test('ends with an export entry that counts itself and names the account', () => {
    const [signInEntry, , exportEntry] = parseJsonLines(app.device.sharedFiles[0].text);

    expect(exportEntry).toMatchObject({
      action: 'export',
      firstSeq: 1,
      entryCount: 3,
      userPrincipalName: signInEntry.userPrincipalName,
    });
  });

  test('produces a file that the verifier accepts', () => {
    expect(verifyExport(app.device.sharedFiles[0].text, hashEntry)).toMatchObject({
      lastEntry: { seq: 3 },
      firstBreak: undefined,
    });
  });

  test('deletes the file when the sheet closes', async () => {
    await setDeviceState(app.device, { isShareSheetOpen: false });

    expect(app.device.temporaryFiles.size).toBe(0);
  });

  test('deletes the file when the app locks', async () => {
    await lockApp();

    expect(app.device.temporaryFiles.size).toBe(0);
  });

  test('can be repeated when the sheet never reports that it closed', async () => {
    await pressButton('Export');

    expect(app.device.sharedFiles).toHaveLength(2);
  });
});

test('a broken chain is exported with its altered entry', async () => {
  app = await renderApp();
  editStoredEntry(app.device, 1, { detail: 'altered' });

  await pressButton('Audit log');
  await pressButton('Export');

  expect(parseJsonLines(app.device.sharedFiles[0].text)).toMatchObject([
    { detail: 'altered' },
    { detail: 'broken: edited', firstBrokenSeq: 1 },
  ]);
});

test('the log can be exported while signed out', async () => {
  app = await createTestEnvironment({ installation: 'configured' });
  await appendEvents(app.services.auditLog, 2);
  await launchApp(app.device);

  await pressButton('Audit log');
  await pressButton('Export');

  expect(parseJsonLines(app.device.sharedFiles[0].text)).toHaveLength(3);
});

describe('a file that cannot be written', () => {
  beforeEach(async () => {
    app = await renderApp({ deviceState: { failsFileWrites: true } });
    await pressButton('Audit log');
    await pressButton('Export');
  });

  test('is reported with its cause', () => {
    expect(screen.getByText(/^The file couldn’t be saved/)).toBeVisible();
  });

  test('is recorded as a failed export', () => {
    expect(app.readAuditEntries().at(-1)).toMatchObject({
      action: 'export',
      result: 'failure',
      detail: 'fileNotWritten',
    });
  });

  test('can be tried again', async () => {
    await setDeviceState(app.device, { failsFileWrites: false });

    await pressButton('Try again');

    expect(app.device.sharedFiles).toHaveLength(1);
  });
});

describe('locking while a long log is being exported', () => {
  beforeEach(async () => {
    app = await createTestEnvironment();
    await appendEvents(app.services.auditLog, 3000);
    await launchApp(app.device);
    await pressButton('Audit log');
    await pressButton('Export');
    while (app.device.temporaryFiles.size === 0) {
      await advanceTime(1);
    }
    await lockApp();
    await advanceTime(100);
  });

  test('opens no share sheet', () => {
    expect(app.device.sharedFiles).toEqual([]);
  });

  test('leaves no file', () => {
    expect(app.device.temporaryFiles.size).toBe(0);
  });

  test('offers another attempt after the unlock', async () => {
    await pressButton('Unlock');

    expect(getButton('Try again')).toBeVisible();
  });
});
