import { createFakePlatform } from '../../dev/platform/createFakePlatform';
import { createFakeDevice } from '../../dev/platform/fakeDevice';
import { createStepUp, STEP_UP_ITEM } from './stepUp';

let device;
let stepUp;

beforeEach(async () => {
  device = createFakeDevice(jest.fn());
  stepUp = createStepUp(createFakePlatform(device).secureStore);
  await stepUp.ensureItem();
});

test.each([
  ['pass', 'passed'],
  ['cancel', 'cancelled'],
  ['fail', 'failed'],
])('the prompt result %s resolves %s', async (promptResult, expected) => {
  device.setState({ promptResult });

  expect(await stepUp.verifyUser('Activate')).toBe(expected);
});

test('a missing item does not pass', async () => {
  device.keychain.delete(STEP_UP_ITEM);

  expect(await stepUp.verifyUser('Activate')).toBe('itemMissing');
});

test('an item with another value does not pass', async () => {
  device.keychain.set(STEP_UP_ITEM, { value: 'other', protection: 'afterFirstUnlock' });

  expect(await stepUp.verifyUser('Activate')).toBe('itemMissing');
});

test('a call in the background does not pass', async () => {
  device.setState({ appState: 'background' });

  expect(await stepUp.verifyUser('Activate')).toBe('failed');
});

test('concurrent callers each get their own prompt', async () => {
  await Promise.all([stepUp.verifyUser('Activate'), stepUp.verifyUser('Deactivate')]);

  expect(device.promptReasons).toEqual(['Activate', 'Deactivate']);
});
