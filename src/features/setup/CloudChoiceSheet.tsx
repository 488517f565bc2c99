import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { CLOUD_IDS, CLOUDS } from '../../config/clouds';
import type { ScreenProps } from '../../navigation/stack';
import { useServices } from '../../session/serviceHooks';
import { ChoiceRow, ListSection, Sheet } from '../../ui';
import { getSetupDraftStore } from './setupDraft';

export function CloudChoiceSheet({ navigation }: ScreenProps<'CloudChoice'>): ReactElement {
  const draftStore = getSetupDraftStore(useServices());
  const draft = useStore(draftStore);

  return (
    <Sheet title="Cloud" onClose={navigation.goBack}>
      <ListSection footer="Most organisations use Global. That includes GCC, but not GCC High.">
        {CLOUD_IDS.map((cloudId) => (
          <ChoiceRow
            key={cloudId}
            title={CLOUDS[cloudId].displayName}
            subtitle={CLOUDS[cloudId].graphHost}
            isSelected={cloudId === draft.cloudId}
            onPress={() => {
              draftStore.setState({ cloudId });
              navigation.goBack();
            }}
          />
        ))}
      </ListSection>
    </Sheet>
  );
}
