import groupBy from 'lodash/groupBy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSessionState } from '../../session/serviceHooks';
import { selectCurrentAccount } from '../../session/sessionState';
import { FieldLabel } from '../../ui';
import { RoleStatusList, type RoleStatus } from '../roleDisplay/RoleStatusList';
import type { DeactivationItem } from './deactivationItems';

interface DeactivationListProps {
  items: readonly DeactivationItem[];
  describeItem?: (item: DeactivationItem) => RoleStatus;
}

/** Groups the rows by organisation unless all of them belong to the one on screen. */
export function DeactivationList({ items, describeItem }: DeactivationListProps): ReactElement[] {
  const currentAccount = selectCurrentAccount(useSessionState());
  const hasHeadings = items.some(({ account }) => account !== currentAccount);
  const groups = Object.entries(groupBy(items, (item) => item.account.account.key));
  return groups.map(([accountKey, accountItems]) => (
    <View key={accountKey}>
      {hasHeadings && <FieldLabel label={accountItems[0]?.organisationName ?? ''} />}
      <RoleStatusList
        rows={accountItems.map((item) => ({ card: item.card, ...describeItem?.(item) }))}
      />
    </View>
  ));
}
