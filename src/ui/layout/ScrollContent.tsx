import noop from 'lodash/noop';
import {
  createContext,
  useCallback,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Divider } from '../lists/Divider';
import { SPACING } from '../theme/metrics';

type ViewHandle = ComponentRef<typeof View>;

interface ScrollContentProps {
  /** Marks the lower edge while the content is cut off by something pinned below it. */
  hasOverflowDivider?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A TextField passes its container to this when it gains focus or an error. */
export const RevealFieldContext = createContext<(field: ViewHandle | null) => void>(noop);

/** A padded scrolling column that keeps the focused TextField in view when the keyboard opens. */
export function ScrollContent({
  hasOverflowDivider,
  style,
  children,
}: ScrollContentProps): ReactElement {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ViewHandle>(null);
  const revealedFieldRef = useRef<ViewHandle>(null);
  const metricsRef = useRef({ offset: 0, viewportHeight: Infinity, contentHeight: 0 });
  const [isOverflowing, setIsOverflowing] = useState(false);

  const revealField = useCallback((field: ViewHandle | null) => {
    revealedFieldRef.current = field;
    if (!field || !contentRef.current) {
      return;
    }
    field.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffset = top + height + SPACING.l - metricsRef.current.viewportHeight;
      if (metricsRef.current.offset < minOffset) {
        scrollViewRef.current?.scrollTo({ y: minOffset });
      }
    });
  }, []);

  function updateMetrics(changes: Partial<typeof metricsRef.current>): void {
    const { contentHeight, viewportHeight } = Object.assign(metricsRef.current, changes);
    setIsOverflowing(contentHeight - SPACING.s > viewportHeight);
  }

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        tabIndex={0}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        scrollEventThrottle={100}
        contentContainerStyle={styles.container}
        onScroll={({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.y })}
        onContentSizeChange={(_width, contentHeight) => updateMetrics({ contentHeight })}
        onLayout={({ nativeEvent }) => {
          updateMetrics({ viewportHeight: nativeEvent.layout.height });
          revealField(revealedFieldRef.current);
        }}
      >
        <View ref={contentRef} collapsable={false} style={[styles.content, style]}>
          <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
        </View>
      </ScrollView>
      {hasOverflowDivider && isOverflowing && <Divider inset={0} />}
    </>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.l, padding: SPACING.l },
});
