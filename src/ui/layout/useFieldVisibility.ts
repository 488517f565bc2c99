import { use, useEffect, useRef, type ComponentRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { FieldScrollerContext } from './ScrollContent';

/** Returns the ref for a view that ScrollContent reveals when it gains the focus or an error. */
export function useFieldVisibility(
  isFocused: boolean,
  error?: string,
): RefObject<ComponentRef<typeof View> | null> {
  const { setFocusedField, revealField } = use(FieldScrollerContext);
  const containerRef = useRef<ComponentRef<typeof View>>(null);

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    setFocusedField(containerRef.current);
    return () => setFocusedField(null);
  }, [isFocused, setFocusedField]);

  useEffect(() => {
    if (error !== undefined) {
      revealField(containerRef.current);
    }
  }, [error, revealField]);

  return containerRef;
}
