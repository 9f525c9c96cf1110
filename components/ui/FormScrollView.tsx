import {
  type ReactElement,
  type Ref,
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
} from 'react';
import { Keyboard, ScrollView, type ScrollViewProps, type View } from 'react-native';

import { spacing } from '@/constants/layout';

import { KeepInViewContext, type KeepInView } from './keepInViewContext';

/** React Native's type declarations omit this method. */
type ScrollViewWithContent = ScrollView & { getInnerViewRef(): View | null };

export type FormScrollViewProps = ScrollViewProps & { ref?: Ref<ScrollView> };

/**
 * Keeps the focused field and its error in view when the keyboard or a footer shrinks
 * the viewport. A FlatList takes it through `renderScrollComponent`.
 */
export function FormScrollView({
  ref,
  onLayout,
  onScroll,
  ...scrollProps
}: FormScrollViewProps): ReactElement {
  const scrollRef = useRef<ScrollViewWithContent>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });
  const fieldRef = useRef<View>(null);
  useImperativeHandle(ref, () => scrollRef.current as ScrollView, []);

  const revealField = useCallback((): void => {
    const content = scrollRef.current?.getInnerViewRef();
    if (!content) return;
    fieldRef.current?.measureLayout(content, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      if (viewport.height === 0) return;
      // At this offset the field is at the bottom, which leaves the most space for its label.
      const minOffset = Math.min(top, top + height + spacing.sm - viewport.height);
      if (viewport.offset >= minOffset && viewport.offset <= top) return;
      scrollRef.current?.scrollTo({ y: Math.max(0, minOffset), animated: false });
    });
  }, []);

  // iOS animates the viewport with the keyboard, and limits a scroll to the old size until it ends.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealField);
    return () => subscription.remove();
  }, [revealField]);

  const keepInView: KeepInView = useCallback(
    (field) => {
      fieldRef.current = field;
      revealField();
      return () => {
        if (fieldRef.current === field) fieldRef.current = null;
      };
    },
    [revealField],
  );

  return (
    <KeepInViewContext value={keepInView}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        indicatorStyle="white"
        scrollEventThrottle={16}
        {...scrollProps}
        ref={scrollRef}
        onScroll={(event) => {
          viewportRef.current.offset = event.nativeEvent.contentOffset.y;
          onScroll?.(event);
        }}
        onLayout={(event) => {
          const { height } = event.nativeEvent.layout;
          const hasGrown = viewportRef.current.height > 0 && height >= viewportRef.current.height;
          viewportRef.current.height = height;
          if (!hasGrown) revealField();
          onLayout?.(event);
        }}
      />
    </KeepInViewContext>
  );
}
