import type { RequestFailure } from '../../../roleRequests/requestFailure';
import type { ActivationResult } from '../../../roleRequests/writing/activationResults';
import type { Toast } from '../../../ui';
import { formatCount } from '../../../ui/format';
import { describeRequestFailure } from '../../errors/describeRequestFailure';
import type { ErrorText } from '../../errors/errorText';
import type { RoleStatus } from '../../roleDisplay/RoleStatusList';

const OPEN_LABELS = {
  awaitingApproval: 'Awaiting approval',
  scheduled: 'Scheduled',
  provisioning: 'Pending',
};

const PROPAGATION_MESSAGE = 'Other services can take a few minutes, or a new sign-in, to catch up.';

const STOPPED_RENEWAL_MESSAGE = 'Renewing could have cost you the role, so nothing was sent.';

/** For the failures of the checks that come before a renewal's deactivation. */
const RENEWAL_TEXTS: Partial<Record<RequestFailure['code'], ErrorText>> = {
  invalidDetails: { title: 'The role’s policy has changed', message: STOPPED_RENEWAL_MESSAGE },
  notEligible: { title: 'Your eligibility has changed', message: STOPPED_RENEWAL_MESSAGE },
};

export function describeActivationResult({ isRenewal, progress }: ActivationResult): RoleStatus {
  switch (progress.state) {
    case 'sending':
      return { mark: 'busy', label: 'Sending' };
    case 'succeeded':
      return { mark: 'success', label: 'Active' };
    case 'open':
      return { mark: 'waiting', label: OPEN_LABELS[progress.status] };
    case 'unconfirmed':
      return { mark: 'unknown', label: describeRequestFailure(progress.failure).title };
    case 'failed': {
      const renewalText = isRenewal ? RENEWAL_TEXTS[progress.failure.code] : undefined;
      const { title, message, details } = renewalText ?? describeRequestFailure(progress.failure);
      return { mark: 'failure', label: title, message, details };
    }
  }
}

function countSuccesses(results: readonly ActivationResult[]): number {
  return results.filter(({ progress }) => progress.state === 'succeeded').length;
}

/** Returns the title for results that include a failure. */
export function summarizeFailedResults(results: readonly ActivationResult[]): string {
  const hasUnknownOutcome = results.some(({ progress }) => progress.state === 'unconfirmed');
  if (results.length > 1) {
    const verb = hasUnknownOutcome ? 'confirmed' : 'activated';
    return `${countSuccesses(results)} of ${results.length} roles ${verb}`;
  }
  return hasUnknownOutcome ? 'No answer from Microsoft' : 'Not activated';
}

export function buildSuccessToast(title: string, message = PROPAGATION_MESSAGE): Toast {
  return { tone: 'success', icon: 'checkmarkCircleFilled', title, message };
}

/** Summarizes results without a failure. The cards under Active give each role's own state. */
export function buildResultToast(results: readonly ActivationResult[]): Toast {
  const successCount = countSuccesses(results);
  const openCount = results.length - successCount;
  if (successCount === 0) {
    const title = openCount === 1 ? 'Request sent' : `${openCount} requests sent`;
    return { tone: 'brand', icon: 'clockFilled', title, message: 'Access hasn’t started yet.' };
  }
  if (openCount > 0) {
    return buildSuccessToast(
      `${successCount} of ${results.length} roles activated`,
      `${formatCount(openCount, 'request is', 'requests are')} still waiting.`,
    );
  }
  const subject = successCount === 1 ? results[0]?.role.displayName : undefined;
  return buildSuccessToast(`${subject ?? `${successCount} roles`} activated`);
}
