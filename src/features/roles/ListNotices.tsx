import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAccountServices } from '../../session/serviceHooks';
import { SPACING } from '../../ui';
import { ActivationResults } from '../activation/results/ActivationResults';
import { ActiveElsewhereNotice } from '../organisations/ActiveElsewhereNotice';
import { ListFailureNotice } from './ListFailure';
import { useListStatus } from './useListStatus';

/** What the user must know before reading either list. */
export function ListNotices(): ReactElement {
  const { failure, isOffline } = useListStatus();
  const groupFailure = useStore(useAccountServices().catalog.failureStore, ({ group }) => group);

  return (
    <View style={styles.notices}>
      <ActivationResults />
      {failure && !isOffline && (
        <ListFailureNotice failure={failure} consequence="These roles may be out of date." />
      )}
      {groupFailure && !failure && (
        <ListFailureNotice failure={groupFailure} consequence="Your groups couldn’t be read." />
      )}
      <ActiveElsewhereNotice />
      {/* Makes the gap follow the last notice, and only when there is one. */}
      <View />
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: SPACING.m },
});
