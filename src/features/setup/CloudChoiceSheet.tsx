import type { ReactElement } from 'react';
import { CLOUD_IDS, CLOUDS } from '../../config/clouds';
import type { ScreenProps } from '../../navigation/stack';
import { ChoiceRow, ListSection, Sheet } from '../../ui';
import { useSetupForm } from './setupDraft';

export function CloudChoiceSheet({ navigation, route }: ScreenProps<'CloudChoice'>): ReactElement {
  const { values, updateValues } = useSetupForm({}, route.params.organisationId);

  return (
    <Sheet title="Cloud" onClose={navigation.goBack}>
      <ListSection footer="Most organisations use Global. That includes GCC, but not GCC High.">
        {CLOUD_IDS.map((cloudId) => (
          <ChoiceRow
            key={cloudId}
            title={CLOUDS[cloudId].displayName}
            subtitle={CLOUDS[cloudId].graphHost}
            isSelected={cloudId === values.cloudId}
            onPress={() => {
              updateValues({ cloudId });
              navigation.goBack();
            }}
          />
        ))}
      </ListSection>
    </Sheet>
  );
}
