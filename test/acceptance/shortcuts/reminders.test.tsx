import { screen } from '@testing-library/react-native';
import { SAMPLE_DOMAIN } from '../../../dev/fakeTenant/sampleTenant';
import { buildActivatedSeed } from '../../builders';
import { renderApp } from '../../renderApp';
import {
  activateRole,
  advanceTime,
  deactivateAll,
  getButton,
  openActivateSheet,
  pressButton,
  setDeviceState,
} from '../../userActions';
import { listHeldRoleNames, listScheduledNotifications } from './shortcutEnvironment';

const NEW_ACTIVATION = buildActivatedSeed('Global Reader', { elapsedSeconds: 120 });
const GRANTED = { notificationPermission: 'granted' };

let app;

function tapReminder() {
  const [id] = app.device.notifications.keys();
  return setDeviceState(app.device, { notificationTap: { id } });
}

describe('the notification permission', () => {
  beforeEach(async () => {
    app = await renderApp();
  });

  test('is not requested at launch', () => {
    expect(app.device.getState().notificationPermission).toBe('notRequested');
  });

  test('is requested at the first activation, in time for its reminder', async () => {
    await activateRole('Global Reader');

    expect(listScheduledNotifications(app)).toMatchObject([{ delayMinutes: 50 }]);
  });

  describe('when it is denied', () => {
    beforeEach(async () => {
      await setDeviceState(app.device, { notificationPromptResult: 'denied' });
      await activateRole('Global Reader');
    });

    test('does not affect the activation', () => {
      expect(listHeldRoleNames(app)).toEqual(['Global Reader']);
    });

    test('makes "Remind me" say that notifications are off', async () => {
      await pressButton(/^Remind me/);

      expect(screen.getByText('Notifications are off')).toBeVisible();
    });

    test('is shown in Settings', async () => {
      await pressButton('Settings');

      expect(screen.getByText('Notifications are off for this app')).toBeVisible();
    });
  });
});

test('"Remind me" after a refused deactivation schedules the end of the five minutes', async () => {
  app = await renderApp({ roles: [NEW_ACTIVATION] });
  await deactivateAll();

  await pressButton(/^Remind me at/);

  expect(listScheduledNotifications(app)[0]).toMatchObject({
    title: 'A role can now be deactivated',
    delayMinutes: 3,
  });
});

describe('a tap on a reminder while the app is locked', () => {
  beforeEach(async () => {
    app = await renderApp({
      roles: [NEW_ACTIVATION, { name: 'Intune Administrator' }],
      deviceState: GRANTED,
    });
    await openActivateSheet('Intune Administrator');
    await setDeviceState(app.device, { appState: 'background', promptResult: 'cancel' });
    await advanceTime(6 * 60_000);
    await setDeviceState(app.device, { appState: 'active' });
    await tapReminder();
  });

  test('shows no role', () => {
    expect(screen.queryByText('Global Reader', { includeHiddenElements: true })).toBeNull();
  });

  test('opens Active once the app is unlocked', async () => {
    await setDeviceState(app.device, { promptResult: 'pass' });

    await pressButton('Unlock');

    expect(getButton(/^Deactivate Global Reader/)).toBeVisible();
  });
});

test('a tap on a reminder opens the organisation that it belongs to', async () => {
  app = await renderApp({
    tenants: [
      { domain: SAMPLE_DOMAIN, roles: [{ name: 'Intune Administrator' }] },
      { domain: 'fabrikam.example', roles: [buildActivatedSeed('Global Reader')] },
    ],
    deviceState: GRANTED,
  });

  await tapReminder();

  expect(getButton(/^Deactivate Global Reader/)).toBeVisible();
});
