import { screen } from '@testing-library/react-native';
import { GROUP_PERMISSIONS, ROLE_PERMISSIONS } from '../../../dev/fakeTenant/sampleTenant';
import { buildActivatedSeed } from '../../builders';
import { relaunchApp, renderApp } from '../../renderApp';
import {
  activateRole,
  deactivateAll,
  pressButton,
  pullToRefresh,
  setDeviceState,
  setSwitch,
} from '../../userActions';

const GROUP_SWITCH = 'PIM for Groups';
const roles = [
  { name: 'Global Reader' },
  { name: 'Operators', accessId: 'member', maximumDuration: 'PT4H' },
  { name: 'Operators', accessId: 'owner', maximumDuration: 'PT1H', requiresApproval: true },
];

async function changeGroupSetting(isOn) {
  await pressButton('Settings');
  await setSwitch(GROUP_SWITCH, isOn);
}

async function renderWithGroups(options = { roles }) {
  const app = await renderApp(options);
  await changeGroupSetting(true);
  await pressButton('Back');
  return app;
}

function getGroupSwitch() {
  return screen.getByRole('switch', { name: GROUP_SWITCH });
}

function listPermissionsToGrant() {
  const message = screen.getByText(/administrator to grant this app/).props.children;
  return message.replaceAll('\u200b', '').match(/\S+AzureADGroup/g);
}

test('no group scope or list is requested until the switch is on', async () => {
  const { cloud } = await renderApp({ roles });

  expect(cloud.requestLog.filter(({ url }) => /group/i.test(url))).toEqual([]);
});

describe('with consent', () => {
  test('the switch asks for the group scopes', async () => {
    const { device } = await renderWithGroups();

    const scope = new URL(device.webSignInUrls[0]).searchParams.get('scope');

    expect(scope.match(/[\w.]+AzureADGroup/g)).toEqual(GROUP_PERMISSIONS);
  });

  test('membership and ownership are separate cards with their own policies', async () => {
    await renderWithGroups();

    expect(screen.getByText('Group member · up to 4 h')).toBeVisible();
    expect(screen.getByText('Group owner · up to 1 h')).toBeVisible();
  });

  test.each(['member', 'owner'])('the %s card sends its own accessId', async (accessId) => {
    const { listWrites } = await renderWithGroups();

    await activateRole(`Operators, Group ${accessId}`);

    expect(listWrites()).toMatchObject([{ accessId }]);
  });

  test('an activation is audited with the group ID', async () => {
    const { cloud, readAuditEntries } = await renderWithGroups();

    await activateRole('Operators, Group member');

    const groupId = cloud.getTenant().roles[1].id;
    expect(readAuditEntries().at(-1)).toMatchObject({
      action: 'activate',
      result: 'success',
      groupId,
    });
  });

  test('a request still awaits approval after a relaunch', async () => {
    const { device } = await renderWithGroups();
    await activateRole('Operators, Group owner');

    await relaunchApp(device);

    expect(screen.getByText('Awaiting approval')).toBeVisible();
  });

  test('an authentication context is satisfied without losing the group scopes', async () => {
    const { cloud } = await renderWithGroups({
      roles: [{ ...roles[1], authenticationContext: 'c1' }],
    });

    await activateRole('Operators');

    expect(cloud.listHeldRoles()).toHaveLength(1);
  });

  test('"Deactivate all" covers roles and groups', async () => {
    const { cloud } = await renderWithGroups({
      roles: [
        buildActivatedSeed('Global Reader'),
        buildActivatedSeed('Operators', { accessId: 'owner' }),
      ],
    });

    await deactivateAll();

    expect(cloud.listHeldRoles()).toEqual([]);
  });

  test('turning the switch off removes the groups', async () => {
    await renderWithGroups();

    await changeGroupSetting(false);
    await pressButton('Back');

    expect(screen.queryByText('Operators')).toBeNull();
  });

  test('the switch cannot hide an active group', async () => {
    await renderWithGroups();
    await activateRole('Operators, Group member');

    await pressButton('Settings');

    expect(getGroupSwitch()).toHaveProp('disabled', true);
  });
});

describe.each([
  ['named scopes', {}],
  ['the .default scope', { UseRegisteredPermissions: true }],
])('without consent, using %s', (_, managedConfig) => {
  let app;

  beforeEach(async () => {
    const settings = { consentedPermissions: ROLE_PERMISSIONS };
    app = await renderApp({ roles, settings, deviceState: { managedConfig } });
    await changeGroupSetting(true);
  });

  test('the switch stays off and says what the administrator must grant', () => {
    expect(getGroupSwitch()).not.toBeChecked();
    expect(listPermissionsToGrant()).toEqual(GROUP_PERMISSIONS);
  });

  test('directory roles work as before', async () => {
    await pressButton('Back');

    await activateRole('Global Reader');

    expect(app.cloud.listHeldRoles()).toHaveLength(1);
    expect(screen.queryByText(/couldn’t be read/)).toBeNull();
  });
});

test("closing Microsoft's approval page also lists the permissions", async () => {
  const { device } = await renderApp({ roles });
  await setDeviceState(device, { webSignInResult: 'cancel' });

  await changeGroupSetting(true);

  expect(listPermissionsToGrant()).toEqual(GROUP_PERMISSIONS);
});

describe('when consent is withdrawn later', () => {
  let app;

  beforeEach(async () => {
    app = await renderWithGroups();
    app.cloud.updateSettings({ consentedPermissions: ROLE_PERMISSIONS });
    app.cloud.revokeAccessTokens();
    await pullToRefresh();
  });

  test('directory roles can still be activated', async () => {
    await activateRole('Global Reader');

    expect(app.cloud.listHeldRoles()).toHaveLength(1);
  });

  test('Settings says what the administrator must grant', async () => {
    await pressButton('Settings');

    expect(listPermissionsToGrant()).toEqual(GROUP_PERMISSIONS);
  });

  test('"Sign in again" recovers once consent is restored', async () => {
    app.cloud.updateSettings({ consentedPermissions: [...ROLE_PERMISSIONS, ...GROUP_PERMISSIONS] });

    await pressButton('Sign in again');

    expect(screen.queryByText(/Your groups couldn’t be read/)).toBeNull();
  });
});
