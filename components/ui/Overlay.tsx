import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { durationsMs } from '@/constants/motion';

import { KeepInViewContext } from './keepInViewContext';
import { useOverlayPresence } from './useOverlayPresence';

const SLIDE_DISTANCES = { bottom: 120, center: 12 } as const;

export type OverlayProps = {
  isVisible: boolean;
  /** The accessible name of the modal. */
  label: string;
  placement: keyof typeof SLIDE_DISTANCES;
  /** Called by a backdrop tap, Android back and the screen reader's escape gesture. */
  onClose: () => void;
  onClosed?: () => void;
  children: ReactNode;
};

/** The modal, backdrop, transition and keyboard avoidance that sheets and dialogs share. */
export function Overlay({
  isVisible,
  label,
  placement,
  onClose,
  onClosed,
  children,
}: OverlayProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  const isMounted = useOverlayPresence(isVisible, onClosed);

  // The caller may clear the overlay's data as it closes, so the exit shows the last open content.
  const [content, setContent] = useState(children);
  if (isVisible && content !== children) setContent(children);

  const progress = useSharedValue(0);
  useEffect(() => {
    const duration = isVisible ? durationsMs.normal : durationsMs.fast;
    progress.set(withTiming(isVisible ? 1 : 0, { duration }));
  }, [isVisible, progress]);

  const slideDistance = SLIDE_DISTANCES[placement];
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * slideDistance }],
  }));

  function dismissKeyboardOrClose(): void {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else onClose();
  }

  if (!isMounted) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[styles.backdrop, !isVisible && styles.closing, fadeStyle]}
      >
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.fill}
        >
          <View style={[styles.fill, styles[placement], { paddingTop: insets.top + spacing.lg }]}>
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={dismissKeyboardOrClose}
              style={StyleSheet.absoluteFill}
            />
            <Animated.View style={[styles.panel, slideStyle]}>
              {/* A field in the modal must not scroll the screen beneath it. */}
              <KeepInViewContext value={null}>{content}</KeepInViewContext>
            </Animated.View>
          </View>
        </KeyboardAvoidingView>
      </Animated.View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  closing: { pointerEvents: 'none' },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center', paddingHorizontal: spacing.xxl },
  panel: { flexShrink: 1 },
});
