import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SHADOWS } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, style }: CardProps): ReactElement {
  return <View style={[useStyles().card, style]}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: RADIUS.card,
    borderCurve: 'continuous',
    boxShadow: SHADOWS.card,
    overflow: 'hidden',
  },
}));
