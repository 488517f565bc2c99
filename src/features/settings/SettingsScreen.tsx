import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/stack';
import { useAccountServices, useServices, useSessionState } from '../../session/serviceHooks';
import { ListRow, ListSection, NavigationBar, Screen, ScrollContent, Text } from '../../ui';
import { PRODUCT_NAME } from '../branding/useBranding';
import { RegistrationSection } from '../organisations/RegistrationSection';
import { ReminderSettings } from '../reminders/ReminderSettings';
import { RoleSettings } from '../roles/RoleSettings';
import { AccountCard } from './AccountCard';
import { ManagementSection } from './ManagementSection';
import { SecuritySection } from './SecuritySection';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { platform, sessionManager } = useServices();
  const { isDemo } = useAccountServices();
  const organisation = useSessionState().currentSession?.organisation;
  const { version, buildNumber } = platform.appInfo;

  return (
    <Screen header={<NavigationBar title="Settings" onBack={navigation.goBack} />}>
      <ScrollContent>
        <AccountCard />
        <SecuritySection />
        <ManagementSection />
        {!isDemo && <ReminderSettings />}
        <RoleSettings />
        {organisation && !isDemo ? (
          <>
            <RegistrationSection organisation={organisation} />
            <ListSection>
              <ListRow
                title="Sign out"
                titleColor="danger"
                onPress={() => navigation.navigate('SignOut', { organisationId: organisation.id })}
              />
            </ListSection>
          </>
        ) : (
          <ListSection footer="Clears the sample roles and your changes.">
            <ListRow title="Exit demo" titleColor="brandText" onPress={sessionManager.exitDemo} />
          </ListSection>
        )}
        <Text variant="caption1" color="textSecondary" isCentered selectable>
          {`${PRODUCT_NAME} ${version} (${buildNumber})`}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
