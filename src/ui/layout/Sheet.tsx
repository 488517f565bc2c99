import { use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { MAX_BAR_TEXT_SCALE, useIsLargeText } from '../accessibility';
import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { BLACK } from '../theme/brandColors';
import { RADIUS, SPACING } from '../theme/metrics';
import { createThemedStyles, useTheme } from '../theme/theme';
import { ButtonBar } from './ButtonBar';
import { KeyboardSafeArea } from './KeyboardSafeArea';
import { ScreenChromeContext } from './screenChrome';
import { ScrollContent } from './ScrollContent';

interface SheetProps {
  title: string;
  subtitle?: string;
  /** A decorative tile, which gives its width to the title at large text sizes. */
  leading?: ReactNode;
  /** An IconButton beside Close. */
  action?: ReactNode;
  /** `surface` suits fields; `canvas` suits ListSection cards. */
  background?: 'surface' | 'canvas';
  /** Pinned above the keyboard. */
  buttons?: ReactNode;
  children: ReactNode;
  onClose: () => void;
}

/** The content of a route that uses SHEET_OPTIONS. */
export function Sheet(props: SheetProps): ReactElement {
  const { title, subtitle, leading, action, background = 'canvas', buttons, onClose } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const backgroundColor = background === 'canvas' ? colors.sheetCanvas : colors.surface;
  const isLargeText = useIsLargeText();
  const { topBanner, bottomBanner, toast } = use(ScreenChromeContext);

  return (
    <SafeAreaView edges={['top']} style={styles.backdrop} onAccessibilityEscape={onClose}>
      <KeyboardSafeArea includesTop={false} style={[styles.sheet, { backgroundColor }]}>
        {topBanner}
        {/* A formSheet resizes a ScrollView that is its first descendant, so this comes first. */}
        <View style={styles.grabber} />
        <View style={styles.header}>
          {!isLargeText && leading}
          <View style={styles.fill}>
            <Text role="heading" variant="title3" maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}>
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text
                variant="caption1"
                color="textSecondary"
                maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
              >
                {subtitle}
              </Text>
            )}
          </View>
          <View style={styles.actions}>
            {action}
            <IconButton icon="dismiss" iconSize={22} accessibilityLabel="Close" onPress={onClose} />
          </View>
        </View>
        <View style={styles.fill}>
          <ScrollContent hasOverflowDivider={Boolean(buttons)} style={styles.content}>
            {props.children}
          </ScrollContent>
          {toast}
        </View>
        {Boolean(buttons) && <ButtonBar>{buttons}</ButtonBar>}
        {bottomBanner}
      </KeyboardSafeArea>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: BLACK },
  sheet: {
    flex: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderCurve: 'continuous',
    overflow: 'hidden',
  },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: SPACING.s,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.stroke,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.m,
    paddingLeft: SPACING.l,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.s,
  },
  actions: { flexDirection: 'row', marginLeft: -SPACING.m },
  content: { paddingTop: SPACING.s },
  fill: { flex: 1 },
}));
