import type { ActivationResult } from '../../../roleRequests/writing/activationResults';
import type { Toast } from '../../../ui';
import { describeRequestFailure } from '../../errors/describeRequestFailure';
import type { RoleStatus } from '../../roleDisplay/RoleStatusList';

const OPEN_LABELS = {
  awaitingApproval: 'Awaiting approval',
  scheduled: 'Scheduled',
  provisioning: 'Pending',
};

const PROPAGATION_MESSAGE = 'Other services can take a few minutes, or a new sign-in, to catch up.';

export function describeActivationResult({ progress }: ActivationResult): RoleStatus {
  switch (progress.state) {
    case 'sending':
      return { mark: 'busy' };
    case 'succeeded':
      return { mark: 'success', label: 'Active' };
    case 'open':
      return { mark: 'waiting', label: OPEN_LABELS[progress.status] };
    case 'unconfirmed':
      return { mark: 'unknown', label: describeRequestFailure(progress.failure).title };
    case 'failed': {
      const { title, message, details } = describeRequestFailure(progress.failure);
      return { mark: 'failure', label: title, message, details };
    }
  }
}

function countSuccesses(results: readonly ActivationResult[]): number {
  return results.filter(({ progress }) => progress.state === 'succeeded').length;
}

/** Heads results that include a failure. isRoleActive tells a failed renewal's two cases apart. */
export function summarizeFailedResults(
  results: readonly ActivationResult[],
  isRoleActive: (roleKey: string) => boolean,
): string {
  const renewal = results.find(({ isRenewal, progress }) => isRenewal && 'failure' in progress);
  if (renewal && isRoleActive(renewal.role.key)) {
    return 'Not renewed. The role is still active.';
  }
  if (renewal) {
    const verb = renewal.progress.state === 'failed' ? 'is no longer' : 'may no longer be';
    return `${renewal.role.displayName} ${verb} active`;
  }
  if (results.length > 1) {
    return `${countSuccesses(results)} of ${results.length} roles activated`;
  }
  return results[0]?.progress.state === 'failed' ? 'Not activated' : 'No answer from Microsoft';
}

/** Summarizes results without a failure. The cards under Active give each role's own state. */
export function buildResultToast(results: readonly ActivationResult[]): Toast {
  const successCount = countSuccesses(results);
  if (successCount === 0) {
    const title = results.length === 1 ? 'Request sent' : `${results.length} requests sent`;
    return { tone: 'brand', icon: 'clockFilled', title, message: 'Access hasn’t started yet.' };
  }
  const countText =
    successCount === results.length ? successCount : `${successCount} of ${results.length}`;
  const subject = results.length === 1 ? results[0]?.role.displayName : undefined;
  return {
    tone: 'success',
    icon: 'checkmarkCircleFilled',
    title: `${subject ?? `${countText} roles`} activated`,
    message: PROPAGATION_MESSAGE,
  };
}
