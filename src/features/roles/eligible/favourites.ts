import xor from 'lodash/xor';
import { memoizeByOwner } from '../../../lib/memoizeByOwner';
import type { AccountServices } from '../../../session/accountServices';
import { createPersistedStore } from '../../../storage/jsonStorage';

export const getFavouriteStore = memoizeByOwner(({ storage }: AccountServices) =>
  createPersistedStore<{ roleKeys: readonly string[] }>(storage, 'favourites', { roleKeys: [] }),
);

export function toggleFavourite(account: AccountServices, roleKey: string): void {
  getFavouriteStore(account).setState(({ roleKeys }) => ({ roleKeys: xor(roleKeys, [roleKey]) }));
}
