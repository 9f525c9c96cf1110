import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { playErrorHaptic, playSuccessHaptic } from './haptics';

export type ToastContent = {
  tone: 'success' | 'error' | 'info' | 'warning';
  message: string;
  action?: { label: string; onPress: () => void };
};

const VISIBILITY_MS = 4000;
const VISIBILITY_WITH_ACTION_MS = 7000;

/** Replaces the current toast, announces `message` to screen readers and plays the tone's haptic. */
export function showToast(content: ToastContent): void {
  Toast.show({
    type: 'message',
    props: content,
    visibilityTime: content.action ? VISIBILITY_WITH_ACTION_MS : VISIBILITY_MS,
  });
  AccessibilityInfo.announceForAccessibility(content.message);
  if (content.tone === 'success') playSuccessHaptic();
  if (content.tone === 'error') playErrorHaptic();
}
