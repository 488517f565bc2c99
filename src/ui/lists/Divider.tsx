import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';

export function Divider({ inset = SPACING.l }: { inset?: number }): ReactElement {
  const backgroundColor = useTheme().colors.divider;
  return <View style={{ height: StyleSheet.hairlineWidth, marginLeft: inset, backgroundColor }} />;
}
