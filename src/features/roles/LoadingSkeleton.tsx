import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, ListSection, RADIUS, SPACING } from '../../ui';

const TITLE_WIDTHS = ['78%', '62%', '88%', '54%', '70%', '82%'] as const;

export function LoadingSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading roles">
      <ListSection>
        {TITLE_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <View style={[styles.block, styles.tile]} />
            <View style={styles.lines}>
              <View style={[styles.line, { width }]} />
              <View style={styles.line} />
            </View>
            <View style={[styles.block, styles.button]} />
          </View>
        ))}
      </ListSection>
    </View>
  );
}

const useStyles = createThemedStyles(({ tints: { neutral } }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.m,
    paddingHorizontal: SPACING.l,
    paddingVertical: SPACING.m,
  },
  block: { height: 40, borderRadius: RADIUS.control, backgroundColor: neutral.background },
  tile: { width: 40 },
  button: { width: 80 },
  lines: { flex: 1, gap: SPACING.s },
  line: {
    width: '45%',
    height: 11,
    borderRadius: RADIUS.badge,
    backgroundColor: neutral.background,
  },
}));
