import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/stack';
import { useAccountServices, useSessionState } from '../../session/serviceHooks';
import { Avatar, ListRow, ListSection, NavigationBar, Screen, ScrollContent } from '../../ui';
import { RegistrationSection } from '../organisations/RegistrationSection';
import { ReminderSettings } from '../reminders/ReminderSettings';
import { RoleSettings } from '../roles/RoleSettings';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { account, isDemo } = useAccountServices();
  const organisation = useSessionState().currentSession?.organisation;

  return (
    <Screen header={<NavigationBar title="Settings" onBack={navigation.goBack} />}>
      <ScrollContent>
        <ListSection>
          <ListRow
            title={account.displayName}
            subtitle={account.userPrincipalName}
            leading={<Avatar name={account.displayName} size={48} />}
          />
        </ListSection>
        <RoleSettings />
        {organisation && !isDemo && (
          <>
            <ReminderSettings />
            <RegistrationSection organisation={organisation} />
            <ListSection>
              <ListRow
                title="Sign out"
                titleColor="danger"
                onPress={() => navigation.navigate('SignOut', { organisationId: organisation.id })}
              />
            </ListSection>
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
