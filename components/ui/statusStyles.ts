import type { Tone } from '@/constants/colors';

import type { IconName } from './Icon';

/** The colour and icon of each status that Banner and ToastHost show. */
export const statusStyles = {
  success: { tone: 'gain', icon: 'check-circle' },
  info: { tone: 'info', icon: 'info' },
  warning: { tone: 'warning', icon: 'alert-triangle' },
  error: { tone: 'loss', icon: 'alert-circle' },
} as const satisfies Record<string, { tone: Tone; icon: IconName }>;
