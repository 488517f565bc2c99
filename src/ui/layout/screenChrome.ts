import noop from 'lodash/noop';
import { createContext, use, useLayoutEffect, type ReactNode } from 'react';
import { selectLabelColor, WHITE } from '../theme/brandColors';

/** What the app adds to every Screen, Sheet and Dialog. */
export interface ScreenChrome {
  topBanner?: ReactNode;
  bottomBanner?: ReactNode;
  /** Drawn above the content. A native modal would cover a toast drawn at the app's root. */
  toast?: ReactNode;
  setStatusBarStyle: (style: 'light' | 'dark') => void;
}

export const ScreenChromeContext = createContext<ScreenChrome>({ setStatusBarStyle: noop });

/** Makes the status bar readable on backgroundColor. */
export function useStatusBarStyle(backgroundColor: string): void {
  const { setStatusBarStyle } = use(ScreenChromeContext);
  useLayoutEffect(() => {
    setStatusBarStyle(selectLabelColor(backgroundColor) === WHITE ? 'light' : 'dark');
  }, [backgroundColor, setStatusBarStyle]);
}
