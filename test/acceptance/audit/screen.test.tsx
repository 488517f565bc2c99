import { screen } from '@testing-library/react-native';
import { SAMPLE_CLIENT_ID, SAMPLE_DOMAIN } from '../../../dev/fakeTenant/sampleTenant';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../../src/lib/time';
import { launchApp, renderApp } from '../../renderApp';
import { createTestEnvironment } from '../../testEnvironment';
import { advanceTime, getButton, pressButton, pressControl } from '../../userActions';
import { appendEvents, editStoredEntry, listEntryKeys, SAMPLE_EVENT } from './auditFixtures';

const MANAGED_IDS = { ClientId: SAMPLE_CLIENT_ID, TenantId: SAMPLE_DOMAIN };

/** arrange starts from a log with one entry, the sign-in. */
async function openAuditLog(arrange) {
  const environment = await createTestEnvironment();
  await arrange({ device: environment.device, auditLog: environment.services.auditLog });
  await launchApp(environment.device);
  await pressButton('Audit log');
  return environment;
}

function listRowTitles() {
  return screen
    .queryAllByRole('button', { name: /, \d\d:\d\d/ })
    .map(({ props }) => (props['aria-label'] ?? props.accessibilityLabel).split(', ')[0]);
}

test('an intact log reads Verified', async () => {
  await openAuditLog(({ auditLog }) => appendEvents(auditLog, 4));

  expect(getButton('Verified. All 5 entries are intact')).toBeVisible();
});

describe('five entries, with entry 3 altered in storage', () => {
  beforeEach(() =>
    openAuditLog(async ({ device, auditLog }) => {
      await appendEvents(auditLog, 4);
      editStoredEntry(device, 3);
    }),
  );

  test('the badge reads Broken at #3', () => {
    expect(screen.getByText('Broken at #3')).toBeVisible();
  });

  test('the badge opens advice on what to do', async () => {
    await pressButton(/^Broken at #3/);

    expect(screen.getByText('Tell your security team')).toBeVisible();
  });

  test('the marked row is entry 3', async () => {
    await pressButton(/the log is broken here$/);

    expect(screen.getByRole('heading', { name: 'Entry #3' })).toBeVisible();
  });
});

test('a wiped log reads Broken instead of empty', async () => {
  await openAuditLog(({ device }) =>
    listEntryKeys(device).forEach((key) => device.storageFile.values.delete(key)),
  );

  expect(screen.getByText('Broken at #1')).toBeVisible();
});

test('an entry altered to an unknown action is still listed', async () => {
  await openAuditLog(({ device }) => editStoredEntry(device, 1, { action: 'constructor' }));

  expect(listRowTitles()).toEqual(['Unknown action']);
});

test('a log that replaced another says so', async () => {
  const { device } = await createTestEnvironment({ deviceState: { managedConfig: MANAGED_IDS } });
  device.storageFile = undefined;
  await launchApp(device);

  await pressButton('Audit log');
  await pressButton(/^Verified/);

  expect(screen.getByText('This log replaced an earlier one')).toBeVisible();
});

test('entries are grouped by day, newest first', async () => {
  await openAuditLog(async ({ device, auditLog }) => {
    for (const dayCount of [1, 2, 2]) {
      device.setState({ isOnline: false, clockOffsetMs: dayCount * MS_PER_DAY });
      await appendEvents(auditLog, 1);
    }
  });

  const headings = screen.getAllByRole('heading').map(({ props }) => props.children);
  expect(headings).toEqual(['Audit log', 'Today', 'Yesterday', '11 Jan 2027']);
});

describe('a long log', () => {
  beforeEach(() => openAuditLog(({ auditLog }) => appendEvents(auditLog, 2999)));

  test('shows its first rows while verification runs', () => {
    expect(screen.getByText('Verifying…')).toBeVisible();
    expect(listRowTitles()[0]).toBe('Activated');
  });

  test('then reads Verified', async () => {
    await advanceTime(20);

    expect(screen.getByText('All 3,000 entries are intact')).toBeVisible();
  });

  test('is filtered down to its oldest entry', async () => {
    await pressControl('radio', 'Security');
    await advanceTime(20);

    expect(listRowTitles()).toEqual(['Signed in']);
  });
});

describe('filters', () => {
  beforeEach(() =>
    openAuditLog(async ({ auditLog }) => {
      const result = 'failure';
      await auditLog.appendEvent(SAMPLE_EVENT);
      await auditLog.appendEvent({ ...SAMPLE_EVENT, result, detail: 'denied' });
      await auditLog.appendEvent({ action: 'unlockFail', result, detail: 'failed: unlock' });
    }),
  );

  test.each([
    ['All', ['Face ID failed', 'Activation failed', 'Activated', 'Signed in']],
    ['Roles', ['Activation failed', 'Activated']],
    ['Security', ['Face ID failed', 'Signed in']],
    ['Failures', ['Face ID failed', 'Activation failed']],
  ])('%s lists %j', async (filterName, expectedTitles) => {
    await pressControl('radio', filterName);

    expect(listRowTitles()).toEqual(expectedTitles);
  });

  test('the choice survives the lock', async () => {
    await pressControl('radio', 'Roles');

    await advanceTime(31 * MS_PER_MINUTE);
    await pressButton('Unlock');

    expect(screen.getByRole('radio', { name: 'Roles' })).toBeChecked();
  });
});

test.each(['justification', 'requestId', 'userPrincipalName', 'timestamp', 'hash', 'prevHash'])(
  'the entry detail shows %s',
  async (fieldName) => {
    const { readAuditEntries } = await openAuditLog(({ auditLog }) =>
      auditLog.appendEvent({ ...SAMPLE_EVENT, justification: 'Patch rollout', requestId: 'id-1' }),
    );

    await pressButton(/^Activated/);

    expect(screen.getByText(readAuditEntries().at(-1)[fieldName])).toBeVisible();
  },
);

describe('demo mode', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ installation: 'fresh' });
    await pressButton('Try demo');
    await pressButton('Audit log');
  });

  test('shows a sample chain that verifies', () => {
    expect(getButton('Verified. All 9 entries are intact')).toBeVisible();
  });

  test('explains why it does not export', async () => {
    await pressButton('Export');

    expect(screen.getByText('This is a sample log')).toBeVisible();
    expect(app.device.sharedFiles).toEqual([]);
  });
});
