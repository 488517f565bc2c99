import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { AppMark, useTheme } from '../../ui';
import { HERO_RING_OPACITY } from '../../ui/theme/brandColors';

const RING_RADII = [93, 150, 220];
const RINGS_SIZE = 2 * Math.max(...RING_RADII);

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

/** The rings fade upwards, because a small screen clips them under the status bar. */
export function RingedAppMark(): ReactElement {
  const { heroRing } = useTheme().colors;
  const gradientId = useId();
  return (
    <View style={styles.mark}>
      <View aria-hidden style={styles.rings}>
        <Svg width={RINGS_SIZE} height={RINGS_SIZE}>
          <Defs>
            <LinearGradient id={gradientId} gradientUnits="userSpaceOnUse" x2={0} y2={RINGS_SIZE}>
              <Stop offset="0.18" stopColor={heroRing} stopOpacity={0} />
              <Stop offset="0.45" stopColor={heroRing} stopOpacity={HERO_RING_OPACITY} />
            </LinearGradient>
          </Defs>
          {RING_RADII.map((radius) => (
            <Circle key={radius} cx="50%" cy="50%" r={radius} fill={`url(#${gradientId})`} />
          ))}
        </Svg>
      </View>
      <AppMark size={88} isInverted />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center' },
  rings: { position: 'absolute' },
});
