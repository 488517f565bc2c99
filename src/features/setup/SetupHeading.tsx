import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppMark, SPACING, Text, useIsLargeText } from '../../ui';

/** In a shorter window, a mark above the title would push the form's last row out of view. */
const MIN_STACKED_WINDOW_HEIGHT = 750;

export function SetupHeading(): ReactElement {
  const isLargeText = useIsLargeText();
  const isStacked = useWindowDimensions().height >= MIN_STACKED_WINDOW_HEIGHT || isLargeText;
  return (
    <View style={styles.heading}>
      <View style={[styles.titleGroup, !isStacked && styles.titleRow]}>
        <AppMark size={60} />
        <Text role="heading" variant="title1" style={styles.title}>
          Connect your organisation
        </Text>
      </View>
      <Text variant="body2" color="textSecondary">
        Enter the IDs from your organisation’s app registration. You only do this once.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.s },
  titleGroup: { gap: SPACING.l },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flexShrink: 1 },
});
