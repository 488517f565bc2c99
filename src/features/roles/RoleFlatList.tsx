import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';
import { useAccountServices } from '../../session/serviceHooks';
import { SectionHeader, SPACING, useTheme } from '../../ui';
import { ListNotices } from './ListNotices';

export interface RoleListItem {
  key: string;
  /** Set on the first item of a section. */
  sectionTitle?: string;
}

interface RoleFlatListProps<Item> {
  items: readonly Item[];
  header?: ReactNode;
  emptyMessage: ReactElement;
  renderItem: (item: Item) => ReactElement;
}

/** The virtualized list behind both segments, with its notices and pull-to-refresh. */
export function RoleFlatList<Item extends RoleListItem>(
  props: RoleFlatListProps<Item>,
): ReactElement {
  const { activationResults, refresher } = useAccountServices();
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const listRef = useRef<FlatList<Item>>(null);

  // Results appear above the list, where they would be out of sight after scrolling.
  useEffect(
    () =>
      activationResults.store.subscribe(({ results }, previousState) => {
        if (results.some((result) => !previousState.results.includes(result))) {
          listRef.current?.scrollToOffset({ offset: 0 });
        }
      }),
    [activationResults],
  );

  function refreshRoles(): void {
    if (!isRefreshing) {
      setIsRefreshing(true);
      void refresher.refreshAll().finally(() => setIsRefreshing(false));
    }
  }

  return (
    <FlatList
      ref={listRef}
      testID="roleList"
      tabIndex={0}
      data={props.items}
      renderItem={({ item, index }) => (
        <>
          {item.sectionTitle !== undefined && (
            <SectionHeader
              title={item.sectionTitle}
              style={[
                styles.sectionHeader,
                index === 0 && !props.header && styles.topSectionHeader,
              ]}
            />
          )}
          {props.renderItem(item)}
        </>
      )}
      ListHeaderComponent={
        <>
          <ListNotices />
          {props.header}
        </>
      }
      ListEmptyComponent={props.emptyMessage}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          tintColor={colors.textSecondary}
          onRefresh={refreshRoles}
        />
      }
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      windowSize={5}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.l, paddingTop: SPACING.m },
  sectionHeader: { marginTop: SPACING.l, marginBottom: SPACING.s },
  topSectionHeader: { marginTop: SPACING.xs },
});
