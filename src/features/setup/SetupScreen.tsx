import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../navigation/stack';
import { getManagedConfig } from '../../session/managedRules';
import { useManagedPolicy, useServices, useSessionState } from '../../session/serviceHooks';
import { listTenantAccounts } from '../../session/sessionState';
import {
  AppMark,
  Button,
  ButtonBar,
  Notice,
  Screen,
  ScrollContent,
  SPACING,
  Text,
  TextLink,
} from '../../ui';
import { formatList } from '../../ui/format';
import { useOrganisationSummaries } from '../organisations/useOrganisationSummaries';
import { useSetupForm } from './setupDraft';
import { SetupFields } from './SetupFields';

/** Creates the first organisation, or edits the current one. */
export function SetupScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { sessionManager } = useServices();
  const sessionState = useSessionState();
  const organisation = sessionState.currentSession?.organisation;
  const policy = useManagedPolicy();
  const form = useSetupForm(
    organisation ? getManagedConfig(policy, organisation) : policy.tenantConfig,
  );
  const elevatedRoleNames = useOrganisationSummaries()
    .filter((summary) => summary.organisation.id === organisation?.id)
    .flatMap(({ elevatedCards }) => elevatedCards.map(({ role }) => role.displayName));

  function saveConfig(): void {
    const config = form.submitForm();
    if (config && organisation) {
      sessionManager.updateConfig(organisation.id, config);
      navigation.goBack();
    } else if (config) {
      sessionManager.addOrganisation(config);
    }
  }

  return (
    <Screen
      footer={
        <ButtonBar>
          <Button label="Save" isDisabled={form.hasErrors} onPress={saveConfig} />
          {listTenantAccounts(sessionState).length === 0 && (
            <Button label="Try demo" appearance="plain" onPress={sessionManager.enterDemo} />
          )}
        </ButtonBar>
      }
    >
      <ScrollContent hasOverflowDivider>
        <View style={styles.markRow}>
          <AppMark size={60} />
          {organisation && <TextLink label="Cancel" onPress={navigation.goBack} />}
        </View>
        <View style={styles.heading}>
          <Text role="heading" variant="title1">
            Connect your organisation
          </Text>
          <Text variant="body2" color="textSecondary">
            Enter the IDs from your organisation’s app registration. You only do this once.
          </Text>
        </View>
        {elevatedRoleNames.length > 0 && (
          <Notice
            tone="warning"
            title="Different IDs sign you out"
            message={`That doesn’t deactivate ${formatList(elevatedRoleNames)}.`}
          />
        )}
        <SetupFields form={form} onSubmit={saveConfig} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  markRow: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between' },
  heading: { gap: SPACING.s },
});
