import { use, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { UserActivityContext } from '../userActivity';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Defaults to dimming. */
  pressedStyle?: StyleProp<ViewStyle>;
}

/** A Pressable that is a button by default, and always shows that it is pressed. */
export function Touchable({
  style,
  pressedStyle = styles.dimmed,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  const recordActivity = use(UserActivityContext);
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && pressedStyle]}
      onPress={(event) => {
        recordActivity();
        onPress?.(event);
      }}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.6 },
});
