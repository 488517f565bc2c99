import { createStore } from 'zustand/vanilla';
import { useBatchedStore } from '../../lib/useBatchedStore';
import { memoizeByOwner } from '../../lib/memoizeByOwner';
import type { ReadonlyStore } from '../../lib/store';
import { listElevatedCards, type ElevatedCard } from '../../roleRequests/cards/roleCards';
import { getOrganisationName } from '../../session/organisation';
import { useServices } from '../../session/serviceHooks';
import type { Session } from '../../session/sessionController';
import type { SessionState } from '../../session/sessionState';
import { subscribeToAllCards } from '../../session/subscribeToAllCards';

export interface OrganisationSummary extends Session {
  name: string;
  /** Roles that are active, requested or unconfirmed. */
  elevatedCards: readonly ElevatedCard[];
}

function summarizeSessions({ sessions }: SessionState): OrganisationSummary[] {
  return sessions.map((session) => {
    const cards = session.accountServices?.cardStore.getState();
    const elevatedCards = cards ? listElevatedCards(cards) : [];
    return { ...session, name: getOrganisationName(session.organisation), elevatedCards };
  });
}

const getSummaryStore = memoizeByOwner((sessionStore: ReadonlyStore<SessionState>) => {
  const buildSummaries = (): OrganisationSummary[] => summarizeSessions(sessionStore.getState());
  const summaryStore = createStore(buildSummaries);
  subscribeToAllCards(sessionStore, () => summaryStore.setState(buildSummaries(), true));
  return summaryStore;
});

export function useOrganisationSummaries(): readonly OrganisationSummary[] {
  return useBatchedStore(getSummaryStore(useServices().sessionManager.store));
}
