/** Serializes policies at Graph's size: 17 rules and about 7 KB for each role. */
import uniqBy from 'lodash/uniqBy';
import { deriveGuid, type Tenant, type TenantRole } from '../tenant';
import type { RoleSeed } from '../tenantSeed';
import type { GraphRow } from './graphRows';

const RULE_TARGETS = ['Admin_Eligibility', 'Admin_Assignment', 'EndUser_Assignment'] as const;

function buildRule(
  type: string,
  target: (typeof RULE_TARGETS)[number],
  fields: GraphRow,
): GraphRow {
  const [caller, level] = target.split('_');
  return {
    '@odata.type': `#microsoft.graph.unifiedRoleManagementPolicy${type}Rule`,
    id: `${type}_${target}`,
    target: { caller, operations: ['all'], level, inheritableSettings: [], enforcedSettings: [] },
    ...fields,
  };
}

/** Their values differ from every role's own, so a client that selects rules by type is wrong. */
const ADMIN_RULES = (['Admin_Eligibility', 'Admin_Assignment'] as const).flatMap((target) => [
  buildRule('Expiration', target, { isExpirationRequired: false, maximumDuration: 'P365D' }),
  buildRule('Enablement', target, { enabledRules: ['MultiFactorAuthentication', 'Ticketing'] }),
]);

const NOTIFICATION_RULES = RULE_TARGETS.flatMap((target) =>
  ['Admin', 'Requestor', 'Approver'].map((recipientType) =>
    buildRule('Notification', target, {
      id: `Notification_${recipientType}_${target}`,
      notificationType: 'Email',
      recipientType,
      notificationLevel: 'All',
      isDefaultRecipientsEnabled: true,
      notificationRecipients: [],
    }),
  ),
);

function buildEndUserRules(policy: RoleSeed): GraphRow[] {
  const fieldsByType = {
    Expiration: { isExpirationRequired: true, maximumDuration: policy.maximumDuration ?? 'PT8H' },
    Enablement: {
      enabledRules: [
        'Justification',
        ...(policy.requiresMfa ? ['MultiFactorAuthentication'] : []),
        ...(policy.requiresTicket ? ['Ticketing'] : []),
      ],
    },
    Approval: {
      setting: {
        isApprovalRequired: policy.requiresApproval ?? false,
        approvalMode: 'SingleStage',
        approvalStages: [{ approvalStageTimeOutInDays: 1, primaryApprovers: [] }],
      },
    },
    AuthenticationContext: {
      isEnabled: policy.authenticationContext !== undefined,
      claimValue: policy.authenticationContext ?? null,
    },
  };
  return Object.entries(fieldsByType).map(([type, fields]) =>
    buildRule(type, 'EndUser_Assignment', fields),
  );
}

function buildPolicyRow(
  { id, accessId, policy }: Pick<TenantRole, 'id' | 'accessId' | 'policy'>,
  expansion: string | undefined,
): GraphRow {
  const scope = accessId
    ? { scopeId: id, scopeType: 'Group' }
    : { scopeId: '/', scopeType: 'DirectoryRole' };
  const policyId = `${scope.scopeType}_${id}`;
  const rules = [...ADMIN_RULES, ...buildEndUserRules(policy), ...NOTIFICATION_RULES];
  return {
    ...scope,
    policyId,
    roleDefinitionId: accessId ?? id,
    policy: expansion === 'policy($expand=rules)' ? { id: policyId, ...scope, rules } : undefined,
  };
}

export function buildPolicyRows({ roles, settings }: Tenant, expansion?: string): GraphRow[] {
  const ineligibleRoles = Array.from({ length: settings.ineligibleRoleCount }, (_, index) => {
    const name = `Ineligible role ${index}`;
    return { id: deriveGuid(name), policy: { name } };
  });
  return [...ineligibleRoles, ...uniqBy(roles, (role) => role.policy)].map((role) =>
    buildPolicyRow(role, expansion),
  );
}
