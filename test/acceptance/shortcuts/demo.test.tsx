import { screen } from '@testing-library/react-native';
import { renderApp } from '../../renderApp';
import { advanceTime, openActivateSheet, pressButton, selectSegment } from '../../userActions';
import { createPreset, openPreset, renewRole } from './shortcutActions';
import { listScheduledNotifications } from './shortcutEnvironment';

let app;

async function confirmDemoPrompt() {
  await pressButton('Continue');
  await advanceTime(2000);
}

async function activateSamplePreset() {
  await selectSegment('Eligible');
  await openPreset('Device rollout');
  await pressButton('Activate 3 roles');
  await confirmDemoPrompt();
}

beforeEach(async () => {
  app = await renderApp({ installation: 'fresh' });
  await pressButton('Try demo');
});

test('the sample preset activates three roles', async () => {
  await activateSamplePreset();

  expect(screen.getByText('3 roles activated')).toBeVisible();
});

test('the role that is about to expire can be renewed', async () => {
  await renewRole('Exchange Administrator');
  await confirmDemoPrompt();

  expect(screen.getByText('Exchange Administrator renewed')).toBeVisible();
});

test('a reminder is labelled as a demo', async () => {
  await activateSamplePreset();

  expect(listScheduledNotifications(app).at(-1).title).toBe('Demo: 3 roles end in 10 minutes');
});

test('leaving the demo cancels its reminders', async () => {
  await activateSamplePreset();

  await pressButton('Exit demo');

  expect(listScheduledNotifications(app)).toEqual([]);
});

test('no shortcut touches the network, storage or the keychain', async () => {
  const { cloud, device } = app;
  const readState = () => [
    [...cloud.requestLog],
    [...device.storageFile.values],
    [...device.keychain],
  ];
  const expectedState = readState();

  await renewRole('Exchange Administrator');
  await confirmDemoPrompt();
  await createPreset('On call', ['Global Reader', 'Intune Administrator']);
  await activateSamplePreset();
  await openActivateSheet('Global Reader');
  await pressButton('Add to favourites');

  expect(readState()).toEqual(expectedState);
});
