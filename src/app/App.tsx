import { useMemo, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { DeviceSecurityContext } from '../features/deviceSecurity/deviceSecurityHooks';
import { LockContext } from '../features/lock/lockHooks';
import { ReminderContext } from '../features/reminders/reminderService';
import { AccountContext, ServicesContext } from '../session/serviceHooks';
import { selectCurrentAccount } from '../session/sessionState';
import {
  createTheme,
  ReduceMotionContext,
  ThemeContext,
  ToasterContext,
  useReduceMotionSetting,
} from '../ui';
import type { Services } from './createServices';
import { RootNavigator } from './RootNavigator';

export function App({ services }: { services: Services }): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const { brandColor } = useStore(services.managedPolicyStore);
  const theme = useMemo(() => createTheme(isDark, brandColor), [isDark, brandColor]);
  const account = useStore(services.sessionManager.store, selectCurrentAccount);

  return (
    <ServicesContext value={services}>
      <AccountContext value={account}>
        <LockContext value={services.lockService}>
          <ReminderContext value={services.reminderService}>
            <ToasterContext value={services.toaster}>
              <ThemeContext value={theme}>
                <ReduceMotionContext value={useReduceMotionSetting()}>
                  <DeviceSecurityContext value={services.deviceSecurityService}>
                    <RootNavigator />
                  </DeviceSecurityContext>
                </ReduceMotionContext>
              </ThemeContext>
            </ToasterContext>
          </ReminderContext>
        </LockContext>
      </AccountContext>
    </ServicesContext>
  );
}
