import { useCallback, useEffect, useRef, type RefObject } from 'react';
import { Keyboard, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { spacing } from '@/constants/layout';

interface FieldScroll {
  scrollRef: RefObject<ScrollView | null>;
  /** Pass as `onLayout` of the scroll view's direct child that holds the field. */
  measureField(event: LayoutChangeEvent): void;
  scrollToField(): void;
}

/** Scrolls a screen's only text field to the top when the keyboard opens, and on request. */
export function useScrollToField(): FieldScroll {
  const scrollRef = useRef<ScrollView>(null);
  const fieldTopRef = useRef(0);

  const scrollToField = useCallback((): void => {
    scrollRef.current?.scrollTo({ y: fieldTopRef.current - spacing.sm });
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToField);
    return () => subscription.remove();
  }, [scrollToField]);

  function measureField(event: LayoutChangeEvent): void {
    fieldTopRef.current = event.nativeEvent.layout.y;
  }

  return { scrollRef, measureField, scrollToField };
}
