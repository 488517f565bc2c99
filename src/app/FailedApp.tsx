import noop from 'lodash/noop';
import type { ReactElement } from 'react';
import { parseManagedPolicy } from '../config/parseManagedPolicy';
import { ClassificationBanner } from '../features/branding/ClassificationBanner';
import { describeFault } from '../features/recovery/describeFault';
import { useRecoveryActions } from '../features/recovery/recoveryActions';
import { RecoveryScreen } from '../features/recovery/RecoveryScreen';
import type { Platform } from '../platform/platform';
import { ScreenChromeContext, type ScreenChrome } from '../ui';
import { ThemeProvider } from './ThemeProvider';

interface FailedAppProps {
  platform: Platform;
  error: unknown;
}

/** Replaces App when the services could not start, or were stopped by an error. */
export function FailedApp({ platform, error }: FailedAppProps): ReactElement {
  const { restartApp } = useRecoveryActions();
  const { brandColor, classification } = parseManagedPolicy(
    platform.managedConfigSource.readConfig(),
  );
  const chrome: ScreenChrome = {
    topBanner: <ClassificationBanner classification={classification} edge="top" />,
    bottomBanner: <ClassificationBanner classification={classification} edge="bottom" />,
    // Without a navigator, iOS styles the status bar for the system appearance, as the canvas is.
    setStatusBarStyle: noop,
  };

  return (
    <ThemeProvider brandColor={brandColor}>
      <ScreenChromeContext value={chrome}>
        <RecoveryScreen
          fault={describeFault(error)}
          action={{ label: 'Try again', onPress: restartApp }}
        />
      </ScreenChromeContext>
    </ThemeProvider>
  );
}
