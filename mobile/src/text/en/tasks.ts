export const tasks = {
  empty: 'Tasks are not available yet',
} as const;
