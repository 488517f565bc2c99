import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Button,
  ButtonBar,
  createThemedStyles,
  Icon,
  ListSection,
  RADIUS,
  Screen,
  ScrollContent,
  SPACING,
  Text,
  useTheme,
} from '../../ui';
import { LockSwitchRow, LockTimeoutSection } from './LockControls';
import { useLockService } from './lockHooks';
import { useUnlockMethod } from './useUnlockMethod';

export function LockSetupScreen(): ReactElement {
  const styles = useStyles();
  const { tints } = useTheme();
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
          <View style={styles.tile}>
            <Icon name={icon} size={56} color={tints.brand.foreground} />
          </View>
          <Text role="heading" variant="title1" isCentered>
            Lock with {phrase}
          </Text>
          <Text variant="body2" color="textSecondary" isCentered style={styles.message}>
            Keep your roles private when you put your phone down. Activating or deactivating always
            asks for {phrase}.
          </Text>
        </View>
        <ListSection>
          <LockSwitchRow />
        </ListSection>
        <LockTimeoutSection title="Lock after" />
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ tints }) => ({
  heading: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.s },
  message: { paddingHorizontal: SPACING.xl },
  tile: {
    marginBottom: SPACING.s,
    padding: SPACING.l,
    borderRadius: RADIUS.sheet,
    borderCurve: 'continuous',
    backgroundColor: tints.brand.background,
  },
}));
