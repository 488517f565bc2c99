import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../../lib/time';
import {
  ENDING_SOON_MS,
  listElevatedCards,
  type RoleCards,
} from '../../roleRequests/cards/roleCards';
import type { StoredRequest } from '../../roleRequests/tracking/storedRequest';
import { listLatestActivations } from '../../roleRequests/writing/activationResults';
import { getRenewalState, type RenewalState } from '../../roleRequests/writing/renewalState';
import { MAX_RENEWAL_DURATION_MS } from '../../roleRequests/writing/renewRole';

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

const INACTIVE_TEXT = {
  title: 'A role is no longer active',
  body: 'Its renewal didn’t finish. Open the app to activate it again.',
};

/** What is true if the app stops in each state. */
const RENEWAL_TEXTS: Partial<Record<RenewalState, Pick<Reminder, 'title' | 'body'>>> = {
  sending: INACTIVE_TEXT,
  inactive: INACTIVE_TEXT,
  unknown: {
    title: 'A role may no longer be active',
    body: 'Its renewal isn’t confirmed. Open the app to check.',
  },
  unchanged: { title: 'A role wasn’t renewed', body: 'It still ends at its original time.' },
  confirming: {
    title: 'A renewal isn’t confirmed yet',
    body: 'Microsoft accepted it. Open the app to check that the role is active.',
  },
};

/** Includes accepted activations, because the user can leave before a list shows their instances. */
function listEndTimesMs({ cards, requests }: ReminderSources): number[] {
  const earliestEndTimesMs = requests.flatMap(({ createdTimeMs, details, progress }) =>
    details && progress.state === 'open' && progress.status === 'provisioning'
      ? createdTimeMs + details.durationMinutes * MS_PER_MINUTE
      : [],
  );
  return sortBy([
    ...cards.activated.flatMap((card) => card.endTimeMs ?? []),
    ...earliestEndTimesMs,
  ]);
}

/** Roles activated together end within moments of each other, and share one reminder. */
function planExpiryReminders(sources: ReminderSources): Reminder[] {
  const groups: { endTimeMs: number; roleCount: number }[] = [];
  for (const endTimeMs of listEndTimesMs(sources)) {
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

function planRenewalWarning(request: StoredRequest, cards: RoleCards): Reminder[] {
  const { localId, createdTimeMs, progress } = request;
  const text = RENEWAL_TEXTS[getRenewalState(request, cards)];
  // Scheduled in advance, because a suspended or killed app cannot report its own failure.
  const deadlineMs = createdTimeMs + MAX_RENEWAL_DURATION_MS;
  const failureTimeMs = progress.state === 'failed' ? progress.effectiveTimeMs : Infinity;
  const serverTimeMs = Math.min(deadlineMs, failureTimeMs + IMMEDIATE_DELAY_MS);
  return text ? [{ ...text, key: `renewal-${localId}`, serverTimeMs }] : [];
}

function planRenewalWarnings({ cards, requests }: ReminderSources): Reminder[] {
  return listLatestActivations(requests)
    .filter(({ origin }) => origin === 'renewal')
    .flatMap((request) => planRenewalWarning(request, cards));
}

/** Returns every reminder that one account's state calls for, past ones included. */
export function planReminders(sources: ReminderSources): Reminder[] {
  return [
    ...(sources.remindsBeforeExpiry ? planExpiryReminders(sources) : []),
    ...planDeactivationReminders(sources),
    ...planRenewalWarnings(sources),
  ];
}
