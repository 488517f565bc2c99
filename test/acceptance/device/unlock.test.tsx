import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { removePasscode } from '../../../dev/platform/fakeDevice';
import { STEP_UP_ITEM } from '../../../src/auth/stepUp';
import { buildActivatedSeed } from '../../builders';
import { relaunchApp, renderApp } from '../../renderApp';
import {
  activateRole,
  advanceTime,
  deactivateAll,
  enterText,
  getButton,
  leaveAppFor,
  openActivateSheet,
  pressButton,
  setDeviceState,
} from '../../userActions';
import {
  DEFAULT_TIMEOUT_MS,
  launchSignedInApp,
  queryLockScreen,
  waitForLock,
} from './deviceActions';

let app;

describe('a cold start', () => {
  test('costs one prompt', async () => {
    app = await launchSignedInApp({});

    expect(app.device.promptReasons).toEqual(['Unlock to see your roles']);
    expect(screen.getByText('Global Reader')).toBeVisible();
  });

  test('in the background prompts only once the app is active', async () => {
    app = await launchSignedInApp({ appState: 'background' });
    await setDeviceState(app.device, { appState: 'active' });

    expect(app.readAuditEntries().map(({ action }) => action)).not.toContain('unlockFail');
    expect(queryLockScreen()).toBeNull();
  });

  test.each([
    ['faceId', 'Face ID'],
    ['touchId', 'Touch ID'],
    ['passcode', 'Passcode'],
  ])('names %s when the attempt fails', async (unlockMethod, expectedName) => {
    app = await launchSignedInApp({ unlockMethod, promptResult: 'fail' });

    expect(screen.getByText(`${expectedName} check failed. Try again.`)).toBeVisible();
  });
});

test('VoiceOver announces a failed unlock', async () => {
  await launchSignedInApp({ promptResult: 'fail' });

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
    'Face ID check failed. Try again.',
    { queue: true },
  );
});

describe('a cancelled unlock', () => {
  beforeEach(async () => {
    app = await launchSignedInApp({ promptResult: 'cancel' });
  });

  test('does not prompt again by itself', async () => {
    await waitForLock();

    expect(app.device.promptReasons).toHaveLength(1);
  });

  test('sends no request', () => {
    expect(app.cloud.requestLog).toEqual([]);
  });

  test('is recorded', () => {
    expect(app.readAuditEntries().at(-1)).toMatchObject({
      action: 'unlockFail',
      detail: 'cancelled: unlock',
    });
  });

  test('can be repeated with Unlock', async () => {
    await setDeviceState(app.device, { promptResult: 'pass' });
    await pressButton('Unlock');

    expect(screen.getByText('Global Reader')).toBeVisible();
  });
});

test('an unlock prompt that outlasts the timeout does not lock again', async () => {
  app = await launchSignedInApp({ promptResult: 'wait' });
  await advanceTime(2 * DEFAULT_TIMEOUT_MS);

  await setDeviceState(app.device, { promptResult: 'pass' });
  await advanceTime(1000);

  expect(queryLockScreen()).toBeNull();
});

test('an MFA sign-in that outlasts the timeout costs one unlock and still activates', async () => {
  app = await renderApp({ roles: [{ name: 'Global Reader', authenticationContext: 'c1' }] });
  await setDeviceState(app.device, { webSignInResult: 'wait' });
  await activateRole('Global Reader');
  await waitForLock();

  await setDeviceState(app.device, { webSignInResult: 'complete' });
  await pressButton('Unlock');

  expect(screen.getByRole('timer')).toBeVisible();
});

test('a draft survives the lock', async () => {
  await renderApp();
  await openActivateSheet('Global Reader');
  await enterText('Justification', 'Quarterly review');

  await waitForLock();
  await pressButton('Unlock');

  expect(screen.getByLabelText('Justification')).toHaveDisplayValue('Quarterly review');
});

test('deactivation results survive the lock', async () => {
  app = await renderApp({ roles: [buildActivatedSeed('Global Reader')] });
  app.cloud.addFault({ bodyIncludes: 'selfDeactivate', response: { status: 403 } });
  await deactivateAll();

  await waitForLock();
  await pressButton('Unlock');

  expect(screen.getByText(/^Missing role-management permission/)).toBeVisible();
});

describe('a missing step-up item', () => {
  beforeEach(async () => {
    app = await renderApp();
    app.device.keychain.delete(STEP_UP_ITEM);
    await activateRole('Global Reader');
  });

  test('sends no write', () => {
    expect(app.listWrites()).toEqual([]);
  });

  test('is recreated by signing in again', async () => {
    await pressButton('Sign in');
    await activateRole('Global Reader');

    expect(app.device.promptReasons).toEqual(['Activate Global Reader']);
  });
});

test('a missing step-up item does not unlock the roles', async () => {
  app = await renderApp();
  await waitForLock();
  app.device.keychain.delete(STEP_UP_ITEM);

  await pressButton('Unlock');

  expect(getButton('Sign in')).toBeVisible();
});

test.each([
  ['a cold start', relaunchApp],
  ['a return from the background', (device) => leaveAppFor(device, 1000)],
])('after the passcode is removed, %s leads to Sign-in', async (_, reopenApp) => {
  app = await renderApp();
  await act(() => removePasscode(app.device));

  await reopenApp(app.device);

  expect(getButton('Sign in')).toBeVisible();
  expect(app.readAuditEntries()).toContainEqual(
    expect.objectContaining({ action: 'signOut', detail: 'credentialsRemoved' }),
  );
});
