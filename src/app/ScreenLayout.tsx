import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ClassificationBanner } from '../features/branding/ClassificationBanner';
import { DemoBanner } from '../features/demo/DemoBanner';
import { DemoPrompt } from '../features/demo/DemoPrompt';
import { CoverScreen } from '../features/lock/CoverScreen';
import { useIsLocked, useLockService } from '../features/lock/lockHooks';
import { LockScreen } from '../features/lock/LockScreen';
import { RouteScopeContext } from '../navigation/routeStore';
import { useAppNavigation } from '../navigation/stack';
import { useSessionState } from '../session/serviceHooks';
import { ScreenChromeContext, ToastHost, UserActivityContext, type ScreenChrome } from '../ui';

/**
 * Wraps every route. The lock replaces the content here instead of unmounting the navigator, which
 * could orphan a native modal.
 */
export function ScreenLayout({ children }: { children: ReactElement }): ReactElement {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const isLocked = useIsLocked();
  const { recordActivity } = useLockService();
  const { demoSession } = useSessionState();
  const [routeScope] = useState({});

  const setStatusBarStyle = useCallback<ScreenChrome['setStatusBarStyle']>(
    (statusBarStyle) => navigation.setOptions({ statusBarStyle }),
    [navigation],
  );
  const chrome = useMemo<ScreenChrome>(
    () => ({
      topBanner: (
        <>
          <ClassificationBanner edge="top" />
          <DemoBanner />
        </>
      ),
      bottomBanner: <ClassificationBanner edge="bottom" />,
      toast: isFocused && !isLocked && <ToastHost />,
      setStatusBarStyle,
    }),
    [isFocused, isLocked, setStatusBarStyle],
  );
  const cover = isFocused ? <LockScreen /> : <CoverScreen />;

  return (
    <View style={styles.screen} onTouchStart={recordActivity}>
      <RouteScopeContext value={routeScope}>
        <UserActivityContext value={recordActivity}>
          <ScreenChromeContext value={chrome}>{isLocked ? cover : children}</ScreenChromeContext>
        </UserActivityContext>
      </RouteScopeContext>
      {isFocused && demoSession && <DemoPrompt demoSession={demoSession} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
