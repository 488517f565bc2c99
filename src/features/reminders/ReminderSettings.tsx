import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useStore } from 'zustand';
import { ListRow, ListSection, SwitchRow } from '../../ui';
import { useReminderService } from './reminderService';

export function ReminderSettings(): ReactElement {
  const { permissionStore, settingStore } = useReminderService();
  const { permission } = useStore(permissionStore);
  const settings = useStore(settingStore);

  return (
    <ListSection
      title="Notifications"
      footer="A reminder comes ten minutes ahead, and never names a role or an organisation."
    >
      <SwitchRow
        title="Remind me before a role ends"
        isOn={settings.remindsBeforeExpiry}
        onChange={(remindsBeforeExpiry) => settingStore.setState({ remindsBeforeExpiry })}
      />
      {permission === 'denied' && (
        <ListRow
          title="Open the Settings app"
          titleColor="brandText"
          subtitle="Notifications are off for this app"
          subtitleColor="warning"
          subtitleIcon="alertOff"
          hasChevron
          onPress={() => void Linking.openSettings()}
        />
      )}
    </ListSection>
  );
}
