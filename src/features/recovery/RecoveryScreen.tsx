import { useState, type ReactElement } from 'react';
import { Button, type ButtonProps } from '../../ui';
import type { FaultDescription } from './describeFault';
import { MessageScreen } from './MessageScreen';
import { ResetConfirmation } from './ResetConfirmation';

interface RecoveryScreenProps {
  fault: FaultDescription;
  /** The alternative to a reset. It is omitted when fault.needsReset is set. */
  action: Pick<ButtonProps, 'label' | 'onPress'>;
}

export function RecoveryScreen({ fault, action }: RecoveryScreenProps): ReactElement {
  const { details, needsReset, ...status } = fault;
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);

  if (isConfirmingReset) {
    return <ResetConfirmation onCancel={() => setIsConfirmingReset(false)} />;
  }
  return (
    <MessageScreen
      status={status}
      details={details}
      buttons={
        <>
          {!needsReset && <Button {...action} />}
          <Button
            label="Reset app"
            appearance={needsReset ? 'primary' : 'plain'}
            onPress={() => setIsConfirmingReset(true)}
          />
        </>
      }
    />
  );
}
