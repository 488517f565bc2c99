import noop from 'lodash/noop';
import {
  createContext,
  useCallback,
  useRef,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SPACING } from '../theme/metrics';

type ViewHandle = ComponentRef<typeof View>;

interface ScrollContentProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A TextField passes its container to this when it gains focus or an error. */
export const RevealFieldContext = createContext<(field: ViewHandle | null) => void>(noop);

/** A padded scrolling column that keeps the focused TextField in view when the keyboard opens. */
export function ScrollContent({ style, children }: ScrollContentProps): ReactElement {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ViewHandle>(null);
  const focusedFieldRef = useRef<ViewHandle>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const revealField = useCallback((field: ViewHandle | null) => {
    focusedFieldRef.current = field;
    if (!field || !contentRef.current) {
      return;
    }
    field.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffset = top + height + SPACING.l - viewportRef.current.height;
      if (viewportRef.current.offset < minOffset) {
        scrollViewRef.current?.scrollTo({ y: minOffset });
      }
    });
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      scrollEventThrottle={100}
      contentContainerStyle={styles.container}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        revealField(focusedFieldRef.current);
      }}
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, style]}>
        <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.l, padding: SPACING.l },
});
