export const feed = {
  empty: 'The feed is not available yet',
} as const;
