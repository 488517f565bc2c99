import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccountServices, useRoleCards } from '../../../session/serviceHooks';
import { Button, StatusMessage } from '../../../ui';
import { RoleFlatList, type RoleListItem } from '../RoleFlatList';
import { getRolesViewStore } from '../rolesViewStore';
import { ActivatedRoleCard } from './ActivatedRoleCard';
import { AssignedRoleCard } from './AssignedRoleCard';
import { RequestRoleCard } from './RequestRoleCard';

interface ActiveItem extends RoleListItem {
  isFirst: boolean;
  element: ReactElement;
}

function buildSection(title: string | undefined, elements: readonly ReactElement[]): ActiveItem[] {
  return elements.map((element, index) => ({
    key: `${title ?? ''}:${element.key ?? ''}`,
    sectionTitle: index === 0 ? title : undefined,
    isFirst: index === 0,
    element,
  }));
}

export function ActiveList({ isOffline }: { isOffline: boolean }): ReactElement {
  const { activated, requests, assigned } = useRoleCards();
  const viewStore = getRolesViewStore(useAccountServices());
  const items = [
    ...buildSection(
      undefined,
      activated.map((card) => (
        <ActivatedRoleCard key={card.role.key} card={card} isOffline={isOffline} />
      )),
    ),
    ...buildSection(
      'Requests',
      requests.map((card) => (
        <RequestRoleCard key={card.localId} card={card} isOffline={isOffline} />
      )),
    ),
    ...buildSection(
      'Assigned',
      assigned.map((card) => <AssignedRoleCard key={card.role.key} card={card} />),
    ),
  ];

  return (
    <RoleFlatList
      items={items}
      renderItem={({ isFirst, element }) => (
        <View style={!isFirst && styles.laterCard}>{element}</View>
      )}
      emptyMessage={
        <StatusMessage
          icon="shieldCheckmarkFilled"
          tint="success"
          title="No roles active"
          message="You’re working with standard access. Activate a role when a task needs it."
        >
          <Button
            label="View eligible roles"
            onPress={() => viewStore.setState({ segment: 'eligible' })}
          />
        </StatusMessage>
      }
    />
  );
}

const styles = StyleSheet.create({
  laterCard: { marginTop: 10 },
});
