import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { ActivateSheet } from '../features/activation/ActivateSheet';
import { AUDIT_LOG_SCREENS } from '../features/auditLog/auditLogScreens';
import { DeactivateDialog } from '../features/deactivation/DeactivateDialog';
import { SignOutDialog } from '../features/deactivation/SignOutDialog';
import { useScreenshotNotice } from '../features/deviceSecurity/useScreenshotNotice';
import { useLockService, useLockSettings } from '../features/lock/lockHooks';
import { LockSetupScreen } from '../features/lock/LockSetupScreen';
import { AddOrganisationSheet } from '../features/organisations/AddOrganisationSheet';
import { EditOrganisationSheet } from '../features/organisations/EditOrganisationSheet';
import { OrganisationsSheet } from '../features/organisations/OrganisationsSheet';
import { EditPresetSheet } from '../features/presets/EditPresetSheet';
import { PresetsSheet } from '../features/presets/PresetsSheet';
import { useReminderTaps } from '../features/reminders/useReminderTaps';
import { RolesScreen } from '../features/roles/RolesScreen';
import { SETTINGS_SCREENS } from '../features/settings/settingsScreens';
import { CloudChoiceSheet } from '../features/setup/CloudChoiceSheet';
import { PermissionChoiceSheet } from '../features/setup/PermissionChoiceSheet';
import { RegistrationHelpSheet } from '../features/setup/RegistrationHelpSheet';
import { SetupScreen } from '../features/setup/SetupScreen';
import { SignInScreen } from '../features/signIn/SignInScreen';
import type { Routes } from '../navigation/routes';
import { DIALOG_OPTIONS, SHEET_OPTIONS, Stack } from '../navigation/stack';
import { isSignInBlocked } from '../session/managedRules';
import { useManagedPolicy, useSessionState } from '../session/serviceHooks';
import { selectCurrentAccount } from '../session/sessionState';
import { RADIUS, useTheme } from '../ui';
import { ScreenLayout } from './ScreenLayout';
import { useCover } from './useCover';

/** The first screen of each flow is its root. */
const SCREENS_BY_FLOW = {
  setup: <Stack.Screen name="Setup" component={SetupScreen} />,
  signIn: (
    <>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="EditSetup" component={SetupScreen} />
    </>
  ),
  lockSetup: <Stack.Screen name="LockSetup" component={LockSetupScreen} />,
  roles: (
    <>
      <Stack.Screen name="Roles" component={RolesScreen} options={{ animation: 'fade' }} />
      <Stack.Screen name="Deactivate" component={DeactivateDialog} options={DIALOG_OPTIONS} />
      <Stack.Group screenOptions={SHEET_OPTIONS}>
        <Stack.Screen name="Activate" component={ActivateSheet} />
        <Stack.Screen name="Presets" component={PresetsSheet} />
        <Stack.Screen name="EditPreset" component={EditPresetSheet} />
      </Stack.Group>
      {SETTINGS_SCREENS}
    </>
  ),
};

const SHARED_SCREENS = (
  <>
    <Stack.Screen name="SignOut" component={SignOutDialog} options={DIALOG_OPTIONS} />
    <Stack.Group screenOptions={SHEET_OPTIONS}>
      <Stack.Screen name="CloudChoice" component={CloudChoiceSheet} />
      <Stack.Screen name="PermissionChoice" component={PermissionChoiceSheet} />
      <Stack.Screen name="RegistrationHelp" component={RegistrationHelpSheet} />
      <Stack.Screen name="Organisations" component={OrganisationsSheet} />
      <Stack.Screen name="AddOrganisation" component={AddOrganisationSheet} />
      <Stack.Screen name="EditOrganisation" component={EditOrganisationSheet} />
    </Stack.Group>
  </>
);

function useFlow(): keyof typeof SCREENS_BY_FLOW {
  const sessionState = useSessionState();
  const policy = useManagedPolicy();
  const { hasCompletedSetup } = useLockSettings();
  const account = selectCurrentAccount(sessionState);
  if (account) {
    return account.isDemo || hasCompletedSetup ? 'roles' : 'lockSetup';
  }
  return sessionState.currentSession || isSignInBlocked(policy) ? 'signIn' : 'setup';
}

export function RootNavigator(): ReactElement {
  const { colors, isDark } = useTheme();
  const navigationRef = useNavigationContainerRef<Routes>();
  const flow = useFlow();
  const organisationId = useSessionState().currentSession?.organisation.id ?? '';
  const { hasAuditAccess } = useStore(useLockService().auditAccessStore);
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.canvas } };
  }, [colors, isDark]);
  // Swiping a covered route away would discard its draft or its results unseen.
  const gestureEnabled = useCover() === undefined;
  useReminderTaps(navigationRef);
  useScreenshotNotice(navigationRef);

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <Stack.Navigator
        screenOptions={{ gestureEnabled, headerShown: false, sheetCornerRadius: RADIUS.sheet }}
        // A screen that opens under a visible keyboard would not know to avoid it.
        screenListeners={{ blur: () => Keyboard.dismiss() }}
        screenLayout={({ children }) => <ScreenLayout>{children}</ScreenLayout>}
      >
        {/* A new key closes every route, so that none outlives its flow or its organisation. */}
        <Stack.Group navigationKey={`${flow}:${organisationId}`}>
          {SCREENS_BY_FLOW[flow]}
          {SHARED_SCREENS}
          {(flow === 'roles' || hasAuditAccess) && AUDIT_LOG_SCREENS}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
