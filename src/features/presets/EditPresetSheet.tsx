import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { getPolicyKey } from '../../directory/roles';
import type { ScreenProps } from '../../navigation/stack';
import { getActivationLimits } from '../../roleRequests/writing/activationRules';
import { useAccountServices } from '../../session/serviceHooks';
import { Button, IconButton, Sheet, TextField, useToaster } from '../../ui';
import { DurationField } from '../activation/fields/DurationField';
import { JustificationField } from '../activation/fields/JustificationField';
import { getPresetDraftStore } from './presetDraft';
import { PresetRolePicker } from './PresetRolePicker';
import { deletePreset, getPresetStore, savePreset, validatePreset } from './presets';

export function EditPresetSheet({ navigation }: ScreenProps<'EditPreset'>): ReactElement {
  const account = useAccountServices();
  const { showToast } = useToaster();
  const draftStore = getPresetDraftStore(account);
  const draft = useStore(draftStore);
  const { presets } = useStore(getPresetStore(account));
  const { policies } = useStore(account.metadataStore);
  const [showsErrors, setShowsErrors] = useState(false);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  const isSaved = presets.some(({ id }) => id === draft.id);
  const validation = validatePreset(draft, presets);
  const errors = showsErrors ? validation.errors : {};
  const maxDurationsMinutes = draft.roles.map(
    ({ target }) => getActivationLimits(policies[getPolicyKey(target)]).maxDurationMinutes,
  );

  function saveDraft(): void {
    setShowsErrors(true);
    if (validation.preset) {
      savePreset(account, validation.preset);
      showToast({
        tone: 'success',
        icon: 'flashFilled',
        title: 'Preset saved',
        message: 'It’s at the top of Eligible.',
      });
      navigation.goBack();
    }
  }

  function confirmDeletion(): void {
    deletePreset(account, draft.id);
    navigation.goBack();
  }

  return (
    <Sheet
      background="surface"
      title={isSaved ? 'Edit preset' : 'New preset'}
      action={
        isSaved && (
          <IconButton
            icon="delete"
            iconSize={22}
            color="danger"
            accessibilityLabel="Delete"
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )
      }
      buttons={
        isConfirmingDeletion ? (
          <>
            <Button label="Delete preset" appearance="danger" onPress={confirmDeletion} />
            <Button
              label="Keep preset"
              appearance="plain"
              onPress={() => setIsConfirmingDeletion(false)}
            />
          </>
        ) : (
          <Button label="Save preset" onPress={saveDraft} />
        )
      }
      onClose={navigation.goBack}
    >
      <TextField
        label="Name"
        placeholder="Incident response"
        returnKeyType="done"
        value={draft.name}
        error={errors.name}
        onChangeText={(name) => draftStore.setState({ name })}
      />
      <DurationField
        durationMinutes={draft.durationMinutes}
        maxDurationMinutes={Math.max(draft.durationMinutes, ...maxDurationsMinutes)}
        onChange={(durationMinutes) => draftStore.setState({ durationMinutes })}
      />
      <JustificationField
        label="Justification (optional)"
        value={draft.justification}
        error={errors.justification}
        onChange={(justification) => draftStore.setState({ justification })}
      />
      <PresetRolePicker
        selectedRoles={draft.roles}
        error={errors.roles}
        onChange={(roles) => draftStore.setState({ roles })}
      />
    </Sheet>
  );
}
