import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/stack';
import { ChoiceRow, ListSection, Sheet } from '../../ui';
import { useSetupForm } from './setupDraft';

const CHOICES = [
  { usesRegisteredPermissions: false, subtitle: 'Asks for RoleManagement.ReadWrite.Directory' },
  { usesRegisteredPermissions: true, subtitle: 'Asks only for what the app registration lists' },
];

export function getPermissionSetName(usesRegisteredPermissions: boolean): string {
  return usesRegisteredPermissions ? 'As registered' : 'Standard';
}

export function PermissionChoiceSheet({
  navigation,
  route,
}: ScreenProps<'PermissionChoice'>): ReactElement {
  const { values, updateValues } = useSetupForm({}, route.params.organisationId);

  return (
    <Sheet title="Permissions" onClose={navigation.goBack}>
      <ListSection footer="Choose “As registered” if your administrator set up the least-privilege permissions.">
        {CHOICES.map(({ usesRegisteredPermissions, subtitle }) => (
          <ChoiceRow
            key={subtitle}
            title={getPermissionSetName(usesRegisteredPermissions)}
            subtitle={subtitle}
            isSelected={usesRegisteredPermissions === values.usesRegisteredPermissions}
            onPress={() => {
              updateValues({ usesRegisteredPermissions });
              navigation.goBack();
            }}
          />
        ))}
      </ListSection>
    </Sheet>
  );
}
