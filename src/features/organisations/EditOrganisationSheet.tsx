import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/stack';
import { canRemoveOrganisation } from '../../session/managedRules';
import { getOrganisationName } from '../../session/organisation';
import { useManagedPolicy, useServices, useSessionState } from '../../session/serviceHooks';
import { Button, ListRow, ListSection, Sheet, TextField } from '../../ui';
import { RegistrationSection } from './RegistrationSection';

const MAX_NAME_LENGTH = 60;

export function EditOrganisationSheet({
  navigation,
  route,
}: ScreenProps<'EditOrganisation'>): ReactElement | null {
  const { organisationId } = route.params;
  const { sessionManager } = useServices();
  const policy = useManagedPolicy();
  const organisation = useSessionState().sessions.find(
    (session) => session.organisation.id === organisationId,
  )?.organisation;
  const [nameText, setNameText] = useState(organisation?.name ?? '');
  if (!organisation) {
    return null;
  }
  const canRemove = canRemoveOrganisation(policy, organisation);

  function renameOrganisation(text: string): void {
    setNameText(text);
    sessionManager.renameOrganisation(organisationId, text.trim() === '' ? undefined : text.trim());
  }

  return (
    <Sheet
      title="Organisation"
      subtitle={organisation.account?.userPrincipalName}
      buttons={<Button label="Done" onPress={navigation.goBack} />}
      onClose={navigation.goBack}
    >
      <TextField
        label="Name"
        hint={`${nameText.length} / ${MAX_NAME_LENGTH}`}
        placeholder={getOrganisationName({ ...organisation, name: undefined })}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        value={nameText}
        onChangeText={renameOrganisation}
      />
      <RegistrationSection organisation={organisation} />
      <ListSection
        footer={
          canRemove ? undefined : 'Your organisation manages this tenant, so it can’t be removed.'
        }
      >
        {organisation.account && (
          <ListRow
            title="Sign out"
            titleColor="danger"
            onPress={() => navigation.navigate('SignOut', { organisationId })}
          />
        )}
        <ListRow
          title="Remove organisation"
          titleColor={canRemove ? 'danger' : 'textDisabled'}
          isDisabled={!canRemove}
          onPress={() =>
            navigation.navigate('SignOut', { organisationId, removesOrganisation: true })
          }
        />
      </ListSection>
    </Sheet>
  );
}
