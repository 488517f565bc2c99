import { requireDirectoryError } from '../../directory/directoryError';
import { getPolicyClaims } from '../../directory/policyClaims';
import { getPolicyKey, type ActivationDetails, type RolePolicy } from '../../directory/roles';
import { MS_PER_MINUTE } from '../../lib/time';
import type { RequestUpdate } from '../tracking/storedRequest';
import { getActivationLimits, validateActivation } from './activationRules';
import type { RenewalCommand } from './roleCommand';
import { buildFailure, signInForClaims, type SendContext } from './sendCommand';

function allowsImmediateActivation(policy: RolePolicy, details: ActivationDetails): boolean {
  return (
    policy.maxDurationMinutes !== undefined &&
    !policy.requiresApproval &&
    !validateActivation(details, getActivationLimits(policy)).errors
  );
}

/**
 * Runs the steps whose failure costs no access: it reads the current eligibility and policy, because
 * the cache can be out of date, and completes any sign-in. Returns undefined when all have passed.
 */
export async function prepareRenewal(
  { role, details }: RenewalCommand,
  context: SendContext,
): Promise<RequestUpdate | undefined> {
  const { directoryApi, serverClock } = context;
  const { target } = role;
  const readResult = await Promise.all([
    directoryApi.listEligibleRoles(target.kind),
    directoryApi.listTargetPolicies(target),
  ]).catch(requireDirectoryError);
  if (readResult instanceof Error) {
    return { progress: buildFailure(readResult.failure, serverClock) };
  }

  const [eligibleRoles, policies] = readResult;
  const endTimeMs = serverClock.getTimeMs() + details.durationMinutes * MS_PER_MINUTE;
  const staysEligible = eligibleRoles.some(
    ({ role: { key }, eligibilityEndTimeMs = Infinity }) =>
      key === role.key && eligibilityEndTimeMs > endTimeMs,
  );
  if (!staysEligible) {
    return { progress: buildFailure({ code: 'notEligible' }, serverClock) };
  }
  const policy = policies[getPolicyKey(target)];
  if (!policy || !allowsImmediateActivation(policy, details)) {
    return { progress: buildFailure({ code: 'invalidDetails' }, serverClock) };
  }
  const claims = getPolicyClaims(policy);
  return claims === undefined ? undefined : signInForClaims(claims, context);
}
