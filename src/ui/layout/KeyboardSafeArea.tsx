import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, type KeyboardEvent, type StyleProp, type ViewStyle } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

interface KeyboardSafeAreaProps {
  includesTop: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

function useKeyboardHeight(): number {
  const [keyboardHeight, setKeyboardHeight] = useState(0);
  useEffect(() => {
    function animateToHeight(height: number, event: KeyboardEvent): void {
      Keyboard.scheduleLayoutAnimation(event);
      setKeyboardHeight(height);
    }
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', (event) =>
        animateToHeight(event.endCoordinates.height, event),
      ),
      Keyboard.addListener('keyboardWillHide', (event) => animateToHeight(0, event)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return keyboardHeight;
}

/**
 * Keeps its children above the home indicator and the keyboard. It must reach the bottom of the
 * screen. KeyboardAvoidingView is not used, because it ignores a sheet's offset from the top.
 */
export function KeyboardSafeArea({
  includesTop,
  style,
  children,
}: KeyboardSafeAreaProps): ReactElement {
  const paddingBottom = useKeyboardHeight();
  return (
    <SafeAreaView
      edges={{ top: includesTop ? 'additive' : 'off', bottom: 'maximum' }}
      style={[style, { paddingBottom }]}
    >
      {children}
    </SafeAreaView>
  );
}
