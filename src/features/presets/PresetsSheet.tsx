import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { ScreenProps } from '../../navigation/stack';
import { useAccountServices } from '../../session/serviceHooks';
import { Button, ListSection, Sheet, StatusMessage } from '../../ui';
import { useOrganisationName } from '../organisations/useOrganisationName';
import { useOpenPresetEditor } from './presetDraft';
import { PresetRow } from './PresetRow';
import { getPresetStore } from './presets';

export function PresetsSheet({ navigation }: ScreenProps<'Presets'>): ReactElement {
  const { presets } = useStore(getPresetStore(useAccountServices()));
  const openPresetEditor = useOpenPresetEditor();

  return (
    <Sheet
      title="Presets"
      subtitle={useOrganisationName()}
      buttons={<Button label="New preset" icon="add" onPress={() => openPresetEditor({})} />}
      onClose={navigation.goBack}
    >
      {presets.length === 0 ? (
        <StatusMessage
          icon="flashFilled"
          tint="brand"
          title="No presets yet"
          message="Save the roles that you use together, then activate them all in two taps."
        />
      ) : (
        <ListSection>
          {presets.map((preset) => (
            <PresetRow key={preset.id} preset={preset} onEdit={() => openPresetEditor(preset)} />
          ))}
        </ListSection>
      )}
    </Sheet>
  );
}
