import sortBy from 'lodash/sortBy';
import { createFakePlatform } from '../../../dev/platform/createFakePlatform';
import { findRole, getCurrentAccount } from '../../../dev/prepareInstallation';
import { createServices } from '../../../src/app/createServices';

export const FORBIDDEN_ACTIVATION = { bodyIncludes: 'selfActivate', response: { status: 403 } };

/** Longer than a renewal with all of its retries. */
export const SETTLE_TIME_MS = 180_000;

export function listHeldRoleNames({ cloud }) {
  return cloud.listHeldRoles().map(({ name }) => name);
}

export function listWriteActions({ listWrites }) {
  return listWrites().map(({ action }) => action);
}

/** Changes a role's policy and eligibility in the tenant, without the app's knowledge. */
export function updateTenantRole({ cloud }, roleName, changes) {
  const role = cloud.getTenant().roles.find(({ name }) => name === roleName);
  Object.assign(role, changes, { policy: { ...role.policy, ...changes } });
}

function listNotifications({ device }) {
  const wallTimeMs = Date.now() + device.getState().wallClockSkewMs;
  return sortBy([...device.notifications.values()], 'wallTimeMs').map((notification) => ({
    ...notification,
    isDelivered: notification.wallTimeMs <= wallTimeMs,
    delayMinutes: Math.round((notification.wallTimeMs - wallTimeMs) / 60_000),
  }));
}

export function listScheduledNotifications(environment) {
  return listNotifications(environment).filter(({ isDelivered }) => !isDelivered);
}

export function listDeliveredTitles(environment) {
  return listNotifications(environment)
    .filter(({ isDelivered }) => isDelivered)
    .map(({ title }) => title);
}

/** Submits a command without a UI, and runs it until it finishes or waits for a timer. */
async function startCommand({ services }, roleName, fields) {
  const account = getCurrentAccount(services);
  const command = { role: findRole(account, roleName), ...fields };
  void account.writePath.submitCommands({ commands: [{ writer: account.writer, command }] });
  await jest.advanceTimersByTimeAsync(0);
}

export function startActivation(environment, roleName) {
  const details = { durationMinutes: 60, justification: 'Patch rollout' };
  return startCommand(environment, roleName, { action: 'activate', details });
}

export function startDeactivation(environment, roleName) {
  return startCommand(environment, roleName, { action: 'deactivate' });
}

export function startRenewal(environment, roleName) {
  const { lockService, reminderService } = environment.services;
  return startCommand(environment, roleName, {
    action: 'renew',
    details: { durationMinutes: 120, justification: 'Mail flow incident' },
    isAppLocked: lockService.isLocked,
    scheduleWarning: reminderService.syncNotifications,
  });
}

export async function runRenewal(environment, roleName) {
  await startRenewal(environment, roleName);
  await jest.advanceTimersByTimeAsync(SETTLE_TIME_MS);
}

export async function relaunchServices(environment) {
  environment.services = await createServices(createFakePlatform(environment.device));
  await jest.advanceTimersByTimeAsync(0);
}
