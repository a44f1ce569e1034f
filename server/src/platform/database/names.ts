import { memoize } from 'es-toolkit';

// Tables and columns are camelCase in code and snake_case in the database.

export const toSqlName = memoize((name: string) =>
  name.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`),
);

export const toCodeName = memoize((name: string) =>
  name.replace(/_([a-z])/g, (_, letter: string) => letter.toUpperCase()),
);
