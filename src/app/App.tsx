import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { DeviceSecurityContext } from '../features/deviceSecurity/deviceSecurityHooks';
import { LockContext } from '../features/lock/lockHooks';
import { ReminderContext } from '../features/reminders/reminderService';
import { AccountContext, ServicesContext } from '../session/serviceHooks';
import { selectCurrentAccount } from '../session/sessionState';
import { ToasterContext } from '../ui';
import type { Services } from './createServices';
import { RootNavigator } from './RootNavigator';
import { ThemeProvider } from './ThemeProvider';

export function App({ services }: { services: Services }): ReactElement {
  const { brandColor } = useStore(services.managedPolicyStore);
  const account = useStore(services.sessionManager.store, selectCurrentAccount);

  return (
    <ServicesContext value={services}>
      <AccountContext value={account}>
        <LockContext value={services.lockService}>
          <ReminderContext value={services.reminderService}>
            <ToasterContext value={services.toaster}>
              <DeviceSecurityContext value={services.deviceSecurityService}>
                <ThemeProvider brandColor={brandColor}>
                  <RootNavigator />
                </ThemeProvider>
              </DeviceSecurityContext>
            </ToasterContext>
          </ReminderContext>
        </LockContext>
      </AccountContext>
    </ServicesContext>
  );
}
