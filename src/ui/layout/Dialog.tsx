import { use, type ReactElement, type ReactNode } from 'react';
import { Animated, Pressable, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useEasedValue } from '../accessibility';
import { RADIUS, SPACING } from '../theme/metrics';
import { createThemedStyles, useTheme } from '../theme/theme';
import { ButtonBar } from './ButtonBar';
import { EdgeFill } from './EdgeFill';
import { ScreenChromeContext } from './screenChrome';
import { ScrollContent } from './ScrollContent';

interface DialogProps {
  accessibilityLabel: string;
  buttons: ReactNode;
  children: ReactNode;
  /** Called for a tap outside the panel and for VoiceOver's escape gesture. */
  onDismiss: () => void;
}

const ENTRY_OFFSET = 80;

/** The content of a route that uses DIALOG_OPTIONS: a panel over the dimmed previous screen. */
export function Dialog({
  accessibilityLabel,
  buttons,
  children,
  onDismiss,
}: DialogProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { topBanner, bottomBanner, toast } = use(ScreenChromeContext);
  const translateY = useEasedValue(0, ENTRY_OFFSET);

  return (
    <SafeAreaView style={styles.scrim} onAccessibilityEscape={onDismiss}>
      {topBanner}
      <View style={styles.outside}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onDismiss}
        />
        {toast}
      </View>
      <Animated.View
        role="dialog"
        aria-label={accessibilityLabel}
        style={[styles.panel, { transform: [{ translateY }] }]}
      >
        <ScrollContent hasOverflowDivider style={styles.content}>
          {children}
        </ScrollContent>
        <ButtonBar>{buttons}</ButtonBar>
        <EdgeFill edge="bottom" color={colors.surface} />
      </Animated.View>
      {bottomBanner}
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  outside: { flexGrow: 1, minHeight: SPACING.l },
  panel: {
    flexShrink: 1,
    paddingTop: SPACING.l,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  content: { paddingTop: SPACING.s, paddingBottom: SPACING.m },
}));
