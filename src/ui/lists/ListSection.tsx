import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../content/Card';
import { Text } from '../content/Text';
import { SPACING } from '../theme/metrics';
import { Divider } from './Divider';
import { SectionHeader } from './SectionHeader';

interface ListSectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A short list of rows in one card. For a virtualized list, use GroupedRow. */
export function ListSection({ title, footer, children }: ListSectionProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      {title !== undefined && <SectionHeader title={title} />}
      <Card>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer !== undefined && (
        <Text variant="caption1" color="textSecondary" style={styles.footer}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.s },
  footer: { paddingHorizontal: SPACING.xs },
});
