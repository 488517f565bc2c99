import sortBy from 'lodash/sortBy';
import { MS_PER_SECOND } from '../../lib/time';
import type { LocalNotification } from '../../platform/device';
import type { Platform } from '../../platform/platform';

/** iOS keeps only this many pending notifications for an app. */
const MAX_SCHEDULED_COUNT = 64;

function isSameNotification(
  notification: LocalNotification,
  other: LocalNotification | undefined,
): boolean {
  return (
    notification.title === other?.title &&
    Math.abs(notification.wallTimeMs - other.wallTimeMs) < MS_PER_SECOND
  );
}

/** Returns a function that makes the scheduled notifications equal to the given future ones. */
export function createNotificationSync({
  clock,
  notificationScheduler,
}: Pick<Platform, 'clock' | 'notificationScheduler'>): (
  notifications: readonly LocalNotification[],
) => Promise<void> {
  let lastNotificationsById = new Map<string, LocalNotification>();

  return async (notifications) => {
    const scheduledIds = await notificationScheduler.listScheduledIds();
    const futureNotifications = sortBy(notifications, 'wallTimeMs')
      .filter(({ wallTimeMs }) => wallTimeMs > clock.getWallTimeMs())
      .slice(0, MAX_SCHEDULED_COUNT);
    const notificationsById = new Map(
      futureNotifications.map((notification) => [notification.id, notification]),
    );
    const changedNotifications = futureNotifications.filter(
      (notification) =>
        !scheduledIds.includes(notification.id) ||
        !isSameNotification(notification, lastNotificationsById.get(notification.id)),
    );

    await Promise.all([
      ...scheduledIds
        .filter((id) => !notificationsById.has(id))
        .map(notificationScheduler.cancelNotification),
      ...changedNotifications.map(notificationScheduler.scheduleNotification),
    ]);
    lastNotificationsById = notificationsById;
  };
}
