import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../theme/theme';
import { ICON_PATHS } from './iconPaths';

interface AppMarkProps {
  size: number;
  /** For use on the brand colour. */
  isInverted?: boolean;
}

/** The shield from the app icon, in the brand colour. */
export function AppMark({ size, isInverted = false }: AppMarkProps): ReactElement {
  const { heroStart, heroEnd, onHero } = useTheme().colors;
  const gradientId = useId();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 42 42">
        <Defs>
          <LinearGradient id={gradientId} x1="0.1" y1="0" x2="0.9" y2="1">
            <Stop offset="0.15" stopColor={heroStart} />
            <Stop offset="1" stopColor={heroEnd} />
          </LinearGradient>
        </Defs>
        <Rect width={42} height={42} rx={11} fill={isInverted ? onHero : `url(#${gradientId})`} />
        <Path
          d={ICON_PATHS.shieldKeyholeFilled}
          transform="translate(9 9)"
          fill={isInverted ? heroStart : onHero}
        />
      </Svg>
    </View>
  );
}
