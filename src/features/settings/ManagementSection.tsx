import type { ReactElement } from 'react';
import type { ManagedKeyReport } from '../../config/managedPolicy';
import { useAppNavigation } from '../../navigation/stack';
import { useManagedPolicy } from '../../session/serviceHooks';
import { Badge, ListRow, ListSection, type BadgeProps } from '../../ui';
import { formatCount } from '../../ui/format';

function summarizeKeyReports(keyReports: readonly ManagedKeyReport[]): BadgeProps {
  const rejectedCount = keyReports.filter(({ status }) => status === 'rejected').length;
  return rejectedCount > 0
    ? { label: `${rejectedCount} rejected`, tone: 'danger' }
    : { label: formatCount(keyReports.length, 'key'), tone: 'neutral' };
}

/** Renders nothing on an unmanaged phone. */
export function ManagementSection(): ReactElement | null {
  const navigation = useAppNavigation();
  const { keyReports } = useManagedPolicy();
  if (keyReports.length === 0) {
    return null;
  }
  return (
    <ListSection>
      <ListRow
        title="Managed settings"
        value={<Badge {...summarizeKeyReports(keyReports)} />}
        hasChevron
        onPress={() => navigation.navigate('ManagedKeys')}
      />
    </ListSection>
  );
}
