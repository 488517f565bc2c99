import { screen } from '@testing-library/react-native';
import { MS_PER_MINUTE } from '../../../src/lib/time';
import { renderApp } from '../../renderApp';
import { advanceTime, getButton, openActivateSheet, pressButton } from '../../userActions';
import { pushManagedConfig } from './managedDevice';

const roles = [
  { name: 'Global Reader' },
  { name: 'User Administrator', activation: { elapsedSeconds: 600, remainingSeconds: 3600 } },
];

function renderClassifiedApp(installation, classification = 'CUI') {
  const deviceState = { managedConfig: { Classification: classification } };
  return renderApp({ installation, roles, deviceState });
}

/** The navigator hides every route but the focused one from queries. */
function countBanners() {
  return screen.queryAllByLabelText('Classification: CUI').length;
}

test.each([
  ['cui', 'CUI'],
  ['Secret', 'SECRET'],
  ['top secret', 'TOP SECRET'],
  ['TS-SCI', 'TOP SECRET//SCI'],
])('Classification=%j shows %s at the top and the bottom', async (value, expectedLabel) => {
  await renderClassifiedApp('signedIn', value);

  expect(screen.getAllByText(expectedLabel)).toHaveLength(2);
});

describe('both banners are on', () => {
  test.each([
    ['Setup', 'fresh', []],
    ['the cloud sheet', 'fresh', [/^Cloud/]],
    ['the permissions sheet', 'fresh', [/^Permissions/]],
    ['the registration help', 'fresh', ['How to register the app']],
    ['the demo', 'fresh', ['Try demo']],
    ['Sign-in', 'configured', []],
    ['Lock setup', 'configured', ['Sign in']],
    ['the deactivation dialog', 'signedIn', ['Deactivate all']],
    ['Audit log', 'signedIn', ['Audit log']],
    ['Organisations', 'signedIn', [/^Switch organisation/]],
    ['Add organisation', 'signedIn', [/^Switch organisation/, 'Add organisation']],
    ['Edit organisation', 'signedIn', [/^Switch organisation/, /^Edit contoso/]],
    ['Settings', 'signedIn', ['Settings']],
    ['the timeout sheet', 'signedIn', ['Settings', /^Lock after/]],
    ['Device checks', 'signedIn', ['Settings', /^Device checks/]],
    ['Managed settings', 'signedIn', ['Settings', /^Managed settings/]],
    ['Presets', 'signedIn', ['Settings', 'Presets']],
    ['the preset editor', 'signedIn', ['Settings', 'Presets', 'New preset']],
    ['the sign-out dialog', 'signedIn', ['Settings', 'Sign out']],
  ])('%s', async (_screenName, installation, buttonNames) => {
    await renderClassifiedApp(installation);

    for (const buttonName of buttonNames) {
      await pressButton(buttonName);
    }

    expect(countBanners()).toBe(2);
  });

  test('the Activate sheet', async () => {
    await renderClassifiedApp('signedIn');

    await openActivateSheet('Global Reader');

    expect(countBanners()).toBe(2);
  });

  test('Lock', async () => {
    await renderClassifiedApp('signedIn');

    await advanceTime(6 * MS_PER_MINUTE);

    expect(getButton('Unlock')).toBeVisible();
    expect(countBanners()).toBe(2);
  });
});

test('withdrawing the configuration removes the banners', async () => {
  const { device } = await renderClassifiedApp('signedIn');

  await pushManagedConfig(device, {});

  expect(countBanners()).toBe(0);
});
