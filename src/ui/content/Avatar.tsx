import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  size: number;
}

function getInitials(name: string): string {
  const words = name.split(/[\s(]+/).filter(Boolean);
  const firstCharacters = words.slice(0, 2).map((word) => Array.from(word)[0]);
  return firstCharacters.join('').toUpperCase();
}

export function Avatar({ name, size }: AvatarProps): ReactElement {
  const backgroundColor = useTheme().colors.brandTint;
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Text
        variant={size < 40 ? 'caption1Strong' : 'body1Strong'}
        color="brandText"
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
