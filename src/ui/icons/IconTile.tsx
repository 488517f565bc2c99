import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../theme/metrics';
import { useTheme, type Tint } from '../theme/theme';
import { Icon, type IconName } from './Icon';

export const TILE_SIZES = {
  small: { width: 32, borderRadius: RADIUS.pill, iconSize: 18 },
  medium: { width: 40, borderRadius: RADIUS.control, iconSize: 22 },
  large: { width: 64, borderRadius: RADIUS.pill, iconSize: 32 },
  hero: { width: 104, borderRadius: RADIUS.pill, iconSize: 54 },
};

interface IconTileProps {
  icon: IconName;
  tint: Tint;
  size?: keyof typeof TILE_SIZES;
}

export function IconTile({ icon, tint, size = 'medium' }: IconTileProps): ReactElement {
  const { foreground, background } = useTheme().tints[tint];
  const { width, borderRadius, iconSize } = TILE_SIZES[size];
  return (
    <View
      style={[styles.tile, { width, height: width, borderRadius, backgroundColor: background }]}
    >
      <Icon name={icon} size={iconSize} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
