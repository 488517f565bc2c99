import { inspect } from 'node:util';
import { SECRET_PREFIX } from '../../../dev/fakeTenant/entra/grants';
import { buildActivatedSeed } from '../../builders';
import { renderApp } from '../../renderApp';
import {
  activateRole,
  advanceTime,
  deactivateRole,
  pressButton,
  selectSegment,
} from '../../userActions';
import { readMountedText } from './deviceActions';

const toText = (value) =>
  inspect(value, { depth: null, maxArrayLength: null, maxStringLength: null });

let app;

/** Signs in, rotates the tokens, activates, is refused a deactivation, and exports the log. */
beforeEach(async () => {
  app = await renderApp({
    roles: [buildActivatedSeed('User Administrator'), { name: 'Global Reader' }],
    deviceState: { notificationPermission: 'granted' },
  });
  app.cloud.addFault({ bodyIncludes: 'selfActivate', response: { status: 401 }, count: 1 });
  app.cloud.addFault({ bodyIncludes: 'selfDeactivate', response: { status: 403 } });
  await activateRole('Global Reader');
  await selectSegment('Active');
  await deactivateRole('User Administrator');
  await pressButton('Done');
  await pressButton('Audit log');
  await advanceTime(1000);
  await pressButton(/^Export/);
  await advanceTime(1000);
});

test('one access-controlled keychain item holds the tokens', () => {
  const items = [...app.device.keychain.values()];

  expect(items.filter(({ value }) => value.includes(SECRET_PREFIX))).toMatchObject([
    { protection: 'userPresence' },
  ]);
});

test.each(['storageFile', 'temporaryFiles', 'sharedFiles', 'promptReasons'])(
  'device.%s names the role but holds no token',
  (field) => {
    const text = toText(app.device[field]);

    expect(text).toContain('Global Reader');
    expect(text).not.toContain(SECRET_PREFIX);
  },
);

test('no notification holds a token', () => {
  expect(app.device.notifications.size).toBeGreaterThan(0);
  expect(toText(app.device.notifications)).not.toContain(SECRET_PREFIX);
});

test('no screen holds a token', () => {
  expect(readMountedText()).not.toContain(SECRET_PREFIX);
});

test('no URL holds a token', () => {
  expect(app.cloud.requestLog.map(({ url }) => url).join()).not.toContain(SECRET_PREFIX);
});
