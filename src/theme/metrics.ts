export const SPACING = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const RADII = { small: 8, control: 12, card: 16, sheet: 20, full: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** Widths at which a column stops growing and is centred. */
export const MAX_WIDTHS = { text: 600, grid: 1180 } as const;
