import xor from 'lodash/xor';
import { DEMO_FAVOURITE_KEYS } from '../../../demo/demoRoles';
import { memoizeByOwner } from '../../../lib/memoizeByOwner';
import type { AccountServices } from '../../../session/accountServices';
import { createPersistedStore } from '../../../storage/jsonStorage';

export const getFavouriteStore = memoizeByOwner(({ storage, isDemo }: AccountServices) =>
  createPersistedStore<{ roleKeys: readonly string[] }>(storage, 'favourites', {
    roleKeys: isDemo ? DEMO_FAVOURITE_KEYS : [],
  }),
);

export function toggleFavourite(account: AccountServices, roleKey: string): void {
  getFavouriteStore(account).setState(({ roleKeys }) => ({ roleKeys: xor(roleKeys, [roleKey]) }));
}
