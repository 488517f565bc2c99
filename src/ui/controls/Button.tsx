import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Text } from '../content/Text';
import { Icon, type IconName } from '../icons/Icon';
import { selectLabelColor } from '../theme/brandColors';
import { RADIUS, SPACING } from '../theme/metrics';
import type { ColorPair } from '../theme/palette';
import { useTheme, type Theme } from '../theme/theme';
import { Touchable } from './Touchable';

/** A screen has one `primary` or `danger` button. The red ones are for destructive actions. */
type ButtonAppearance = 'primary' | 'tinted' | 'neutral' | 'plain' | 'danger' | 'dangerTinted';

export interface ButtonProps {
  label: string;
  /** Needed when label does not name the button's object. */
  accessibilityLabel?: string;
  appearance?: ButtonAppearance;
  size?: 'large' | 'medium';
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  onPress: () => void;
}

/** Buttons are often pinned outside the scrolling area. */
const MAX_LABEL_SCALE = 1.8;

function getButtonColors({ colors, tints }: Theme, appearance: ButtonAppearance): ColorPair {
  switch (appearance) {
    case 'primary':
      return { foreground: colors.onBrand, background: colors.brand };
    case 'tinted':
      return tints.brand;
    case 'neutral':
      return { foreground: colors.text, background: tints.neutral.background };
    case 'plain':
      return { foreground: colors.brandText, background: 'transparent' };
    case 'danger':
      return { foreground: selectLabelColor(colors.danger), background: colors.danger };
    case 'dangerTinted':
      return tints.danger;
  }
}

function getDisabledColors({ colors }: Theme, appearance: ButtonAppearance): ColorPair {
  const background = appearance === 'plain' ? 'transparent' : colors.fillDisabled;
  return { foreground: colors.textDisabled, background };
}

export function Button(props: ButtonProps): ReactElement {
  const { label, accessibilityLabel, appearance = 'primary', size = 'large', icon } = props;
  const { isDisabled = false, isBusy = false, onPress } = props;
  const theme = useTheme();
  const { foreground, background } = isDisabled
    ? getDisabledColors(theme, appearance)
    : getButtonColors(theme, appearance);

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      hitSlop={SPACING.xxs}
      style={[styles.button, styles[size], { backgroundColor: background }]}
      onPress={() => onPress()}
    >
      {isBusy && <ActivityIndicator aria-hidden color={foreground} />}
      {!isBusy && icon && <Icon name={icon} size={size === 'large' ? 22 : 20} color={foreground} />}
      <Text
        variant={size === 'large' ? 'body1Strong' : 'body2Strong'}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        isCentered
        style={[styles.label, { color: foreground }]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.s,
    maxWidth: '100%',
    paddingVertical: SPACING.s,
    borderCurve: 'continuous',
  },
  large: { minHeight: 52, paddingHorizontal: SPACING.xl, borderRadius: RADIUS.button },
  medium: { minHeight: 40, paddingHorizontal: SPACING.m, borderRadius: RADIUS.control },
  label: { flexShrink: 1 },
});
