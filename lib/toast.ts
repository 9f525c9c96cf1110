import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { TOAST_VISIBILITY_MS, type ToastContent } from '@/constants/toast';

import { playErrorHaptic, playSuccessHaptic } from './haptics';

/** Replaces the current toast, announces `message` to screen readers and plays the tone's haptic. */
export function showToast(content: ToastContent): void {
  Toast.show({
    type: 'message',
    props: content,
    visibilityTime: content.action ? TOAST_VISIBILITY_MS.withAction : TOAST_VISIBILITY_MS.plain,
  });
  AccessibilityInfo.announceForAccessibility(content.message);
  if (content.tone === 'success') playSuccessHaptic();
  if (content.tone === 'error') playErrorHaptic();
}

export function hideToast(): void {
  Toast.hide();
}
