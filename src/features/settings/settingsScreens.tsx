import { SHEET_OPTIONS, Stack } from '../../navigation/stack';
import { DeviceChecksScreen } from './DeviceChecksScreen';
import { LockTimeoutSheet } from './LockTimeoutSheet';
import { ManagedKeysScreen } from './ManagedKeysScreen';
import { SettingsScreen } from './SettingsScreen';

export const SETTINGS_SCREENS = (
  <>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="LockTimeout" component={LockTimeoutSheet} options={SHEET_OPTIONS} />
    <Stack.Screen name="DeviceChecks" component={DeviceChecksScreen} />
    <Stack.Screen name="ManagedKeys" component={ManagedKeysScreen} />
  </>
);
