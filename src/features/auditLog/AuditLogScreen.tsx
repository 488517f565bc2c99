import range from 'lodash/range';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import type { ScreenProps } from '../../navigation/stack';
import { useServices } from '../../session/serviceHooks';
import { ListRow, NavigationBar, Screen } from '../../ui';

export function AuditLogScreen({ navigation }: ScreenProps<'AuditLog'>): ReactElement {
  const { auditLog } = useServices();
  return (
    <Screen header={<NavigationBar title="Audit log" onBack={navigation.goBack} />}>
      <FlatList
        data={range(auditLog.getLastSeq(), 0)}
        renderItem={({ item: seq }) => {
          const entry = auditLog.readEntry(seq);
          return entry ? (
            <ListRow title={entry.action} subtitle={entry.roleName} value={entry.result} />
          ) : null;
        }}
      />
    </Screen>
  );
}
