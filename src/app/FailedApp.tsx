import noop from 'lodash/noop';
import { useState, type ReactElement } from 'react';
import { createStore } from 'zustand/vanilla';
import { parseManagedPolicy } from '../config/parseManagedPolicy';
import { ClassificationBanner } from '../features/branding/ClassificationBanner';
import { describeFault } from '../features/recovery/describeFault';
import { useRecoveryActions } from '../features/recovery/recoveryActions';
import { RecoveryScreen } from '../features/recovery/RecoveryScreen';
import type { Platform } from '../platform/platform';
import type { CoreServices } from '../session/coreServices';
import { ServicesContext } from '../session/serviceHooks';
import { ScreenChromeContext, type ScreenChrome } from '../ui';
import { ThemeProvider } from './ThemeProvider';

/** Without a navigator, iOS styles the status bar for the system appearance, as the canvas is. */
const CHROME: ScreenChrome = {
  topBanner: <ClassificationBanner edge="top" />,
  bottomBanner: <ClassificationBanner edge="bottom" />,
  setStatusBarStyle: noop,
};

/** Replaces App when the services could not start, or were stopped by an error. */
export function FailedApp({
  platform,
  error,
}: {
  platform: Platform;
  error: unknown;
}): ReactElement {
  const { restartApp } = useRecoveryActions();
  // The policy needs no storage. It is the only service that this tree reads, for its banners.
  const [services] = useState<Pick<CoreServices, 'managedPolicyStore'>>(() => ({
    managedPolicyStore: createStore(() =>
      parseManagedPolicy(platform.managedConfigSource.readConfig()),
    ),
  }));

  return (
    <ServicesContext value={services as CoreServices}>
      <ThemeProvider brandColor={services.managedPolicyStore.getState().brandColor}>
        <ScreenChromeContext value={CHROME}>
          <RecoveryScreen
            fault={describeFault(error)}
            action={{ label: 'Try again', onPress: restartApp }}
          />
        </ScreenChromeContext>
      </ThemeProvider>
    </ServicesContext>
  );
}
