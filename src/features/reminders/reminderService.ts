import noop from 'lodash/noop';
import { createStore } from 'zustand/vanilla';
import { createRequiredContext } from '../../lib/createRequiredContext';
import { memoizeByOwner } from '../../lib/memoizeByOwner';
import type { ReadonlyStore } from '../../lib/store';
import { createTaskQueue } from '../../lib/taskQueue';
import type { LocalNotification, NotificationPermission, Unsubscribe } from '../../platform/device';
import { subscribeToForeground } from '../../platform/subscribeToForeground';
import { CACHE_KEY_PREFIX } from '../../roleRequests/catalog/roleLists';
import type { AccountServices } from '../../session/accountServices';
import type { CoreServices } from '../../session/coreServices';
import { subscribeToAllCards } from '../../session/subscribeToAllCards';
import { createPersistedStore } from '../../storage/jsonStorage';
import { createNotificationSync } from './notificationSync';
import { planReminders } from './planReminders';

/** Derives the scheduled notifications from every account's state, whenever that changes. */
export interface ReminderService {
  permissionStore: ReadonlyStore<{ permission?: NotificationPermission }>;
  /** Prompts the first time only. */
  requestPermission(): Promise<NotificationPermission>;
  /** Resolves once the notifications match the current state. */
  syncNotifications(): Promise<void>;
  setExpiryReminders(account: AccountServices, remindsBeforeExpiry: boolean): void;
  addDeactivationReminder(account: AccountServices, roleKey: string, serverTimeMs: number): void;
  /** organisationId is the one whose reminder was tapped. It may have been removed since. */
  subscribeToTaps(listener: (organisationId: string | undefined) => void): Unsubscribe;
}

export const [ReminderContext, useReminderService] =
  createRequiredContext<ReminderService>('Reminders');

const ID_SEPARATOR = '/';

export const getReminderSettingStore = memoizeByOwner(({ storage }: AccountServices) =>
  createPersistedStore(storage, 'reminderSettings', { remindsBeforeExpiry: true }),
);

const getDeactivationTimeStore = memoizeByOwner(({ storage }: AccountServices) =>
  createPersistedStore<Record<string, number>>(
    storage,
    `${CACHE_KEY_PREFIX}deactivationReminders`,
    {},
  ),
);

export function createReminderService({ platform, sessionManager }: CoreServices): ReminderService {
  const { clock, lifecycle, notificationScheduler } = platform;
  const permissionStore = createStore<{ permission?: NotificationPermission }>(() => ({}));
  let applyNotifications = createNotificationSync(platform);
  const enqueueSync = createTaskQueue();
  let queuedSync: Promise<void> | undefined;

  function planNotifications(
    ownerId: string,
    account: AccountServices | undefined,
  ): LocalNotification[] {
    if (!account) {
      return [];
    }
    const skewMs = account.serverClock.getTimeMs() - clock.getWallTimeMs();
    return planReminders({
      ...getReminderSettingStore(account).getState(),
      cards: account.cardStore.getState(),
      requests: account.requestStore.getState().requests,
      deactivationTimesByRoleKey: getDeactivationTimeStore(account).getState(),
    }).map(({ key, title, body, serverTimeMs }) => ({
      id: `${ownerId}${ID_SEPARATOR}${key}`,
      title: account.isDemo ? `Demo: ${title}` : title,
      body,
      wallTimeMs: serverTimeMs - skewMs,
    }));
  }

  /** Calls made before a queued sync starts share it. A failed sync is repeated by the next change. */
  function syncNotifications(): Promise<void> {
    queuedSync ??= enqueueSync(() => {
      queuedSync = undefined;
      const { sessions, demoSession } = sessionManager.store.getState();
      return applyNotifications([
        ...sessions.flatMap((session) =>
          planNotifications(session.organisation.id, session.accountServices),
        ),
        ...planNotifications('demo', demoSession?.accountServices),
      ]);
    }).catch(noop);
    return queuedSync;
  }

  async function storePermission(
    read: Promise<NotificationPermission>,
  ): Promise<NotificationPermission> {
    const permission = await read.catch(() => 'denied' as const);
    permissionStore.setState({ permission });
    await syncNotifications();
    return permission;
  }

  const refreshPermission = (): void => void storePermission(notificationScheduler.getPermission());

  subscribeToAllCards(sessionManager.store, () => void syncNotifications());
  subscribeToForeground(lifecycle, () => {
    // A trigger is stored as a local time, which a time zone change shifts. A new sync resets all.
    applyNotifications = createNotificationSync(platform);
    refreshPermission();
  });
  refreshPermission();

  return {
    permissionStore,
    syncNotifications,
    requestPermission: () => storePermission(notificationScheduler.requestPermission()),

    setExpiryReminders(account, remindsBeforeExpiry) {
      getReminderSettingStore(account).setState({ remindsBeforeExpiry });
      void syncNotifications();
    },

    addDeactivationReminder(account, roleKey, serverTimeMs) {
      getDeactivationTimeStore(account).setState({ [roleKey]: serverTimeMs });
      void syncNotifications();
    },

    subscribeToTaps: (listener) =>
      notificationScheduler.subscribeToTaps((id) => listener(id.split(ID_SEPARATOR)[0])),
  };
}
