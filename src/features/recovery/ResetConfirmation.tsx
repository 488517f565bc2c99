import type { ReactElement } from 'react';
import { Button, ListSection } from '../../ui';
import { MessageRow, MessageScreen } from './MessageScreen';
import { useRecoveryActions } from './recoveryActions';

export function ResetConfirmation({ onCancel }: { onCancel: () => void }): ReactElement {
  const { resetApp } = useRecoveryActions();
  return (
    <MessageScreen
      status={{ icon: 'arrowResetFilled', tint: 'danger', title: 'Reset the app?' }}
      buttons={
        <>
          <Button label="Reset and sign out" appearance="danger" onPress={resetApp} />
          <Button label="Cancel" appearance="plain" onPress={onCancel} />
        </>
      }
    >
      <ListSection>
        <MessageRow
          icon="flashFilled"
          tint="warning"
          title="Active roles stay active"
          message="Sign in again to deactivate them."
        />
        <MessageRow
          icon="settingsFilled"
          tint="neutral"
          title="Your setup is cleared"
          message="Organisations, presets and settings."
        />
        <MessageRow
          icon="historyFilled"
          tint="neutral"
          title="A new audit log starts"
          message="The old files stay on this iPhone, but the app can’t open them."
        />
      </ListSection>
    </MessageScreen>
  );
}
