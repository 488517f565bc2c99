import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect } from 'react';
import type { Routes } from '../../navigation/routes';
import { useServices } from '../../session/serviceHooks';
import { useToaster } from '../../ui';
import { useDeviceSecurityService } from './deviceSecurityHooks';

/** Shows a toast for each screenshot, and records the route that was open. */
export function useScreenshotNotice(
  navigationRef: NavigationContainerRefWithCurrent<Routes>,
): void {
  const { platform, sessionManager } = useServices();
  const { recordScreenshot } = useDeviceSecurityService();
  const { showToast } = useToaster();

  useEffect(
    () =>
      platform.deviceSecurity.subscribeToScreenshots(() => {
        recordScreenshot(navigationRef.getCurrentRoute()?.name ?? '');
        showToast({
          tone: 'warning',
          icon: 'screenshotFilled',
          title: 'Screenshot taken',
          message: sessionManager.store.getState().demoSession
            ? 'Outside the demo, this goes in the audit log.'
            : 'Screenshots are recorded in the audit log.',
        });
      }),
    [navigationRef, platform, recordScreenshot, sessionManager, showToast],
  );
}
