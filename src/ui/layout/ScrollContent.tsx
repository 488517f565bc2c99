import noop from 'lodash/noop';
import {
  createContext,
  useMemo,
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

interface FieldScroller {
  /** Sets the view that is kept above the keyboard, and scrolls to it. */
  setFocusedField: (field: ViewHandle | null) => void;
  /** Scrolls to field, unless another field has the focus. */
  revealField: (field: ViewHandle | null) => void;
}

export const FieldScrollerContext = createContext<FieldScroller>({
  setFocusedField: noop,
  revealField: noop,
});

/** A padded scrolling column that keeps the focused TextField in view when the keyboard opens. */
export function ScrollContent({
  hasOverflowDivider,
  style,
  children,
}: ScrollContentProps): ReactElement {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ViewHandle>(null);
  const focusedFieldRef = useRef<ViewHandle>(null);
  const metricsRef = useRef({ offset: 0, viewportHeight: Infinity, contentHeight: 0 });
  const [isOverflowing, setIsOverflowing] = useState(false);

  const fieldScroller = useMemo((): FieldScroller => {
    function revealField(field: ViewHandle | null): void {
      if (!contentRef.current) {
        return;
      }
      (focusedFieldRef.current ?? field)?.measureLayout(
        contentRef.current,
        (_left, top, _width, height) => {
          const { offset, viewportHeight } = metricsRef.current;
          const minOffset = top + height + SPACING.l - viewportHeight;
          const maxOffset = Math.max(0, top - SPACING.s);
          // maxOffset is applied last, so that a field taller than the viewport shows its top.
          scrollViewRef.current?.scrollTo({ y: Math.min(Math.max(offset, minOffset), maxOffset) });
        },
      );
    }
    return {
      revealField,
      setFocusedField(field) {
        focusedFieldRef.current = field;
        revealField(field);
      },
    };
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
          const hasShrunk = nativeEvent.layout.height < metricsRef.current.viewportHeight;
          updateMetrics({ viewportHeight: nativeEvent.layout.height });
          if (hasShrunk) {
            fieldScroller.revealField(focusedFieldRef.current);
          }
        }}
      >
        <View ref={contentRef} collapsable={false} style={[styles.content, style]}>
          <FieldScrollerContext value={fieldScroller}>{children}</FieldScrollerContext>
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
