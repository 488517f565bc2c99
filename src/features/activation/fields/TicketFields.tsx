import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, TextField, useIsLargeText } from '../../../ui';
import type { ActivationForm } from '../useActivationForm';

export function TicketFields({ form }: { form: ActivationForm }): ReactElement {
  const { plan, values, errors, fieldFocus, updateValues } = form;
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.fields, !isLargeText && styles.row]}>
      <TextField
        ref={fieldFocus.registerField('ticketNumber')}
        label={plan.limits.requiresTicket ? 'Ticket number (required)' : 'Ticket number'}
        placeholder={plan.limits.requiresTicket ? undefined : 'Optional'}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        value={values.ticketNumber}
        error={errors.ticketNumber}
        style={!isLargeText && styles.column}
        onChangeText={(ticketNumber) => updateValues({ ticketNumber })}
        onSubmitEditing={() => fieldFocus.focusField('ticketSystem')}
      />
      <TextField
        ref={fieldFocus.registerField('ticketSystem')}
        label="Ticket system"
        placeholder="Optional"
        autoCorrect={false}
        returnKeyType="done"
        value={values.ticketSystem}
        error={errors.ticketSystem}
        style={!isLargeText && styles.column}
        onChangeText={(ticketSystem) => updateValues({ ticketSystem })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.m },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
