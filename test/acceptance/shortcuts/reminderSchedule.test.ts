import { SAMPLE_DOMAIN } from '../../../dev/fakeTenant/sampleTenant';
import { getCurrentAccount } from '../../../dev/prepareInstallation';
import { buildActivatedSeed } from '../../builders';
import { createTestEnvironment } from '../../testEnvironment';
import {
  FORBIDDEN_ACTIVATION,
  listScheduledNotifications,
  relaunchServices,
  startActivation,
  startDeactivation,
  startRenewal,
} from './shortcutEnvironment';

const ROLE_NAME = 'Global Reader';
const HOUR_MS = 3_600_000;

let environment;

async function setUpRoles(roles, deviceState = {}) {
  environment = await createTestEnvironment({
    tenants: [
      { domain: SAMPLE_DOMAIN, roles },
      { domain: 'fabrikam.example', roles: [{ name: ROLE_NAME }] },
    ],
    deviceState: { notificationPermission: 'granted', ...deviceState },
  });
}

async function listDelaysMinutes() {
  await jest.advanceTimersByTimeAsync(0);
  return listScheduledNotifications(environment).map(({ delayMinutes }) => delayMinutes);
}

function getOrganisationId(index) {
  return environment.services.sessionManager.store.getState().sessions[index].organisation.id;
}

function changeDeviceSettings(changes) {
  environment.device.setState({ appState: 'background', ...changes });
  environment.device.setState({ appState: 'active' });
}

describe('with eligible roles', () => {
  beforeEach(() =>
    setUpRoles([
      { name: ROLE_NAME },
      { name: 'Intune Administrator' },
      { name: 'Global Administrator', requiresApproval: true },
      { name: 'Teams Administrator', provisioningDelaySeconds: 20 },
    ]),
  );

  test('an activation schedules a reminder ten minutes before its end', async () => {
    await startActivation(environment, ROLE_NAME);

    expect(await listDelaysMinutes()).toEqual([50]);
  });

  test('a reminder names no role, tenant or user', async () => {
    await startActivation(environment, ROLE_NAME);

    const [{ id, title, body }] = listScheduledNotifications(environment);
    expect([id, title, body].join()).not.toMatch(/reader|contoso|admin/i);
  });

  test('roles that end together share one reminder', async () => {
    await startActivation(environment, ROLE_NAME);
    await startActivation(environment, 'Intune Administrator');

    expect(listScheduledNotifications(environment)).toMatchObject([
      { title: '2 roles end in 10 minutes' },
    ]);
  });

  test('an activation that is still provisioning has its reminder', async () => {
    await startActivation(environment, 'Teams Administrator');

    expect(await listDelaysMinutes()).toEqual([50]);
  });

  test('a refused activation schedules nothing', async () => {
    environment.cloud.addFault(FORBIDDEN_ACTIVATION);

    await startActivation(environment, ROLE_NAME);

    expect(await listDelaysMinutes()).toEqual([]);
  });

  test('a request that awaits approval schedules nothing', async () => {
    await startActivation(environment, 'Global Administrator');

    expect(await listDelaysMinutes()).toEqual([]);
  });

  test('an approval schedules a reminder from the time of the approval', async () => {
    await startActivation(environment, 'Global Administrator');
    await jest.advanceTimersByTimeAsync(180_000);

    environment.cloud.decideRequests('approve');
    await jest.advanceTimersByTimeAsync(60_000);

    expect(await listDelaysMinutes()).toEqual([49]);
  });
});

describe('with a role that another client activated for one more hour', () => {
  beforeEach(() => setUpRoles([buildActivatedSeed(ROLE_NAME)]));

  test('the first read schedules its reminder', async () => {
    expect(await listDelaysMinutes()).toEqual([50]);
  });

  test('a deactivation cancels the reminder', async () => {
    await startDeactivation(environment, ROLE_NAME);

    expect(await listDelaysMinutes()).toEqual([]);
  });

  test.each([{ status: 403 }, 'disconnect'])(
    'a deactivation that gets %j keeps the reminder',
    async (response) => {
      environment.cloud.addFault({ bodyIncludes: 'selfDeactivate', response });

      await startDeactivation(environment, ROLE_NAME);

      expect(await listDelaysMinutes()).toEqual([50]);
    },
  );

  test('a renewal replaces the reminder', async () => {
    await startRenewal(environment, ROLE_NAME);

    expect(await listDelaysMinutes()).toEqual([110]);
  });

  test('a sign-out cancels the reminder', async () => {
    environment.services.sessionManager.signOut(getOrganisationId(0));

    expect(await listDelaysMinutes()).toEqual([]);
  });

  test('a sign-out of another organisation keeps the reminder', async () => {
    environment.services.sessionManager.signOut(getOrganisationId(1));

    expect(await listDelaysMinutes()).toEqual([50]);
  });

  test('a switch to another organisation keeps the reminder', async () => {
    environment.services.sessionManager.switchOrganisation(getOrganisationId(1));

    expect(await listDelaysMinutes()).toEqual([50]);
  });

  test.each([{}, { isOnline: false }, { promptResult: 'cancel' }])(
    'a relaunch with %j keeps one reminder',
    async (deviceState) => {
      environment.device.setState(deviceState);

      await relaunchServices(environment);

      expect(await listDelaysMinutes()).toEqual([50]);
    },
  );

  test.each([-3 * HOUR_MS, 3 * HOUR_MS])(
    'moving the device clock by %i ms moves the reminder too',
    async (wallClockSkewMs) => {
      changeDeviceSettings({ wallClockSkewMs });

      expect(await listDelaysMinutes()).toEqual([50]);
    },
  );

  test('a reminder that a time zone change has shifted is corrected on foreground', async () => {
    const { notifications } = environment.device;
    const [notification] = notifications.values();
    notifications.set(notification.id, {
      ...notification,
      wallTimeMs: notification.wallTimeMs + HOUR_MS,
    });

    changeDeviceSettings({});

    expect(await listDelaysMinutes()).toEqual([50]);
  });

  test('turning reminders off cancels the reminder', async () => {
    const { services } = environment;

    services.reminderService.setExpiryReminders(getCurrentAccount(services), false);

    expect(await listDelaysMinutes()).toEqual([]);
  });
});

test('a device clock that was always wrong does not shift the reminder', async () => {
  await setUpRoles([buildActivatedSeed(ROLE_NAME)], { wallClockSkewMs: 5 * HOUR_MS });

  expect(await listDelaysMinutes()).toEqual([50]);
});

test('a role in its last ten minutes does not block the reminder of another', async () => {
  await setUpRoles([
    buildActivatedSeed('Intune Administrator', { remainingSeconds: 300 }),
    buildActivatedSeed(ROLE_NAME),
  ]);

  expect(await listDelaysMinutes()).toEqual([50]);
});

test('allowing notifications in the Settings app schedules the missing reminder', async () => {
  await setUpRoles([buildActivatedSeed(ROLE_NAME)], { notificationPermission: 'denied' });

  changeDeviceSettings({ notificationPermission: 'granted' });

  expect(await listDelaysMinutes()).toEqual([50]);
});
