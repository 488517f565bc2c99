import { use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, useTheme } from '../theme/theme';
import { EdgeFill } from './EdgeFill';
import { KeyboardSafeArea } from './KeyboardSafeArea';
import { ScreenChromeContext, useStatusBarStyle } from './screenChrome';

interface ScreenProps {
  /** Drawn on the header colour, which extends under the status bar. */
  header?: ReactNode;
  /** Pinned above the keyboard or the home indicator. */
  footer?: ReactNode;
  /** Fills the whole screen behind the content. topColor is its colour under the status bar. */
  backdrop?: { artwork: ReactNode; topColor: string };
  children: ReactNode;
}

export function Screen({ header, footer, backdrop, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { topBanner, bottomBanner, toast } = use(ScreenChromeContext);
  useStatusBarStyle(header ? colors.header : (backdrop?.topColor ?? colors.canvas));

  return (
    <View style={[styles.screen, backdrop && { backgroundColor: backdrop.topColor }]}>
      {backdrop && (
        <View aria-hidden style={styles.backdrop}>
          {backdrop.artwork}
        </View>
      )}
      <KeyboardSafeArea includesTop style={styles.fill}>
        <View style={Boolean(header) && styles.header}>
          {Boolean(header) && <EdgeFill edge="top" color={colors.header} />}
          {topBanner}
          {header}
        </View>
        <View style={styles.fill}>
          {children}
          {toast}
        </View>
        {footer}
        {bottomBanner}
      </KeyboardSafeArea>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  backdrop: { position: 'absolute', inset: 0 },
  header: { backgroundColor: colors.header },
  fill: { flex: 1 },
}));
