import { fireEvent, screen } from '@testing-library/react-native';
import { MS_PER_SECOND } from '../../src/lib/time';
import { relaunchApp, renderApp } from '../renderApp';
import { advanceTime, getButton, pressButton, pressControl, setSwitch } from '../userActions';
import { pushManagedConfig } from './managed/managedDevice';

async function openSettings(deviceState = {}) {
  const environment = await renderApp({ deviceState });
  await pressButton('Settings');
  return environment;
}

async function selectTimeout(choiceName) {
  await pressButton(/^Lock after/);
  await pressControl('radio', choiceName);
}

describe('on an unmanaged phone', () => {
  test.each([
    ['the account', 'admin@contoso.example'],
    ['the version', 'Role Activation 1.0.0 (1)'],
    ['the result of the device checks', 'No warnings'],
  ])('Settings shows %s', async (_itemName, expectedText) => {
    await openSettings();

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('nothing is marked as managed', async () => {
    await openSettings();

    expect(screen.queryByText(/Set by your organisation|Managed settings/)).toBeNull();
  });

  test('a new timeout takes effect at once', async () => {
    await openSettings();

    await selectTimeout('1 minute');
    await advanceTime(70 * MS_PER_SECOND);

    expect(getButton('Unlock')).toBeVisible();
  });

  test('a new timeout survives a relaunch', async () => {
    const { device } = await openSettings();

    await selectTimeout('15 minutes');
    await relaunchApp(device);
    await pressButton('Settings');

    expect(getButton(/^Lock after/)).toHaveTextContent(/15 minutes/);
  });

  test('turning the lock off disables the timeout', async () => {
    await openSettings();

    await setSwitch('App lock', false);

    expect(getButton(/^Lock after/)).toBeDisabled();
  });
});

describe('on a managed phone', () => {
  test('an enforced lock is labelled and cannot be turned off', async () => {
    await openSettings({ managedConfig: { EnforceAppLock: true } });

    expect(screen.getByRole('switch', { name: 'App lock', checked: true })).toHaveProp(
      'disabled',
      true,
    );
    expect(screen.getByText('Set by your organisation')).toBeVisible();
  });

  test('a capped timeout is labelled and shows the cap', async () => {
    await openSettings({ managedConfig: { MaxInactivityMinutes: 2 } });

    expect(getButton(/^Lock after/)).toHaveTextContent(/Set by your organisation.*2 minutes/);
  });

  test('a cap replaces the longer timeouts', async () => {
    await openSettings({ managedConfig: { MaxInactivityMinutes: 10 } });

    await pressButton(/^Lock after/);

    expect(screen.getAllByRole('radio').at(-1)).toHaveTextContent('10 minutes');
  });

  test('withdrawing the cap restores the timeout that the user chose', async () => {
    const { device } = await openSettings({ managedConfig: { MaxInactivityMinutes: 2 } });

    await pushManagedConfig(device, {});

    expect(getButton(/^Lock after/)).toHaveTextContent(/5 minutes/);
  });

  test('Settings counts the rejected keys', async () => {
    await openSettings({ managedConfig: { BrandColor: 'teal', Tagline: 'Welcome', Unknown: 1 } });

    expect(getButton(/^Managed settings/)).toHaveTextContent(/1 rejected/);
  });
});

describe('Managed settings', () => {
  test.each([
    ['Applied', { Tagline: 'Welcome' }, ['Tagline', 'Welcome']],
    ['Ignored', { Timeout: 15 }, ['Timeout', '15', 'The app has no key with this name.']],
    [
      'Rejected',
      { EnforceAppLock: 'always' },
      ['EnforceAppLock', 'always', 'Use true or false.', 'For now, the app lock is enforced.'],
    ],
  ])('lists a key as %s', async (expectedHeading, managedConfig, expectedTexts) => {
    await openSettings({ managedConfig });

    await pressButton(/^Managed settings/);

    expect(screen.getByText(/^(Applied|Ignored|Rejected)$/)).toHaveTextContent(expectedHeading);
    expectedTexts.forEach((text) => expect(screen.getByText(text)).toBeVisible());
  });

  test('says so when the configuration is withdrawn', async () => {
    const { device } = await openSettings({ managedConfig: { Tagline: 'Welcome' } });
    await pressButton(/^Managed settings/);

    await pushManagedConfig(device, {});

    expect(screen.getByText('No managed settings')).toBeVisible();
  });
});

describe.each([
  ['a jailbreak', { jailbreakIndicators: ['/var/jb'] }, 'This iPhone appears to be jailbroken'],
  ['a debugger', { isDebuggerAttached: true }, 'Attached to this app'],
])('after the warning about %s is acknowledged', (_finding, deviceState, expectedText) => {
  beforeEach(async () => {
    await renderApp({ deviceState });
    await pressButton('I understand');
    await pressButton('Settings');
  });

  test('Settings still counts it', () => {
    expect(getButton(/^Device checks/)).toHaveTextContent(/1 warning/);
  });

  test('Device checks names it', async () => {
    await pressButton(/^Device checks/);

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});

describe('in the demo', () => {
  async function openDemoSettings() {
    const environment = await renderApp({ installation: 'fresh' });
    await pressButton('Try demo');
    await pressButton('Settings');
    return environment;
  }

  test('no switch writes to the keychain or to storage', async () => {
    const { device } = await openDemoSettings();
    device.onWrite = jest.fn();

    for (const { props } of screen.getAllByRole('switch')) {
      await setSwitch(props['aria-label'], !props.value);
    }

    expect(device.onWrite).not.toHaveBeenCalled();
  });

  test('"Exit demo" returns to Setup', async () => {
    await openDemoSettings();

    await fireEvent.press(screen.getByText('Exit demo'));

    expect(getButton('Try demo')).toBeVisible();
  });
});
