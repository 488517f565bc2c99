import { useNavigationState } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/stack';
import { IconButton, useToaster } from '../../ui';
import { useLockService } from '../lock/lockHooks';
import { useStepUpFailureToast } from '../lock/useStepUpFailureToast';

/** Opens the audit log without an account, after a step-up. */
export function AuditLogButton(): ReactElement {
  const navigation = useAppNavigation();
  const { requestAuditAccess } = useLockService();
  const { showToast } = useToaster();
  const showStepUpFailure = useStepUpFailureToast('The audit log stays locked.');
  const isVerifyingRef = useRef(false);
  const [grantCount, setGrantCount] = useState(0);
  // The navigator registers the route only once access has been granted.
  const isRouteRegistered = useNavigationState(({ routeNames }) => routeNames.includes('AuditLog'));

  useEffect(() => {
    if (grantCount > 0 && isRouteRegistered) {
      navigation.navigate('AuditLog');
    }
  }, [grantCount, isRouteRegistered, navigation]);

  async function openAuditLog(): Promise<void> {
    if (isVerifyingRef.current) {
      return;
    }
    isVerifyingRef.current = true;
    const result = await requestAuditAccess();
    isVerifyingRef.current = false;

    if (result === 'passed') {
      setGrantCount((count) => count + 1);
    } else if (result === 'itemMissing') {
      const message = 'The audit log opens only on an iPhone with a passcode.';
      showToast({ tone: 'warning', icon: 'dialpad', title: 'Passcode needed', message });
    } else {
      showStepUpFailure(result);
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
