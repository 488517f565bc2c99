import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

const FACE_ID_PHONE_INSETS = { top: 54, right: 0, bottom: 34, left: 0 };
const HOME_BUTTON_PHONE_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };

/** Provides the insets of the iPhone whose size the window has, to the app and to preview.css. */
export function PhoneSafeArea({ children }: { children: ReactNode }): ReactElement {
  const { width, height } = useWindowDimensions();
  const insets = width < 600 && height < 700 ? HOME_BUTTON_PHONE_INSETS : FACE_ID_PHONE_INSETS;
  return (
    <SafeAreaInsetsContext value={insets}>
      <style>{`#phone { --top-inset: ${insets.top}px; --bottom-inset: ${insets.bottom}px }`}</style>
      {children}
    </SafeAreaInsetsContext>
  );
}
