import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import type { AuthFailure } from '../../auth/authError';
import { useAppNavigation } from '../../navigation/stack';
import { canEditOrganisation, isSignInBlocked } from '../../session/managedRules';
import { getOrganisationName, type Organisation } from '../../session/organisation';
import {
  useIsOnline,
  useManagedPolicy,
  useServices,
  useSessionState,
} from '../../session/serviceHooks';
import {
  Button,
  createThemedStyles,
  EdgeFill,
  Icon,
  Notice,
  RADIUS,
  SPACING,
  Text,
  TextLink,
  useTheme,
} from '../../ui';
import { ActiveElsewhereNotice } from '../organisations/ActiveElsewhereNotice';
import { resetSetupDraft } from '../setup/setupDraft';
import { SignInNotice } from './SignInNotice';

function OrganisationRow({ organisation }: { organisation: Organisation }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const services = useServices();
  const canEdit = canEditOrganisation(useManagedPolicy(), organisation);
  const canSwitch = useSessionState().sessions.length > 1;

  function openSetup(): void {
    resetSetupDraft(services, organisation.config);
    navigation.navigate('EditSetup');
  }

  return (
    <View style={styles.organisation}>
      <Icon name="building" color={colors.textSecondary} />
      <View style={styles.organisationName}>
        <Text variant="caption1" color="textSecondary">
          Organisation
        </Text>
        <Text variant="body1Strong">{getOrganisationName(organisation)}</Text>
      </View>
      {canEdit && <TextLink label="Change" onPress={openSetup} />}
      {canSwitch && (
        <TextLink label="Switch" onPress={() => navigation.navigate('Organisations')} />
      )}
    </View>
  );
}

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
  const blockerLines = policy.signInBlockers.map(({ key, cause = '' }) => `${key}: ${cause}`);

  return (
    <View style={styles.panel}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {isBlocked && (
          <Notice
            tone="danger"
            title="Your organisation’s settings are invalid"
            message={[...blockerLines, 'Ask your IT team to correct them.'].join('\n')}
          />
        )}
        {!isBlocked && failure && organisation && (
          <SignInNotice
            failure={failure}
            usesRegisteredPermissions={organisation.config.usesRegisteredPermissions}
          />
        )}
        <ActiveElsewhereNotice />
        {organisation && <OrganisationRow organisation={organisation} />}
        <Button
          label="Sign in"
          isBusy={status === 'signingIn'}
          isDisabled={isBlocked || deviceFailure !== undefined}
          onPress={() => organisation && sessionManager.signIn(organisation.id)}
        />
        <Text variant="caption1" color="textSecondary" isCentered>
          Connects only to Microsoft. No telemetry.
        </Text>
      </ScrollView>
      <EdgeFill edge="bottom" color={colors.surface} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    maxHeight: '75%',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    paddingTop: SPACING.xs,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.m, padding: SPACING.l, paddingBottom: SPACING.m },
  organisation: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.m,
  },
  organisationName: { flex: 1, minWidth: '45%' },
}));
