import { useStore } from 'zustand';
import { useDeviceSecurityService } from '../features/deviceSecurity/deviceSecurityHooks';
import { useIsLocked } from '../features/lock/lockHooks';
import { useServices } from '../session/serviceHooks';

export type Cover = 'lock' | 'screenCapture' | 'securityWarning' | 'writeFailure';

/**
 * Returns what replaces the content of every route, if anything. The lock comes first, so that only
 * the verified user can dismiss a warning.
 */
export function useCover(): Cover | undefined {
  const isLocked = useIsLocked();
  const { isScreenCaptured, isWarningPending } = useStore(useDeviceSecurityService().store);
  const { hasWriteFailed, isFailureAcknowledged } = useStore(useServices().storageHealthStore);

  if (isLocked) {
    return 'lock';
  }
  if (isScreenCaptured) {
    return 'screenCapture';
  }
  if (isWarningPending) {
    return 'securityWarning';
  }
  return hasWriteFailed && !isFailureAcknowledged ? 'writeFailure' : undefined;
}
