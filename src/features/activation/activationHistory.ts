import uniq from 'lodash/uniq';
import { DEMO_JUSTIFICATIONS } from '../../demo/demoRoles';
import type { ActivationDetails, Role } from '../../directory/roles';
import { memoizeByOwner } from '../../lib/memoizeByOwner';
import type { AccountServices } from '../../session/accountServices';
import { createPersistedStore } from '../../storage/jsonStorage';

/** What later forms start from. It never holds a ticket number. */
export interface ActivationHistory {
  durationsByRoleKey: Readonly<Record<string, number>>;
  /** Newest first. */
  justifications: readonly string[];
  ticketSystem?: string;
}

const MAX_JUSTIFICATION_COUNT = 5;

export const getActivationHistoryStore = memoizeByOwner(({ storage, isDemo }: AccountServices) =>
  createPersistedStore<ActivationHistory>(storage, 'activationHistory', {
    durationsByRoleKey: {},
    justifications: isDemo ? DEMO_JUSTIFICATIONS : [],
  }),
);

export function recordActivation(
  account: AccountServices,
  roles: readonly Role[],
  details: ActivationDetails,
): void {
  getActivationHistoryStore(account).setState((history) => ({
    durationsByRoleKey: {
      ...history.durationsByRoleKey,
      ...Object.fromEntries(roles.map(({ key }) => [key, details.durationMinutes])),
    },
    justifications: uniq([details.justification, ...history.justifications]).slice(
      0,
      MAX_JUSTIFICATION_COUNT,
    ),
    ticketSystem: details.ticketSystem ?? history.ticketSystem,
  }));
}
