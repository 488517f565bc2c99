import { screen } from '@testing-library/react-native';
import { ROLE_PERMISSIONS } from '../../../dev/fakeTenant/sampleTenant';
import { deriveGuid } from '../../../dev/fakeTenant/tenant';
import { renderApp } from '../../renderApp';
import { activateRole, selectSegment } from '../../userActions';

const UNIT_ID = deriveGuid('Research');
const SCOPED_ROLES = [
  { name: 'User Administrator' },
  { name: 'User Administrator', scope: { type: 'administrativeUnit', name: 'Research' } },
  { name: 'User Administrator', scope: { type: 'application', name: 'Payroll' } },
];

function listEligibleScopes() {
  return screen
    .getAllByRole('button', { name: /^Activate / })
    .map(({ props }) => props.accessibilityLabel.split(', ')[1])
    .sort();
}

describe('one role at several scopes', () => {
  test('has a labelled card for each', async () => {
    await renderApp({ roles: SCOPED_ROLES });

    expect(listEligibleScopes()).toEqual(['Entire directory', 'Payroll', 'Research']);
  });

  test('sends the scope of the selected card', async () => {
    const { listWrites } = await renderApp({ roles: SCOPED_ROLES });

    await activateRole('User Administrator, Research');

    expect(listWrites()).toMatchObject([{ directoryScopeId: `/administrativeUnits/${UNIT_ID}` }]);
  });

  test('stays eligible at the scopes that were not activated', async () => {
    await renderApp({ roles: SCOPED_ROLES });

    await activateRole('User Administrator, Research');
    await selectSegment('Eligible');

    expect(listEligibleScopes()).toEqual(['Entire directory', 'Payroll']);
  });
});

describe('when the tenant refuses to expand scopes', () => {
  const unsupportedExpansions = ['directoryScope'];
  const applicationLabel = `Application ${deriveGuid('Payroll').slice(0, 8)}`;

  test('a scope shows its type and a short ID', async () => {
    await renderApp({ roles: SCOPED_ROLES, settings: { unsupportedExpansions } });

    expect(listEligibleScopes()).toEqual([
      `Administrative unit ${UNIT_ID.slice(0, 8)}`,
      applicationLabel,
      'Entire directory',
    ]);
  });

  test('a scope that the token may read shows its name', async () => {
    const consentedPermissions = [...ROLE_PERMISSIONS, 'AdministrativeUnit.Read.All'];

    await renderApp({
      roles: SCOPED_ROLES,
      settings: { unsupportedExpansions, consentedPermissions },
      deviceState: { managedConfig: { UseRegisteredPermissions: true } },
    });

    expect(listEligibleScopes()).toEqual([applicationLabel, 'Entire directory', 'Research']);
  });
});

test("a role whose name is part of another's is selected by its ID", async () => {
  const roles = [
    { name: 'Cloud Application Administrator' },
    { name: 'Application Administrator' },
  ];
  const { cloud } = await renderApp({ roles });

  await activateRole('Application Administrator');

  expect(cloud.listHeldRoles()).toMatchObject([{ name: 'Application Administrator' }]);
});

test('a role inherited through a group is requested for the user, not the group', async () => {
  const { listWrites } = await renderApp({
    roles: [{ name: 'Global Reader', memberTypes: ['Group'] }],
  });

  await activateRole('Global Reader');

  expect(listWrites()).toMatchObject([{ principalId: deriveGuid('admin@contoso.example') }]);
});

test('a role that is eligible directly and through a group has one card', async () => {
  await renderApp({ roles: [{ name: 'Global Reader', memberTypes: ['Group', 'Direct'] }] });

  expect(listEligibleScopes()).toEqual(['Entire directory']);
});
