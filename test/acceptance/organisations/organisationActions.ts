import { pressButton, pressControl } from '../../userActions';

export const CONTOSO = 'contoso.example';
export const FABRIKAM = 'fabrikam.example';

/** Contoso is the current organisation. */
export function buildTwoTenants(contosoRoles, fabrikamRoles) {
  return [
    { domain: CONTOSO, roles: contosoRoles },
    { domain: FABRIKAM, roles: fabrikamRoles },
  ];
}

export function openSwitcher() {
  return pressButton(/^Switch organisation/);
}

export async function switchOrganisation(name) {
  await openSwitcher();
  await pressControl('radio', new RegExp(`^${name}`));
}

export async function editOrganisation(name) {
  await openSwitcher();
  await pressButton(`Edit ${name}`);
}
