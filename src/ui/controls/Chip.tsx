import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '../content/Text';
import { Icon, type IconName } from '../icons/Icon';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
  /** Makes the chip one of a set of exclusive choices. */
  isSelected?: boolean;
  /** Uses a darker fill, which stands out from the canvas. */
  isOnCanvas?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

const CHIP_HEIGHT = 36;

export function Chip({
  label,
  icon,
  isSelected,
  isOnCanvas,
  style,
  onPress,
}: ChipProps): ReactElement {
  const { colors, tints } = useTheme();
  const restingColor = isOnCanvas ? colors.fillOnCanvas : tints.neutral.background;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      hitSlop={(MIN_TOUCH_TARGET - CHIP_HEIGHT) / 2}
      style={[styles.chip, { backgroundColor: isSelected ? colors.brand : restingColor }, style]}
      onPress={() => onPress()}
    >
      {icon && <Icon name={icon} size={16} color={colors.textSecondary} />}
      <Text
        variant={isSelected ? 'body2Strong' : 'body2'}
        color={isSelected ? 'onBrand' : 'text'}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: CHIP_HEIGHT,
    maxWidth: '100%',
    paddingHorizontal: SPACING.m,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
