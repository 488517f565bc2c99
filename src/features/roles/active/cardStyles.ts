import { StyleSheet } from 'react-native';
import { SPACING } from '../../../ui';

export const cardStyles = StyleSheet.create({
  card: { gap: 10, paddingHorizontal: SPACING.l, paddingVertical: 14 },
  /** Wraps, so that the buttons move below the status when they do not fit beside it. */
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: SPACING.s,
  },
  status: { maxWidth: '100%' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, maxWidth: '100%' },
});
