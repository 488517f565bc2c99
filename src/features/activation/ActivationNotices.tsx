import type { ReactElement } from 'react';
import type { RolePolicy } from '../../directory/roles';
import { useAccountServices } from '../../session/serviceHooks';
import { Notice } from '../../ui';
import { describeEligibilityEnd, requiresSignIn } from '../roleDisplay/describeRole';
import type { ActivationPlan } from './planActivation';

interface ActivationNoticesProps {
  plan: ActivationPlan;
  /** True when a list above already gives each role's requirements. */
  listsRoles: boolean;
}

const UNKNOWN_POLICY_TEXT =
  'The policy couldn’t be read. Microsoft may ask for a ticket or a shorter duration.';

function describePolicy(policy: RolePolicy | undefined): string[] {
  const signInRequirement = policy?.requiresMfa ? 'MFA' : 'extra verification';
  return [
    ...(policy?.requiresApproval ? ['Needs approval. Access starts once approved.'] : []),
    ...(requiresSignIn(policy) ? [`Needs ${signInRequirement}. You may be asked to sign in.`] : []),
  ];
}

/** Says beforehand what the request will involve. */
export function ActivationNotices({ plan, listsRoles }: ActivationNoticesProps): ReactElement {
  const nowMs = useAccountServices().serverClock.getTimeMs();
  const [target] = plan.targets;

  if (!target) {
    return <Notice tone="neutral" message="There’s nothing to activate here right now." />;
  }
  if (plan.isRenewal) {
    const firstStep = requiresSignIn(target.policy) ? 'You sign in first. Then it’s' : 'It’s';
    return (
      <Notice
        tone="warning"
        title="Your access pauses while the role renews"
        message={`${firstStep} deactivated and activated again. That can take two minutes, so keep the app open.`}
      />
    );
  }

  const policyLines = [
    ...(listsRoles ? [] : describePolicy(target.policy)),
    ...(plan.isLimitKnown ? [] : [UNKNOWN_POLICY_TEXT]),
  ];
  const eligibilityEnd = listsRoles ? undefined : describeEligibilityEnd(target, nowMs);
  return (
    <>
      {policyLines.length > 0 && <Notice tone="brand" message={policyLines.join('\n')} />}
      {eligibilityEnd !== undefined && (
        <Notice tone="warning" icon="calendarClock" message={`${eligibilityEnd}.`} />
      )}
    </>
  );
}
