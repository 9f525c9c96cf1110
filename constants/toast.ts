/** What `showToast` passes to ToastHost. */
export type ToastContent = {
  tone: 'success' | 'error' | 'info' | 'warning';
  message: string;
  action?: { label: string; onPress: () => void };
};

export const TOAST_VISIBILITY_MS = { plain: 4000, withAction: 7000 } as const;
