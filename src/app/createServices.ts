import {
  createDeviceSecurityService,
  type DeviceSecurityService,
} from '../features/deviceSecurity/deviceSecurityService';
import { createLockService, type LockService } from '../features/lock/lockService';
import { createReminderService, type ReminderService } from '../features/reminders/reminderService';
import type { Platform } from '../platform/platform';
import { createCoreServices, type CoreServices } from '../session/coreServices';
import { createToaster, type Toaster } from '../ui/toast/toaster';

export interface Services extends CoreServices {
  deviceSecurityService: DeviceSecurityService;
  lockService: LockService;
  reminderService: ReminderService;
  toaster: Toaster;
}

/** The composition root. It imports no React Native module, so it also runs without a UI. */
export async function createServices(platform: Platform): Promise<Services> {
  const coreServices = await createCoreServices(platform);
  return {
    ...coreServices,
    deviceSecurityService: createDeviceSecurityService(coreServices),
    lockService: createLockService(coreServices),
    reminderService: createReminderService(coreServices),
    toaster: createToaster(platform.clock),
  };
}
