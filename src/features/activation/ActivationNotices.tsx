import type { ReactElement } from 'react';
import { useAccountServices } from '../../session/serviceHooks';
import { Notice } from '../../ui';
import { describeEligibilityEnd, requiresSignIn } from '../roleDisplay/describeRole';
import type { ActivationPlan } from './planActivation';

/** Says beforehand what the request will involve. */
export function ActivationNotices({
  plan: { targets, isLimitKnown },
}: {
  plan: ActivationPlan;
}): ReactElement {
  const nowMs = useAccountServices().serverClock.getTimeMs();
  const policies = targets.map(({ policy }) => policy);
  const signInRequirement = policies.some((policy) => policy?.requiresMfa)
    ? 'MFA'
    : 'extra verification';
  const policyText = [
    policies.some((policy) => policy?.requiresApproval) &&
      'Needs approval. Access starts once an approver agrees.',
    policies.some(requiresSignIn) && `Needs ${signInRequirement}. You may be asked to sign in.`,
    !isLimitKnown &&
      'The policy couldn’t be read. Microsoft may ask for a ticket or a shorter duration.',
  ]
    .filter(Boolean)
    .join('\n');
  const eligibilityEnd = targets
    .map((target) => describeEligibilityEnd(target, nowMs))
    .find(Boolean);

  return (
    <>
      {targets.some(({ action }) => action === 'renew') && (
        <Notice
          tone="warning"
          title="Your access pauses while the role renews"
          message="It’s deactivated, then activated again. That can take two minutes, so keep the app open."
        />
      )}
      {policyText !== '' && <Notice tone="brand" message={policyText} />}
      {targets.length === 1 && eligibilityEnd !== undefined && (
        <Notice tone="warning" icon="calendarClock" message={`${eligibilityEnd}.`} />
      )}
    </>
  );
}
