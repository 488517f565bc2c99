import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow, ListSection, MONOSPACE_FONT, SPACING, Text } from '../../ui';

/** `inline` puts the value beside its label. The others put it below, and make it selectable. */
type FieldLayout = 'inline' | 'paragraph' | 'code';

interface Field {
  label: string;
  value: string | undefined;
  layout?: FieldLayout;
}

export interface FieldSectionProps {
  title: string;
  /** The default for fields. */
  layout?: FieldLayout;
  fields: readonly Field[];
  footer?: string;
}

function FieldRow({ label, value, layout }: Field): ReactElement {
  if (layout === 'inline') {
    return <ListRow title={label} value={value} />;
  }
  const isCode = layout === 'code';
  return (
    <View style={styles.stackedField}>
      <Text>{label}</Text>
      <Text
        selectable
        variant={isCode ? 'caption1' : 'body1'}
        color="textSecondary"
        style={isCode && styles.code}
      >
        {value}
      </Text>
    </View>
  );
}

/** Shows the fields that have a value, and nothing if none has. */
export function FieldSection(props: FieldSectionProps): ReactElement | undefined {
  const { title, footer, layout = 'inline' } = props;
  const fields = props.fields.filter(({ value }) => Boolean(value));
  if (fields.length === 0) {
    return undefined;
  }
  return (
    <ListSection title={title} footer={footer}>
      {fields.map((field) => (
        // An altered entry can hold a number where its type declares a string.
        <FieldRow key={field.label} layout={layout} {...field} value={String(field.value)} />
      ))}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  stackedField: { gap: SPACING.xxs, paddingHorizontal: SPACING.l, paddingVertical: SPACING.m },
  code: { fontFamily: MONOSPACE_FONT },
});
