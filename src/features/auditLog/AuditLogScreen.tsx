import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { defineRouteStore } from '../../navigation/routeStore';
import type { ScreenProps } from '../../navigation/stack';
import { NavigationBar, Screen, SPACING } from '../../ui';
import type { FilterName } from './entries/entryFilters';
import { EntryList } from './entries/EntryList';
import { FilterChips } from './entries/FilterChips';
import { ExportButton } from './export/ExportButton';
import { ExportFailureNotice } from './export/ExportFailureNotice';
import { useExport } from './export/useExport';
import { IntegrityBadge } from './integrity/IntegrityBadge';
import { useChainVerification } from './integrity/useIntegrity';
import { useAuditReader } from './useAuditReader';

const useFilterStore = defineRouteStore<{ filterName: FilterName }>({ filterName: 'All' });

/** Also shown while signed out, so nothing below it may use useAccountServices. */
export function AuditLogScreen({ navigation }: ScreenProps<'AuditLog'>): ReactElement {
  const filterStore = useFilterStore();
  const { filterName } = useStore(filterStore);
  const { lastSeq, firstBreak } = useStore(useAuditReader().checkpointStore);
  const { isPreparing, failure, startExport, dismissFailure } = useExport();
  const hasHistory = lastSeq > 0 || firstBreak !== undefined;
  useChainVerification();

  const listHeader = (
    <View style={styles.listHeader}>
      <IntegrityBadge />
      <FilterChips
        selectedName={filterName}
        onSelect={(selectedName) => filterStore.setState({ filterName: selectedName })}
      />
    </View>
  );

  return (
    <Screen
      header={
        <NavigationBar
          title="Audit log"
          action={hasHistory && <ExportButton isBusy={isPreparing} onPress={startExport} />}
          onBack={navigation.goBack}
        />
      }
    >
      {failure && (
        <ExportFailureNotice failure={failure} onRetry={startExport} onDismiss={dismissFailure} />
      )}
      <EntryList filterName={filterName} header={hasHistory ? listHeader : undefined} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: SPACING.m },
});
