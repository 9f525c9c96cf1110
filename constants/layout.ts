export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const SCREEN_GUTTER = spacing.lg;

export const radii = { badge: 8, input: 12, tile: 12, button: 14, card: 20, pill: 999 } as const;

export const sizes = { button: 54, input: 52, touchTarget: 44, tile: 44, smallTile: 40 } as const;

export const iconSizes = { xs: 14, sm: 16, md: 20, lg: 24, xl: 32 } as const;

/** A list's `windowSize`: two screens of rows stay mounted on each side of the visible one. */
export const LIST_WINDOW_SIZE = 5;
/** One screen on each side, for lists whose rows have gestures, inputs or several buttons. */
export const HEAVY_LIST_WINDOW_SIZE = 3;

/** The width around the content of a full-width card: both gutters and the card's padding. */
export const CARD_RESERVED_WIDTH = 2 * (SCREEN_GUTTER + spacing.lg);
