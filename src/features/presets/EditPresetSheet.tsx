import max from 'lodash/max';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { getPolicyKey } from '../../directory/roles';
import type { ScreenProps } from '../../navigation/stack';
import {
  FALLBACK_MAX_DURATION_MINUTES,
  getActivationLimits,
} from '../../roleRequests/writing/activationRules';
import { useAccountServices, useServices } from '../../session/serviceHooks';
import {
  Button,
  FieldError,
  IconButton,
  Sheet,
  TextField,
  UnsavedChangesNotice,
  useFieldFocus,
  useToaster,
} from '../../ui';
import { DurationField } from '../activation/fields/DurationField';
import { JustificationField } from '../activation/fields/JustificationField';
import { usePresetDraft } from './presetDraft';
import { PresetRolePicker } from './PresetRolePicker';
import { deletePreset, getPresetStore, savePreset, validatePreset, type Preset } from './presets';

export function EditPresetSheet({ navigation }: ScreenProps<'EditPreset'>): ReactElement {
  const account = useAccountServices();
  const { haptics } = useServices().platform;
  const fieldFocus = useFieldFocus<keyof Preset>();
  const { showToast } = useToaster();
  const { draft, isRestored, editDraft, discardEdits } = usePresetDraft();
  const { presets } = useStore(getPresetStore(account));
  const { policies } = useStore(account.metadataStore);
  const [showsErrors, setShowsErrors] = useState(false);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  const isSaved = presets.some(({ id }) => id === draft.id);
  const maxDurationsMinutes = draft.roles.map(
    ({ target }) => getActivationLimits(policies[getPolicyKey(target)]).maxDurationMinutes,
  );
  const maxDurationMinutes = max(maxDurationsMinutes) ?? FALLBACK_MAX_DURATION_MINUTES;
  const durationMinutes = Math.min(draft.durationMinutes, maxDurationMinutes);
  const validation = validatePreset({ ...draft, durationMinutes }, presets);
  const errors = showsErrors ? validation.errors : {};

  function saveDraft(): void {
    setShowsErrors(true);
    if (!validation.preset) {
      haptics.playFeedback('error');
      fieldFocus.focusFirstInvalidField(validation.errors);
      return;
    }
    savePreset(account, validation.preset);
    discardEdits();
    showToast({
      tone: 'success',
      icon: 'flashFilled',
      title: 'Preset saved',
      message: 'It’s at the top of Eligible.',
    });
    navigation.goBack();
  }

  function confirmDeletion(): void {
    deletePreset(account, draft.id);
    discardEdits();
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
          <>
            {/* The role picker can be scrolled out of view. */}
            <FieldError error={errors.roles} />
            <Button label="Save preset" onPress={saveDraft} />
          </>
        )
      }
      onClose={navigation.goBack}
    >
      {isRestored && <UnsavedChangesNotice onDiscard={discardEdits} />}
      <TextField
        ref={fieldFocus.registerField('name')}
        label="Name"
        placeholder="For example, On call"
        returnKeyType="done"
        value={draft.name}
        error={errors.name}
        onChangeText={(name) => editDraft({ name })}
      />
      <DurationField
        durationMinutes={durationMinutes}
        maxDurationMinutes={maxDurationMinutes}
        onChange={(durationMinutes) => editDraft({ durationMinutes })}
      />
      <JustificationField
        ref={fieldFocus.registerField('justification')}
        label="Justification (optional)"
        value={draft.justification}
        error={errors.justification}
        onChange={(justification) => editDraft({ justification })}
      />
      <PresetRolePicker
        selectedRoles={draft.roles}
        error={errors.roles}
        onChange={(roles) => editDraft({ roles })}
      />
    </Sheet>
  );
}
