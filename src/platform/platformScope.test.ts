import { createFakePlatform } from '../../dev/platform/createFakePlatform';
import { createFakeDevice } from '../../dev/platform/fakeDevice';
import { createPlatformScope } from './platformScope';

let device;
let platform;
let closeScope;
let listener;

beforeEach(() => {
  device = createFakeDevice(jest.fn());
  ({ platform, closeScope } = createPlatformScope(createFakePlatform(device)));
  listener = jest.fn();
});

test('closing cancels timers, and later ones never start', async () => {
  platform.clock.startTimer(1000, listener);
  await closeScope();
  platform.clock.startTimer(1000, listener);

  await jest.advanceTimersByTimeAsync(1000);

  expect(listener).not.toHaveBeenCalled();
});

test('closing removes every listener', async () => {
  platform.lifecycle.subscribe(listener);
  platform.networkMonitor.subscribe(listener);
  platform.deviceSecurity.subscribeToScreenCapture(listener);
  platform.deviceSecurity.subscribeToScreenshots(listener);
  platform.notificationScheduler.subscribeToTaps(listener);
  await closeScope();

  device.setState({
    appState: 'background',
    isOnline: false,
    isScreenCaptured: true,
    screenshotCount: 1,
    notificationTap: { id: 'reminder' },
  });

  expect(listener).not.toHaveBeenCalled();
});

test.each(['pass', 'cancel'])(
  'a prompt answered with %s after closing never settles',
  async (promptResult) => {
    await platform.secureStore.writeItem('item', 'value', 'userPresence');
    device.setState({ promptResult: 'wait' });
    platform.secureStore.readProtectedItem('item', 'Activate').then(listener, listener);
    await closeScope();

    device.setState({ promptResult });
    await jest.advanceTimersByTimeAsync(0);

    expect(listener).not.toHaveBeenCalled();
  },
);

test('closing waits for a keychain write that has started', async () => {
  void platform.secureStore.writeItem('item', 'value', 'afterFirstUnlock');

  await closeScope();

  expect(device.keychain.has('item')).toBe(true);
});

test('a keychain write after closing never starts', async () => {
  await closeScope();

  void platform.secureStore.writeItem('item', 'value', 'afterFirstUnlock');
  await jest.advanceTimersByTimeAsync(0);

  expect(device.keychain.size).toBe(0);
});

test('a storage write after closing throws', async () => {
  const store = await platform.storageVolume.openStore('key');
  await closeScope();

  expect(() => store.setString('presets', '[]')).toThrow('key=presets');
});
