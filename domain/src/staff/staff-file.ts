export const IMPORT_LIMITS = { rows: 20_000, megabytes: 10 };

/** How many rows of each outcome an import's report lists. */
export const MOST_ROWS_REPORTED = 1000;
