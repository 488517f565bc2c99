import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CLOUDS } from '../../config/clouds';
import type { TenantConfig } from '../../config/tenantConfig';
import { getManagedConfig } from '../../session/managedRules';
import type { Organisation } from '../../session/organisation';
import { useManagedPolicy } from '../../session/serviceHooks';
import { ListRow, ListSection, MONOSPACE_FONT, Text } from '../../ui';
import { MANAGED_ROW_PROPS } from '../branding/managedLabel';
import { getPermissionSetName } from '../setup/PermissionChoiceSheet';

function IdText({ id }: { id: string }): ReactElement {
  return (
    <Text variant="caption1" color="textSecondary" selectable style={styles.id}>
      {id}
    </Text>
  );
}

/** The organisation's IDs, read-only. They can be changed only while signed out. */
export function RegistrationSection({
  organisation,
}: {
  organisation: Organisation;
}): ReactElement {
  const { config } = organisation;
  const managedConfig = getManagedConfig(useManagedPolicy(), organisation);
  const getManagedProps = (field: keyof TenantConfig): object =>
    field in managedConfig ? MANAGED_ROW_PROPS : {};

  return (
    <ListSection title="App registration">
      <ListRow
        title="Tenant"
        value={<IdText id={config.tenantId} />}
        {...getManagedProps('tenantId')}
      />
      <ListRow
        title="Client ID"
        value={<IdText id={config.clientId} />}
        {...getManagedProps('clientId')}
      />
      <ListRow
        title="Cloud"
        value={CLOUDS[config.cloudId].displayName}
        {...getManagedProps('cloudId')}
      />
      <ListRow
        title="Permissions"
        value={getPermissionSetName(config.usesRegisteredPermissions)}
        {...getManagedProps('usesRegisteredPermissions')}
      />
    </ListSection>
  );
}

const styles = StyleSheet.create({
  id: { flexShrink: 1, fontFamily: MONOSPACE_FONT },
});
