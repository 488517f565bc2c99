import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../content/Text';
import { SPACING } from '../theme/metrics';

interface FieldLabelProps {
  label: string;
  hint?: string;
}

export function FieldLabel({ label, hint }: FieldLabelProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="caption1Strong" color="textSecondary">
        {label}
      </Text>
      {hint !== undefined && (
        <Text variant="caption1" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.s,
  },
});
