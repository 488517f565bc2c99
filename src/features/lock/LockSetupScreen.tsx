import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonBar, ListSection, Screen, ScrollContent, StatusMessage } from '../../ui';
import { LockSwitchRow, LockTimeoutSection } from './LockControls';
import { useLockService } from './lockHooks';
import { useUnlockMethod } from './useUnlockMethod';

export function LockSetupScreen(): ReactElement {
  const { choiceStore } = useLockService();
  const { icon, phrase } = useUnlockMethod();

  return (
    <Screen
      footer={
        <ButtonBar>
          <Button
            label="Continue"
            onPress={() => choiceStore.setState({ hasCompletedSetup: true })}
          />
        </ButtonBar>
      }
    >
      <ScrollContent hasOverflowDivider>
        <View style={styles.heading}>
          <StatusMessage
            size="large"
            icon={icon}
            tint="brand"
            title={`Lock with ${phrase}`}
            message={`Keep your roles private when you put your phone down. Activating or deactivating always asks for ${phrase}.`}
          />
        </View>
        <ListSection>
          <LockSwitchRow />
        </ListSection>
        <LockTimeoutSection title="Lock after" />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flexGrow: 1, justifyContent: 'center' },
});
