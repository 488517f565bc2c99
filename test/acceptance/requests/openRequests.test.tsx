import { screen } from '@testing-library/react-native';
import { relaunchApp, renderApp } from '../../renderApp';
import {
  activateRole,
  advanceTime,
  getButton,
  pressButton,
  pullToRefresh,
  selectSegment,
  setDeviceState,
} from '../../userActions';
import { ACTIVATE_BUTTON, listAuditResults, POLL_INTERVAL_MS, ROLE_NAME } from './requestHelpers';

let app;

async function cancelRequest() {
  await pressButton(/^Cancel request for/);
  await pressButton('Cancel request');
}

async function decideRequest(decision) {
  app.cloud.decideRequests(decision);
  await advanceTime(POLL_INTERVAL_MS);
}

describe('a request that needs approval', () => {
  beforeEach(async () => {
    app = await renderApp({ roles: [{ name: ROLE_NAME, requiresApproval: true }] });
    await activateRole(ROLE_NAME);
  });

  test('awaits approval without a countdown', () => {
    expect(screen.getByText('Awaiting approval')).toBeVisible();
    expect(screen.queryByRole('timer')).toBeNull();
  });

  test('survives an offline relaunch', async () => {
    await setDeviceState(app.device, { isOnline: false });

    await relaunchApp(app.device);

    expect(screen.getByText('Awaiting approval')).toBeVisible();
  });

  test('starts counting down after its approval, without a manual refresh', async () => {
    await decideRequest('approve');

    expect(screen.getByRole('timer')).toHaveTextContent('00:59:30');
  });

  test('stays in Active between its approval and the listing of its instance', async () => {
    app.cloud.updateSettings({ replicationLagMs: 60_000 });

    await decideRequest('approve');

    expect(screen.getByText('Pending')).toBeVisible();
  });

  test('tells the user about a denial', async () => {
    await decideRequest('deny');

    expect(screen.getByText('Request denied')).toBeVisible();
  });

  test.each([
    ['approve', 'success'],
    ['deny', 'failure'],
  ])('audits the decision to %s once, as a %s', async (decision, expectedResult) => {
    await decideRequest(decision);
    await relaunchApp(app.device);

    expect(listAuditResults(app, 'activate')).toEqual(['pending', expectedResult]);
  });

  test('needs a biometric check to be cancelled', async () => {
    await cancelRequest();

    expect(app.device.promptReasons.at(-1)).toBe('Cancel the request for Global Reader');
  });

  test('cannot be approved after its cancellation', async () => {
    await cancelRequest();

    app.cloud.decideRequests('approve');

    expect(app.cloud.listHeldRoles()).toEqual([]);
  });

  test('is eligible after its cancellation, although the lists still show it as open', async () => {
    app.cloud.updateSettings({ replicationLagMs: 60_000 });

    await cancelRequest();
    await pullToRefresh();
    await selectSegment('Eligible');

    expect(getButton(ACTIVATE_BUTTON)).toBeEnabled();
  });

  test('becomes active when its approval precedes the cancellation', async () => {
    app.cloud.decideRequests('approve');

    await cancelRequest();
    await pressButton('Done');

    expect(screen.getByRole('timer')).toBeVisible();
  });
});

describe('a request that another client scheduled', () => {
  beforeEach(async () => {
    app = await renderApp({ roles: [{ name: ROLE_NAME, openRequest: { startsInSeconds: 60 } }] });
  });

  test('is Scheduled without a countdown', () => {
    expect(screen.getByText('Scheduled')).toBeVisible();
    expect(screen.queryByRole('timer')).toBeNull();
  });

  test('counts down after its start', async () => {
    await advanceTime(65_000);

    expect(screen.getByRole('timer')).toHaveTextContent('00:59:55');
  });

  test('is Pending after its start while offline', async () => {
    await setDeviceState(app.device, { isOnline: false });

    await advanceTime(65_000);

    expect(screen.getByText('Pending')).toBeVisible();
  });

  test('never starts after its cancellation', async () => {
    await cancelRequest();

    await advanceTime(65_000);

    expect(app.cloud.listHeldRoles()).toEqual([]);
  });
});
