import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { createThemedStyles, useTheme } from '../theme/theme';
import { EdgeFill } from './EdgeFill';

export function Toolbar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <View style={styles.toolbar}>{children}</View>
      <EdgeFill edge="bottom" color={useTheme().colors.surface} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: SPACING.s,
    minHeight: 57,
    paddingHorizontal: SPACING.l,
    paddingVertical: SPACING.s,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
