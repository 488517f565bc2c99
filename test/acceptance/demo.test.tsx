import { screen } from '@testing-library/react-native';
import { renderApp } from '../renderApp';
import {
  activateRole,
  advanceTime,
  getButton,
  openActivateSheet,
  pressButton,
} from '../userActions';

let app;

async function activateDemoRole(roleName) {
  await activateRole(roleName);
  await pressButton('Continue');
  await advanceTime(1000);
}

beforeEach(async () => {
  app = await renderApp({ installation: 'fresh' });
  await pressButton('Try demo');
});

test('sends no request', async () => {
  await activateDemoRole('Global Reader');

  expect(app.cloud.requestLog).toEqual([]);
});

test('writes to neither storage nor the keychain', async () => {
  const readStores = () => [[...app.device.storageFile.values], [...app.device.keychain]];
  const expectedStores = readStores();

  await activateDemoRole('Global Reader');

  expect(readStores()).toEqual(expectedStores);
});

test('skips the five-minute rule', async () => {
  await activateDemoRole('Global Reader');

  expect(getButton(/^Deactivate Global Reader/)).toBeEnabled();
});

test('approves a request after a delay', async () => {
  await activateDemoRole('Global Administrator');

  await advanceTime(60_000);

  expect(getButton(/^Deactivate Global Administrator/)).toBeEnabled();
});

test('marks a sheet as DEMO', async () => {
  await openActivateSheet('Global Reader');

  expect(screen.getByText('DEMO')).toBeVisible();
});

test('forgets its changes on exit', async () => {
  await activateDemoRole('Global Reader');

  await pressButton('Exit demo');
  await pressButton('Try demo');

  expect(screen.queryByRole('button', { name: /^Deactivate Global Reader/ })).toBeNull();
});
