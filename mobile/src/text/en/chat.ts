export const chat = {
  empty: 'Chat is not available yet',
} as const;
