import { fireEvent, screen } from '@testing-library/react-native';
import { SAMPLE_CLIENT_ID } from '../../../dev/fakeTenant/sampleTenant';
import { deriveGuid } from '../../../dev/fakeTenant/tenant';
import { findRole, getCurrentAccount } from '../../../dev/prepareInstallation';
import { savePreset } from '../../../src/features/presets/presets';
import { launchApp, relaunchApp, renderApp } from '../../renderApp';
import { createTestEnvironment } from '../../testEnvironment';
import { activateRole, enterText, getButton, pressButton } from '../../userActions';
import {
  buildTwoTenants,
  CONTOSO,
  editOrganisation,
  FABRIKAM,
  openSwitcher,
  switchOrganisation,
} from './organisationActions';

const ROLES = [{ name: 'Global Reader' }];
const tenants = buildTwoTenants(ROLES, ROLES);
const MANAGED_IDS = { ClientId: SAMPLE_CLIENT_ID, TenantId: CONTOSO };

async function addOrganisation(tenantId, clientId = SAMPLE_CLIENT_ID) {
  await openSwitcher();
  await pressButton('Add organisation');
  await enterText('Client ID', clientId);
  await enterText('Tenant ID or domain', tenantId);
  await pressButton('Save');
  await pressButton('Sign in');
}

function addFavourite() {
  return fireEvent(getButton(/^Activate Global Reader/), 'longPress');
}

describe('adding an organisation', () => {
  const tenantId = '0a1b2c3d-1111-4222-8333-444455556666';

  test('signs in with its own client ID and shows its roles', async () => {
    const clientId = '99999999-1111-4222-8333-444455556666';
    const { cloud } = await renderApp();
    cloud.addTenant({ domain: FABRIKAM, clientId, roles: [{ name: 'Billing Administrator' }] });

    await addOrganisation(FABRIKAM, clientId);

    expect(getButton(/^Activate Billing Administrator/)).toBeVisible();
  });

  test("by GUID names it after a member's domain", async () => {
    const { cloud } = await renderApp();
    cloud.addTenant({ domain: FABRIKAM, tenantId, roles: ROLES });

    await addOrganisation(tenantId);

    expect(getButton(`Switch organisation, ${FABRIKAM}`)).toBeVisible();
  });

  test("by GUID does not name it after a guest's home domain", async () => {
    const guest = {
      displayName: 'Guest Admin',
      userPrincipalName: `admin@${CONTOSO}`,
      homeDomain: CONTOSO,
    };
    const { cloud } = await renderApp();
    cloud.addTenant({ domain: FABRIKAM, tenantId, users: [guest], roles: ROLES });

    await addOrganisation(tenantId);

    expect(getButton('Switch organisation, Tenant 0a1b2c3d')).toBeVisible();
  });

  test('refuses an account that is already added', async () => {
    await renderApp();

    await addOrganisation(CONTOSO);

    expect(screen.getByText('This account is already added')).toBeVisible();
  });
});

test('a name is trimmed, and survives a relaunch', async () => {
  const { device } = await renderApp();
  await editOrganisation(CONTOSO);

  await enterText('Name', ' Production ');
  await relaunchApp(device);

  expect(getButton('Switch organisation, Production')).toBeVisible();
});

test('a favourite belongs to one organisation', async () => {
  await renderApp({ tenants });
  await addFavourite();
  expect(screen.getByText('Favourites')).toBeVisible();

  await switchOrganisation(FABRIKAM);

  expect(screen.queryByText('Favourites')).toBeNull();
});

test('a preset belongs to one organisation', async () => {
  const { device, services } = await createTestEnvironment({ tenants });
  const account = getCurrentAccount(services);
  const roles = [findRole(account, 'Global Reader')];
  savePreset(account, {
    id: 'review',
    name: 'Access review',
    roles,
    durationMinutes: 60,
    justification: '',
  });
  await launchApp(device);
  expect(screen.getByText('Access review')).toBeVisible();

  await switchOrganisation(FABRIKAM);

  expect(screen.queryByText('Access review')).toBeNull();
});

describe('removing the current organisation after using it', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ tenants });
    await switchOrganisation(FABRIKAM);
    await activateRole('Global Reader', `Work for ${FABRIKAM}`);
    await pressButton(/^Remind me to deactivate/);
    await editOrganisation(FABRIKAM);
    await pressButton('Remove organisation');
    await pressButton('Remove anyway');
  });

  test('leaves no trace outside the audit log', () => {
    const { keychain, notifications, storageFile } = app.device;
    const storedValues = [...storageFile.values].filter(([key]) => !key.startsWith('audit'));

    const traces = [...storedValues, ...keychain, ...notifications]
      .map((entry) => JSON.stringify(entry))
      .filter((json) => json.includes(FABRIKAM) || json.includes(deriveGuid(FABRIKAM)));

    expect(traces).toEqual([]);
  });

  test('cancels its reminders', () => {
    expect(app.device.notifications.size).toBe(0);
  });

  test('leaves the other organisation usable after a relaunch', async () => {
    await relaunchApp(app.device);

    await activateRole('Global Reader');

    expect(app.cloud.listHeldRoles(CONTOSO)).toHaveLength(1);
  });
});

describe('a managed tenant', () => {
  test.each([
    [CONTOSO, true],
    [FABRIKAM, false],
  ])('gives "Remove organisation" of %s disabled=%s', async (domain, disabled) => {
    await renderApp({ tenants, deviceState: { managedConfig: MANAGED_IDS } });

    await editOrganisation(domain);

    expect(screen.getByRole('button', { name: 'Remove organisation', disabled })).toBeVisible();
  });

  test('with LockLogin says why no organisation can be added', async () => {
    const managedConfig = { ...MANAGED_IDS, LockLogin: true, LoginHint: `admin@${CONTOSO}` };
    await renderApp({ deviceState: { managedConfig } });

    await openSwitcher();

    expect(screen.queryByRole('button', { name: 'Add organisation' })).toBeNull();
    expect(screen.getByText('Your organisation doesn’t allow others to be added.')).toBeVisible();
  });
});
