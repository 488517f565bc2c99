import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Classification } from '../../config/managedPolicy';
import { EdgeFill, MAX_BAR_TEXT_SCALE, Text } from '../../ui';

/** The conventional marking colours. They are the same in both themes. */
const MARKINGS: Record<Classification, { label: string; backgroundColor: string; color: string }> =
  {
    CUI: { label: 'CUI', backgroundColor: '#502b85', color: '#ffffff' },
    SECRET: { label: 'SECRET', backgroundColor: '#c8102e', color: '#ffffff' },
    TOP_SECRET: { label: 'TOP SECRET', backgroundColor: '#ff8c00', color: '#000000' },
    TS_SCI: { label: 'TOP SECRET//SCI', backgroundColor: '#fce83a', color: '#000000' },
  };

interface ClassificationBannerProps {
  classification: Classification | undefined;
  edge: 'top' | 'bottom';
}

export function ClassificationBanner({
  classification,
  edge,
}: ClassificationBannerProps): ReactElement | null {
  if (!classification) {
    return null;
  }
  const { label, backgroundColor, color } = MARKINGS[classification];
  return (
    <View style={{ backgroundColor }}>
      <Text
        aria-label={`Classification: ${label}`}
        variant="caption2Strong"
        isCentered
        maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
        style={[styles.label, { color }]}
      >
        {label}
      </Text>
      {edge === 'bottom' && <EdgeFill edge="bottom" color={backgroundColor} />}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingVertical: 3, letterSpacing: 1 },
});
