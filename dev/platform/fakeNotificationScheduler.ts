import type { Clock } from '../../src/platform/clock';
import type { NotificationScheduler } from '../../src/platform/device';
import type { AppProcess } from './appProcess';

export function createFakeNotificationScheduler(
  { device, callNative, subscribeToField }: AppProcess,
  clock: Clock,
): NotificationScheduler {
  const listScheduledIds = (): string[] =>
    [...device.notifications.values()]
      .filter(({ wallTimeMs }) => wallTimeMs > clock.getWallTimeMs())
      .map(({ id }) => id);

  return {
    getPermission: () => callNative(() => device.getState().notificationPermission),

    requestPermission: () =>
      callNative(() => {
        const { notificationPermission, notificationPromptResult } = device.getState();
        if (notificationPermission === 'notRequested') {
          device.setState({ notificationPermission: notificationPromptResult });
        }
        return device.getState().notificationPermission;
      }),

    scheduleNotification: (notification) =>
      callNative(() => {
        if (notification.wallTimeMs <= clock.getWallTimeMs()) {
          throw new RangeError(`Trigger is in the past: wallTimeMs=${notification.wallTimeMs}`);
        }
        if (device.getState().notificationPermission === 'granted') {
          device.notifications.set(notification.id, notification);
        }
      }),

    cancelNotification: (id) =>
      callNative(() => {
        if (listScheduledIds().includes(id)) {
          device.notifications.delete(id);
        }
      }),

    listScheduledIds: () => callNative(listScheduledIds),

    subscribeToTaps: (listener) =>
      subscribeToField('notificationTap', (tap) => {
        if (tap) {
          listener(tap.id);
        }
      }),
  };
}
