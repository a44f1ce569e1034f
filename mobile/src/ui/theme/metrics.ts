export const typeScale = {
  figure: { fontSize: 28, lineHeight: 34, fontWeight: '600' },
  title: { fontSize: 22, lineHeight: 30, fontWeight: '600' },
  heading: { fontSize: 18, lineHeight: 24 },
  body: { fontSize: 17, lineHeight: 24 },
  detail: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 17 },
} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radius = { xs: 4, sm: 6, md: 8, lg: 12, full: 999 };
export const contentWidths = { narrow: 440, regular: 720, wide: 1080, full: undefined };

export const TOUCH_TARGET = 44;
export const ROW_HEIGHT = 56;

/** Text in bars of a fixed width follows the system's text size only this far. */
export const BAR_TEXT_SCALE = 1.3;
