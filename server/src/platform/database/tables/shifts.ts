export type ShiftTables = Record<never, never>;
