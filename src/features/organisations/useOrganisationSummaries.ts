import { useEffect, useState } from 'react';
import { listElevatedCards, type RoleCards } from '../../roleRequests/cards/roleCards';
import { getOrganisationName } from '../../session/organisation';
import { useServices } from '../../session/serviceHooks';
import type { Session } from '../../session/sessionController';
import type { SessionState } from '../../session/sessionState';
import { subscribeToAllCards } from '../../session/subscribeToAllCards';

export interface OrganisationSummary extends Session {
  name: string;
  cards?: RoleCards;
  /** Roles that are active, requested or unconfirmed. */
  elevatedCount: number;
}

function summarizeSessions({ sessions }: SessionState): OrganisationSummary[] {
  return sessions.map((session) => {
    const cards = session.accountServices?.cardStore.getState();
    const elevatedCount = cards ? listElevatedCards(cards).length : 0;
    return { ...session, name: getOrganisationName(session.organisation), cards, elevatedCount };
  });
}

export function useOrganisationSummaries(): OrganisationSummary[] {
  const { store } = useServices().sessionManager;
  const [summaries, setSummaries] = useState(() => summarizeSessions(store.getState()));
  useEffect(
    () => subscribeToAllCards(store, () => setSummaries(summarizeSessions(store.getState()))),
    [store],
  );
  return summaries;
}
