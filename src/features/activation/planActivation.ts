import type { Role } from '../../directory/roles';
import type { RoleCard, RoleCards } from '../../roleRequests/cards/roleCards';
import {
  DURATION_STEP_MINUTES,
  getActivationLimits,
  type ActivationLimits,
} from '../../roleRequests/writing/activationRules';
import type { ActivationIntent } from './activationDraft';

export type SkipReason = 'alreadyActive' | 'alreadyRequested' | 'notEligible' | 'notRenewable';

export interface ActivationTarget extends RoleCard {
  action: 'activate' | 'renew';
  eligibilityEndTimeMs?: number;
}

export interface ActivationPlan {
  targets: readonly ActivationTarget[];
  skippedRoles: readonly { role: Role; reason: SkipReason }[];
  /** The longest maximum among the targets, and the strictest ticket rule. */
  limits: ActivationLimits;
  isLimitKnown: boolean;
  /** False for a renewal whose role has already ended. */
  isRenewal: boolean;
}

function planRole(
  role: Role,
  { isRenewal }: ActivationIntent,
  cards: RoleCards,
): ActivationTarget | SkipReason {
  const isSameRole = (card: RoleCard): boolean => card.role.key === role.key;
  // A role that expires while its renewal form is open needs only an activation.
  const eligibleCard = cards.eligible.find(isSameRole);
  if (eligibleCard) {
    return { ...eligibleCard, action: 'activate' };
  }
  const activatedCard = cards.activated.find(
    (card) => isSameRole(card) && card.state !== 'expired',
  );
  if (activatedCard && isRenewal) {
    return activatedCard.isRenewable ? { ...activatedCard, action: 'renew' } : 'notRenewable';
  }
  if (activatedCard ?? cards.assigned.some(isSameRole)) {
    return 'alreadyActive';
  }
  return cards.requests.some(isSameRole) ? 'alreadyRequested' : 'notEligible';
}

/** Decides which of the intent's roles can be requested now, and under which limits. */
export function planActivation(intent: ActivationIntent, cards: RoleCards): ActivationPlan {
  const plans = intent.roles.map((role) => ({ role, plan: planRole(role, intent, cards) }));
  const targets = plans.flatMap(({ plan }) => (typeof plan === 'string' ? [] : plan));
  const roleLimits = targets.map(({ policy }) => getActivationLimits(policy));
  const maxDurationsMinutes = roleLimits.map((limits) => limits.maxDurationMinutes);

  return {
    targets,
    skippedRoles: plans.flatMap(({ role, plan }) =>
      typeof plan === 'string' ? { role, reason: plan } : [],
    ),
    limits: {
      maxDurationMinutes:
        targets.length > 0 ? Math.max(...maxDurationsMinutes) : DURATION_STEP_MINUTES,
      requiresTicket: roleLimits.some((limits) => limits.requiresTicket),
    },
    isLimitKnown: targets.every(({ policy }) => policy?.maxDurationMinutes !== undefined),
    isRenewal: targets.some(({ action }) => action === 'renew'),
  };
}

export function capDuration({ policy }: RoleCard, durationMinutes: number): number {
  return Math.min(durationMinutes, getActivationLimits(policy).maxDurationMinutes);
}
