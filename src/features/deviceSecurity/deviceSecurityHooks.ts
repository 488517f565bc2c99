import { useStore } from 'zustand';
import { createRequiredContext } from '../../lib/createRequiredContext';
import type { IntegrityReport } from '../../platform/device';
import type { DeviceSecurityService } from './deviceSecurityService';

export const [DeviceSecurityContext, useDeviceSecurityService] =
  createRequiredContext<DeviceSecurityService>('DeviceSecurity');

export function useIntegrityReport(): IntegrityReport {
  return useStore(useDeviceSecurityService().store, ({ integrityReport }) => integrityReport);
}
