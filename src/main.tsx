import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppLauncher } from './app/AppLauncher';
import { createIosPlatform } from './platform/ios/createIosPlatform';

const platform = createIosPlatform();

export function Main(): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <AppLauncher platform={platform} />
    </SafeAreaProvider>
  );
}
