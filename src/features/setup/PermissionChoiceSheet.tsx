import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { ScreenProps } from '../../navigation/stack';
import { useServices } from '../../session/serviceHooks';
import { ChoiceRow, ListSection, Sheet } from '../../ui';
import { getSetupDraftStore } from './setupDraft';

const CHOICES = [
  { usesRegisteredPermissions: false, subtitle: 'Asks for RoleManagement.ReadWrite.Directory' },
  { usesRegisteredPermissions: true, subtitle: 'Asks only for what the app registration lists' },
];

export function getPermissionSetName(usesRegisteredPermissions: boolean): string {
  return usesRegisteredPermissions ? 'As registered' : 'Standard';
}

export function PermissionChoiceSheet({
  navigation,
}: ScreenProps<'PermissionChoice'>): ReactElement {
  const draftStore = getSetupDraftStore(useServices());
  const draft = useStore(draftStore);

  return (
    <Sheet title="Permissions" onClose={navigation.goBack}>
      <ListSection footer="Choose “As registered” if your administrator set up the least-privilege permissions.">
        {CHOICES.map(({ usesRegisteredPermissions, subtitle }) => (
          <ChoiceRow
            key={subtitle}
            title={getPermissionSetName(usesRegisteredPermissions)}
            subtitle={subtitle}
            isSelected={usesRegisteredPermissions === draft.usesRegisteredPermissions}
            onPress={() => {
              draftStore.setState({ usesRegisteredPermissions });
              navigation.goBack();
            }}
          />
        ))}
      </ListSection>
    </Sheet>
  );
}
