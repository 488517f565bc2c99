import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/stack';
import { Sheet } from '../../ui';
import { LockTimeoutSection } from '../lock/LockControls';

export function LockTimeoutSheet({ navigation }: ScreenProps<'LockTimeout'>): ReactElement {
  return (
    <Sheet
      title="Lock after"
      subtitle="How long the app stays unlocked when idle"
      onClose={navigation.goBack}
    >
      <LockTimeoutSection onSelect={navigation.goBack} />
    </Sheet>
  );
}
