import type { ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { MAX_JUSTIFICATION_LENGTH } from '../../../roleRequests/writing/activationRules';
import { useAccountServices } from '../../../session/serviceHooks';
import { Chip, SPACING, TextField, type TextFieldHandle } from '../../../ui';
import { getActivationHistoryStore } from '../activationHistory';

interface JustificationFieldProps {
  label?: string;
  value: string;
  error?: string;
  ref: Ref<TextFieldHandle>;
  onChange: (justification: string) => void;
}

const MAX_CHIP_WIDTH = 260;

export function JustificationField({
  label = 'Justification',
  value,
  error,
  ref,
  onChange,
}: JustificationFieldProps): ReactElement {
  const { justifications } = useStore(getActivationHistoryStore(useAccountServices()));
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.field}>
      <TextField
        ref={ref}
        label={label}
        hint={`${value.trim().length} / ${MAX_JUSTIFICATION_LENGTH}`}
        placeholder="Why do you need this access?"
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        value={value}
        error={error}
        onChangeText={onChange}
      />
      {justifications.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.shelf}
          contentContainerStyle={styles.chips}
        >
          {justifications.map((justification) => (
            <Chip
              key={justification}
              label={justification}
              icon="history"
              style={{ maxWidth: MAX_CHIP_WIDTH * fontScale }}
              onPress={() => onChange(justification)}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  shelf: { marginHorizontal: -SPACING.l },
  chips: { gap: SPACING.s, paddingHorizontal: SPACING.l, paddingVertical: SPACING.xs },
});
