import Joi from 'joi';
import keyBy from 'lodash/keyBy';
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

/** The four rules that govern self-activation, by ID. Others of their types are for administrators. */
interface EndUserRules {
  Expiration_EndUser_Assignment?: { maximumDuration?: number };
  Enablement_EndUser_Assignment?: { enabledRules?: string[] };
  Approval_EndUser_Assignment?: { setting?: { isApprovalRequired?: boolean } };
  AuthenticationContext_EndUser_Assignment?: { isEnabled?: boolean; claimValue?: string };
}

const parseAssignmentRow = createParser(
  Joi.object<AssignmentRow>({
    scopeId: REQUIRED_TEXT,
    scopeType: REQUIRED_TEXT.lowercase(),
    roleDefinitionId: REQUIRED_TEXT.lowercase(),
    policy: Joi.object({ rules: Joi.array().min(1).required() }).required(),
  }),
);

const parseEndUserRules = createParser(
  Joi.object<EndUserRules>({
    Expiration_EndUser_Assignment: Joi.object({ maximumDuration: OPTIONAL_DURATION }),
    Enablement_EndUser_Assignment: Joi.object({
      enabledRules: Joi.array().items(Joi.string().lowercase()).empty(null),
    }),
    Approval_EndUser_Assignment: Joi.object({
      setting: Joi.object({ isApprovalRequired: Joi.boolean().empty(null) }).empty(null),
    }),
    AuthenticationContext_EndUser_Assignment: Joi.object({
      isEnabled: Joi.boolean().empty(null),
      claimValue: OPTIONAL_TEXT,
    }),
  }),
);

function parsePolicy(rules: readonly unknown[]): RolePolicy {
  const {
    Expiration_EndUser_Assignment: { maximumDuration = 0 } = {},
    Enablement_EndUser_Assignment: { enabledRules = [] } = {},
    Approval_EndUser_Assignment: approvalRule,
    AuthenticationContext_EndUser_Assignment: contextRule,
  } = parseEndUserRules(keyBy(rules, 'id'));

  return {
    maxDurationMinutes: maximumDuration > 0 ? maximumDuration : undefined,
    requiresTicket: enabledRules.includes('ticketing'),
    requiresMfa: enabledRules.includes('multifactorauthentication'),
    requiresApproval: approvalRule?.setting?.isApprovalRequired ?? false,
    authenticationContextId: contextRule?.isEnabled ? contextRule.claimValue : undefined,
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
