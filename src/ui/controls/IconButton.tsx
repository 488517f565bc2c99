import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../icons/Icon';
import { MIN_TOUCH_TARGET } from '../theme/metrics';
import { useTheme, type ColorName } from '../theme/theme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  color?: ColorName;
  iconSize?: number;
  onPress: () => void;
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon, accessibilityLabel, color = 'textSecondary', iconSize, onPress } = props;
  const { colors } = useTheme();
  return (
    <Touchable aria-label={accessibilityLabel} style={styles.button} onPress={() => onPress()}>
      <Icon name={icon} size={iconSize} color={colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
