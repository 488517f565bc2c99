import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/stack';
import { useAccountServices, useManagedPolicy } from '../../session/serviceHooks';
import { Badge, ListRow, ListSection } from '../../ui';
import { formatCount } from '../../ui/format';
import { MANAGED_ROW_PROPS } from '../branding/managedLabel';
import { useIntegrityReport } from '../deviceSecurity/deviceSecurityHooks';
import { LockSwitchRow } from '../lock/LockControls';
import { useLockSettings } from '../lock/lockHooks';
import { summarizeDeviceChecks } from './deviceChecks';

function LockTimeoutRow(): ReactElement {
  const navigation = useAppNavigation();
  const { isLockEnabled, timeoutMinutes } = useLockSettings();
  const { maxTimeoutMinutes } = useManagedPolicy();
  return (
    <ListRow
      title="Lock after"
      titleColor={isLockEnabled ? 'text' : 'textDisabled'}
      value={formatCount(timeoutMinutes, 'minute')}
      {...(timeoutMinutes === maxTimeoutMinutes && MANAGED_ROW_PROPS)}
      hasChevron={isLockEnabled}
      isDisabled={!isLockEnabled}
      onPress={() => navigation.navigate('LockTimeout')}
    />
  );
}

/** The demo omits the lock's rows, because they write to the installation's storage. */
export function SecuritySection(): ReactElement {
  const navigation = useAppNavigation();
  const { isDemo } = useAccountServices();
  const checkSummary = summarizeDeviceChecks(useIntegrityReport());

  return (
    <ListSection
      title="Security"
      footer={isDemo ? 'Sign in to use the app lock and reminders.' : undefined}
    >
      {!isDemo && <LockSwitchRow />}
      {!isDemo && <LockTimeoutRow />}
      <ListRow
        title="Device checks"
        value={<Badge {...checkSummary} />}
        hasChevron
        onPress={() => navigation.navigate('DeviceChecks')}
      />
    </ListSection>
  );
}
