import type { ReactElement } from 'react';
import { useServices } from '../../session/serviceHooks';
import type { FaultDescription } from './describeFault';
import { RecoveryScreen } from './RecoveryScreen';

const WRITE_FAULT: FaultDescription = {
  icon: 'databaseFilled',
  tint: 'warning',
  title: 'Changes aren’t being saved',
  message:
    'This iPhone may be out of space. You can still deactivate roles, but activating may fail, and the audit log may miss entries.',
};

export function WriteFailureScreen(): ReactElement {
  const { storageHealthStore } = useServices();
  const onPress = (): void => storageHealthStore.setState({ isFailureAcknowledged: true });
  return <RecoveryScreen fault={WRITE_FAULT} action={{ label: 'Continue', onPress }} />;
}
