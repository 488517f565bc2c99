import { useMemo, type ReactElement } from 'react';
import { ActivityIndicator, FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../../session/serviceHooks';
import {
  GroupedRow,
  SectionHeader,
  SPACING,
  StatusMessage,
  useTheme,
  type StatusMessageProps,
} from '../../../ui';
import { isSameDay } from '../../../ui/format';
import { useAuditReader } from '../useAuditReader';
import { matchesFilter, type FilterName } from './entryFilters';
import { EntryRow } from './EntryRow';
import { formatDay } from './formatDay';
import { useEntryIndex, type IndexItem } from './useEntryIndex';

interface EntryListProps {
  filterName: FilterName;
  header?: ReactElement;
}

const EMPTY_LOG_MESSAGE: StatusMessageProps = {
  icon: 'historyFilled',
  tint: 'brand',
  title: 'Nothing recorded yet',
  message: 'Sign-ins, role changes and security events on this iPhone will appear here.',
};

const NO_MATCH_MESSAGES: Record<FilterName, StatusMessageProps> = {
  All: {
    icon: 'documentFilled',
    tint: 'neutral',
    title: 'No readable entries',
    message: 'Export the log and send it to your security team.',
  },
  Roles: {
    icon: 'flashFilled',
    tint: 'neutral',
    title: 'No role changes',
    message: 'Activations and deactivations will appear here.',
  },
  Security: {
    icon: 'shieldFilled',
    tint: 'neutral',
    title: 'No security events',
    message: 'Sign-ins, screenshots, warnings and exports will appear here.',
  },
  Failures: {
    icon: 'checkmarkCircleFilled',
    tint: 'success',
    title: 'No failures',
    message: 'Choose All to see every entry.',
  },
};

function isOnSameDay(item: IndexItem, otherItem: IndexItem | undefined): boolean {
  return otherItem !== undefined && isSameDay(item.timeMs, otherItem.timeMs);
}

export function EntryList({ filterName, header }: EntryListProps): ReactElement {
  const { colors } = useTheme();
  const { serverClock } = useServices();
  const reader = useAuditReader();
  const { lastSeq, firstBreak } = useStore(reader.checkpointStore);
  const { items: allItems, isComplete } = useEntryIndex(reader);
  const items = useMemo(
    () => allItems.filter((item) => matchesFilter(item, filterName)),
    [allItems, filterName],
  );

  function renderItem({ item, index }: { item: IndexItem; index: number }): ReactElement {
    const isFirstOfDay = !isOnSameDay(item, items[index - 1]);
    return (
      <>
        {isFirstOfDay && (
          <SectionHeader
            title={formatDay(item.timeMs, serverClock.getTimeMs())}
            style={styles.dayHeader}
          />
        )}
        <GroupedRow isFirst={isFirstOfDay} isLast={!isOnSameDay(item, items[index + 1])}>
          <EntryRow seq={item.seq} isBroken={item.seq === firstBreak?.seq} />
        </GroupedRow>
      </>
    );
  }

  return (
    <FlatList
      data={items}
      keyExtractor={({ seq }) => String(seq)}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListEmptyComponent={
        isComplete ? (
          <StatusMessage {...(lastSeq === 0 ? EMPTY_LOG_MESSAGE : NO_MATCH_MESSAGES[filterName])} />
        ) : undefined
      }
      ListFooterComponent={
        isComplete ? undefined : (
          <ActivityIndicator
            aria-label="Loading older entries"
            color={colors.textSecondary}
            style={styles.spinner}
          />
        )
      }
      contentContainerStyle={styles.content}
      initialNumToRender={12}
      windowSize={7}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.l },
  dayHeader: { marginTop: SPACING.l, marginBottom: SPACING.s },
  spinner: { padding: SPACING.xl },
});
