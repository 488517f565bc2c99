import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../renderApp';
import {
  advanceTime,
  enterText,
  leaveAppFor,
  openActivateSheet,
  pressButton,
  pressControl,
  selectSegment,
  setDeviceState,
  setSwitch,
} from '../../userActions';
import { DEFAULT_TIMEOUT_MS, queryLockScreen } from './deviceActions';

let device;

async function openLockSetup() {
  ({ device } = await renderApp({ installation: 'configured' }));
  await pressButton('Sign in');
  await setDeviceState(device, { promptResult: 'cancel' });
}

describe('with a timeout of 1 minute', () => {
  beforeEach(async () => {
    await openLockSetup();
    await pressControl('radio', '1 minute');
    await pressButton('Continue');
  });

  test('70 idle seconds show the Lock screen', async () => {
    await advanceTime(70_000);

    expect(queryLockScreen()).toBeVisible();
  });

  test('59 idle seconds do not', async () => {
    await advanceTime(59_000);

    expect(queryLockScreen()).toBeNull();
  });

  test('locking while idle does not prompt', async () => {
    await advanceTime(70_000);

    expect(device.promptReasons).toEqual([]);
  });

  test.each([
    ['a touch', () => fireEvent(screen.getByText('Roles'), 'touchStart')],
    ['a VoiceOver activation, which has no touch,', () => selectSegment('Active')],
  ])('%s restarts the timeout', async (_, performActivity) => {
    await advanceTime(50_000);
    await performActivity();
    await advanceTime(50_000);

    expect(queryLockScreen()).toBeNull();
  });

  test('a touch that arrives before an overdue timer has fired still locks', async () => {
    device.setState({ clockOffsetMs: 70_000 });
    await fireEvent(screen.getByText('Roles'), 'touchStart');

    expect(queryLockScreen()).toBeVisible();
  });

  test('typing restarts the timeout', async () => {
    await openActivateSheet('Global Reader');
    await advanceTime(50_000);
    await enterText('Justification', 'Patch');
    await advanceTime(50_000);

    expect(queryLockScreen()).toBeNull();
  });

  test('a return from the background after the timeout is locked', async () => {
    await leaveAppFor(device, 70_000);

    expect(queryLockScreen()).toBeVisible();
  });

  test('an earlier return is not', async () => {
    await leaveAppFor(device, 30_000);

    expect(queryLockScreen()).toBeNull();
  });

  test('a return from the background does not count as activity', async () => {
    await leaveAppFor(device, 40_000);
    await advanceTime(20_000);

    expect(queryLockScreen()).toBeVisible();
  });

  test('setting the clock back does not postpone the lock', async () => {
    await setDeviceState(device, { appState: 'background', wallClockSkewMs: -3_600_000 });
    await leaveAppFor(device, 60_000);

    expect(queryLockScreen()).toBeVisible();
  });

  test('setting the clock forward does not cause it', async () => {
    await setDeviceState(device, { appState: 'background', wallClockSkewMs: 3_600_000 });
    await leaveAppFor(device, 1000);

    expect(queryLockScreen()).toBeNull();
  });
});

describe('with the lock turned off', () => {
  beforeEach(async () => {
    await openLockSetup();
    await setSwitch(/^App lock/, false);
    await pressButton('Continue');
  });

  test('inactivity does not lock', async () => {
    await leaveAppFor(device, DEFAULT_TIMEOUT_MS);

    expect(queryLockScreen()).toBeNull();
  });

  test('a policy that arrives later enforces the lock at its capped timeout', async () => {
    await setDeviceState(device, {
      managedConfig: { EnforceAppLock: true, MaxInactivityMinutes: 2 },
    });
    await leaveAppFor(device, 120_000);

    expect(queryLockScreen()).toBeVisible();
  });
});

test('a signed-out app does not lock', async () => {
  ({ device } = await renderApp({ installation: 'configured' }));

  await advanceTime(DEFAULT_TIMEOUT_MS);

  expect(queryLockScreen()).toBeNull();
});

describe('a web sign-in that outlasts the timeout', () => {
  beforeEach(async () => {
    const deviceState = { webSignInResult: 'wait' };
    ({ device } = await renderApp({ installation: 'configured', deviceState }));
    await pressButton('Sign in');
    await leaveAppFor(device, 2 * DEFAULT_TIMEOUT_MS);
    await setDeviceState(device, { webSignInResult: 'complete' });
  });

  test('ends unlocked', () => {
    expect(screen.getByText('Lock after')).toBeVisible();
  });

  test('starts a new timeout without a touch', async () => {
    await advanceTime(DEFAULT_TIMEOUT_MS);

    expect(queryLockScreen()).toBeVisible();
  });
});
