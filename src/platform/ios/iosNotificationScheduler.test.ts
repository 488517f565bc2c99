import { AuthorizationStatus, EventType, TriggerType } from 'react-native-notify-kit';
import { createIosNotificationScheduler } from './iosNotificationScheduler';

const NOW_MS = 1_800_000_000_400;
const NOTIFICATION = { id: 'reminder', title: 'Title', body: 'Body' };
const TAP_EVENT = { type: EventType.PRESS, detail: { notification: NOTIFICATION } };

let notifyKit;
let scheduler;
let listener;

const emitEvent = (channel, event) => notifyKit[channel].mock.lastCall[0](event);

beforeEach(() => {
  notifyKit = {
    createTriggerNotification: jest.fn(),
    getNotificationSettings: jest.fn(),
    requestPermission: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  };
  const library = { default: notifyKit, AuthorizationStatus, EventType, TriggerType };
  scheduler = createIosNotificationScheduler(library, { getWallTimeMs: () => NOW_MS });
  listener = jest.fn();
});

test.each([
  ['NOT_DETERMINED', 'notRequested'],
  ['DENIED', 'denied'],
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
])('reads the authorization status %s as %s', async (statusName, expectedPermission) => {
  notifyKit.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[statusName],
  });

  await expect(scheduler.getPermission()).resolves.toBe(expectedPermission);
});

test('resolves the result of the permission prompt', async () => {
  notifyKit.requestPermission.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.DENIED,
  });

  await expect(scheduler.requestPermission()).resolves.toBe('denied');
});

test('schedules a notification at its wall time', async () => {
  const wallTimeMs = NOW_MS + 60_000;

  await scheduler.scheduleNotification({ ...NOTIFICATION, wallTimeMs });

  expect(notifyKit.createTriggerNotification).toHaveBeenCalledWith(
    expect.objectContaining(NOTIFICATION),
    { type: TriggerType.TIMESTAMP, timestamp: wallTimeMs },
  );
});

test.each([-1, 0, 500])('postpones a trigger that is due in %d ms', async (delayMs) => {
  await scheduler.scheduleNotification({ ...NOTIFICATION, wallTimeMs: NOW_MS + delayMs });

  const [, { timestamp }] = notifyKit.createTriggerNotification.mock.lastCall;
  expect(timestamp).toBe(NOW_MS + 3000);
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])('reports a tap from %s', async (channel) => {
  scheduler.subscribeToTaps(listener);

  await emitEvent(channel, TAP_EVENT);

  expect(listener.mock.calls).toEqual([['reminder']]);
});

test('ignores an event that is not a tap', async () => {
  scheduler.subscribeToTaps(listener);

  await emitEvent('onForegroundEvent', { ...TAP_EVENT, type: EventType.DELIVERED });

  expect(listener).not.toHaveBeenCalled();
});

test('reports the tap that launched the app to the first subscriber', async () => {
  await emitEvent('onBackgroundEvent', TAP_EVENT);

  scheduler.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['reminder']]);
});

test('does not repeat the tap that launched the app to a later subscriber', async () => {
  await emitEvent('onBackgroundEvent', TAP_EVENT);
  scheduler.subscribeToTaps(jest.fn());

  scheduler.subscribeToTaps(listener);

  expect(listener).not.toHaveBeenCalled();
});

test('reports no tap to a listener that has unsubscribed', async () => {
  const unsubscribe = scheduler.subscribeToTaps(listener);

  unsubscribe();
  await emitEvent('onForegroundEvent', TAP_EVENT);

  expect(listener).not.toHaveBeenCalled();
});
