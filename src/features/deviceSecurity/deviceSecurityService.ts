import difference from 'lodash/difference';
import { createStore } from 'zustand/vanilla';
import { toAuditActor, type AuditEvent } from '../../audit/auditEntry';
import type { ReadonlyStore } from '../../lib/store';
import type { IntegrityReport } from '../../platform/device';
import { subscribeToForeground } from '../../platform/subscribeToForeground';
import type { CoreServices } from '../../session/coreServices';

export interface DeviceSecurityState {
  integrityReport: IntegrityReport;
  /** True from a new finding until the user acknowledges it. */
  isWarningPending: boolean;
  isScreenCaptured: boolean;
}

export interface DeviceSecurityService {
  store: ReadonlyStore<DeviceSecurityState>;
  acknowledgeWarning(): void;
  recordScreenshot(routeName: string): void;
}

/** Returns the audit detail of each finding in the report. */
function listFindings({ jailbreakIndicators, isDebuggerAttached }: IntegrityReport): string[] {
  return [
    ...(jailbreakIndicators.length > 0 ? [`jailbreak: ${jailbreakIndicators.join(', ')}`] : []),
    ...(isDebuggerAttached ? ['debugger'] : []),
  ];
}

/** Checks the device at launch and on each foreground, and follows screen capture. */
export function createDeviceSecurityService(services: CoreServices): DeviceSecurityService {
  const { auditLog, sessionManager } = services;
  const { deviceSecurity, fileSharing, lifecycle } = services.platform;
  const store = createStore<DeviceSecurityState>(() => ({
    integrityReport: { jailbreakIndicators: [], isDebuggerAttached: false },
    isWarningPending: false,
    isScreenCaptured: false,
  }));

  function recordEvent(event: AuditEvent): void {
    const { currentSession, demoSession } = sessionManager.store.getState();
    if (!demoSession) {
      const actor = toAuditActor(currentSession?.organisation.account);
      void auditLog.appendEvent({ ...event, ...actor });
    }
  }

  function checkIntegrity(): void {
    const previousState = store.getState();
    const integrityReport = deviceSecurity.checkIntegrity();
    const findings = listFindings(integrityReport);
    const newFindings = difference(findings, listFindings(previousState.integrityReport));
    const isWarningPending =
      newFindings.length > 0 || (previousState.isWarningPending && findings.length > 0);

    store.setState({ integrityReport, isWarningPending });
    for (const detail of newFindings) {
      recordEvent({ action: 'securityWarning', result: 'failure', detail });
    }
  }

  function updateScreenCapture(isScreenCaptured: boolean): void {
    if (isScreenCaptured === store.getState().isScreenCaptured) {
      return;
    }
    store.setState({ isScreenCaptured });
    if (isScreenCaptured) {
      fileSharing.dismissShareSheet();
    }
    const detail = isScreenCaptured ? 'started' : 'stopped';
    recordEvent({ action: 'recording', result: 'success', detail });
  }

  function checkDevice(): void {
    checkIntegrity();
    // A capture can start or stop while the app is suspended.
    updateScreenCapture(deviceSecurity.isScreenCaptured());
  }

  deviceSecurity.subscribeToScreenCapture(updateScreenCapture);
  subscribeToForeground(lifecycle, checkDevice);
  checkDevice();

  return {
    store,
    acknowledgeWarning: () => store.setState({ isWarningPending: false }),
    recordScreenshot: (routeName) =>
      recordEvent({ action: 'screenshot', result: 'success', detail: routeName }),
  };
}
