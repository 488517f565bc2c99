import { act, screen } from '@testing-library/react-native';
import { removePasscode } from '../../../dev/platform/fakeDevice';
import { STEP_UP_ITEM } from '../../../src/auth/stepUp';
import { launchApp } from '../../renderApp';
import { createTestEnvironment } from '../../testEnvironment';
import { leaveAppFor, pressButton, setDeviceState } from '../../userActions';
import { waitForLock } from './deviceActions';

let device;

const queryAuditLog = () => screen.queryByRole('heading', { name: 'Audit log' });

beforeEach(async () => {
  const environment = await createTestEnvironment();
  const { store, signOut } = environment.services.sessionManager;
  signOut(store.getState().currentSession.organisation.id);
  ({ device } = environment);
  await launchApp(device);
});

test('a step-up opens the audit log', async () => {
  await pressButton('Audit log');

  expect(device.promptReasons).toEqual(['Open the audit log']);
  expect(queryAuditLog()).toBeVisible();
});

test('a failed step-up says why it stays closed', async () => {
  await setDeviceState(device, { promptResult: 'fail' });
  await pressButton('Audit log');

  expect(screen.getByText('Face ID check failed')).toBeVisible();
  expect(queryAuditLog()).toBeNull();
});

test('a double tap prompts once', async () => {
  await setDeviceState(device, { promptResult: 'wait' });
  await pressButton('Audit log');
  await pressButton('Audit log');
  await setDeviceState(device, { promptResult: 'pass' });

  expect(device.promptReasons).toHaveLength(1);
});

test('it prompts even when no sign-in has created the step-up item', async () => {
  device.keychain.delete(STEP_UP_ITEM);

  await pressButton('Audit log');

  expect(device.promptReasons).toEqual(['Open the audit log']);
});

test('a phone without a passcode is told why it stays closed', async () => {
  await act(() => removePasscode(device));

  await pressButton('Audit log');

  expect(screen.getByText('Passcode needed')).toBeVisible();
  expect(queryAuditLog()).toBeNull();
});

test.each([
  ['inactivity', waitForLock],
  ['the background', () => leaveAppFor(device, 1000)],
])('%s closes it, with its share sheet', async (_, leaveUnattended) => {
  await pressButton('Audit log');
  await setDeviceState(device, { isShareSheetOpen: true });

  await leaveUnattended();

  expect(queryAuditLog()).toBeNull();
  expect(device.getState().isShareSheetOpen).toBe(false);
});
