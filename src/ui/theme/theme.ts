import { createContext, use } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import {
  deriveBrandColors,
  moveAwayFromLabel,
  selectLabelColor,
  WHITE,
  type BrandColors,
} from './brandColors';
import { DARK_PALETTE, LIGHT_PALETTE, type ColorPair } from './palette';

export type Tone = 'brand' | keyof typeof LIGHT_PALETTE.statuses;
export type Tint = Tone | keyof typeof LIGHT_PALETTE.tints;

type NeutralColors = typeof LIGHT_PALETTE.neutrals;
type StatusColors = Record<'success' | 'warning' | 'danger', string>;
type HeaderColors = Record<
  'header' | 'onHeader' | 'headerTrack' | 'headerThumb' | 'onHeaderThumb',
  string
>;

export interface Theme {
  isDark: boolean;
  colors: NeutralColors & BrandColors & StatusColors & HeaderColors & { white: string };
  tints: Record<Tint, ColorPair>;
}

export type ColorName = keyof Theme['colors'];

const DEFAULT_BRAND_COLOR = '#0f6cbd';
const DEFAULT_DARK_ACCENT_COLOR = '#479ef5';

const DARK_HEADER_COLORS: HeaderColors = {
  header: DARK_PALETTE.neutrals.surface,
  onHeader: WHITE,
  headerTrack: '#333333',
  headerThumb: '#5c5c5c',
  onHeaderThumb: WHITE,
};

function deriveLightHeaderColors({ heroStart, brandText }: BrandColors): HeaderColors {
  return {
    header: heroStart,
    onHeader: selectLabelColor(heroStart),
    headerTrack: moveAwayFromLabel(heroStart, 0.22),
    headerThumb: WHITE,
    onHeaderThumb: brandText,
  };
}

export function createTheme(isDark: boolean, managedBrandColor?: string): Theme {
  const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;
  const { neutrals, statuses, tints } = palette;
  const brandColors = deriveBrandColors({
    palette,
    isDark,
    brandColor: managedBrandColor ?? DEFAULT_BRAND_COLOR,
    accentColor: managedBrandColor ?? (isDark ? DEFAULT_DARK_ACCENT_COLOR : DEFAULT_BRAND_COLOR),
  });

  return {
    isDark,
    colors: {
      ...neutrals,
      ...brandColors,
      ...(isDark ? DARK_HEADER_COLORS : deriveLightHeaderColors(brandColors)),
      success: statuses.success.foreground,
      warning: statuses.warning.foreground,
      danger: statuses.danger.foreground,
      white: WHITE,
    },
    tints: {
      ...statuses,
      ...tints,
      brand: { foreground: brandColors.brandText, background: brandColors.brandTint },
    },
  };
}

export const ThemeContext = createContext(createTheme(false));

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook that builds the styles once for each theme. */
export function createThemedStyles<const Styles extends Record<string, TextStyle>>(
  buildStyles: (theme: Theme) => Styles,
): () => Readonly<Styles> {
  const stylesByTheme = new WeakMap<Theme, Readonly<Styles>>();

  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
