import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { ScreenProps } from '../../navigation/stack';
import { useAccountServices } from '../../session/serviceHooks';
import { Button, IconTile, ListRow, ListSection, Sheet, StatusMessage } from '../../ui';
import { joinCaptions } from '../../ui/format';
import { useOrganisationName } from '../organisations/useOrganisationName';
import { describePreset, useOpenPresetEditor } from './presetDraft';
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
            <ListRow
              key={preset.id}
              title={preset.name}
              isTitleStrong
              subtitle={joinCaptions([describePreset(preset), preset.justification])}
              leading={<IconTile icon="flashFilled" tint="brand" />}
              aria-label={`Edit ${preset.name}`}
              hasChevron
              onPress={() => openPresetEditor(preset)}
            />
          ))}
        </ListSection>
      )}
    </Sheet>
  );
}
