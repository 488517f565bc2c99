import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/stack';
import { getManagedConfig } from '../../session/managedRules';
import { useManagedPolicy, useServices, useSessionState } from '../../session/serviceHooks';
import { listTenantAccounts } from '../../session/sessionState';
import { Button, ButtonBar, NavigationBar, Notice, Screen, ScrollContent } from '../../ui';
import { formatList } from '../../ui/format';
import { useOrganisationSummaries } from '../organisations/useOrganisationSummaries';
import { useSetupForm } from './setupDraft';
import { SetupFields } from './SetupFields';
import { SetupHeading } from './SetupHeading';

/** Creates the first organisation, or edits the current one. */
export function SetupScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { sessionManager } = useServices();
  const sessionState = useSessionState();
  const organisation = sessionState.currentSession?.organisation;
  const policy = useManagedPolicy();
  const form = useSetupForm(
    organisation ? getManagedConfig(policy, organisation) : policy.tenantConfig,
    organisation?.id,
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
      header={organisation && <NavigationBar title="App registration" onBack={navigation.goBack} />}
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
        {!organisation && <SetupHeading />}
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
