import { screen } from '@testing-library/react-native';
import { addActivation } from '../../../dev/fakeTenant/pim/roleState';
import { buildActivatedSeed } from '../../builders';
import { relaunchApp, renderApp } from '../../renderApp';
import {
  activateRole,
  advanceTime,
  deactivateAll,
  deactivateRole,
  getButton,
  leaveAppFor,
  pressButton,
  pullToRefresh,
  setDeviceState,
} from '../../userActions';

const ROLE_NAME = 'Global Reader';

describe('a request that needs approval', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ roles: [{ name: ROLE_NAME, requiresApproval: true }] });
    await activateRole(ROLE_NAME);
  });

  test('awaits approval without a countdown, also after a relaunch', async () => {
    await relaunchApp(app.device);

    expect(screen.getByText('Awaiting approval')).toBeVisible();
    expect(screen.queryByRole('timer')).toBeNull();
  });

  test('counts down once it is approved', async () => {
    app.cloud.decideRequests('approve');
    await advanceTime(30_000);

    expect(screen.getByRole('timer')).toBeVisible();
  });

  test('reports a denial', async () => {
    app.cloud.decideRequests('deny');
    await advanceTime(30_000);

    expect(screen.getByText('Request denied')).toBeVisible();
  });

  test('can be cancelled', async () => {
    await pressButton(/^Cancel request for/);
    await pressButton('Cancel request');

    expect(app.cloud.getTenant().requests[0].statusChanges.at(-1).status).toBe('Canceled');
  });

  test('is reported as cancelled, not deactivated, by "Deactivate all"', async () => {
    await deactivateAll();

    expect(screen.getByText('1 request cancelled')).toBeVisible();
  });
});

describe('a request that takes 71 seconds to provision', () => {
  beforeEach(async () => {
    await renderApp({ roles: [{ name: ROLE_NAME, provisioningDelaySeconds: 71 }] });
    await activateRole(ROLE_NAME);
  });

  test('stays pending while the lists lack the role', async () => {
    await advanceTime(60_000);
    await pullToRefresh();

    expect(screen.getByText('Pending')).toBeVisible();
  });

  test('becomes active without a manual refresh', async () => {
    await advanceTime(150_000);

    expect(screen.getByRole('timer')).toBeVisible();
  });
});

test('a request with a future start is scheduled, without a countdown', async () => {
  await renderApp({ roles: [{ name: ROLE_NAME, openRequest: { startsInSeconds: 600 } }] });

  expect(screen.getByText('Scheduled')).toBeVisible();
  expect(screen.queryByRole('timer')).toBeNull();
});

test('an activation says that other services may need time', async () => {
  await renderApp();

  await activateRole(ROLE_NAME);

  expect(screen.getByText(/Other services can take a few minutes, or a new sign-in/)).toBeVisible();
});

test('a duplicate activation shows the activation that exists', async () => {
  const { cloud } = await renderApp();
  const tenant = cloud.getTenant();
  addActivation(tenant, { role: tenant.roles[0], duration: 'PT3H' }, Date.now());

  await activateRole(ROLE_NAME);

  expect(screen.getByRole('timer')).toHaveTextContent('03:00:00');
});

describe('a write whose response body stalls', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ settings: { replicationLagMs: 45_000 } });
    app.cloud.addFault({ bodyIncludes: 'selfActivate', isProcessed: true, response: 'stall' });
    await activateRole(ROLE_NAME);
    await advanceTime(20_000);
  });

  test('is unconfirmed after 20 seconds', () => {
    expect(screen.getByText('Unconfirmed')).toBeVisible();
  });

  test('is confirmed by a read, without a resend', async () => {
    await advanceTime(90_000);

    expect(screen.getByRole('timer')).toBeVisible();
    expect(app.listWrites()).toHaveLength(1);
  });
});

test('a write that is throttled beyond its timeout says when to try again', async () => {
  const { cloud } = await renderApp();
  const response = { status: 429, headers: { 'Retry-After': '45' } };
  cloud.addFault({ bodyIncludes: 'selfActivate', response });

  await activateRole(ROLE_NAME);

  expect(screen.getByText('Try again in 45 seconds.')).toBeVisible();
});

describe('a role that was activated a minute ago', () => {
  beforeEach(() =>
    renderApp({
      roles: [
        buildActivatedSeed(ROLE_NAME, { elapsedSeconds: 60 }),
        buildActivatedSeed('User Administrator'),
      ],
    }),
  );

  test('says when it can be deactivated', () => {
    expect(getButton(/^Deactivate Global Reader/)).toBeDisabled();
    expect(screen.getByText('Can be deactivated from 09:45')).toBeVisible();
  });

  test('is reported as still active by "Deactivate all"', async () => {
    await deactivateAll();

    expect(screen.getByText('1 of 2 roles deactivated')).toBeVisible();
    expect(screen.getByText('Still active · try again at 09:45')).toBeVisible();
  });
});

describe('a deactivation on a tenant whose lists lag by a minute', () => {
  beforeEach(async () => {
    await renderApp({
      roles: [buildActivatedSeed(ROLE_NAME)],
      settings: { replicationLagMs: 60_000 },
    });
    await deactivateRole(ROLE_NAME);
  });

  test('succeeds with the status Revoked', () => {
    expect(screen.getByText('Global Reader deactivated')).toBeVisible();
  });

  test('is not undone by a stale list', async () => {
    await advanceTime(30_000);
    await pullToRefresh();

    expect(screen.getByText('No roles active')).toBeVisible();
  });
});

test('a role that ended while the phone slept expires without a request', async () => {
  const { device } = await renderApp({
    roles: [buildActivatedSeed(ROLE_NAME, { remainingSeconds: 30 })],
  });
  await setDeviceState(device, { isOnline: false });

  await leaveAppFor(device, 40_000);

  expect(screen.getByText('Expired')).toBeVisible();
});
