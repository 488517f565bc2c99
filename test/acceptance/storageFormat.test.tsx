import { screen } from '@testing-library/react-native';
import { createFakeDevice } from '../../dev/platform/fakeDevice';
// Written by version 1.0.0. Never edit it: a later format adds a fixture and a migration.
import fixture from '../fixtures/storageFormat1.json';
import { launchApp } from '../renderApp';
import {
  advanceTime,
  getButton,
  openActivateSheet,
  pressButton,
  pressControl,
  selectSegment,
  setDeviceState,
} from '../userActions';

let device;
let fetchUrl;

beforeEach(async () => {
  jest.setSystemTime(new Date(fixture.savedAt));
  fetchUrl = jest.fn(async () => new Response(null, { status: 500 }));
  device = createFakeDevice(fetchUrl, { isOnline: false });
  device.keychain = new Map(Object.entries(fixture.keychain));
  device.storageFile = {
    encryptionKey: fixture.keychain.storageKey.value,
    values: new Map(Object.entries(fixture.values)),
  };
  await launchApp(device);
});

test('opening changes no stored value', () => {
  expect(Object.fromEntries(device.storageFile.values)).toEqual(fixture.values);
});

test.each(['02:00:00', /CHG1042/, 'Awaiting approval', 'Unconfirmed', 'Production Operators'])(
  'the stored requests show %s',
  (text) => {
    expect(screen.getByText(text)).toBeVisible();
  },
);

test.each(['Favourites', 'Incident response', 'Device rollout', 'Payroll · up to 8 h'])(
  'the cached Eligible list shows %s',
  async (text) => {
    await selectSegment('Eligible');

    expect(screen.getByText(text)).toBeVisible();
  },
);

test('the recent justifications are offered', async () => {
  await setDeviceState(device, { isOnline: true });

  await openActivateSheet('Intune Administrator');

  expect(getButton(/Quarterly access review/)).toBeVisible();
});

test('the second organisation has its name and its cache', async () => {
  await pressButton(/^Switch organisation/);
  await pressControl('radio', /^Fabrikam/);

  expect(screen.getByText('Teams Administrator')).toBeVisible();
});

test('the stored access token is used', async () => {
  await setDeviceState(device, { isOnline: true });

  const [, { headers }] = fetchUrl.mock.calls[0];
  expect(JSON.stringify(fixture.keychain)).toContain(headers.Authorization.replace('Bearer ', ''));
});

test('the lock timeout is kept', async () => {
  await pressButton('Settings');

  expect(screen.getByText('15 minutes')).toBeVisible();
});

test('the audit log verifies', async () => {
  await pressButton('Audit log');
  await advanceTime(100);

  expect(screen.getByText('All 6 entries are intact')).toBeVisible();
});
