import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface EdgeFillProps {
  edge: 'top' | 'bottom';
  color: string;
}

/** Extends its parent's colour under the status bar or the home indicator. */
export function EdgeFill({ edge, color }: EdgeFillProps): ReactElement {
  return <View style={[styles.fill, styles[edge], { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  // Taller than any safe area inset.
  fill: { position: 'absolute', left: 0, right: 0, height: 100 },
  top: { bottom: '100%' },
  bottom: { top: '100%' },
});
