import type { ReactElement } from 'react';
import { Button, IconTile, ListRow, ListSection } from '../../ui';
import { MessageScreen } from './MessageScreen';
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
        <ListRow
          isTitleStrong
          leading={<IconTile icon="flashFilled" tint="warning" />}
          title="Active roles stay active"
          subtitle="Sign in again to deactivate them."
        />
        <ListRow
          isTitleStrong
          leading={<IconTile icon="settingsFilled" tint="neutral" />}
          title="Your setup is cleared"
          subtitle="Organisations, presets and settings."
        />
        <ListRow
          isTitleStrong
          leading={<IconTile icon="historyFilled" tint="neutral" />}
          title="A new audit log starts"
          subtitle="The old files stay on this phone, but the app can’t open them."
        />
      </ListSection>
    </MessageScreen>
  );
}
