import groupBy from 'lodash/groupBy';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../../lib/time';
import { REQUEST_TIMEOUT_MS } from '../../platform/httpClient';
import {
  ENDING_SOON_MS,
  listElevatedCards,
  type RoleCards,
} from '../../roleRequests/cards/roleCards';
import type { StoredRequest } from '../../roleRequests/tracking/storedRequest';
import { RENEWAL_RETRY_MS } from '../../roleRequests/writing/renewRole';

/** A notification appears on a locked phone, so its text names neither a role nor a tenant. */
export interface Reminder {
  /** Unique within an account. */
  key: string;
  title: string;
  body: string;
  serverTimeMs: number;
}

export interface ReminderSources {
  cards: RoleCards;
  requests: readonly StoredRequest[];
  deactivationTimesByRoleKey: Readonly<Record<string, number>>;
  remindsBeforeExpiry: boolean;
}

/** iOS needs a trigger in the future. */
const IMMEDIATE_DELAY_MS = 2 * MS_PER_SECOND;

/** Roles activated together end within moments of each other, and share one reminder. */
function planExpiryReminders({ cards }: ReminderSources): Reminder[] {
  const groups: { endTimeMs: number; roleCount: number }[] = [];
  for (const endTimeMs of cards.activated.flatMap((card) => card.endTimeMs ?? [])) {
    const lastGroup = groups.at(-1);
    if (lastGroup && endTimeMs - lastGroup.endTimeMs < MS_PER_MINUTE) {
      lastGroup.roleCount += 1;
    } else {
      groups.push({ endTimeMs, roleCount: 1 });
    }
  }
  return groups.map(({ endTimeMs, roleCount }) => ({
    key: `expiry-${endTimeMs}`,
    title: `${roleCount === 1 ? 'A role ends' : `${roleCount} roles end`} in 10 minutes`,
    body: 'Open the app if you need more time.',
    serverTimeMs: endTimeMs - ENDING_SOON_MS,
  }));
}

function planDeactivationReminders({
  cards,
  deactivationTimesByRoleKey,
}: ReminderSources): Reminder[] {
  const timesMs = listElevatedCards(cards).flatMap(
    ({ role }) => deactivationTimesByRoleKey[role.key] ?? [],
  );
  return Object.entries(groupBy(timesMs)).map(([timeMs, { length: roleCount }]) => ({
    key: `deactivation-${timeMs}`,
    title: `${roleCount === 1 ? 'A role' : `${roleCount} roles`} can now be deactivated`,
    body: 'Open the app to go back to standard access.',
    serverTimeMs: Number(timeMs),
  }));
}

function planRenewalWarning({ localId, createdTimeMs, progress }: StoredRequest): Reminder {
  const key = `renewal-${localId}`;
  // Scheduled in advance, because a suspended or killed app cannot report its own failure.
  const deadlineMs = createdTimeMs + RENEWAL_RETRY_MS + REQUEST_TIMEOUT_MS;
  if (progress.state === 'open' || progress.state === 'unconfirmed') {
    return {
      key,
      title: 'A renewal isn’t confirmed',
      body: 'Open the app to check that the role is active.',
      serverTimeMs: deadlineMs,
    };
  }
  return {
    key,
    title: 'A role is no longer active',
    body: 'Its renewal didn’t finish. Open the app to activate it again.',
    serverTimeMs:
      progress.state === 'failed'
        ? Math.min(deadlineMs, progress.effectiveTimeMs + IMMEDIATE_DELAY_MS)
        : deadlineMs,
  };
}

function planRenewalWarnings({ cards, requests }: ReminderSources): Reminder[] {
  const heldRoleKeys = listElevatedCards(cards).map(({ role }) => role.key);
  return requests
    .filter(
      ({ origin, action, progress }) =>
        origin === 'renewal' && action === 'activate' && progress.state !== 'succeeded',
    )
    .filter(({ role, progress }) => progress.state !== 'failed' || !heldRoleKeys.includes(role.key))
    .map(planRenewalWarning);
}

/** Returns every reminder that one account's state calls for, past ones included. */
export function planReminders(sources: ReminderSources): Reminder[] {
  return [
    ...(sources.remindsBeforeExpiry ? planExpiryReminders(sources) : []),
    ...planDeactivationReminders(sources),
    ...planRenewalWarnings(sources),
  ];
}
