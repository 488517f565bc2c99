import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { Divider } from './Divider';

interface GroupedRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** Makes consecutive rows of a virtualized list look like one card. */
export function GroupedRow({ isFirst, isLast, children }: GroupedRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { backgroundColor: colors.surface, overflow: 'hidden' },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    boxShadow: '0 2px 2px -1px rgba(0, 0, 0, 0.1)',
  },
}));
