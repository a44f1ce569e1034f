const USUAL_FONT_SIZE = 16;

/** The font size in the browser's settings, as it was when the page loaded: 2 at 200%. */
export const browserTextScale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;
