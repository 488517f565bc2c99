import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ClassificationBanner } from '../features/branding/ClassificationBanner';
import { DemoBanner } from '../features/demo/DemoBanner';
import { DemoPrompt } from '../features/demo/DemoPrompt';
import { ScreenCaptureNotice } from '../features/deviceSecurity/ScreenCaptureNotice';
import { SecurityWarningScreen } from '../features/deviceSecurity/SecurityWarningScreen';
import { CoverScreen } from '../features/lock/CoverScreen';
import { useLockService } from '../features/lock/lockHooks';
import { LockScreen } from '../features/lock/LockScreen';
import { WriteFailureScreen } from '../features/recovery/WriteFailureScreen';
import { RouteScopeContext } from '../navigation/routeStore';
import { useAppNavigation } from '../navigation/stack';
import { useManagedPolicy, useSessionState } from '../session/serviceHooks';
import { ScreenChromeContext, ToastHost, UserActivityContext, type ScreenChrome } from '../ui';
import { useCover, type Cover } from './useCover';

const COVER_SCREENS: Record<Cover, ReactElement> = {
  lock: <LockScreen />,
  screenCapture: <ScreenCaptureNotice />,
  securityWarning: <SecurityWarningScreen />,
  writeFailure: <WriteFailureScreen />,
};

/**
 * Wraps every route. A cover replaces the content here instead of unmounting the navigator, which
 * could orphan a native modal.
 */
export function ScreenLayout({ children }: { children: ReactElement }): ReactElement {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const cover = useCover();
  const isContentInFront = isFocused && !cover;
  const { recordActivity } = useLockService();
  const { demoSession } = useSessionState();
  const { classification } = useManagedPolicy();
  const [routeScope] = useState({});

  const setStatusBarStyle = useCallback<ScreenChrome['setStatusBarStyle']>(
    (statusBarStyle) => navigation.setOptions({ statusBarStyle }),
    [navigation],
  );
  const chrome = useMemo<ScreenChrome>(
    () => ({
      topBanner: (
        <>
          <ClassificationBanner classification={classification} edge="top" />
          <DemoBanner />
        </>
      ),
      bottomBanner: <ClassificationBanner classification={classification} edge="bottom" />,
      toast: isContentInFront && <ToastHost />,
      setStatusBarStyle,
    }),
    [classification, isContentInFront, setStatusBarStyle],
  );
  const coverScreen = cover && (isFocused ? COVER_SCREENS[cover] : <CoverScreen />);

  return (
    <View style={styles.screen} onTouchStart={recordActivity}>
      <RouteScopeContext value={routeScope}>
        <UserActivityContext value={recordActivity}>
          <ScreenChromeContext value={chrome}>{coverScreen ?? children}</ScreenChromeContext>
        </UserActivityContext>
      </RouteScopeContext>
      {isContentInFront && demoSession && <DemoPrompt demoSession={demoSession} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
