import { useNavigation } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
  type NativeStackNavigationProp,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { Routes } from './routes';

export type AppNavigation = NativeStackNavigationProp<Routes>;
export type ScreenProps<RouteName extends keyof Routes> = NativeStackScreenProps<Routes, RouteName>;

export const Stack = createNativeStackNavigator<Routes>();

/** For routes that render a Sheet. At full height, the keyboard never moves or resizes it. */
export const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'formSheet',
  sheetAllowedDetents: [1],
};

/** For routes that render a Dialog. */
export const DIALOG_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
};

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
