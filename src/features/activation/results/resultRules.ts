import maxBy from 'lodash/maxBy';
import type { RoleCards } from '../../../roleRequests/cards/roleCards';
import type { ActivationResult } from '../../../roleRequests/writing/activationResults';
import type { ActivationIntent } from '../activationDraft';

/** Returns true when the role has expired since a success, or has been activated since a failure. */
export function isResultStale({ role, progress }: ActivationResult, cards: RoleCards): boolean {
  const card = cards.activated.find(
    (activated) => activated.role.key === role.key && activated.state !== 'expired',
  );
  if (progress.state === 'succeeded') {
    return card === undefined;
  }
  return progress.state === 'failed' && (card?.startTimeMs ?? 0) > progress.effectiveTimeMs;
}

function isDurationRefusal({ progress }: ActivationResult): boolean {
  return (
    'failure' in progress &&
    progress.failure.code === 'policyViolation' &&
    progress.failure.ruleNames.includes('ExpirationRule')
  );
}

/** Reopens the form as it was filled in, for the roles that failed. */
export function buildRetryIntent(results: readonly ActivationResult[]): ActivationIntent {
  const failedResults = results.filter(({ progress }) => 'failure' in progress);
  // Each role's duration was capped, so the longest is the closest to the form's.
  const details = maxBy(failedResults, (result) => result.details?.durationMinutes)?.details;
  // A late denial can come from another form, whose role must not inherit this ticket number.
  const hasOneTicket = failedResults.every(
    (result) => result.details?.ticketNumber === details?.ticketNumber,
  );
  return {
    roles: failedResults.map(({ role }) => role),
    isRenewal: failedResults.some(({ isRenewal }) => isRenewal),
    initialValues: hasOneTicket ? details : { ...details, ticketNumber: undefined },
    refusedDurationMinutes: failedResults.find(isDurationRefusal)?.details?.durationMinutes,
  };
}
