import { activateRole, advanceTime, pressButton, selectSegment } from '../../userActions';

export const ROLE_NAME = 'Global Reader';
export const ACTIVATE_BUTTON = /^Activate Global Reader/;
/** The longest delay between two polls. */
export const POLL_INTERVAL_MS = 30_000;
/** The two minutes after which a missing request fails, plus the polls on either side. */
export const CONCLUSION_DELAY_MS = 180_000;

export function listAuditResults({ readAuditEntries }, action) {
  return readAuditEntries()
    .filter((entry) => entry.action === action)
    .map(({ result }) => result);
}

export function failNextWrite({ cloud }, fault) {
  cloud.addFault({ method: 'POST', urlIncludes: '/v1.0/', count: 1, ...fault });
}

/** Activates ROLE_NAME through fault, dismisses the error after waitMs, and opens Active. */
export async function activateWithFault(app, fault, waitMs = 0) {
  failNextWrite(app, fault);
  await activateRole(ROLE_NAME);
  await advanceTime(waitMs);
  await pressButton(/^Dismiss/);
  await selectSegment('Active');
}
