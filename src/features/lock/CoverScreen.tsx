import { useId, useMemo, type ReactElement, type ReactNode } from 'react';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';
import { useManagedPolicy } from '../../session/serviceHooks';
import { createTheme, Screen, ThemeContext } from '../../ui';
import { BLACK, mixColors } from '../../ui/theme/brandColors';

interface CoverScreenProps {
  footer?: ReactNode;
  children?: ReactNode;
}

function GlowArtwork({ color }: { color: string }): ReactElement {
  const gradientId = useId();
  const fill = `url(#${gradientId})`;
  return (
    <Svg width="100%" height="100%" viewBox="0 0 390 844" preserveAspectRatio="none">
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset="0" stopColor={color} stopOpacity={0.62} />
          <Stop offset="0.5" stopColor={color} stopOpacity={0.24} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Ellipse cx={50} cy={150} rx={380} ry={400} fill={fill} />
      <Ellipse cx={380} cy={680} rx={320} ry={320} fill={fill} opacity={0.55} />
    </Svg>
  );
}

/** A dark screen that stands in for hidden content. Its blur is artwork, never the content. */
export function CoverScreen({ footer, children }: CoverScreenProps): ReactElement {
  const { brandColor } = useManagedPolicy();
  const theme = useMemo(() => createTheme(true, brandColor), [brandColor]);
  const { heroStart } = theme.colors;
  const backdrop = {
    artwork: <GlowArtwork color={heroStart} />,
    topColor: mixColors(heroStart, BLACK, 0.8),
  };
  return (
    <ThemeContext value={theme}>
      <Screen backdrop={backdrop} footer={footer}>
        {children}
      </Screen>
    </ThemeContext>
  );
}
