import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/stack';
import { useServices } from '../../session/serviceHooks';
import { Button, Sheet } from '../../ui';
import { useSetupForm } from '../setup/setupDraft';
import { SetupFields } from '../setup/SetupFields';

export function AddOrganisationSheet({ navigation }: ScreenProps<'AddOrganisation'>): ReactElement {
  const { sessionManager } = useServices();
  const form = useSetupForm({});

  function addOrganisation(): void {
    const config = form.submitForm();
    if (config) {
      sessionManager.addOrganisation(config);
    }
  }

  return (
    <Sheet
      title="Add organisation"
      subtitle="Enter the IDs from its app registration"
      buttons={<Button label="Save" isDisabled={form.hasErrors} onPress={addOrganisation} />}
      onClose={navigation.goBack}
    >
      <SetupFields form={form} onSubmit={addOrganisation} />
    </Sheet>
  );
}
