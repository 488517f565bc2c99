import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/stack';
import { Button, Sheet } from '../../ui';
import { LockTimeoutSection } from '../lock/LockControls';

export function LockTimeoutSheet({ navigation }: ScreenProps<'LockTimeout'>): ReactElement {
  return (
    <Sheet
      title="Lock after"
      subtitle="How long the app stays unlocked when idle"
      buttons={<Button label="Done" onPress={navigation.goBack} />}
      onClose={navigation.goBack}
    >
      <LockTimeoutSection />
    </Sheet>
  );
}
