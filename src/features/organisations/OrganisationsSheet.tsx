import { useEffect, type ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/stack';
import { useManagedPolicy, useServices, useSessionState } from '../../session/serviceHooks';
import { listTenantAccounts } from '../../session/sessionState';
import { Button, ListSection, Sheet, StatusMessage } from '../../ui';
import { resetSetupDraft } from '../setup/setupDraft';
import { OrganisationRow } from './OrganisationRow';
import { useOrganisationSummaries } from './useOrganisationSummaries';

export function OrganisationsSheet({ navigation }: ScreenProps<'Organisations'>): ReactElement {
  const services = useServices();
  const { sessionManager } = services;
  const { currentSession, demoSession } = useSessionState();
  const { isLoginLocked } = useManagedPolicy();
  const summaries = useOrganisationSummaries();

  useEffect(() => {
    listTenantAccounts(sessionManager.store.getState()).forEach(
      ({ refresher }) => void refresher.refreshLists(),
    );
  }, [sessionManager]);

  function openAddOrganisation(): void {
    resetSetupDraft(services);
    navigation.navigate('AddOrganisation');
  }

  if (demoSession) {
    return (
      <Sheet
        title="Organisations"
        buttons={<Button label="Connect your organisation" onPress={sessionManager.exitDemo} />}
        onClose={navigation.goBack}
      >
        <StatusMessage
          icon="buildingFilled"
          tint="brand"
          title="All your tenants, in one place"
          message="Outside the demo, you can add organisations here and switch between them in two taps."
        />
      </Sheet>
    );
  }

  return (
    <Sheet
      title="Organisations"
      buttons={
        !isLoginLocked && (
          <Button label="Add organisation" icon="add" onPress={openAddOrganisation} />
        )
      }
      onClose={navigation.goBack}
    >
      <ListSection
        footer={isLoginLocked ? 'Your organisation doesn’t allow others to be added.' : undefined}
      >
        {summaries.map((summary) => {
          const organisationId = summary.organisation.id;
          return (
            <OrganisationRow
              key={organisationId}
              summary={summary}
              isCurrent={organisationId === currentSession?.organisation.id}
              onSelect={() => {
                navigation.popToTop();
                sessionManager.switchOrganisation(organisationId);
              }}
              onEdit={() => navigation.navigate('EditOrganisation', { organisationId })}
            />
          );
        })}
      </ListSection>
    </Sheet>
  );
}
