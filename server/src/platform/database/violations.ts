const violations: Record<string, 'duplicate' | 'missingReference'> = {
  SQLITE_CONSTRAINT_UNIQUE: 'duplicate',
  SQLITE_CONSTRAINT_PRIMARYKEY: 'duplicate',
  SQLITE_CONSTRAINT_FOREIGNKEY: 'missingReference',
  '23505': 'duplicate',
  '23503': 'missingReference',
};

/** Which kind of constraint a statement broke, on either engine. */
export function violationOf(error: unknown) {
  return error instanceof Error && 'code' in error ? violations[String(error.code)] : undefined;
}
