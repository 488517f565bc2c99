import tokens from '@fluentui-react-native/design-tokens-ios/light/tokens-aliases.json';
import type { TextStyle } from 'react-native';

export const SPACING = { xxs: 2, xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = {
  badge: 6,
  control: 10,
  button: 12,
  card: 16,
  sheet: 24,
  pill: 999,
} as const;

export const MIN_TOUCH_TARGET = 44;

export const SHADOWS = {
  card: '0 1px 2px rgba(0, 0, 0, 0.08), 0 0 2px rgba(0, 0, 0, 0.06)',
  raised: '0 8px 16px rgba(0, 0, 0, 0.16), 0 0 2px rgba(0, 0, 0, 0.14)',
} as const;

export const MONOSPACE_FONT = 'Menlo';

function toTextStyle(token: typeof tokens.body1): TextStyle {
  return {
    fontSize: token.fontSize,
    fontWeight: token.fontWeight as TextStyle['fontWeight'],
    letterSpacing: token.fontLetterSpacing,
    lineHeight: token.fontLineHeight,
  };
}

export const TYPOGRAPHY = {
  largeTitle: toTextStyle(tokens.largeTitle),
  title1: toTextStyle(tokens.title1),
  title2: toTextStyle(tokens.title2),
  title3: toTextStyle(tokens.title3),
  body1: toTextStyle(tokens.body1),
  body1Strong: toTextStyle(tokens.body1Strong),
  body2: toTextStyle(tokens.body2),
  body2Strong: toTextStyle(tokens.body2Strong),
  caption1: toTextStyle(tokens.caption1),
  caption1Strong: toTextStyle(tokens.caption1Strong),
  caption2Strong: toTextStyle({ ...tokens.caption2, fontWeight: '600' }),
};
