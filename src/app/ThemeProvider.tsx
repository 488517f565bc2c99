import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { createTheme, ReduceMotionContext, ThemeContext, useReduceMotionSetting } from '../ui';

interface ThemeProviderProps {
  brandColor: string | undefined;
  children: ReactNode;
}

/** Applies the system's appearance and motion settings, and the managed brand colour. */
export function ThemeProvider({ brandColor, children }: ThemeProviderProps): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const theme = useMemo(() => createTheme(isDark, brandColor), [isDark, brandColor]);
  return (
    <ThemeContext value={theme}>
      <ReduceMotionContext value={useReduceMotionSetting()}>{children}</ReduceMotionContext>
    </ThemeContext>
  );
}
