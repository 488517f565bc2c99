import { screen } from '@testing-library/react-native';
import { buildActivatedSeed } from '../../builders';
import { relaunchApp, renderApp } from '../../renderApp';
import {
  activateRole,
  advanceTime,
  getButton,
  selectSegment,
  setDeviceState,
} from '../../userActions';
import { ROLE_NAME } from './requestHelpers';

const SKEW_MS = 3 * 3_600_000;

describe.each([
  ['ahead', SKEW_MS],
  ['behind', -SKEW_MS],
])('with the device clock three hours %s', (_, wallClockSkewMs) => {
  test('an activation starts at once, with its whole duration', async () => {
    await renderApp({ deviceState: { wallClockSkewMs } });

    await activateRole(ROLE_NAME);

    expect(screen.getByRole('timer')).toHaveTextContent('01:00:00');
  });

  test('an offline launch counts down by the last known skew', async () => {
    const roles = [buildActivatedSeed(ROLE_NAME)];
    const { device } = await renderApp({ roles, deviceState: { wallClockSkewMs } });
    await setDeviceState(device, { isOnline: false });

    await relaunchApp(device);

    expect(screen.getByRole('timer')).toHaveTextContent('01:00:00');
  });
});

describe('moving the device clock past a role’s end while offline', () => {
  let cloud;
  let device;

  beforeEach(async () => {
    ({ cloud, device } = await renderApp({ roles: [buildActivatedSeed(ROLE_NAME)] }));
    await setDeviceState(device, { isOnline: false, wallClockSkewMs: SKEW_MS });
  });

  test('does not affect the running countdown', async () => {
    await advanceTime(1000);

    expect(screen.getByRole('timer')).toHaveTextContent('00:59:59');
  });

  test('leaves an Expired card in Active after a relaunch', async () => {
    await relaunchApp(device);
    await selectSegment('Active');

    expect(screen.getByText('Expired')).toBeVisible();
  });

  test('is corrected by the Date header, even of a failed read', async () => {
    await relaunchApp(device);
    cloud.addFault({ method: 'GET', response: { status: 500 } });

    await setDeviceState(device, { isOnline: true });
    await advanceTime(10_000);
    await selectSegment('Active');

    expect(screen.getByRole('timer')).toHaveTextContent('00:59:50');
  });
});

describe('a role that has been active for four minutes', () => {
  beforeEach(() => renderApp({ roles: [buildActivatedSeed(ROLE_NAME, { elapsedSeconds: 240 })] }));

  test('cannot be deactivated', () => {
    expect(getButton(/^Deactivate Global Reader/)).toBeDisabled();
  });

  test('says when it can be', () => {
    expect(screen.getByText(/deactivated from 0?9:42/)).toBeVisible();
  });

  test('can be deactivated one minute later', async () => {
    await advanceTime(60_000);

    expect(getButton(/^Deactivate Global Reader/)).toBeEnabled();
  });
});
