import { Stack } from '../../navigation/stack';
import { SettingsScreen } from './SettingsScreen';

export const SETTINGS_SCREENS = <Stack.Screen name="Settings" component={SettingsScreen} />;
