import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { colors, toneColors } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/layout';
import type { ToastContent } from '@/constants/toast';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { statusStyles } from './statusStyles';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

/** Clears the tab bar with a footer above it. */
const BOTTOM_CLEARANCE = 146;
/** Clears the stack header. The toast uses the top while the keyboard covers the bottom. */
const TOP_CLEARANCE = 64;

const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

function renderToast({ props, isVisible, hide }: ToastConfigParams<ToastContent>): ReactElement {
  const { tone, message, action } = props;
  const status = statusStyles[tone];

  function runAction(): void {
    // The library keeps a hidden toast mounted, so a second tap must be ignored.
    if (!isVisible) return;
    hide();
    action?.onPress();
  }

  return (
    <View role="status" aria-hidden={!isVisible} style={styles.toast}>
      <Icon name={status.icon} color={toneColors[status.tone]} />
      <AppText style={styles.message}>{message}</AppText>
      {action && (
        <Button
          variant="text"
          size="compact"
          label={action.label}
          isDisabled={!isVisible}
          onPress={runAction}
        />
      )}
    </View>
  );
}

const toastConfig: ToastConfig = { message: renderToast };

/** Renders the toasts of `showToast`. Mount it once, after the navigator. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <View style={styles.host}>
      <Toast
        config={toastConfig}
        position={isKeyboardVisible ? 'top' : 'bottom'}
        topOffset={insets.top + TOP_CLEARANCE}
        bottomOffset={insets.bottom + BOTTOM_CLEARANCE}
        animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // A hidden toast rests beyond the window's edge.
  host: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.md,
    minHeight: sizes.input,
    marginHorizontal: spacing.xxl,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.raised,
    boxShadow: `0 8px 24px ${colors.backdrop}`,
  },
  message: { flex: 1, paddingVertical: spacing.md },
});
