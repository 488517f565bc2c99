import groupBy from 'lodash/groupBy';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { EligibleCard } from '../../../roleRequests/cards/roleCards';
import { useAccountServices, useRoleCards } from '../../../session/serviceHooks';
import { GroupedRow, SearchField, StatusMessage } from '../../../ui';
import { PresetShelf } from '../../presets/PresetShelf';
import { RoleFlatList, type RoleListItem } from '../RoleFlatList';
import { getRolesViewStore } from '../rolesViewStore';
import { EligibleRow } from './EligibleRow';
import { getFavouriteStore } from './favourites';
import { searchRoles } from './searchRoles';

interface EligibleItem extends RoleListItem {
  card: EligibleCard;
  isLast: boolean;
}

function buildSection(title: string, cards: readonly EligibleCard[] = []): EligibleItem[] {
  return cards.map((card, index) => ({
    key: card.role.key,
    sectionTitle: index === 0 ? title : undefined,
    card,
    isLast: index === cards.length - 1,
  }));
}

function buildItems(
  cards: readonly EligibleCard[],
  favouriteKeys: readonly string[],
): EligibleItem[] {
  const { favourite, directoryRole, group } = groupBy(cards, ({ role }) =>
    favouriteKeys.includes(role.key) ? 'favourite' : role.target.kind,
  );
  return [
    ...buildSection('Favourites', favourite),
    ...buildSection('Directory roles', directoryRole),
    ...buildSection('Groups', group),
  ];
}

function EmptyMessage({ isSearching }: { isSearching: boolean }): ReactElement {
  const hasEligibility = useStore(useAccountServices().catalog.listStore, (listsByKind) =>
    Object.values(listsByKind).some(({ eligibleRoles }) => eligibleRoles.length > 0),
  );
  if (isSearching) {
    return (
      <StatusMessage
        icon="searchFilled"
        tint="platinum"
        title="No matching roles"
        message="Check the spelling. A role that you hold or have requested is under Active."
      />
    );
  }
  return hasEligibility ? (
    <StatusMessage
      icon="flashFilled"
      tint="brand"
      title="Nothing left to activate"
      message="Every role that you’re eligible for is under Active."
    />
  ) : (
    <StatusMessage
      icon="personKeyFilled"
      tint="platinum"
      title="No eligible roles assigned"
      message="Ask a Privileged Role Administrator to make you eligible, then pull down to refresh."
    />
  );
}

export function EligibleList({ isOffline }: { isOffline: boolean }): ReactElement {
  const account = useAccountServices();
  const { eligible } = useRoleCards();
  const favourites = useStore(getFavouriteStore(account));
  const viewStore = getRolesViewStore(account);
  const searchText = useStore(viewStore, (view) => view.searchText);
  const isSelecting = useStore(viewStore, (view) => view.selectedRoleKeys !== undefined);

  return (
    <RoleFlatList
      items={buildItems(searchRoles(eligible, searchText), favourites.roleKeys)}
      header={
        <>
          {eligible.length > 0 && (
            <SearchField
              label="Search roles and scopes"
              value={searchText}
              onChangeText={(text) => viewStore.setState({ searchText: text })}
            />
          )}
          {searchText === '' && !isSelecting && <PresetShelf isOffline={isOffline} />}
        </>
      }
      emptyMessage={<EmptyMessage isSearching={eligible.length > 0} />}
      renderItem={({ card, sectionTitle, isLast }) => (
        <GroupedRow isFirst={sectionTitle !== undefined} isLast={isLast}>
          <EligibleRow card={card} isOffline={isOffline} />
        </GroupedRow>
      )}
    />
  );
}
