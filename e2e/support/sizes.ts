export const PHONE = { width: 360, height: 760 };
export const DESKTOP = { width: 1440, height: 900 };
