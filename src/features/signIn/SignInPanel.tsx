import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { AuthFailure } from '../../auth/authError';
import { isSignInBlocked } from '../../session/managedRules';
import {
  useIsOnline,
  useManagedPolicy,
  useServices,
  useSessionState,
} from '../../session/serviceHooks';
import {
  Button,
  ButtonBar,
  createThemedStyles,
  EdgeFill,
  MAX_BAR_TEXT_SCALE,
  RADIUS,
  ScrollContent,
  SPACING,
  Text,
  useTheme,
} from '../../ui';
import { ActiveElsewhereNotice } from '../organisations/ActiveElsewhereNotice';
import { CurrentOrganisationRow } from './CurrentOrganisationRow';
import { InvalidPolicyNotice } from './InvalidPolicyNotice';
import { SignInNotice } from './SignInNotice';

/** Returns what stops a sign-in on this phone at the moment. */
function useDeviceFailure(): AuthFailure | undefined {
  const { platform, unlockMethodStore } = useServices();
  const isOnline = useIsOnline(platform.networkMonitor);
  if (useStore(unlockMethodStore) === 'none') {
    return { code: 'passcodeRequired' };
  }
  return isOnline ? undefined : { code: 'offline' };
}

export function SignInPanel(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { sessionManager } = useServices();
  const policy = useManagedPolicy();
  const { organisation, status, failure: sessionFailure } = useSessionState().currentSession ?? {};
  const deviceFailure = useDeviceFailure();
  const failure = deviceFailure ?? sessionFailure;
  const isBlocked = isSignInBlocked(policy, organisation);

  return (
    <View style={styles.panel}>
      <ScrollContent hasOverflowDivider style={styles.content}>
        {isBlocked && <InvalidPolicyNotice />}
        {!isBlocked && failure && organisation && (
          <SignInNotice
            failure={failure}
            usesRegisteredPermissions={organisation.config.usesRegisteredPermissions}
          />
        )}
        <ActiveElsewhereNotice />
        {organisation && <CurrentOrganisationRow organisation={organisation} />}
      </ScrollContent>
      <ButtonBar>
        <Button
          label="Sign in"
          isBusy={status === 'signingIn'}
          isDisabled={isBlocked || deviceFailure !== undefined}
          onPress={() => organisation && sessionManager.signIn(organisation.id)}
        />
        <Text
          variant="caption1"
          color="textSecondary"
          isCentered
          maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
        >
          Connects only to Microsoft. No telemetry.
        </Text>
      </ButtonBar>
      <EdgeFill edge="bottom" color={colors.surface} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    maxHeight: '72%',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    paddingTop: SPACING.xs,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.m, paddingBottom: SPACING.xs },
}));
