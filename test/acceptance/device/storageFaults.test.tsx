import { screen } from '@testing-library/react-native';
import cloneDeep from 'lodash/cloneDeep';
import { SAMPLE_CLIENT_ID, SAMPLE_DOMAIN } from '../../../dev/fakeTenant/sampleTenant';
import {
  corruptStorageFile,
  reinstallApp,
  replaceEncryptionKey,
  replaceStoredValue,
  restoreBackup,
} from '../../../dev/platform/storageFaults';
import { getCurrentAccount } from '../../../dev/prepareInstallation';
import { buildActivatedSeed } from '../../builders';
import { launchApp } from '../../renderApp';
import { createTestEnvironment } from '../../testEnvironment';
import {
  activateRole,
  advanceTime,
  deactivateRole,
  enterText,
  getButton,
  leaveAppFor,
  pressButton,
  pullToRefresh,
  selectSegment,
  setDeviceState,
} from '../../userActions';
import { listTokenItems, queryLockScreen } from './deviceActions';

const UNREADABLE_TITLE = 'Saved data can’t be read';
const WRITE_FAILURE_TITLE = 'Changes aren’t being saved';

let app;
let device;

const copyStoredData = () => cloneDeep({ file: device.storageFile, keychain: device.keychain });

async function resetApp() {
  await pressButton('Reset app');
  await pressButton('Reset and sign out');
}

async function completeFirstRun() {
  await enterText('Client ID', SAMPLE_CLIENT_ID);
  await enterText('Tenant ID or domain', SAMPLE_DOMAIN);
  await pressButton('Save');
  await pressButton('Sign in');
  await pressButton('Continue');
}

beforeEach(async () => {
  const roles = [buildActivatedSeed('User Administrator'), { name: 'Global Reader' }];
  app = await createTestEnvironment({ roles });
  ({ device } = app);
});

describe.each([
  ['a wrong key', replaceEncryptionKey, UNREADABLE_TITLE],
  ['a corrupt file', corruptStorageFile, UNREADABLE_TITLE],
  ['a corrupt value', () => replaceStoredValue(device, 'lockSettings', '{"is'), UNREADABLE_TITLE],
  ['a restored backup', restoreBackup, 'Saved data can’t be unlocked'],
  ['a newer format', () => replaceStoredValue(device, 'formatVersion', '99'), 'Update the app'],
])('%s', (_, applyFault, expectedTitle) => {
  let dataBeforeLaunch;

  beforeEach(async () => {
    applyFault(device);
    dataBeforeLaunch = copyStoredData();
    await launchApp(device);
  });

  test('is explained', () => {
    expect(screen.getByRole('heading', { name: expectedTitle })).toBeVisible();
  });

  test('overwrites nothing', async () => {
    await leaveAppFor(device, 1000);

    expect(copyStoredData()).toEqual(dataBeforeLaunch);
  });

  test('does not read the tokens', () => {
    expect(device.promptReasons).toEqual([]);
  });

  test('is archived unchanged by a reset', async () => {
    await resetApp();

    expect(device.archivedStorageFiles).toEqual([dataBeforeLaunch.file]);
  });

  test('lets the user reset, sign in and deactivate', async () => {
    await resetApp();
    await completeFirstRun();
    await deactivateRole('User Administrator');

    expect(app.listWrites()).toMatchObject([{ action: 'selfDeactivate' }]);
  });
});

describe('the fault screen', () => {
  beforeEach(async () => {
    corruptStorageFile(device);
    device.setState({ managedConfig: { Classification: 'SECRET' } });
    await launchApp(device);
  });

  test('has both classification banners', () => {
    expect(screen.getAllByText('SECRET')).toHaveLength(2);
  });

  test('archives nothing when the reset is cancelled', async () => {
    await pressButton('Reset app');
    await pressButton('Cancel');

    expect(device.archivedStorageFiles).toEqual([]);
  });

  test('deletes the tokens on a reset', async () => {
    await resetApp();

    expect(listTokenItems(device)).toEqual([]);
  });
});

test('a reinstall starts at Setup, without the leftover tokens', async () => {
  reinstallApp(device);
  await launchApp(device);

  expect(getButton('Try demo')).toBeVisible();
  expect(listTokenItems(device)).toEqual([]);
});

test('a keychain error can be retried without a reset', async () => {
  device.setState({ failsKeychainReads: true });
  await launchApp(device);
  expect(screen.getByText('The keychain isn’t available')).toBeVisible();

  await setDeviceState(device, { failsKeychainReads: false });
  await pressButton('Try again');

  expect(screen.getByText('User Administrator')).toBeVisible();
});

test('a first launch on a full phone can be retried without a reset', async () => {
  reinstallApp(device);
  device.setState({ failsStorageWrites: true });
  await launchApp(device);

  await setDeviceState(device, { failsStorageWrites: false });
  await pressButton('Try again');

  expect(getButton('Try demo')).toBeVisible();
});

describe('a failed write', () => {
  beforeEach(async () => {
    await launchApp(device);
    await setDeviceState(device, { failsStorageWrites: true });
    await advanceTime(1000);
    await pullToRefresh();
  });

  test('is explained', () => {
    expect(screen.getByText(WRITE_FAILURE_TITLE)).toBeVisible();
  });

  test('does not prevent or interrupt a deactivation', async () => {
    await pressButton('Continue');
    await deactivateRole('User Administrator');

    expect(app.listWrites()).toMatchObject([{ action: 'selfDeactivate' }]);
    expect(screen.queryByText(WRITE_FAILURE_TITLE)).toBeNull();
  });

  test('prevents an activation', async () => {
    await pressButton('Continue');
    await activateRole('Global Reader');

    expect(app.listWrites()).toEqual([]);
  });

  test('is explained again if it recurs after a return from the background', async () => {
    await pressButton('Continue');
    await leaveAppFor(device, 60_000);

    expect(screen.getByText(WRITE_FAILURE_TITLE)).toBeVisible();
  });

  test('leaves none of the previous services running after a reset', async () => {
    await setDeviceState(device, { failsStorageWrites: false });
    await resetApp();
    const dataAfterReset = copyStoredData();
    app.cloud.requestLog.length = 0;

    await leaveAppFor(device, 1000);
    await advanceTime(2 * 3_600_000);

    expect(copyStoredData()).toEqual(dataAfterReset);
    expect(app.cloud.requestLog).toEqual([]);
  });
});

describe('an error while rendering', () => {
  beforeEach(async () => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation();
    getCurrentAccount(app.services).storage.writeValue('presets', { presets: null });
    await launchApp(device);
    await selectSegment('Eligible');
  });

  afterEach(() => jest.mocked(console.error).mockRestore());

  test('is explained', () => {
    expect(screen.getByText('Something went wrong')).toBeVisible();
  });

  test('restarts locked', async () => {
    await setDeviceState(device, { promptResult: 'cancel' });
    await pressButton('Try again');

    expect(queryLockScreen()).toBeVisible();
  });

  test('is cleared by a reset', async () => {
    await resetApp();
    await completeFirstRun();
    await selectSegment('Eligible');

    expect(screen.getByText('Global Reader')).toBeVisible();
  });
});
