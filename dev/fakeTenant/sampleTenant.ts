import type { RoleSeed, TenantSeed } from './tenantSeed';

export const SAMPLE_DOMAIN = 'contoso.example';
export const SAMPLE_CLIENT_ID = '3f2a9c1e-77b0-4d1c-9e55-6b1f0c7a8d04';
export const REGISTERED_REDIRECT_URI = 'msauth.app.roleactivation.ios://auth';

export const ROLE_PERMISSIONS = ['User.Read', 'RoleManagement.ReadWrite.Directory'];
export const NARROW_ROLE_PERMISSIONS = [
  'User.Read',
  'RoleEligibilitySchedule.Read.Directory',
  'RoleAssignmentSchedule.ReadWrite.Directory',
  'RoleManagementPolicy.Read.Directory',
];
export const GROUP_PERMISSIONS = [
  'PrivilegedEligibilitySchedule.Read.AzureADGroup',
  'PrivilegedAssignmentSchedule.ReadWrite.AzureADGroup',
  'RoleManagementPolicy.Read.AzureADGroup',
];

const SALES_UNIT = { type: 'administrativeUnit', name: 'EMEA Sales' } as const;
const RESEARCH_UNIT = { type: 'administrativeUnit', name: 'Research' } as const;

export const SAMPLE_ROLES: readonly RoleSeed[] = [
  { name: 'Application Administrator', scope: { type: 'application', name: 'Payroll' } },
  { name: 'Conditional Access Administrator', authenticationContext: 'c1' },
  { name: 'Exchange Administrator' },
  { name: 'Global Administrator', maximumDuration: 'PT1H', requiresApproval: true },
  { name: 'Global Reader' },
  { name: 'Groups Administrator', maximumDuration: 'PT1H45M', memberTypes: ['Group'] },
  { name: 'Helpdesk Administrator', scope: SALES_UNIT, maximumDuration: 'PT2H' },
  { name: 'Helpdesk Administrator', scope: RESEARCH_UNIT, eligibilityEndsInDays: 6 },
  { name: 'Intune Administrator' },
  {
    name: 'Security Administrator',
    maximumDuration: 'PT4H',
    requiresMfa: true,
    requiresTicket: true,
  },
  { name: 'User Administrator', scope: SALES_UNIT },
  { name: 'Production Operators', accessId: 'member', maximumDuration: 'PT4H' },
  { name: 'Production Operators', accessId: 'owner', requiresApproval: true },
];

export const SAMPLE_TENANT: TenantSeed = { domain: SAMPLE_DOMAIN, roles: SAMPLE_ROLES };

const SERVICE_NAMES = ['Billing', 'Exchange', 'Intune', 'Security', 'SharePoint', 'Teams', 'User'];
const DUTY_NAMES = ['Administrator', 'Operator', 'Reader'];

export function generateRoles(roleCount: number): RoleSeed[] {
  const names = SERVICE_NAMES.flatMap((service) => DUTY_NAMES.map((duty) => `${service} ${duty}`));
  return Array.from({ length: roleCount }, (_, index) => ({
    name: `${names[index % names.length] ?? ''} ${Math.floor(index / names.length) + 1}`,
    maximumDuration: `PT${(index % 8) + 1}H`,
  }));
}
