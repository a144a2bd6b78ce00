// The scales for space and shape.

export const SPACE = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, huge: 32 };
export const RADIUS = { bar: 6, button: 14, card: 16, largeCard: 24, round: 999 };
export const TOUCH_TARGET = 44;
export const TAB_BAR_HEIGHT = 64;

/** On a tablet or in a browser, content keeps to a column of this width. */
export const COLUMN = { width: '100%', maxWidth: 560, alignSelf: 'center' };
