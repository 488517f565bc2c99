import { toAuditActor, type AuditEvent } from '../../src/audit/auditEntry';
import { getEntryKey } from '../../src/audit/auditLog';
import { DEMO_AUDIT_EVENTS } from '../../src/demo/demoAuditLog';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../../src/lib/time';
import { getCurrentAccount, submitActivation } from '../prepareInstallation';
import { advanceClocks, type Scenario, type Scenarios } from './scenario';
import { pressButton, pressControl, waitForText } from './userActions';

type Arrangement = Parameters<NonNullable<Scenario['arrange']>>[0];

const ALTERED_SEQ = 8;
const LONG_LOG_ENTRY_COUNT = 1274;

function appendEvent({ services }: Arrangement, event: AuditEvent): Promise<boolean> {
  const actor = toAuditActor(getCurrentAccount(services).account);
  return services.auditLog.appendEvent({ ...event, ...actor });
}

/** Records the sample events over the next 24 hours. */
async function recordDay(arrangement: Arrangement): Promise<void> {
  let remainingMs = MS_PER_DAY;
  for (const { ageMinutes, ...event } of DEMO_AUDIT_EVENTS) {
    await advanceClocks(arrangement, remainingMs - ageMinutes * MS_PER_MINUTE);
    remainingMs = ageMinutes * MS_PER_MINUTE;
    await appendEvent(arrangement, event);
  }
  await advanceClocks(arrangement, remainingMs);
}

async function recordLongLog(arrangement: Arrangement): Promise<void> {
  for (let index = 0; index < LONG_LOG_ENTRY_COUNT; index += 1) {
    await appendEvent(arrangement, { action: 'signIn', result: 'success', detail: 'interactive' });
  }
  await recordDay(arrangement);
}

async function recordAlteredDay(arrangement: Arrangement): Promise<void> {
  await recordDay(arrangement);
  const entry = arrangement.services.auditLog.readEntry(ALTERED_SEQ);
  const alteredJson = JSON.stringify({ ...entry, roleName: 'Global Reader' });
  arrangement.device.storageFile?.values.set(getEntryKey(ALTERED_SEQ), alteredJson);
}

function deleteAuditData({ device }: Arrangement): void {
  for (const values of [device.keychain, device.storageFile?.values]) {
    const auditKeys = [...(values?.keys() ?? [])].filter((key) => key.startsWith('audit'));
    auditKeys.forEach((key) => values?.delete(key));
  }
}

/** Opens the audit log, and then presses each button in turn. */
async function openAuditLog(...buttonNames: (string | RegExp)[]): Promise<void> {
  for (const buttonName of ['Audit log', ...buttonNames]) {
    await pressButton(buttonName);
  }
}

async function showFailures(): Promise<void> {
  await openAuditLog();
  await pressControl('radio', 'Failures');
}

export const SCENARIOS: Scenarios = {
  'audit-verifying': {
    arrange: recordLongLog,
    async act({ device }) {
      await waitForText(/^Eligible/);
      // Timers do not fire in the background, so verification stops after its first batch.
      device.setState({ appState: 'background' });
      await openAuditLog();
      // Setting the clock back postpones the next batch's timer by an hour.
      const clockOffsetMs = device.getState().clockOffsetMs - MS_PER_HOUR;
      device.setState({ appState: 'active', clockOffsetMs });
    },
  },
  'audit-verified': {
    arrange: recordLongLog,
    act: () => openAuditLog().then(() => waitForText('Verified')),
  },
  'audit-verified-explanation': { arrange: recordDay, act: () => openAuditLog(/^Verified/) },
  'audit-broken': { arrange: recordAlteredDay, act: () => openAuditLog() },
  'audit-broken-explanation': { arrange: recordAlteredDay, act: () => openAuditLog(/^Broken at/) },
  'audit-broken-entry': { arrange: recordAlteredDay, act: () => openAuditLog(/broken here$/) },
  'audit-empty': { arrange: deleteAuditData, act: () => openAuditLog() },
  'audit-entry-detail': {
    arrange: ({ services }) =>
      submitActivation(getCurrentAccount(services), 'Exchange Administrator', {
        justification: 'Tracing delayed mail for the finance team',
        ticketNumber: 'CHG1042',
        ticketSystem: 'ServiceDesk',
      }),
    act: () => openAuditLog(/^Activated/),
  },
  'audit-filtered': {
    async arrange(arrangement) {
      const result = 'failure';
      await appendEvent(arrangement, { action: 'signIn', result, detail: 'conditionalAccess' });
      await appendEvent(arrangement, { action: 'securityWarning', result, detail: 'debugger' });
      await recordDay(arrangement);
      const roleName = 'Global Administrator';
      await appendEvent(arrangement, { action: 'activate', result, detail: 'denied', roleName });
    },
    act: showFailures,
  },
  'audit-filtered-empty': { act: showFailures },
  'audit-export-failed': {
    deviceState: { failsFileWrites: true },
    arrange: recordDay,
    act: () => openAuditLog('Export').then(() => waitForText('Export failed')),
  },
  'audit-demo': {
    installation: 'fresh',
    act: () => pressButton('Try demo').then(() => openAuditLog()),
  },
};
