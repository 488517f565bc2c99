import Joi from 'joi';
import get from 'lodash/get';
import type { PoliciesByKey } from '../directoryApi';
import { getPolicyKey, type RolePolicy, type RoleTarget } from '../roles';
import {
  createParser,
  OPTIONAL_DURATION,
  OPTIONAL_TEXT,
  parseValidRows,
  REQUIRED_TEXT,
} from './graphSchemas';

interface AssignmentRow {
  scopeId: string;
  scopeType: string;
  /** For a group, `member` or `owner`. */
  roleDefinitionId: string;
  policy: { rules: unknown[] };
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
    policy: Joi.object({ rules: Joi.array().min(1).required() }).required(),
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

function parsePolicy(rules: readonly unknown[]): RolePolicy {
  // A policy also holds rules of the same types for administrators' assignments.
  const findEndUserRule = (ruleType: string): PolicyRule =>
    parseRule(rules.find((rule) => get(rule, 'id') === `${ruleType}_EndUser_Assignment`) ?? {});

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

function parsePolicyEntry(row: unknown): [policyKey: string, policy: RolePolicy] {
  const assignment = parseAssignmentRow(row);
  return [getPolicyKey(getTarget(assignment)), parsePolicy(assignment.policy.rules)];
}

/** Omits an assignment that is malformed or has no rules, so that only its policy is unknown. */
export function parsePolicies(rows: readonly unknown[]): PoliciesByKey {
  return Object.fromEntries(parseValidRows(rows, parsePolicyEntry));
}
