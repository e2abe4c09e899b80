export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADII = { field: 14, card: 20, bar: 24, sheet: 28, round: 999 } as const;

export const TARGET_SIZE = { regular: 48, large: 56 } as const;

/** Keeps lines readable on tablets and unfolded phones. */
export const MAX_CONTENT_WIDTH = 600;

export const TRANSITION_DURATION_MS = 200;

/** Only the header and tab bar have a shadow; shadows on scrolling cards slow Android down. */
export const BAR_SHADOW = '0 2px 8px rgba(26, 35, 51, 0.08)';
