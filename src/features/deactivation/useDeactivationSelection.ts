import { useStore } from 'zustand';
import type { Routes } from '../../navigation/routes';
import { defineRouteStore } from '../../navigation/routeStore';
import { useAppNavigation } from '../../navigation/stack';
import { listElevatedCards } from '../../roleRequests/cards/roleCards';
import { useAccountServices, useRoleCards } from '../../session/serviceHooks';
import { useOrganisationName } from '../organisations/useOrganisationName';
import { useOrganisationSummaries } from '../organisations/useOrganisationSummaries';
import { listDeactivationItems, type DeactivationItem } from './deactivationItems';

export interface DeactivationSelection {
  isDeactivateAll: boolean;
  items: readonly DeactivationItem[];
  /** How many roles of other organisations can be included. */
  otherRoleCount: number;
  includesOthers: boolean;
  setIncludesOthers: (includesOthers: boolean) => void;
}

const useChoiceStore = defineRouteStore<{ includesOthers?: boolean }>({});

function matchesParams({ card }: DeactivationItem, params: Routes['Deactivate']): boolean {
  const localId = 'localId' in card ? card.localId : undefined;
  return !params || (card.role.key === params.roleKey && localId === params.localId);
}

/** Returns the roles that confirming the Deactivate route with params would give up. */
export function useDeactivationSelection(params: Routes['Deactivate']): DeactivationSelection {
  const { routes } = useAppNavigation().getState();
  const account = useAccountServices();
  const choiceStore = useChoiceStore();
  const isDeactivateAll = params === undefined;

  const ownItems = listDeactivationItems({
    accountServices: account,
    name: useOrganisationName(),
    status: 'signedIn',
    elevatedCards: listElevatedCards(useRoleCards()),
  }).filter((item) => matchesParams(item, params));
  const otherItems = useOrganisationSummaries()
    .filter(({ accountServices }) => isDeactivateAll && accountServices !== account)
    .flatMap(listDeactivationItems);

  const isOverSwitcher = routes.some(({ name }) => name === 'Organisations');
  const { includesOthers = isOverSwitcher || ownItems.length === 0 } = useStore(choiceStore);

  return {
    isDeactivateAll,
    items: includesOthers ? [...ownItems, ...otherItems] : ownItems,
    otherRoleCount: otherItems.length,
    includesOthers,
    setIncludesOthers: (isOn) => choiceStore.setState({ includesOthers: isOn }),
  };
}
