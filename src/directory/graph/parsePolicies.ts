import Joi from 'joi';
import type { PoliciesByKey } from '../directoryApi';
import { getPolicyKey, type RolePolicy, type RoleTarget } from '../roles';
import { createParser, OPTIONAL_DURATION, OPTIONAL_TEXT, REQUIRED_TEXT } from './graphSchemas';

interface AssignmentRow {
  scopeId: string;
  scopeType: string;
  /** For a group, `member` or `owner`. */
  roleDefinitionId: string;
  policy?: { rules?: { id?: unknown }[] };
}

/** The union of the fields of the four rules that govern self-activation. */
interface PolicyRule {
  maximumDuration?: number;
  enabledRules?: string[];
  setting?: { isApprovalRequired?: boolean };
  isEnabled?: boolean;
  claimValue?: string;
}

const parseAssignmentRow = createParser(
  Joi.object<AssignmentRow>({
    scopeId: REQUIRED_TEXT,
    scopeType: REQUIRED_TEXT.lowercase(),
    roleDefinitionId: REQUIRED_TEXT.lowercase(),
    policy: Joi.object({ rules: Joi.array().items(Joi.object()).empty(null) }).empty(null),
  }),
);

const parseRule = createParser(
  Joi.object<PolicyRule>({
    maximumDuration: OPTIONAL_DURATION,
    enabledRules: Joi.array().items(Joi.string().lowercase()).empty(null),
    setting: Joi.object({ isApprovalRequired: Joi.boolean().empty(null) }).empty(null),
    isEnabled: Joi.boolean().empty(null),
    claimValue: OPTIONAL_TEXT,
  }),
);

function parsePolicy(rules: readonly { id?: unknown }[]): RolePolicy {
  // A policy also holds rules of the same types for administrators' assignments.
  const findEndUserRule = (ruleType: string): PolicyRule =>
    parseRule(rules.find(({ id }) => id === `${ruleType}_EndUser_Assignment`) ?? {});

  const { maximumDuration = 0 } = findEndUserRule('Expiration');
  const { enabledRules = [] } = findEndUserRule('Enablement');
  const authenticationContext = findEndUserRule('AuthenticationContext');

  return {
    maxDurationMinutes: maximumDuration > 0 ? maximumDuration : undefined,
    requiresTicket: enabledRules.includes('ticketing'),
    requiresMfa: enabledRules.includes('multifactorauthentication'),
    requiresApproval: findEndUserRule('Approval').setting?.isApprovalRequired ?? false,
    authenticationContextId: authenticationContext.isEnabled
      ? authenticationContext.claimValue
      : undefined,
  };
}

function getTarget({ scopeId, scopeType, roleDefinitionId }: AssignmentRow): RoleTarget {
  if (scopeType !== 'group') {
    return { kind: 'directoryRole', roleDefinitionId };
  }
  const accessId = roleDefinitionId === 'owner' ? 'owner' : 'member';
  return { kind: 'group', groupId: scopeId, accessId };
}

/** Omits an assignment whose rules are not expanded, so that its policy remains unknown. */
export function parsePolicies(rows: readonly unknown[]): PoliciesByKey {
  const policies: Record<string, RolePolicy> = {};
  for (const assignment of rows.map(parseAssignmentRow)) {
    if (assignment.policy?.rules?.length) {
      policies[getPolicyKey(getTarget(assignment))] = parsePolicy(assignment.policy.rules);
    }
  }
  return policies;
}
