import type { ReactElement } from 'react';
import { Button, IconTile, ListRow, ListSection, type StatusMessageProps } from '../../ui';
import { MessageScreen } from '../recovery/MessageScreen';
import { useDeviceSecurityService, useIntegrityReport } from './deviceSecurityHooks';

const STATUS: StatusMessageProps = {
  icon: 'shieldErrorFilled',
  tint: 'warning',
  title: 'This phone may not be secure',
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
          <ListRow
            isTitleStrong
            leading={<IconTile icon="shieldDismissFilled" tint="warning" />}
            title="Jailbreak detected"
            subtitle="Other apps may be able to read your sign-in and use your roles."
          />
        )}
        {isDebuggerAttached && (
          <ListRow
            isTitleStrong
            leading={<IconTile icon="bugFilled" tint="warning" />}
            title="Debugger attached"
            subtitle="Another program can read and change what this app does."
          />
        )}
      </ListSection>
    </MessageScreen>
  );
}
