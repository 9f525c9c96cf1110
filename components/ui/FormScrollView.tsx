import {
  type ReactElement,
  type Ref,
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
} from 'react';
import { Keyboard, ScrollView, type ScrollViewProps, TextInput } from 'react-native';

import { spacing } from '@/constants/layout';

/** The space for the hint or error below an input. */
const BOTTOM_CLEARANCE = spacing.xxxl;

export type FormScrollViewProps = ScrollViewProps & { ref?: Ref<ScrollView> };

/**
 * Keeps the focused input visible when the keyboard or a footer shrinks the viewport, which iOS
 * does not do. A FlatList takes it through `renderScrollComponent`.
 */
export function FormScrollView({
  ref,
  onLayout,
  onScroll,
  ...scrollProps
}: FormScrollViewProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });
  useImperativeHandle(ref, () => scrollRef.current as ScrollView, []);

  const revealFocusedInput = useCallback((): void => {
    const container = scrollRef.current?.getNativeScrollRef();
    if (!container) return;
    // The callback runs only for an input inside `container`. `top` ignores the scroll offset.
    TextInput.State.currentlyFocusedInput()?.measureLayout(container, (_x, top, _width, height) => {
      const viewport = viewportRef.current;
      const minOffset = Math.min(top, top + height + BOTTOM_CLEARANCE - viewport.height);
      if (viewport.offset < minOffset) scrollRef.current?.scrollTo({ y: minOffset });
    });
  }, []);

  // The viewport shrinks before this event on iOS, and after it on Android.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedInput);
    return () => subscription.remove();
  }, [revealFocusedInput]);

  return (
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
        viewportRef.current.height = event.nativeEvent.layout.height;
        if (Keyboard.isVisible()) revealFocusedInput();
        onLayout?.(event);
      }}
    />
  );
}
