import { getDirectoryScope, shortenId, type RolePolicy } from '../../directory/roles';
import { MS_PER_DAY } from '../../lib/time';
import type { EligibleCard, RoleCard } from '../../roleRequests/cards/roleCards';
import { formatDate, formatList, formatTime, isSameDay, joinCaptions } from '../../ui/format';

const SCOPE_TYPE_NAMES = {
  administrativeUnit: 'Administrative unit',
  application: 'Application',
  other: 'Custom scope',
};

const ELIGIBILITY_WARNING_MS = 14 * MS_PER_DAY;

/** Returns the scope's name and type, or its type and a short ID when the name is unreadable. */
export function describeScope({ role: { target }, scopeName }: RoleCard): string {
  if (target.kind === 'group') {
    return target.accessId === 'owner' ? 'Group owner' : 'Group member';
  }
  const scope = getDirectoryScope(target);
  if (scope.type === 'directory') {
    return 'Entire directory';
  }
  const typeName = SCOPE_TYPE_NAMES[scope.type];
  const id = scope.type === 'other' ? scope.id : shortenId(scope.id);
  return scopeName === undefined ? `${typeName} ${id}` : joinCaptions([scopeName, typeName]);
}

export function describeScopeBriefly(card: RoleCard): string {
  return card.scopeName ?? describeScope(card);
}

/** Identifies a card to VoiceOver. */
export function describeRole(card: RoleCard): string {
  return `${card.role.displayName}, ${describeScopeBriefly(card)}`;
}

export function requiresSignIn(policy: RolePolicy | undefined): boolean {
  return Boolean(policy?.requiresMfa) || policy?.authenticationContextId !== undefined;
}

/** Returns text such as `Needs MFA and a ticket`, or undefined when policy needs nothing. */
export function describeRequirements(policy: RolePolicy | undefined): string | undefined {
  const requirements = [
    ...(policy?.requiresApproval ? ['approval'] : []),
    ...(policy?.requiresMfa ? ['MFA'] : []),
    ...(policy?.authenticationContextId === undefined ? [] : ['extra sign-in']),
    ...(policy?.requiresTicket ? ['a ticket'] : []),
  ];
  return requirements.length === 0 ? undefined : `Needs ${formatList(requirements)}`;
}

/** Returns undefined unless the eligibility ends within two weeks. */
export function describeEligibilityEnd(
  { eligibilityEndTimeMs: endTimeMs }: Pick<EligibleCard, 'eligibilityEndTimeMs'>,
  nowMs: number,
): string | undefined {
  if (endTimeMs === undefined || endTimeMs - nowMs > ELIGIBILITY_WARNING_MS) {
    return undefined;
  }
  const endText = isSameDay(endTimeMs, nowMs)
    ? `at ${formatTime(endTimeMs)}`
    : formatDate(endTimeMs);
  return `Eligibility ends ${endText}`;
}
