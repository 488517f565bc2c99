import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_BAR_TEXT_SCALE } from '../accessibility';
import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { SPACING } from '../theme/metrics';

interface NavigationBarProps {
  title: string;
  action?: ReactNode;
  onBack: () => void;
}

/** The header of a pushed screen. The native bar would leave no room for a banner above it. */
export function NavigationBar({ title, action, onBack }: NavigationBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={styles.leading}>
        <IconButton
          icon="chevronLeft"
          accessibilityLabel="Back"
          color="onHeader"
          onPress={onBack}
        />
      </View>
      <Text
        role="heading"
        variant="body1Strong"
        color="onHeader"
        maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
      >
        {title}
      </Text>
      <View style={styles.trailing}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xxs },
  leading: { flex: 1 },
  trailing: { flex: 1, alignItems: 'flex-end' },
});
