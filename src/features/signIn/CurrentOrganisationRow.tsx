import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../navigation/stack';
import { canEditOrganisation } from '../../session/managedRules';
import { getOrganisationName, type Organisation } from '../../session/organisation';
import { useManagedPolicy, useServices, useSessionState } from '../../session/serviceHooks';
import { Icon, SPACING, Text, TextLink, useTheme } from '../../ui';
import { openSetupDraft } from '../setup/setupDraft';

interface CurrentOrganisationRowProps {
  organisation: Organisation;
}

export function CurrentOrganisationRow({
  organisation,
}: CurrentOrganisationRowProps): ReactElement {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const services = useServices();
  const canEdit = canEditOrganisation(useManagedPolicy(), organisation);
  const canSwitch = useSessionState().sessions.length > 1;

  function openSetup(): void {
    openSetupDraft(services, organisation.id);
    navigation.navigate('EditSetup');
  }

  return (
    <View style={styles.row}>
      <Icon name="building" color={colors.textSecondary} />
      <View accessible style={styles.name}>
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.m },
  name: { flex: 1, minWidth: '45%' },
});
