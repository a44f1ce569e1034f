export const NOTE_LENGTH = 500;

/** How many requests one bulk decision takes. */
export const MAX_DECISIONS = 200;
