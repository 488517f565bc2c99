import groupBy from 'lodash/groupBy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FieldLabel } from '../../ui';
import { RoleStatusList, type RoleStatus } from '../roleDisplay/RoleStatusList';
import type { DeactivationItem } from './deactivationItems';

interface DeactivationListProps {
  items: readonly DeactivationItem[];
  describeItem: (item: DeactivationItem) => RoleStatus;
}

/** Groups the rows by organisation when there is more than one. */
export function DeactivationList({ items, describeItem }: DeactivationListProps): ReactElement[] {
  const groups = Object.entries(groupBy(items, (item) => item.account.account.key));
  return groups.map(([accountKey, accountItems]) => (
    <View key={accountKey}>
      {groups.length > 1 && <FieldLabel label={accountItems[0]?.organisationName ?? ''} />}
      <RoleStatusList
        rows={accountItems.map((item) => ({ card: item.card, ...describeItem(item) }))}
      />
    </View>
  ));
}
