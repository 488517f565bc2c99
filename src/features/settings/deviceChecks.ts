import type { IntegrityReport } from '../../platform/device';
import type { IconName } from '../../ui';
import { formatCount } from '../../ui/format';

interface DeviceCheck {
  title: string;
  icon: IconName;
  hasWarning: boolean;
  resultText: string;
}

export function listDeviceChecks(report: IntegrityReport): DeviceCheck[] {
  const isJailbroken = report.jailbreakIndicators.length > 0;
  return [
    {
      title: 'Jailbreak',
      icon: 'phoneLaptopFilled',
      hasWarning: isJailbroken,
      resultText: isJailbroken ? 'This iPhone appears to be jailbroken' : 'No signs found',
    },
    {
      title: 'Debugger',
      icon: 'bugFilled',
      hasWarning: report.isDebuggerAttached,
      resultText: report.isDebuggerAttached ? 'Attached to this app' : 'None attached',
    },
  ];
}

export function summarizeDeviceChecks(report: IntegrityReport): {
  label: string;
  tone: 'success' | 'warning';
} {
  const warningCount = listDeviceChecks(report).filter(({ hasWarning }) => hasWarning).length;
  return warningCount === 0
    ? { label: 'No warnings', tone: 'success' }
    : { label: formatCount(warningCount, 'warning'), tone: 'warning' };
}
