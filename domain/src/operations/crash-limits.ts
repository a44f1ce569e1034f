export const MAX_CRASH_MESSAGE = 300;
export const MAX_CRASH_STACK = 4000;
