import { screen } from '@testing-library/react-native';
import { buildActivatedSeed } from '../builders';
import { relaunchApp, renderApp } from '../renderApp';
import {
  advanceTime,
  getButton,
  pullToRefresh,
  selectSegment,
  setDeviceState,
} from '../userActions';

describe('a role five seconds from expiry', () => {
  beforeEach(() =>
    renderApp({ roles: [buildActivatedSeed('Global Reader', { remainingSeconds: 5 })] }),
  );

  test('counts down every second', async () => {
    await advanceTime(2000);

    expect(screen.getByRole('timer')).toHaveTextContent('00:00:03');
  });

  test('shows Expired at zero', async () => {
    await advanceTime(5000);

    expect(screen.getByText('Expired')).toBeVisible();
  });

  test('leaves the list with the refresh that follows', async () => {
    await advanceTime(10_000);

    expect(screen.getByText('No roles active')).toBeVisible();
  });
});

describe('a launch in airplane mode with a cached list', () => {
  let device;

  beforeEach(async () => {
    ({ device } = await renderApp({
      roles: [buildActivatedSeed('User Administrator'), { name: 'Global Reader' }],
    }));
    await setDeviceState(device, { isOnline: false });
    await advanceTime(120_000);
    await relaunchApp(device);
  });

  test('shows the offline banner', () => {
    expect(screen.getByText('Offline – showing last refresh at 09:41')).toBeVisible();
  });

  test.each([/^Deactivate User Administrator/, 'Deactivate all'])('disables %s', (name) => {
    expect(getButton(name)).toBeDisabled();
  });

  test('disables Activate', async () => {
    await selectSegment('Eligible');

    expect(getButton(/^Activate Global Reader/)).toBeDisabled();
  });

  test('refreshes on reconnect', async () => {
    await setDeviceState(device, { isOnline: true });

    expect(screen.getByText('Updated just now')).toBeVisible();
  });
});

test('pull-to-refresh shows a change made in the tenant', async () => {
  const { cloud } = await renderApp();
  cloud.getTenant().roles = [];

  await pullToRefresh();

  expect(screen.getByText('No eligible roles assigned')).toBeVisible();
});

test('a launch shows the cache before any response', async () => {
  const { cloud, device } = await renderApp();
  cloud.addFault({ response: 'stall' });

  await relaunchApp(device);

  expect(getButton(/^Activate Global Reader/)).toBeEnabled();
});

test('a permanent role cannot be deactivated', async () => {
  await renderApp({ roles: [{ name: 'Directory Readers', assignment: {} }] });

  await selectSegment('Active');

  expect(screen.getByText('Permanent')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Deactivate/ })).toBeNull();
});
