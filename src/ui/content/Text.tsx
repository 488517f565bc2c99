import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { TYPOGRAPHY } from '../theme/metrics';
import { useTheme, type ColorName } from '../theme/theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  isCentered?: boolean;
}

/** iOS scales titles less than body text. This is body text's size at the largest setting. */
const MAX_FONT_SIZE = 53;

export function Text({
  variant = 'body1',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const typography = TYPOGRAPHY[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SIZE / Number(typography.fontSize)}
      // In a wrapping row, maxWidth makes long text wrap instead of overflowing.
      style={[
        typography,
        { color: colors[color], maxWidth: '100%' },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
