import maxBy from 'lodash/maxBy';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { buildRoleCard } from '../../../roleRequests/cards/deriveRoleCards';
import type { ActivationResult } from '../../../roleRequests/writing/activationResults';
import { useAccountServices, useRoleCards } from '../../../session/serviceHooks';
import { Button, Card, IconButton, SPACING, Text, useAnnouncement, useToaster } from '../../../ui';
import { RoleStatusList } from '../../roleDisplay/RoleStatusList';
import { useOpenActivation, type ActivationIntent } from '../activationDraft';
import {
  buildResultToast,
  describeActivationResult,
  summarizeFailedResults,
} from './describeActivationResults';

function isDurationRefusal({ progress }: ActivationResult): boolean {
  return (
    'failure' in progress &&
    progress.failure.code === 'policyViolation' &&
    progress.failure.ruleNames.includes('ExpirationRule')
  );
}

/** Reopens the form as it was filled in, for the roles that failed. */
function buildRetryIntent(failedResults: readonly ActivationResult[]): ActivationIntent {
  return {
    roles: failedResults.map(({ role }) => role),
    isRenewal: failedResults.some(({ isRenewal }) => isRenewal),
    initialValues: maxBy(failedResults, ({ details }) => details?.durationMinutes)?.details,
    refusedDurationMinutes: failedResults.find(isDurationRefusal)?.details?.durationMinutes,
  };
}

function FailurePanel({ results }: { results: readonly ActivationResult[] }): ReactElement {
  const { activationResults, metadataStore } = useAccountServices();
  const metadata = useStore(metadataStore);
  const { activated } = useRoleCards();
  const openActivation = useOpenActivation();
  const failedResults = results.filter(({ progress }) => 'failure' in progress);
  const title = summarizeFailedResults(results, (roleKey) =>
    activated.some(({ role, state }) => role.key === roleKey && state !== 'expired'),
  );
  useAnnouncement(title);

  return (
    <Card style={styles.panel}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="body1Strong" style={styles.title}>
          {title}
        </Text>
        <IconButton
          icon="dismiss"
          iconSize={18}
          accessibilityLabel="Dismiss results"
          onPress={activationResults.clearResults}
        />
      </View>
      <RoleStatusList
        rows={results.map((result) => ({
          card: buildRoleCard(result.role, metadata),
          ...describeActivationResult(result),
        }))}
      />
      <Button
        label="Try again"
        size="medium"
        appearance="tinted"
        onPress={() => openActivation(buildRetryIntent(failedResults))}
      />
    </Card>
  );
}

/** Good news passes as a toast. A failure stays above the list until it is dismissed. */
export function ActivationResults(): ReactElement | null {
  const { store, clearResults } = useAccountServices().activationResults;
  const { results } = useStore(store);
  const { showToast } = useToaster();

  useEffect(() => {
    const areAllAccepted = results.every(
      ({ progress: { state } }) => state === 'succeeded' || state === 'open',
    );
    if (results.length > 0 && areAllAccepted) {
      showToast(buildResultToast(results));
      clearResults();
    }
  }, [clearResults, results, showToast]);

  return results.some(({ progress }) => 'failure' in progress) ? (
    <FailurePanel results={results} />
  ) : null;
}

const styles = StyleSheet.create({
  panel: { padding: SPACING.l, paddingTop: SPACING.xs },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.m,
    marginBottom: -SPACING.s,
  },
  title: { flex: 1, paddingVertical: SPACING.s },
});
