import type * as NotifyKitLibrary from 'react-native-notify-kit';
import type { NotificationPermission, NotificationScheduler } from '../device';

export function createIosNotificationScheduler({
  default: notifyKit,
  AuthorizationStatus,
  EventType,
  TriggerType,
}: typeof NotifyKitLibrary): NotificationScheduler {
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
      await notifyKit.createTriggerNotification(
        { id, title, body, ios: { sound: 'default' } },
        { type: TriggerType.TIMESTAMP, timestamp: Math.round(wallTimeMs) },
      );
    },

    cancelNotification: (id) => notifyKit.cancelTriggerNotification(id),

    listScheduledIds: () => notifyKit.getTriggerNotificationIds(),

    subscribeToTaps: (listener) =>
      notifyKit.onForegroundEvent(({ type, detail }) => {
        if (type === EventType.PRESS && detail.notification?.id !== undefined) {
          listener(detail.notification.id);
        }
      }),
  };
}
