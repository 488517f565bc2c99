import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { ICON_PATHS } from './iconPaths';

export type IconName = keyof typeof ICON_PATHS;

interface IconProps {
  name: IconName;
  color: string;
  size?: number;
}

/** Decorative: the control or row around it carries the accessibility label. */
export function Icon({ name, color, size = 24 }: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={ICON_PATHS[name]} fill={color} />
      </Svg>
    </View>
  );
}
