import { useEffect, useState, type ReactElement } from 'react';
import { useNavigationState } from '@react-navigation/native';
import { useAppNavigation } from '../../navigation/stack';
import { IconButton } from '../../ui';
import { useLockService } from '../lock/lockHooks';

/** Opens the audit log without an account, after a step-up. */
export function AuditLogButton(): ReactElement {
  const navigation = useAppNavigation();
  const { requestAuditAccess } = useLockService();
  const [grantCount, setGrantCount] = useState(0);
  // The navigator registers the route only once access has been granted.
  const isRouteRegistered = useNavigationState(({ routeNames }) => routeNames.includes('AuditLog'));

  useEffect(() => {
    if (grantCount > 0 && isRouteRegistered) {
      navigation.navigate('AuditLog');
    }
  }, [grantCount, isRouteRegistered, navigation]);

  async function openAuditLog(): Promise<void> {
    if (await requestAuditAccess()) {
      setGrantCount((count) => count + 1);
    }
  }

  return (
    <IconButton
      icon="history"
      accessibilityLabel="Audit log"
      color="onHero"
      onPress={() => void openAuditLog()}
    />
  );
}
