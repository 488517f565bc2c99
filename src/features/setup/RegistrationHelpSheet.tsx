import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  getRedirectUri,
  LEAST_PRIVILEGE_PERMISSIONS,
  STANDARD_PERMISSIONS,
} from '../../auth/entra/registration';
import type { ScreenProps } from '../../navigation/stack';
import { useServices } from '../../session/serviceHooks';
import {
  Badge,
  Card,
  createThemedStyles,
  MONOSPACE_FONT,
  RADIUS,
  Sheet,
  SPACING,
  Text,
} from '../../ui';

export function RegistrationHelpSheet({
  navigation,
  route,
}: ScreenProps<'RegistrationHelp'>): ReactElement {
  const styles = useStyles();
  const { bundleId } = useServices().platform.appInfo;
  const permissions = route.params.usesRegisteredPermissions
    ? LEAST_PRIVILEGE_PERMISSIONS
    : STANDARD_PERMISSIONS;
  const steps = [
    {
      title: 'Create a registration',
      text: 'In the Microsoft Entra admin centre, open App registrations and choose New registration.',
    },
    {
      title: 'Add the redirect URI',
      text: 'Under Authentication, add the iOS / macOS platform. Its redirect URI must be:',
      value: getRedirectUri(bundleId),
    },
    {
      title: 'Grant the permissions',
      text: 'Add these delegated Microsoft Graph permissions, then grant admin consent:',
      value: permissions.join('\n'),
    },
    {
      title: 'Copy the two IDs',
      text: 'The Overview page shows the Application (client) ID and the Directory (tenant) ID.',
    },
  ];

  return (
    <Sheet
      title="How to register the app"
      subtitle="An administrator does this once"
      onClose={navigation.goBack}
    >
      {steps.map(({ title, text, value }, index) => (
        <Card key={title} style={styles.step}>
          <View style={styles.stepHeading}>
            <Badge label={String(index + 1)} tone="brand" />
            <Text variant="body1Strong" style={styles.stepTitle}>
              {title}
            </Text>
          </View>
          <Text variant="body2" color="textSecondary">
            {text}
          </Text>
          {value !== undefined && (
            <Text variant="caption1" selectable style={styles.value}>
              {value}
            </Text>
          )}
        </Card>
      ))}
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ tints }) => ({
  step: { gap: SPACING.s, padding: SPACING.l },
  stepHeading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.s },
  stepTitle: { flex: 1 },
  value: {
    padding: SPACING.m,
    borderRadius: RADIUS.control,
    backgroundColor: tints.neutral.background,
    fontFamily: MONOSPACE_FONT,
  },
}));
