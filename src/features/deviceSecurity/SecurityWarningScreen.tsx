import type { ReactElement } from 'react';
import { Button, ListSection, type StatusMessageProps } from '../../ui';
import { MessageRow, MessageScreen } from '../recovery/MessageScreen';
import { useDeviceSecurityService, useIntegrityReport } from './deviceSecurityHooks';

const STATUS: StatusMessageProps = {
  icon: 'shieldErrorFilled',
  tint: 'warning',
  title: 'This iPhone may be at risk',
  message: 'If you didn’t expect this, deactivate your roles and contact your security team.',
};

export function SecurityWarningScreen(): ReactElement {
  const { acknowledgeWarning } = useDeviceSecurityService();
  const { jailbreakIndicators, isDebuggerAttached } = useIntegrityReport();

  return (
    <MessageScreen
      status={STATUS}
      details={jailbreakIndicators.join('\n')}
      buttons={<Button label="I understand" onPress={acknowledgeWarning} />}
    >
      <ListSection>
        {jailbreakIndicators.length > 0 && (
          <MessageRow
            icon="phoneLaptopFilled"
            tint="warning"
            title="Jailbreak detected"
            message="Other apps may be able to read your sign-in and use your roles."
          />
        )}
        {isDebuggerAttached && (
          <MessageRow
            icon="bugFilled"
            tint="warning"
            title="Debugger attached"
            message="Another program can read and change what this app does."
          />
        )}
      </ListSection>
    </MessageScreen>
  );
}
