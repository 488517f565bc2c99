import { useId, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { AppMark, RADIUS, useTheme } from '../../ui';
import { HERO_RING_OPACITY } from '../../ui/theme/brandColors';

const RING_DIAMETERS = [186, 300, 420];

export function SignInGradient(): ReactElement {
  const { heroStart, heroEnd } = useTheme().colors;
  const gradientId = useId();
  return (
    <Svg width="100%" height="100%">
      <Defs>
        <LinearGradient id={gradientId} x1="0.3" y1="0" x2="0.6" y2="0.8">
          <Stop offset="0" stopColor={heroStart} />
          <Stop offset="1" stopColor={heroEnd} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

export function RingedAppMark(): ReactElement {
  const backgroundColor = useTheme().colors.heroRing;
  const [centerY, setCenterY] = useState(0);
  // The scroll view would clip a larger ring with a straight edge under the status bar.
  const diameters = RING_DIAMETERS.filter((diameter) => diameter / 2 <= centerY);
  return (
    <View
      style={styles.mark}
      onLayout={({ nativeEvent: { layout } }) => setCenterY(layout.y + layout.height / 2)}
    >
      {diameters.map((width) => (
        <View key={width} style={[styles.ring, { width, height: width, backgroundColor }]} />
      ))}
      <AppMark size={88} isInverted />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', borderRadius: RADIUS.pill, opacity: HERO_RING_OPACITY },
});
