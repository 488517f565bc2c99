import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { buildRoleCard } from '../../../roleRequests/cards/deriveRoleCards';
import type { ActivationResult } from '../../../roleRequests/writing/activationResults';
import { useAccountServices, useRoleCards } from '../../../session/serviceHooks';
import { Button, Card, Icon, IconButton, SPACING, Text, useTheme } from '../../../ui';
import { RoleStatusList } from '../../roleDisplay/RoleStatusList';
import { useOpenActivation } from '../activationDraft';
import { planActivation } from '../planActivation';
import { describeActivationResult } from './describeActivationResults';
import { buildRetryIntent } from './resultRules';
import { useResultAnnouncement } from './useResultAnnouncement';

interface FailurePanelProps {
  title: string;
  tone: 'warning' | 'danger';
  results: readonly ActivationResult[];
  /** Makes the retry the screen's main action. */
  isAccessLost?: boolean;
}

export function FailurePanel(props: FailurePanelProps): ReactElement {
  const { title, tone, results, isAccessLost } = props;
  const { activationResults, metadataStore } = useAccountServices();
  const metadata = useStore(metadataStore);
  const { foreground, background } = useTheme().tints[tone];
  const openActivation = useOpenActivation();
  const retryIntent = buildRetryIntent(results);
  const canRetry = planActivation(retryIntent, useRoleCards()).targets.length > 0;
  useResultAnnouncement(results, title);

  return (
    <Card>
      <View style={[styles.header, { backgroundColor: background }]}>
        <Icon
          name={tone === 'danger' ? 'errorCircleFilled' : 'warningFilled'}
          size={20}
          color={foreground}
        />
        <Text role="heading" variant="body2Strong" style={[styles.title, { color: foreground }]}>
          {title}
        </Text>
        <IconButton
          icon="dismiss"
          iconSize={18}
          accessibilityLabel="Dismiss results"
          onPress={() => activationResults.removeResults((result) => results.includes(result))}
        />
      </View>
      <View testID="activationResults" style={styles.rows}>
        <RoleStatusList
          rows={results.map((result) => ({
            card: buildRoleCard(result.role, metadata),
            ...describeActivationResult(result),
          }))}
        />
      </View>
      {canRetry && (
        <View style={styles.footer}>
          <Button
            label={isAccessLost ? 'Activate again' : 'Try again'}
            size="medium"
            appearance={isAccessLost ? 'primary' : 'tinted'}
            onPress={() => openActivation(retryIntent)}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.s,
    paddingLeft: SPACING.l,
    paddingRight: 6,
  },
  title: { flex: 1, paddingVertical: SPACING.m },
  rows: { paddingHorizontal: SPACING.l, paddingVertical: SPACING.xs },
  footer: { padding: SPACING.l, paddingTop: 0 },
});
