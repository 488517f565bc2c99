import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useStore } from 'zustand';
import { useAccountServices } from '../../session/serviceHooks';
import { ListRow, ListSection, SwitchRow } from '../../ui';
import { getReminderSettingStore, useReminderService } from './reminderService';

export function ReminderSettings(): ReactElement {
  const account = useAccountServices();
  const { permissionStore, requestPermission, setExpiryReminders } = useReminderService();
  const { permission } = useStore(permissionStore);
  const settings = useStore(getReminderSettingStore(account));

  return (
    <ListSection
      title="Notifications"
      footer="A reminder comes ten minutes ahead, and never names a role or an organisation."
    >
      <SwitchRow
        title="Remind me before a role ends"
        isOn={settings.remindsBeforeExpiry}
        onChange={(isOn) => setExpiryReminders(account, isOn)}
      />
      {permission === 'notRequested' && (
        <ListRow
          title="Allow notifications"
          titleColor="brandText"
          subtitle="Otherwise we’ll ask at your first activation"
          onPress={() => void requestPermission()}
        />
      )}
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
