import { useEffect, type ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/stack';
import {
  useIsOnline,
  useManagedPolicy,
  useServices,
  useSessionState,
} from '../../session/serviceHooks';
import { listTenantAccounts, selectCurrentAccount } from '../../session/sessionState';
import { Button, ListSection, Sheet, StatusMessage } from '../../ui';
import { openSetupDraft } from '../setup/setupDraft';
import { OrganisationRow } from './OrganisationRow';
import { useOrganisationSummaries } from './useOrganisationSummaries';

export function OrganisationsSheet({ navigation }: ScreenProps<'Organisations'>): ReactElement {
  const services = useServices();
  const { sessionManager } = services;
  const sessionState = useSessionState();
  const { currentSession, demoSession } = sessionState;
  const { isLoginLocked } = useManagedPolicy();
  const summaries = useOrganisationSummaries();
  const isOnline = useIsOnline(services.platform.networkMonitor);
  // The Deactivate route exists only while the current organisation is signed in.
  const canDeactivateAll =
    selectCurrentAccount(sessionState) !== undefined &&
    summaries.some(({ elevatedCards }) => elevatedCards.length > 0);

  useEffect(() => {
    listTenantAccounts(sessionManager.store.getState()).forEach(
      ({ refresher }) => void refresher.refreshLists(),
    );
  }, [sessionManager]);

  function openAddOrganisation(): void {
    openSetupDraft(services);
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
        <>
          {canDeactivateAll && (
            <Button
              label="Deactivate all"
              icon="shieldDismiss"
              appearance="dangerTinted"
              isDisabled={!isOnline}
              onPress={() => navigation.navigate('Deactivate')}
            />
          )}
          {!isLoginLocked && (
            <Button label="Add organisation" icon="add" onPress={openAddOrganisation} />
          )}
        </>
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
