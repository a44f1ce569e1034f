/** A phone enlarges text by itself. See the web twin. */
export const browserTextScale: number = 1;
