import type { AuditReader } from '../../audit/auditReader';
import { createDemoAuditLog } from '../../demo/demoAuditLog';
import { memoizeByOwner } from '../../lib/memoizeByOwner';
import type { Platform } from '../../platform/platform';
import { useServices, useSessionState } from '../../session/serviceHooks';

const getDemoLogCache = memoizeByOwner((platform: Platform) =>
  memoizeByOwner(() => createDemoAuditLog(platform)),
);

/** Returns the installation's log, or in demo mode a sample chain that lasts as long as the demo. */
export function useAuditReader(): AuditReader {
  const { auditLog, platform } = useServices();
  const { demoSession } = useSessionState();
  const getDemoLog = getDemoLogCache(platform);
  return demoSession ? getDemoLog(demoSession) : auditLog;
}
