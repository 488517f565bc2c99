import type * as NotifyKitLibrary from 'react-native-notify-kit';
import type { Clock } from '../clock';
import type { NotificationPermission, NotificationScheduler } from '../device';

type NotifyKit = typeof NotifyKitLibrary;

/**
 * The library rejects a past time, and truncates a future one to whole seconds. iOS never delivers
 * a trigger whose second has passed by the time it is registered.
 */
const MIN_TRIGGER_DELAY_MS = 3000;

/**
 * The library replays the tap that launched the app as an ordinary event on its first use, which
 * is before any screen subscribes. getInitialNotification would report that tap a second time.
 */
function observeTaps({
  default: notifyKit,
  EventType,
}: NotifyKit): NotificationScheduler['subscribeToTaps'] {
  const listeners = new Set<(id: string) => void>();
  let undeliveredId: string | undefined;

  function deliverTap(id: string): void {
    undeliveredId = listeners.size === 0 ? id : undefined;
    listeners.forEach((listener) => listener(id));
  }

  function handleEvent({ type, detail }: NotifyKitLibrary.Event): void {
    if (type === EventType.PRESS && detail.notification?.id !== undefined) {
      deliverTap(detail.notification.id);
    }
  }

  // A tap from outside the app arrives before the app is active, so it is a background event.
  notifyKit.onBackgroundEvent((event) => {
    handleEvent(event);
    return Promise.resolve();
  });
  notifyKit.onForegroundEvent(handleEvent);

  return (listener) => {
    listeners.add(listener);
    if (undeliveredId !== undefined) {
      deliverTap(undeliveredId);
    }
    return () => listeners.delete(listener);
  };
}

export function createIosNotificationScheduler(
  library: NotifyKit,
  clock: Pick<Clock, 'getWallTimeMs'>,
): NotificationScheduler {
  const { default: notifyKit, AuthorizationStatus, TriggerType } = library;

  function toPermission(settings: NotifyKitLibrary.NotificationSettings): NotificationPermission {
    switch (settings.authorizationStatus) {
      case AuthorizationStatus.NOT_DETERMINED:
        return 'notRequested';
      case AuthorizationStatus.DENIED:
        return 'denied';
      default:
        return 'granted';
    }
  }

  return {
    getPermission: () => notifyKit.getNotificationSettings().then(toPermission),

    requestPermission: () =>
      notifyKit
        .requestPermission({ alert: true, sound: true, badge: false, carPlay: false })
        .then(toPermission),

    async scheduleNotification({ id, title, body, wallTimeMs }) {
      const timestamp = Math.max(wallTimeMs, clock.getWallTimeMs() + MIN_TRIGGER_DELAY_MS);
      await notifyKit.createTriggerNotification(
        { id, title, body, ios: { sound: 'default' } },
        { type: TriggerType.TIMESTAMP, timestamp },
      );
    },

    cancelNotification: (id) => notifyKit.cancelTriggerNotification(id),

    listScheduledIds: () => notifyKit.getTriggerNotificationIds(),

    subscribeToTaps: observeTaps(library),
  };
}
