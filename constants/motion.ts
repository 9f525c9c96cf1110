export const durationsMs = { fast: 150, normal: 250, slow: 400 } as const;

export const PRESSED_SCALE = 0.98;
export const PRESSED_OPACITY = 0.75;
export const DISABLED_OPACITY = 0.45;
