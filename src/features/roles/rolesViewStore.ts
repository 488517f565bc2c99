import { createStore } from 'zustand/vanilla';
import { memoizeByOwner } from '../../lib/memoizeByOwner';
import type { AccountServices } from '../../session/accountServices';

export type Segment = 'active' | 'eligible';

interface RolesView {
  segment: Segment;
  searchText: string;
  /** Undefined outside selection mode. */
  selectedRoleKeys?: readonly string[];
}

function getOpeningSegment({ cardStore }: AccountServices): Segment {
  const { activated, requests } = cardStore.getState();
  return activated.length + requests.length > 0 ? 'active' : 'eligible';
}

export const getRolesViewStore = memoizeByOwner((account: AccountServices) => {
  const store = createStore<RolesView>(() => ({
    segment: getOpeningSegment(account),
    searchText: '',
  }));
  // Without a cache, the first list decides. Later lists never move the segment under a finger.
  account.catalog.listStore.subscribe((lists, previousLists) => {
    if (lists.directoryRole && !previousLists.directoryRole) {
      store.setState({ segment: getOpeningSegment(account) });
    }
  });
  return store;
});

export function showActiveSegment(account: AccountServices): void {
  getRolesViewStore(account).setState({
    segment: 'active',
    searchText: '',
    selectedRoleKeys: undefined,
  });
}
