import { useSelector } from '@xstate/react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppMark,
  Button,
  ButtonBar,
  ScrollContent,
  SPACING,
  Text,
  useAnnouncement,
} from '../../ui';
import { useBranding } from '../branding/useBranding';
import { CoverScreen } from './CoverScreen';
import { useLockService } from './lockHooks';
import { useUnlockMethod } from './useUnlockMethod';

export function LockScreen(): ReactElement {
  const { actor, unlockApp } = useLockService();
  const hasFailed = useSelector(actor, ({ context }) => context.lastResult === 'failed');
  const unlockMethod = useUnlockMethod();
  const title = `${useBranding().appTitle} is locked`;
  const failureMessage = hasFailed ? `${unlockMethod.name} check failed. Try again.` : undefined;
  useAnnouncement(failureMessage ?? title);

  return (
    <CoverScreen
      footer={
        <ButtonBar>
          <Button label="Unlock" icon={unlockMethod.icon} onPress={unlockApp} />
        </ButtonBar>
      }
    >
      <ScrollContent style={styles.content}>
        <AppMark size={88} />
        <Text role="heading" variant="title1" isCentered style={styles.title}>
          {title}
        </Text>
        <Text variant="body2" color={hasFailed ? 'warning' : 'text'} isCentered>
          {failureMessage ?? 'Unlock to see your roles.'}
        </Text>
      </ScrollContent>
    </CoverScreen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: SPACING.s },
  title: { marginTop: SPACING.l },
});
