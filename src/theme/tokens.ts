export const RADII = { chip: 12, card: 20, bar: 28, circle: 999 } as const;

export const GUTTER = 16;
export const LIST_GAP = 10;
export const TOUCH_TARGET = 48;
export const MAX_CONTENT_WIDTH = 640;
export const TAB_BAR_HEIGHT = 62;

export const DURATIONS_MS = { press: 120, enter: 220, exit: 180 } as const;

export type SizeSetting = 'small' | 'medium' | 'large';

export const ARABIC_FONT_SIZES: Record<SizeSetting, number> = { small: 22, medium: 28, large: 34 };
export const TEXT_SIZE_FACTORS: Record<SizeSetting, number> = { small: 0.9, medium: 1, large: 1.2 };

/** The largest system font scale applied to text inside a bar or a box of fixed size. */
export const COMPACT_MAX_FONT_SCALE = 1.25;
